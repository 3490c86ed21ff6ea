import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  splitIntoWeeks,
  type CalendarDay,
} from '../../domain/condition/calendarDays';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { Language } from '../../shared/language';
import { AppText } from '../../shared/ui/AppText';
import { WrapRow } from '../../shared/ui/layout';
import {
  CalendarCell,
  GRID_TEXT_MAX_SCALE,
  SymptomMarker,
  VisitMarker,
} from './CalendarCell';

/** British calendars start on Monday and Japanese ones on Sunday. */
const FIRST_WEEKDAYS: Record<Language, number> = { en: 1, ja: 0 };

type LegendItemProps = { label: string; children?: ReactNode };

const LegendItem = ({ label, children }: LegendItemProps): ReactNode => (
  <WrapRow>
    {children}
    <AppText variant="caption" color="muted">
      {label}
    </AppText>
  </WrapRow>
);

type ConditionCalendarProps = { days: readonly CalendarDay[] };

export const ConditionCalendar = ({
  days,
}: ConditionCalendarProps): ReactNode => {
  const { t, formatDate, language } = useFormatter();
  const today = useToday();
  const weeks = splitIntoWeeks(days, FIRST_WEEKDAYS[language]);
  // A month's second row never has padding.
  const fullWeek = weeks[1] ?? [];
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {fullWeek.map(
          day =>
            day && (
              <AppText
                key={day.date}
                variant="caption"
                color="muted"
                align="center"
                maxScale={GRID_TEXT_MAX_SCALE}
                style={[styles.column, styles.weekday]}
              >
                {formatDate(day.date, 'weekday')}
              </AppText>
            ),
        )}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, index) =>
            day ? (
              <CalendarCell key={index} day={day} today={today} />
            ) : (
              <View key={index} style={styles.column} />
            ),
          )}
        </View>
      ))}
      <WrapRow aria-hidden style={styles.legend}>
        <LegendItem label={t('condition.visit')}>
          <VisitMarker />
        </LegendItem>
        <LegendItem label={t('condition.symptoms')}>
          <SymptomMarker />
        </LegendItem>
        <LegendItem label={t('condition.cycleDayLegend')} />
      </WrapRow>
    </View>
  );
};

const styles = StyleSheet.create({
  // Leaves each column 44 pt on a 320 pt screen.
  calendar: { paddingHorizontal: 6 },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { paddingBottom: 4 },
  legend: { justifyContent: 'center', columnGap: 18, padding: 10 },
});
