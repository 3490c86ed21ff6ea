import { useContext, useEffect, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';
import { AnnouncementsMutedContext } from '../../hooks/useAnnouncement';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ScreenReaderContext } from '../viewPlatform';

/** A view cannot take focus until it is mounted natively and on screen. */
const FOCUS_DELAY_MS = 2 * ANIMATION_DURATION_MS;
/** Keeps long words whole in a dialog on a 320 pt screen. */
const MAX_SCALE = 1.8;

type OverlayTitleProps = { title: string; align?: 'center' };

/** Takes the screen reader's focus, which would otherwise stay on the hidden control that opened the overlay. */
export const OverlayTitle = ({
  title,
  align,
}: OverlayTitleProps): ReactNode => {
  const screenReader = useContext(ScreenReaderContext);
  const isMuted = useContext(AnnouncementsMutedContext);
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (isMuted) return;
    const timer = setTimeout(() => {
      if (titleRef.current)
        screenReader.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMuted, screenReader, title]);

  return (
    <AppText
      ref={titleRef}
      role="heading"
      variant="heading"
      align={align}
      maxScale={MAX_SCALE}
    >
      {title}
    </AppText>
  );
};
