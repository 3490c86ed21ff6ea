import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { useFormatter } from '../../features/localisation/useFormatter';
import { dismissReminderOptIn } from '../../features/reminders/reminderSlice';
import { useReminderNavigation } from '../../features/reminders/useReminderNavigation';
import { useReminderToasts } from '../../features/reminders/useReminderToasts';
import { useUiState } from '../../features/store/store';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { ReminderOptIn } from './ReminderOptIn';

/** Mounted once, beside the navigator. */
export const ReminderHost = (): ReactNode => {
  const { t } = useFormatter();
  const dispatch = useDispatch();
  const isOptInRequested = useUiState(state => state.reminder.isOptInRequested);
  useReminderNavigation();
  useReminderToasts();

  const closeSheet = (): void => {
    dispatch(dismissReminderOptIn());
  };

  return (
    <Sheet
      title={t('reminders.optIn.title')}
      isOpen={isOptInRequested}
      onClose={closeSheet}
    >
      <AppText variant="label" color="muted">
        {t('reminders.problem.permissionNotRequested.message')}
      </AppText>
      <ReminderOptIn />
      <Button
        variant="link"
        label={t('reminders.optIn.notNow')}
        onPress={closeSheet}
      />
    </Sheet>
  );
};
