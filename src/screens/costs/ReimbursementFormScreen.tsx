import type { ReactNode } from 'react';
import { useReimbursementFormData } from '../../features/costs/reimbursements';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ReimbursementForm } from '../../widgets/costs/ReimbursementForm';

export const ReimbursementFormScreen = ({
  route,
}: RouteProps<'ReimbursementForm'>): ReactNode => {
  const { t } = useFormatter();
  const { period, reimbursementId } = route.params;
  return (
    <Screen
      title={t(
        reimbursementId === undefined
          ? 'costs.reimbursement.add'
          : 'costs.reimbursement.edit',
      )}
    >
      <QueryContent query={useReimbursementFormData(reimbursementId)}>
        {data => <ReimbursementForm data={data} period={period} />}
      </QueryContent>
    </Screen>
  );
};
