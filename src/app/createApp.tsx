import type { ComponentType } from 'react';
import type { ReminderEventHandler } from '../services/reminders/notifeeEvents';
import type { Services } from '../services/services';
import type { ViewPlatform } from '../shared/ui/viewPlatform';
import { AppContent } from './AppContent';
import { createRuntime } from './createRuntime';
import { createReminderEventHandler } from './reminderEventHandler';
import { RuntimeProviders } from './RuntimeProviders';

export type KoyoriApp = {
  App: ComponentType;
  handleReminderEvent: ReminderEventHandler;
};

export const createApp = (
  services: Services,
  viewPlatform: ViewPlatform,
): KoyoriApp => {
  const runtime = createRuntime(services);
  return {
    App: () => (
      <RuntimeProviders runtime={runtime} viewPlatform={viewPlatform}>
        <AppContent runtime={runtime} />
      </RuntimeProviders>
    ),
    handleReminderEvent: createReminderEventHandler(runtime),
  };
};
