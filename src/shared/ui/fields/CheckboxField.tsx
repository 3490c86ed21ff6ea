import { Checkbox } from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import {
  Platform,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createStyleHook, useColors } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// In a browser, expo-checkbox takes its accessible name only from an enclosing label element.
const CONTAINER_ROLE = Platform.select({ web: 'label' as Role });

type CheckboxFieldProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

/** For a card or sheet. The Checkbox lies behind the opaque row, so the whole row is its touch and focus area. */
export const CheckboxField = ({
  label,
  description,
  value,
  onChange,
  style,
}: CheckboxFieldProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role={CONTAINER_ROLE} style={[styles.container, style]}>
      <Checkbox
        accessibilityLabel={Platform.select({
          native: description ? `${label}, ${description}` : label,
        })}
        color={colors.surface}
        value={value}
        onValueChange={onChange}
        style={styles.control}
      />
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.row}
      >
        <View style={[styles.box, value && styles.checkedBox]}>
          {value && <Icon icon={Check} color="onAccentText" size={18} />}
        </View>
        <View style={styles.text}>
          <AppText variant="label">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: { maxWidth: '100%' },
  control: { position: 'absolute', width: '100%', height: '100%' },
  row: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
