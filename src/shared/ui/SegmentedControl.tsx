import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useStackedLayout } from './viewPlatform';

type SlidingThumbProps = { selectedIndex: number; segmentCount: number };

const SlidingThumb = ({
  selectedIndex,
  segmentCount,
}: SlidingThumbProps): ReactNode => {
  const styles = useStyles();
  const animatedIndex = useAnimatedNumber(selectedIndex);
  const offsetStyle = useAnimatedStyle(
    () => ({ left: `${(animatedIndex.get() * 100) / segmentCount}%` }),
    [animatedIndex, segmentCount],
  );
  return (
    <Animated.View
      style={[
        styles.thumb,
        styles.slidingThumb,
        { width: `${100 / segmentCount}%` },
        offsetStyle,
      ]}
    />
  );
};

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode => {
  const styles = useStyles();
  const isWrapping = useStackedLayout();
  return (
    <View style={styles.track}>
      <View role="tablist" aria-label={label} style={styles.segments}>
        {!isWrapping && (
          <SlidingThumb
            selectedIndex={options.findIndex(option => option.value === value)}
            segmentCount={options.length}
          />
        )}
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isWrapping ? isSelected && styles.thumb : styles.equalWidth,
              ]}
            >
              <AppText
                variant="label"
                weight={isSelected ? 'medium' : 'regular'}
                color={isSelected ? 'ink' : 'muted'}
                align="center"
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    marginHorizontal: 12,
    padding: 3,
    borderRadius: RADII.control + 2,
    backgroundColor: colors.track,
  },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 },
  equalWidth: { flexBasis: 0 },
  thumb: { borderRadius: RADII.control, backgroundColor: colors.thumb },
  slidingThumb: { position: 'absolute', top: 0, bottom: 0 },
}));
