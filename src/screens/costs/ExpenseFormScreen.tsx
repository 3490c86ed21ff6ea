import type { ReactNode } from 'react';
import { useExpenseFormData } from '../../features/costs/expenseForm';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ExpenseForm } from '../../widgets/costs/ExpenseForm';

export const ExpenseFormScreen = ({
  route,
}: RouteProps<'ExpenseForm'>): ReactNode => {
  const { t } = useFormatter();
  const { expenseId, cycleId } = route.params ?? {};
  return (
    <Screen
      title={t(
        expenseId === undefined ? 'costs.expense.add' : 'costs.expense.edit',
      )}
    >
      <QueryContent query={useExpenseFormData(expenseId, cycleId)}>
        {data => <ExpenseForm data={data} />}
      </QueryContent>
    </Screen>
  );
};
