import { useState, type ReactNode } from 'react';
import { getAdjacentDate, getUnitRange } from '../../domain/costs/period';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { useTaxYear } from '../../features/paperwork/taxSheet';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { TaxExpenseList } from '../../widgets/paperwork/TaxExpenseList';
import { TaxSummary } from '../../widgets/paperwork/TaxSummary';

export const TaxSheetScreen = ({
  route,
}: RouteProps<'TaxSheet'>): ReactNode => {
  const { t } = useFormatter();
  const [date, setDate] = useState(route.params.date);
  return (
    <Screen title={t('paperwork.tax.title')}>
      <QueryContent query={useTaxYear(getUnitRange('year', date))}>
        {taxYear => (
          <TaxExpenseList
            expenses={taxYear.expenses}
            header={
              <TaxSummary
                taxYear={taxYear}
                onStep={direction =>
                  setDate(getAdjacentDate('year', date, direction))
                }
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
};
