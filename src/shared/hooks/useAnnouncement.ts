import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True inside hidden content: `aria-hidden` does not silence announcements. */
export const AnnouncementsMutedContext = createContext(false);

/** Speaks `message` whenever it changes. iOS has no live regions. */
export const useAnnouncement = (message: string | undefined): void => {
  const isMuted = useContext(AnnouncementsMutedContext);
  useEffect(() => {
    if (message && !isMuted)
      AccessibilityInfo.announceForAccessibility(message);
  }, [isMuted, message]);
};
