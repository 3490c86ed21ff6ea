import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Use `checkbox` or `radio` together with `selected`. */
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
};

export const Chip = ({
  label,
  onPress,
  role = 'button',
  selected,
  icon,
  accessibilityLabel,
}: ChipProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {icon && (
          <Icon
            icon={icon}
            color={selected ? 'onAccentText' : 'accentText'}
            size={16}
          />
        )}
        <AppText variant="label" color={selected ? 'onAccentText' : 'ink'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  touchArea: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  pill: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.well,
  },
  selectedPill: { backgroundColor: colors.accentText },
}));
