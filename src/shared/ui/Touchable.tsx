import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button with the minimum touch size and pressed feedback. */
export const Touchable = ({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode => (
  <Pressable
    // iOS has no trait for a tab, so VoiceOver would read one as plain text.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    {...pressableProps}
    style={({ pressed }) => [
      styles.base,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
