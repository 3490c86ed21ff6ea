import { createContext, useContext, useEffect, useState } from 'react';
import { ScreenReaderContext } from '../ui/viewPlatform';

/** True inside hidden content: `aria-hidden` does not silence announcements. */
export const AnnouncementsMutedContext = createContext(false);

/** Speaks `message` whenever it changes. iOS has no live regions. */
export const useAnnouncement = (message: string | undefined): void => {
  const screenReader = useContext(ScreenReaderContext);
  const isMuted = useContext(AnnouncementsMutedContext);
  useEffect(() => {
    if (!message || isMuted) return;
    // Unqueued, each announcement interrupts the previous one in VoiceOver.
    screenReader.announceForAccessibilityWithOptions(message, { queue: true });
  }, [isMuted, message, screenReader]);
};

/** Like useAnnouncement, but silent until `message` first changes. */
export const useChangeAnnouncement = (message: string): void => {
  const [initialMessage, setInitialMessage] = useState<string | null>(message);
  if (initialMessage !== null && message !== initialMessage)
    setInitialMessage(null);
  useAnnouncement(initialMessage === null ? message : undefined);
};
