import type { ReactNode } from 'react';
import { resetPermission } from '../standIns/notifications';
import { DeliveredReminders } from './DeliveredReminders';
import { LockControls } from './LockControls';
import { PhoneSwitch } from './PhoneSwitch';
import { PreviewStatus } from './PreviewStatus';
import { ScheduledReminders } from './ScheduledReminders';
import { SharedMessages } from './SharedMessages';
import { SpokenTexts } from './SpokenTexts';

export const PhonePanel = (): ReactNode => (
  <>
    <h2>Phone</h2>
    <PhoneSwitch name="allowNotifications" label="Allow notifications" />
    <PhoneSwitch name="messengerInstalled" label="Messenger installed" />
    <PhoneSwitch name="failWrites" label="Fail writes" />
    <PhoneSwitch name="largeText" label="Large text" />
    <PhoneSwitch name="cancelSaveDialog" label="Dismiss the file dialog" />
    <PhoneSwitch name="failScheduling" label="Fail scheduling" />
    <button onClick={resetPermission}>Reset permission</button>
    <nav aria-label="Logs">
      <a href="./">Stored log</a>
      <a href="?demo=typical">Typical sample</a>
      <a href="?demo=large">Large sample</a>
    </nav>
    <PreviewStatus />
    <LockControls />
    <DeliveredReminders />
    <SharedMessages />
    <SpokenTexts />
    <ScheduledReminders />
  </>
);
