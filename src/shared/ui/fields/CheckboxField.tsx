import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from '../AppText';

// In a browser, expo-checkbox takes its accessible name only from an enclosing label element.
const CONTAINER_ROLE = Platform.select({ web: 'label' as Role });

type CheckboxFieldProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export const CheckboxField = ({
  label,
  description,
  value,
  onChange,
  style,
}: CheckboxFieldProps): ReactNode => {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <View role={CONTAINER_ROLE} collapsable={false} style={[styles.row, style]}>
      <Checkbox
        accessibilityLabel={Platform.select({ native: label })}
        accessibilityHint={description}
        // The row clips the hit area, so the whole row toggles the box.
        hitSlop={width}
        color={value ? colors.series[0] : colors.muted}
        value={value}
        onValueChange={onChange}
        style={styles.box}
      />
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.text}
      >
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    overflow: 'hidden',
  },
  box: { width: 24, height: 24, borderRadius: 7 },
  text: { flexShrink: 1, pointerEvents: 'none' },
});
