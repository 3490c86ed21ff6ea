import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  getCalendarMonthRange,
  type DateRange,
} from '../../shared/dates/localDate';
import { useChangeAnnouncement } from '../../shared/hooks/useAnnouncement';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';

type MonthHeaderProps = {
  month: DateRange;
  onChange: (month: DateRange) => void;
};

export const MonthHeader = ({
  month,
  onChange,
}: MonthHeaderProps): ReactNode => {
  const { t, formatDate } = useFormatter();
  const title = formatDate(month.from, 'monthYear');
  useChangeAnnouncement(title);
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('condition.previousMonth')}
        onPress={() => onChange(getCalendarMonthRange(month.from, -1))}
      />
      <AppText
        role="heading"
        weight="medium"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('condition.nextMonth')}
        onPress={() => onChange(getCalendarMonthRange(month.from, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { padding: 8, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
