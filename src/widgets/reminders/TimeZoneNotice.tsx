import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useClockValue } from '../../features/clock/useClock';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  formatTimeZone,
  isDateTimeZoneStale,
} from '../../features/reminders/timeZone';
import { savePreferences } from '../../features/settings/preferences';
import { useSettings } from '../../features/settings/useSettings';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

export const TimeZoneNotice = (): ReactNode => {
  const { t } = useFormatter();
  const { clock } = useServices();
  const { timeZone, previousTimeZone } = useSettings();
  const runSavePreferences = useAction(savePreferences);
  const needsRestart = useClockValue(now =>
    isDateTimeZoneStale(now, clock.getTimeZone()),
  );

  if (needsRestart) {
    return (
      <Notice
        variant="caution"
        icon={Globe}
        title={t('reminders.timeZone.restartTitle')}
        message={t('reminders.timeZone.restartMessage')}
      />
    );
  }
  if (timeZone === null || previousTimeZone === null) return null;
  return (
    <Notice
      icon={Globe}
      title={t('reminders.timeZone.changedTitle')}
      message={t('reminders.timeZone.changedMessage', {
        previous: formatTimeZone(previousTimeZone),
        current: formatTimeZone(timeZone),
      })}
    >
      <Button
        variant="link"
        label={t('reminders.timeZone.dismiss')}
        onPress={() => runSavePreferences({ previousTimeZone: null })}
      />
    </Notice>
  );
};
