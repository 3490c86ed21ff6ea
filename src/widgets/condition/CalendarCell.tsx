import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarDay } from '../../domain/condition/calendarDays';
import { describeCalendarDay } from '../../features/condition/formatCondition';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { LocalDate } from '../../shared/dates/localDate';
import { RADII } from '../../shared/theme/metrics';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { MoodFace } from './MoodFace';

/** Seven columns leave no room for larger text. The list under the calendar scales fully. */
export const GRID_TEXT_MAX_SCALE = 1.3;

export const VisitMarker = (): ReactNode => (
  <Icon icon={Stethoscope} color="accentText" size={14} />
);

export const SymptomMarker = (): ReactNode => (
  <View style={useStyles().symptomMarker} />
);

type CalendarCellProps = { day: CalendarDay; today: LocalDate };

/** Opens the day editor, except for a future day. */
export const CalendarCell = memo(
  ({ day, today }: CalendarCellProps): ReactNode => {
    const formatter = useFormatter();
    const navigation = useNavigation();
    const styles = useStyles();
    const colors = useColors();
    const { date, cycleDay, log, visits } = day;
    const mood = log?.mood ?? null;
    const isFuture = date > today;
    const description = describeCalendarDay(formatter, day);

    const tile = (
      <View
        style={[
          styles.tile,
          isFuture ? styles.futureTile : styles.editableTile,
          mood !== null && { backgroundColor: colors.moodTints[mood - 1] },
        ]}
      >
        {date === today && <View style={styles.todayRing} />}
        <AppText
          variant="label"
          weight={isFuture ? 'regular' : 'bold'}
          color={isFuture ? 'muted' : 'ink'}
          maxScale={GRID_TEXT_MAX_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
        <View style={styles.icons}>
          {mood !== null && <MoodFace mood={mood} size={20} />}
          {visits.length > 0 && <VisitMarker />}
        </View>
        {cycleDay !== null && (
          <AppText
            variant="caption"
            color={mood === null ? 'muted' : 'ink'}
            maxScale={1}
            numberOfLines={1}
          >
            {formatter.t('condition.shortCycleDay', { day: cycleDay })}
          </AppText>
        )}
        {log && log.symptoms.length > 0 && (
          <View style={styles.corner}>
            <SymptomMarker />
          </View>
        )}
      </View>
    );

    return isFuture ? (
      <View accessible role="img" aria-label={description} style={styles.cell}>
        {tile}
      </View>
    ) : (
      <Touchable
        aria-label={description}
        onPress={() => navigation.navigate('ConditionForm', { date })}
        style={styles.cell}
      >
        {tile}
      </Touchable>
    );
  },
);

const useStyles = createStyleHook(colors => ({
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 66,
    margin: 2,
    paddingVertical: 3,
    borderRadius: RADII.badge,
    alignItems: 'center',
  },
  editableTile: { backgroundColor: colors.canvas },
  futureTile: { paddingVertical: 2, borderWidth: 1, borderColor: colors.well },
  todayRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.badge,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  icons: { height: 20, flexDirection: 'row', alignItems: 'center', gap: 1 },
  corner: { position: 'absolute', top: 6, right: 5 },
  symptomMarker: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.caution,
  },
}));
