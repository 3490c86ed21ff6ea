import { useState, type ReactNode } from 'react';
import { useCycleFormRows } from '../../features/cycles/cycleForm';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { CycleForm } from '../../widgets/cycles/CycleForm';

export const CycleFormScreen = ({
  route,
}: RouteProps<'CycleForm'>): ReactNode => {
  const { t } = useFormatter();
  const { createId } = useServices();
  const storedCycleId = route.params?.cycleId;
  const [cycleId] = useState(() => storedCycleId ?? createId());
  const query = useCycleFormRows(cycleId);
  return (
    <Screen title={t(storedCycleId ? 'cycles.edit' : 'cycles.new')}>
      <QueryContent query={query}>
        {rows => <CycleForm cycleId={cycleId} rows={rows} />}
      </QueryContent>
    </Screen>
  );
};
