import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { useDataAccess } from '../data/DataContext';
import { useAction } from '../data/useAction';
import { useFormatter } from '../localisation/useFormatter';
import { savePreferences } from '../settings/preferences';
import { useSettings } from '../settings/useSettings';
import { useShowToast } from '../toasts/useShowToast';
import type { ReminderProblem } from './reminderProblem';
import { setReminderProblem } from './reminderSlice';
import { replanReminders } from './replanReminders';

/** Returns a function that takes the step that can resolve a problem. It never rejects. */
export const useResolveReminderProblem = (): ((
  problem: ReminderProblem,
) => Promise<void>) => {
  const { t } = useFormatter();
  const { reminders } = useServices();
  const { actionQueue } = useDataAccess();
  const { soundEnabled } = useSettings();
  const runSavePreferences = useAction(savePreferences);
  const showToast = useShowToast();
  const dispatch = useDispatch();

  const resolvers: Record<ReminderProblem, () => Promise<unknown>> = {
    // The prompt is outside the action queue, which it would block until answered.
    permissionNotRequested: async () => {
      await reminders.requestPermission();
      await runSavePreferences({ notificationsEnabled: true });
    },
    permissionDenied: () =>
      reminders.openSettings('notifications', soundEnabled),
    channelBlocked: () => reminders.openSettings('channel', soundEnabled),
    inexactAlarms: () => reminders.openSettings('alarms', soundEnabled),
    schedulingFailed: async () =>
      dispatch(
        setReminderProblem(
          await actionQueue.runAction(replanReminders, undefined),
        ),
      ),
  };

  return async problem => {
    try {
      await resolvers[problem]();
    } catch {
      showToast({ message: t('reminders.settingsUnavailable'), isError: true });
    }
  };
};
