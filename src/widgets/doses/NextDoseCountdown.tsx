import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectNextDoses } from '../../domain/doses/currentDoses';
import { useCurrentMinute } from '../../features/clock/useClock';
import {
  formatCountdown,
  formatDoseTitle,
  formatDueTime,
} from '../../features/doses/doseWording';
import { useUpcomingDoses } from '../../features/doses/useDoses';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { toLocalDate } from '../../shared/dates/localDate';
import { RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { SpacedRow } from '../../shared/ui/layout';

export const NextDoseCountdown = (): ReactNode => {
  const formatter = useFormatter();
  const { t, language } = formatter;
  const styles = useStyles();
  const now = useCurrentMinute();
  const { data: upcomingDoses = [] } = useUpcomingDoses();
  const doses = selectNextDoses(upcomingDoses, now);
  const [firstDose] = doses;
  if (firstDose === undefined) return null;
  const isDue = new Date(firstDose.scheduledAt) <= now;
  return (
    <SpacedRow accessible style={styles.card}>
      <View style={styles.details}>
        <AppText variant="caption" color="onGradient">
          {joinParts(
            isDue ? t('doses.countdown.due') : t('doses.countdown.next'),
            formatDueTime(formatter, firstDose, toLocalDate(now)),
          )}
        </AppText>
        {doses.map(dose => (
          <AppText key={dose.id} color="onGradient">
            {formatDoseTitle(formatter, dose)}
          </AppText>
        ))}
      </View>
      {/* Full-width characters need smaller type to fit beside the name. */}
      <AppText
        variant={language === 'ja' ? 'heading' : 'title'}
        color="onGradient"
      >
        {formatCountdown(formatter, firstDose.scheduledAt, now)}
      </AppText>
    </SpacedRow>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    marginTop: 4,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.heroCard,
  },
  details: { flexGrow: 1, flexBasis: 140 },
}));
