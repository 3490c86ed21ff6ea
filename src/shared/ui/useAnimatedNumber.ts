import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/metrics';

/** A shared value that starts at `initialValue` and animates to each new `target`. */
export const useAnimatedNumber = (
  target: number,
  initialValue = target,
): SharedValue<number> => {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
  }, [value, target]);
  return value;
};
