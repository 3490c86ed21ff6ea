import {
  getAnnouncedDose,
  type ReminderContent,
} from '../domain/reminders/reminderContent';
import { logDose } from '../features/doses/doseActions';
import {
  setButtonResult,
  setHighlightedDose,
  setRequestedTab,
  type ButtonResult,
  type HighlightedDose,
} from '../features/reminders/reminderSlice';
import { snoozeDose } from '../features/reminders/snoozeDose';
import type { ReminderEventHandler } from '../services/reminders/notifeeEvents';
import type {
  DoseAction,
  ReminderEvent,
} from '../services/reminders/reminderService';
import type { Runtime } from './createRuntime';

/** The handler needs no React tree, never rejects, and resolves once its re-plan has finished. */
export const createReminderEventHandler = ({
  services,
  store,
  actionQueue,
  initialize,
  enqueueReplan,
}: Runtime): ReminderEventHandler => {
  const getDose = ({ payload }: ReminderContent): HighlightedDose | null =>
    'dose' in payload
      ? getAnnouncedDose(payload, services.clock.getNow())
      : null;

  const openReminder = (reminder: ReminderContent): void => {
    store.dispatch(setHighlightedDose(getDose(reminder)));
    store.dispatch(
      setRequestedTab(
        reminder.payload.kind === 'appointment' ? 'Home' : 'Meds',
      ),
    );
  };

  const runDoseAction = (
    action: DoseAction,
    doseId: string,
  ): Promise<ButtonResult> =>
    action === 'taken'
      ? actionQueue.runAction(logDose, { doseId, status: 'taken' })
      : actionQueue.runAction(snoozeDose, doseId);

  const applyEvent = async (event: ReminderEvent): Promise<void> => {
    switch (event.type) {
      case 'change':
        return;
      case 'launch':
        return openReminder(event.reminder);
      case 'press':
        openReminder(event.reminder);
        return services.reminders.cancelDisplayed([event.reminder.id]);
      case 'taken':
      case 'snooze': {
        const dose = getDose(event.reminder);
        if (dose === null) return;
        const result = await runDoseAction(event.type, dose.id).catch(
          () => 'saveFailed' as const,
        );
        if (event.opensApp || result === 'saveFailed')
          store.dispatch(setButtonResult(result));
        if (result === 'tooEarly' || result === 'saveFailed')
          openReminder(event.reminder);
      }
    }
  };

  return async event => {
    try {
      await initialize();
      await applyEvent(event);
    } catch {
      // The startup screen reports a database that does not open.
      return;
    }
    enqueueReplan();
    // Android may end a background process as soon as the handler resolves.
    await actionQueue.waitUntilIdle();
  };
};
