import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useUiState } from '../../features/store/store';
import {
  clearToast,
  type ToastContent,
} from '../../features/toasts/toastSlice';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { CONTROL_HEIGHT, RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';
import { ScreenReaderContext } from '../../shared/ui/viewPlatform';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the floating add button. */
const BOTTOM_OFFSET = 144;

const useIsScreenReaderEnabled = (): boolean => {
  const screenReader = useContext(ScreenReaderContext);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isScreenReaderEnabled().then(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
};

const ToastPill = ({ message, isError, button }: ToastContent): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const dispatch = useDispatch();
  // Reaching the button with a screen reader can take longer than any timeout.
  const isPersistent = useIsScreenReaderEnabled() && button !== undefined;
  const durationMs = isError || button ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    if (isPersistent) return;
    const timer = setTimeout(() => dispatch(clearToast()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, isPersistent]);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.pill,
        isError && styles.errorPill,
        !button && styles.passive,
      ]}
    >
      <AppText variant="label" color="canvas" style={styles.message}>
        {message}
      </AppText>
      {button && (
        <Touchable
          aria-label={button.accessibilityLabel}
          style={styles.button}
          onPress={() => {
            dispatch(clearToast());
            button.onPress();
          }}
        >
          <AppText
            variant="label"
            weight="bold"
            color="canvas"
            style={styles.buttonLabel}
          >
            {button.label}
          </AppText>
        </Touchable>
      )}
      {isPersistent && (
        <IconButton
          icon={X}
          color="canvas"
          label={t('common.close')}
          onPress={() => dispatch(clearToast())}
        />
      )}
    </View>
  );
};

export const ToastHost = (): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { current, shownCount } = useUiState(state => state.toast);
  if (current === null) return null;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ToastPill key={shownCount} {...current} />
    </KeyboardStickyView>
  );
};

const useStyles = createStyleHook(colors => ({
  host: { position: 'absolute', left: 16, right: 16, alignItems: 'center' },
  pill: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 20,
    borderRadius: RADII.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 16,
    backgroundColor: colors.ink,
  },
  errorPill: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: 8 },
  button: {
    paddingVertical: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttonLabel: { textDecorationLine: 'underline' },
}));
