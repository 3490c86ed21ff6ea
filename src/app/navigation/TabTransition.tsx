import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../shared/theme/metrics';

const ENTRY_OFFSET = 8;

type TabTransitionProps = { children: ReactNode };

/** Slides a tab's screen into position when it regains focus. */
export const TabTransition = ({ children }: TabTransitionProps): ReactNode => {
  const isFocused = useIsFocused();
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(
      isFocused
        ? withTiming(0, { duration: ANIMATION_DURATION_MS })
        : ENTRY_OFFSET,
    );
  }, [isFocused, offset]);
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  return (
    <Animated.View style={[styles.scene, offsetStyle]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({ scene: { flex: 1 } });
