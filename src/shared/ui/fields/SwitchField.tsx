import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '../../theme/theme';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { useAnimatedNumber } from '../useAnimatedNumber';

const THUMB_TRAVEL = 20;

type SwitchFieldProps = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row that toggles wherever it is pressed. */
export const SwitchField = ({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchFieldProps): ReactNode => {
  const styles = useStyles();
  const thumbOffset = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const offsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: thumbOffset.get() }] }),
    [thumbOffset],
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        description={description}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View
              style={[styles.thumb, value && styles.checkedThumb, offsetStyle]}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: 15,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.muted,
  },
  checkedThumb: { backgroundColor: colors.onAccentText },
}));
