import type { ReactNode } from 'react';
import type { CalendarUnit, CostPeriod } from '../../domain/costs/period';
import { formatPeriodTitle } from '../../features/costs/costWording';
import { usePeriodTotals } from '../../features/costs/usePeriodTotals';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryContent } from '../../shared/ui/QueryContent';

type PeriodListProps = {
  unit: CalendarUnit | 'cycle';
  onSelect: (period: CostPeriod) => void;
};

export const PeriodList = ({ unit, onSelect }: PeriodListProps): ReactNode => {
  const formatter = useFormatter();
  return (
    <QueryContent query={usePeriodTotals(unit)}>
      {rows =>
        rows.map(({ period, total }) => {
          const title = formatPeriodTitle(formatter, period);
          return (
            <ListRow
              key={title}
              title={title}
              accessory={
                <AppText color="muted">{formatter.formatMoney(total)}</AppText>
              }
              onPress={() => onSelect(period)}
            />
          );
        })
      }
    </QueryContent>
  );
};
