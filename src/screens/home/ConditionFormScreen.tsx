import type { ReactNode } from 'react';
import { useConditionLog } from '../../features/condition/conditionQueries';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ConditionEditor } from '../../widgets/condition/ConditionEditor';

export const ConditionFormScreen = ({
  route,
}: RouteProps<'ConditionForm'>): ReactNode => {
  const { date } = route.params;
  const { formatDate } = useFormatter();
  const query = useConditionLog(date);
  return (
    <Screen title={formatDate(date, 'full')}>
      <QueryContent query={query}>
        {log => <ConditionEditor key={date} date={date} storedLog={log} />}
      </QueryContent>
    </Screen>
  );
};
