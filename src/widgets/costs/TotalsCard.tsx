import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listChartMonths } from '../../domain/costs/totals';
import { YEAR_BASES } from '../../features/costs/costPeriodSlice';
import type { CostReport } from '../../features/costs/costReport';
import { useCostSelection } from '../../features/costs/useCostSelection';
import { useFormatter } from '../../features/localisation/useFormatter';
import { Card, CardSection } from '../../shared/ui/Card';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { AmountRow } from './AmountRow';
import { CostBreakdown } from './CostBreakdown';
import { HeadlineAmount } from './HeadlineAmount';
import { MonthlyChart } from './MonthlyChart';
import { PeriodSelector } from './PeriodSelector';

const YearBasisChips = (): ReactNode => {
  const { t } = useFormatter();
  const { selection, updateSelection } = useCostSelection();
  return (
    selection.view === 'year' && (
      <CardSection style={styles.yearBases}>
        <ChoiceChips
          label={t('costs.yearBasis.label')}
          options={YEAR_BASES.map(value => ({
            value,
            label: t(`costs.yearBasis.${value}`),
          }))}
          value={selection.yearBasis}
          onChange={yearBasis => updateSelection({ yearBasis })}
        />
      </CardSection>
    )
  );
};

type TotalsCardProps = { report: CostReport };

export const TotalsCard = ({ report }: TotalsCardProps): ReactNode => {
  const { t, formatMoney } = useFormatter();
  const { totals, received } = report;
  return (
    <Card unpadded style={styles.card}>
      <YearBasisChips />
      <PeriodSelector resolved={report} />
      <CardSection style={styles.headline}>
        <HeadlineAmount
          label={t('costs.total')}
          amount={totals.total}
          caption={`${t('costs.subsidyEligible')} ${formatMoney(totals.eligible)}`}
        />
      </CardSection>
      <MonthlyChart months={listChartMonths(report.period, report.expenses)} />
      <CostBreakdown totals={totals} />
      {received > 0 && (
        <CardSection>
          <AmountRow label={t('costs.received')} amount={-received} />
          <AmountRow
            emphasized
            label={t('costs.net')}
            amount={totals.total - received}
          />
        </CardSection>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  yearBases: { paddingBottom: 0, alignItems: 'center' },
  headline: { paddingTop: 0 },
});
