import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { AppText } from '../../shared/ui/AppText';
import { Column, Columns } from '../../shared/ui/layout';
import { TimelineRow } from '../../shared/ui/TimelineRow';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

/** Fits the widest Japanese date, 12月31日. */
const DATE_WIDTH = 62;

type PaymentRowProps = {
  payment: { date: LocalDate; amount: number };
  title: string;
  detail: string;
  showYear: boolean;
  onPress: () => void;
};

export const PaymentRow = ({
  payment: { date, amount },
  title,
  detail,
  showYear,
  onPress,
}: PaymentRowProps): ReactNode => {
  const { formatDate, formatMoney } = useFormatter();
  const hasInlineYear = useStackedLayout() && showYear;
  return (
    <TimelineRow
      leadingWidth={DATE_WIDTH}
      leading={
        <>
          {showYear && !hasInlineYear && (
            <AppText variant="caption" color="muted">
              {formatDate(date, 'year')}
            </AppText>
          )}
          <AppText variant="label" color="muted">
            {formatDate(date, hasInlineYear ? 'dayMonthYear' : 'dayMonth')}
          </AppText>
        </>
      }
      onPress={onPress}
    >
      <Columns>
        <Column>
          <AppText numberOfLines={3}>{title}</AppText>
        </Column>
        <AppText>{formatMoney(amount)}</AppText>
      </Columns>
      {detail !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={4}>
          {detail}
        </AppText>
      )}
    </TimelineRow>
  );
};
