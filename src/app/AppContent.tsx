import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { useIsAppLocked } from '../features/lock/useAppLock';
import { readSettings } from '../features/settings/readSettings';
import { resetUiState } from '../features/store/store';
import { StartupErrorScreen } from '../screens/startup/StartupErrorScreen';
import { OverlayProvider } from '../shared/ui/overlays/OverlayProvider';
import { LockGate } from '../widgets/lock/LockGate';
import { ReminderHost } from '../widgets/reminders/ReminderHost';
import { VisitShareHost } from '../widgets/sharing/VisitShareHost';
import { ToastHost } from '../widgets/toasts/ToastHost';
import type { Runtime } from './createRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { NavigationRoot } from './navigation/NavigationRoot';
import { StackNavigator } from './navigation/StackNavigator';
import { SettingsProvider } from './SettingsProvider';

/** A toast raised while the app is locked starts its timeout after unlocking. */
const UnlockedToastHost = (): ReactNode => !useIsAppLocked() && <ToastHost />;

type AppContentProps = { runtime: Runtime };

/** Renders the navigators once the database is open and the settings have loaded. */
export const AppContent = ({ runtime }: AppContentProps): ReactNode => {
  const {
    data: settings,
    error,
    refetch,
  } = useQuery({
    queryKey: ['settings'],
    queryFn: async () => {
      await runtime.initialize();
      return readSettings(runtime.repository, runtime.services.secureStore);
    },
    meta: { sources: ['preferences', 'secureStore'] },
  });

  return (
    <SettingsProvider settings={settings ?? DEFAULT_SETTINGS}>
      {!settings && error && (
        <StartupErrorScreen error={error} onRetry={refetch} />
      )}
      {settings && (
        <LockGate>
          <ErrorBoundary onReset={() => runtime.store.dispatch(resetUiState())}>
            <NavigationRoot>
              <OverlayProvider>
                <StackNavigator />
                <ReminderHost />
                <VisitShareHost />
              </OverlayProvider>
              <UnlockedToastHost />
            </NavigationRoot>
          </ErrorBoundary>
        </LockGate>
      )}
    </SettingsProvider>
  );
};
