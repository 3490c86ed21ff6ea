import { greatest, groups } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MONTHS_PER_YEAR } from '../../domain/costs/period';
import type { Subtotal } from '../../domain/costs/totals';
import { formatAmountLine } from '../../features/costs/costWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { CardSection } from '../../shared/ui/Card';
import { useAnimatedNumber } from '../../shared/ui/useAnimatedNumber';

const TRACK_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

type MonthColumnProps = { month: Subtotal<LocalDate>; maxAmount: number };

const MonthColumn = ({
  month: { key, amount },
  maxAmount,
}: MonthColumnProps): ReactNode => {
  const formatter = useFormatter();
  const styles = useStyles();
  const targetHeight =
    amount === 0
      ? 0
      : Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * TRACK_HEIGHT);
  const height = useAnimatedNumber(targetHeight, 0);
  const heightStyle = useAnimatedStyle(
    () => ({ height: height.get() }),
    [height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={formatAmountLine(
        formatter,
        formatter.formatDate(key, 'monthYear'),
        amount,
      )}
      style={styles.column}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.bar, heightStyle]} />
      </View>
      <AppText variant="caption" color="muted" maxScale={1.2}>
        {formatter.formatDate(key, 'monthNarrow')}
      </AppText>
    </View>
  );
};

type MonthlyChartProps = { months: readonly Subtotal<LocalDate>[] };

/** More than twelve months get a row for each year. The caption names the tallest bar, which gives the scale. */
export const MonthlyChart = ({ months }: MonthlyChartProps): ReactNode => {
  const { t, formatDate, formatMoney } = useFormatter();
  const styles = useStyles();
  const peak = greatest(months, ({ amount }: Subtotal<LocalDate>) => amount);
  if (peak === undefined || months.length < 2) return null;
  const isMultiYear = months.length > MONTHS_PER_YEAR;
  const rows = groups(months, ({ key }) =>
    isMultiYear ? formatDate(key, 'year') : '',
  );
  return (
    <CardSection>
      {rows.map(([year, rowMonths]) => (
        <View key={year}>
          {isMultiYear && (
            <AppText variant="caption" color="muted" align="center">
              {year}
            </AppText>
          )}
          <View style={styles.columns}>
            {rowMonths.map((month, index) => (
              <MonthColumn key={index} month={month} maxAmount={peak.amount} />
            ))}
          </View>
        </View>
      ))}
      <AppText variant="caption" color="muted" align="center">
        {t('costs.highestMonth', {
          month: formatDate(peak.key, 'monthYear'),
          amount: formatMoney(peak.amount),
        })}
      </AppText>
    </CardSection>
  );
};

const useStyles = createStyleHook(colors => ({
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: { width: `${100 / MONTHS_PER_YEAR}%`, alignItems: 'center', gap: 2 },
  track: {
    width: 14,
    height: TRACK_HEIGHT,
    borderRadius: 5,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  bar: {
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.accent,
  },
}));
