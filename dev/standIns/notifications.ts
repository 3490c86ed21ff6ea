import { createNotifeeStandIn } from '../../test/standIns/notifee';
import {
  getPhoneState,
  subscribeToPhoneState,
  updatePhoneState,
} from '../phoneState';
import { previewClock } from './clock';
import { previewLifecycle } from './lifecycle';

const DELIVERY_INTERVAL_MS = 1000;

let panelUpdateTimer: ReturnType<typeof setTimeout> | undefined;

const updatePanel = (): void =>
  updatePhoneState({
    scheduledReminders: previewNotifications.listScheduled(),
    deliveredReminders: previewNotifications.listDelivered().reverse(),
    settingsOpenCount: previewNotifications.openedSettingsPages.length,
  });

export const previewNotifications = createNotifeeStandIn({
  os: 'ios',
  getNow: previewClock.getNow,
  // Debounced, because one re-plan makes up to 50 changes.
  onChange: () => {
    clearTimeout(panelUpdateTimer);
    panelUpdateTimer = setTimeout(updatePanel);
  },
});

const { settings } = previewNotifications;

const applySwitches = (): void => {
  const { allowNotifications, failScheduling } = getPhoneState();
  settings.shouldFailScheduling = failScheduling;
  if (allowNotifications) settings.permission = 'granted';
  else if (settings.permission === 'granted') settings.permission = 'denied';
};

settings.answerPrompt = () => {
  updatePhoneState({ allowNotifications: true });
  return 'granted';
};

applySwitches();
subscribeToPhoneState(applySwitches);
setInterval(previewNotifications.deliverDue, DELIVERY_INTERVAL_MS);
// Browsers throttle timers in hidden tabs, so due reminders ring before the app re-plans on its return.
previewLifecycle.subscribe(previewNotifications.deliverDue);

/** Every reminder that is due by the new time rings. */
export const setClockOffset = (clockOffsetMs: number): void => {
  updatePhoneState({ clockOffsetMs });
  previewLifecycle.emitState('active');
};

/** Returns to the state of a new install, in which the system has not asked yet. */
export const resetPermission = (): void => {
  settings.permission = 'notRequested';
  updatePhoneState({ allowNotifications: false });
  previewLifecycle.emitState('active');
};
