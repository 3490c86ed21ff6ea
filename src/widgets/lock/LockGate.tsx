import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsAppLocked, useLockTimeout } from '../../features/lock/useAppLock';
import { useSettings } from '../../features/settings/useSettings';
import { useUiState } from '../../features/store/store';
import { AnnouncementsMutedContext } from '../../shared/hooks/useAnnouncement';
import { LockCover } from './LockCover';
import { UnlockPanel } from './UnlockPanel';

type LockGateProps = { children: ReactNode };

/** Hides `children` while the app is locked. They stay mounted, so unsaved input survives. */
export const LockGate = ({ children }: LockGateProps): ReactNode => {
  useLockTimeout();
  const { lockEnabled } = useSettings();
  const isLocked = useIsAppLocked();
  // Covered in advance, so that no frame of a record is drawn between returning and locking.
  const isCovered = useUiState(
    state => isLocked || (lockEnabled && state.appLock.isInBackground),
  );
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isLocked && styles.lockedContent]}
      >
        <AnnouncementsMutedContext value={isLocked}>
          {children}
        </AnnouncementsMutedContext>
      </View>
      {isCovered && <LockCover>{isLocked && <UnlockPanel />}</LockCover>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, with their text and scroll offsets.
  lockedContent: {
    opacity: 0,
    pointerEvents: 'none',
    // A browser keeps transparent content in its tab order.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
