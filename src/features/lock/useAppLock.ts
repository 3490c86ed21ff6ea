import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import type { AuthenticationResult } from '../../services/security/security';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../localisation/useFormatter';
import { useSettings } from '../settings/useSettings';
import { useUiState } from '../store/store';
import {
  recordAuthentication,
  recordLifecycleChange,
  resetAppLock,
} from './appLockSlice';

export const useIsAppLocked = (): boolean => {
  const { lockEnabled } = useSettings();
  return useUiState(state => lockEnabled && !state.appLock.isAuthenticated);
};

/** Locks the app after a minute away. Call it once, at the root. */
export const useLockTimeout = (): void => {
  const { clock, lifecycle } = useServices();
  const dispatch = useDispatch();
  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(lifecycleState => {
      const timestamp = clock.getNow().getTime();
      dispatch(recordLifecycleChange({ lifecycleState, timestamp }));
    });
    return () => {
      unsubscribe();
      // On Android the store outlives a closed activity, and the next one is a launch.
      dispatch(resetAppLock());
    };
  }, [clock, dispatch, lifecycle]);
};

/** Returns a function that shows the system prompt and unlocks the app unless the result is `failed`. */
export const useAuthentication = (): (() => Promise<AuthenticationResult>) => {
  const { t } = useFormatter();
  const { authenticator, clock } = useServices();
  const dispatch = useDispatch();
  return async () => {
    const result = await authenticator.authenticate({
      title: t('lock.prompt'),
      cancelLabel: t('common.cancel'),
    });
    if (result !== 'failed')
      dispatch(recordAuthentication(clock.getNow().getTime()));
    return result;
  };
};
