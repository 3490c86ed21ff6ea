import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useAuthentication } from '../../features/lock/useAppLock';
import { useUiState } from '../../features/store/store';
import { CARD_PADDING, RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { interceptBackButton } from '../../shared/ui/interceptBackButton';
import { Notice } from '../../shared/ui/Notice';

/** Keeps the keyboard and Android's back button from acting on the hidden screens. */
const useBlockedInput = (): void =>
  useEffect(() => {
    Keyboard.dismiss();
    return interceptBackButton(() => BackHandler.exitApp());
  }, []);

export const UnlockPanel = (): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const authenticateUser = useAuthentication();
  const isAppActive = useUiState(state => state.appLock.inactiveSince === null);
  const [status, setStatus] = useState<'idle' | 'prompted' | 'failed'>('idle');
  useBlockedInput();

  const requestUnlock = async (): Promise<void> => {
    setStatus('prompted');
    if ((await authenticateUser()) === 'failed') setStatus('failed');
  };

  // Once only: a cancelled prompt also makes the app active, and would reopen itself.
  const requestFirstUnlock = useEffectEvent(() => {
    if (status === 'idle') requestUnlock();
  });
  useEffect(() => {
    if (isAppActive) requestFirstUnlock();
  }, [isAppActive]);

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
      <AppText role="heading" variant="heading" align="center">
        {t('lock.title')}
      </AppText>
      {status === 'failed' ? (
        <Notice variant="error" message={t('lock.failed')} />
      ) : (
        <AppText variant="label" color="muted" align="center">
          {t('lock.message')}
        </AppText>
      )}
      <Button
        variant="primary"
        label={t('lock.unlock')}
        onPress={requestUnlock}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  panel: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: 28,
    gap: 16,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
