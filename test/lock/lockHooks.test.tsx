import { expect, jest, test } from '@jest/globals';
import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { recordAuthentication } from '../../src/features/lock/appLockSlice';
import { useLockTimeout } from '../../src/features/lock/useAppLock';
import { ServicesContext } from '../../src/services/ServicesContext';
import {
  AnnouncementsMutedContext,
  useAnnouncement,
} from '../../src/shared/hooks/useAnnouncement';
import { createTestApp } from '../support/testApp';

test('unmounting the root locks the app, although the store survives', async () => {
  const { services, store } = await createTestApp();
  const { unmount } = renderHook(useLockTimeout, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreProvider store={store}>{children}</StoreProvider>
      </ServicesContext>
    ),
  });
  act(() => store.dispatch(recordAuthentication(0)));
  unmount();
  expect(store.getState().appLock.isAuthenticated).toBe(false);
});

test('a muted announcement is spoken only after it is unmuted', () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    'announceForAccessibilityWithOptions',
  );
  const Announcer = () => useAnnouncement('Gonal-f taken');
  const buildTree = isMuted => (
    <AnnouncementsMutedContext value={isMuted}>
      <Announcer />
    </AnnouncementsMutedContext>
  );
  const { rerender } = render(buildTree(true));
  expect(announce).not.toHaveBeenCalled();

  rerender(buildTree(false));
  expect(announce).toHaveBeenCalledWith('Gonal-f taken', { queue: true });
});
