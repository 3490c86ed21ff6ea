import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVERAGE_KEYS, type CostTotals } from '../../domain/costs/totals';
import { EXPENSE_CATEGORIES } from '../../domain/records/money';
import { formatCoverage } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useColors } from '../../shared/theme/theme';
import { CardSection } from '../../shared/ui/Card';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { AmountRow } from './AmountRow';

const DIMENSIONS = ['category', 'coverage'] as const;

type CostBreakdownProps = { totals: CostTotals };

export const CostBreakdown = ({ totals }: CostBreakdownProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const colors = useColors();
  const [dimension, setDimension] =
    useState<(typeof DIMENSIONS)[number]>('category');
  const hasCoverage = totals.byCoverage.some(({ key }) => key !== null);
  const bars =
    hasCoverage && dimension === 'coverage'
      ? totals.byCoverage.map(({ key, amount }) => ({
          label: formatCoverage(formatter, key),
          colorIndex: COVERAGE_KEYS.indexOf(key),
          amount,
        }))
      : totals.byCategory.map(({ key, amount }) => ({
          label: t(`vocabulary.category.${key}`),
          colorIndex: EXPENSE_CATEGORIES.indexOf(key),
          amount,
        }));
  return (
    <CardSection style={styles.section}>
      {hasCoverage && (
        <View style={styles.choices}>
          <ChoiceChips
            label={t('costs.breakdown.label')}
            options={DIMENSIONS.map(value => ({
              value,
              label: t(`costs.breakdown.${value}`),
            }))}
            value={dimension}
            onChange={setDimension}
          />
        </View>
      )}
      {bars.map(({ label, colorIndex, amount }) => (
        <View key={colorIndex} style={styles.bar}>
          <AmountRow label={label} amount={amount} />
          <ProgressBar
            fraction={amount / totals.total}
            color={colors.series[colorIndex]}
          />
        </View>
      ))}
    </CardSection>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: 0, gap: 8 },
  choices: { alignItems: 'center' },
  bar: { gap: 3 },
});
