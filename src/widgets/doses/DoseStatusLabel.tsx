import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dose } from '../../domain/doses/doses';
import { useClockValue } from '../../features/clock/useClock';
import { formatTakenTime } from '../../features/doses/doseWording';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

type DoseStatusLabelProps = { dose: Dose };

export const DoseStatusLabel = ({ dose }: DoseStatusLabelProps): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const isUpcoming = useClockValue(
    now => dose.status === 'pending' && now < new Date(dose.scheduledAt),
  );
  if (dose.takenAt === null)
    return (
      <AppText variant="label" color="muted" align="center">
        {isUpcoming ? t('doses.upcoming') : t(`doses.status.${dose.status}`)}
      </AppText>
    );
  const time = formatTakenTime(formatter, dose.takenAt, dose.date);
  return (
    <View
      accessible
      role="group"
      aria-label={t('doses.takenAt', { time })}
      style={styles.taken}
    >
      <Icon icon={Check} color="done" size={18} />
      <AppText variant="label" color="done">
        {time}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  taken: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
