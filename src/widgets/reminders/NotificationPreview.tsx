import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../features/localisation/formatter';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatDueTitle } from '../../features/reminders/reminderWording';
import { RADII } from '../../shared/theme/metrics';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';
import { SpacedRow } from '../../shared/ui/layout';

const EXAMPLE_TIME = '08:00';

type NotificationPreviewProps = { hideMedicationNames: boolean };

export const NotificationPreview = ({
  hideMedicationNames,
}: NotificationPreviewProps): ReactNode => {
  const formatter = useFormatter();
  const { t, formatDose } = formatter;
  const colors = useColors();
  const styles = useStyles();
  const subject = joinParts(
    t('reminders.preview.medicationName'),
    formatDose(1, 'tablet'),
  );
  return (
    <View accessible style={styles.notification}>
      <View style={styles.appIcon}>
        <GradientFill colors={colors.heroGradient} diagonal />
        <Icon icon={Bell} color="onGradient" size={20} />
      </View>
      <View style={styles.text}>
        <SpacedRow>
          <AppText variant="label" weight="bold">
            {formatDueTitle(formatter, hideMedicationNames)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('reminders.preview.label')}
          </AppText>
        </SpacedRow>
        <AppText variant="label">
          {joinParts(!hideMedicationNames && subject, EXAMPLE_TIME)}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  notification: {
    padding: 12,
    borderRadius: RADII.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.well,
  },
  appIcon: {
    width: 38,
    height: 38,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  text: { flex: 1 },
}));
