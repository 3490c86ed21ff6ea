import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '../theme/theme';
import { useAnimatedNumber } from './useAnimatedNumber';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
};

/** Decorative: show the value as text beside it. */
export const ProgressBar = ({
  fraction,
  color,
}: ProgressBarProps): ReactNode => {
  const styles = useStyles();
  const animatedFraction = useAnimatedNumber(fraction);
  const widthStyle = useAnimatedStyle(
    () => ({ width: `${animatedFraction.get() * 100}%` }),
    [animatedFraction],
  );
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          color !== undefined && { backgroundColor: color },
          widthStyle,
        ]}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
