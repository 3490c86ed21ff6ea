import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CycleCourse } from '../../domain/doses/cycleCourses';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { CardSection } from '../../shared/ui/Card';
import { SpacedRow } from '../../shared/ui/layout';
import { ROUTE_COLOR_INDEXES } from '../medications/MedicationBadge';

const BAR_HEIGHT = 12;

type CourseBarProps = {
  course: CycleCourse;
  /** The number of cycle days that the full width represents. */
  dayCount: number;
};

export const CourseBar = ({ course, dayCount }: CourseBarProps): ReactNode => {
  const { t, formatDose } = useFormatter();
  const styles = useStyles();
  const { medication, spans, amounts, totals } = course;
  const color = useColors().series[ROUTE_COLOR_INDEXES[medication.route]];
  const firstDay = spans[0]!.firstDay;
  const lastDay = spans.at(-1)!.lastDay;
  const totalText = totals
    .map(({ total, unit }) => formatDose(total, unit))
    .join(' + ');
  return (
    <CardSection accessible style={styles.section}>
      <SpacedRow>
        <AppText>{medication.name}</AppText>
        {totals.length > 0 ? (
          <AppText variant="label" weight="bold">
            {t('doses.cycle.total', { total: totalText })}
          </AppText>
        ) : (
          <AppText variant="label" color="muted">
            {t('doses.cycle.noneTaken')}
          </AppText>
        )}
      </SpacedRow>
      <View aria-hidden style={styles.track}>
        {spans.map(span => (
          <View
            key={span.firstDay}
            style={[
              styles.span,
              span.isTaken && { backgroundColor: color },
              {
                borderColor: color,
                left: `${((span.firstDay - 1) / dayCount) * 100}%`,
                width: `${((span.lastDay - span.firstDay + 1) / dayCount) * 100}%`,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {joinParts(
          firstDay === lastDay
            ? t('vocabulary.cycleDay', { day: firstDay })
            : t('doses.cycle.days', { firstDay, lastDay }),
          amounts.map(({ dose, unit }) => formatDose(dose, unit)).join(' → '),
        )}
      </AppText>
    </CardSection>
  );
};

const useStyles = createStyleHook(colors => ({
  section: { paddingVertical: 12, gap: 6 },
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.well,
  },
  span: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    borderWidth: 1.5,
  },
}));
