import type { ReactNode } from 'react';
import { useToday } from '../../features/clock/useClock';
import { useMonthTotal } from '../../features/costs/useMonthTotal';
import { useOpenCosts } from '../../features/costs/useOpenCosts';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

export const MonthCostCard = (): ReactNode => {
  const { t, formatDate, formatMoney } = useFormatter();
  const today = useToday();
  const { data: total, isError } = useMonthTotal(today);
  const openCosts = useOpenCosts();
  return (
    <Card unpadded>
      <ListRow
        title={t('costs.monthTotal', { month: formatDate(today, 'month') })}
        titleColor="muted"
        description={isError ? t('common.loadFailed') : undefined}
        accessory={
          total !== undefined && (
            <AppText variant="heading">{formatMoney(total)}</AppText>
          )
        }
        onPress={() => openCosts({ view: 'month', anchorDate: null })}
      />
    </Card>
  );
};
