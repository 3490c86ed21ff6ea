import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStyleHook, useColors } from '../theme/theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onGradient',
  tinted: 'accentText',
  neutral: 'ink',
  danger: 'danger',
  link: 'accentText',
} as const;

export type ButtonVariant = keyof typeof LABEL_COLORS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Must start with `label`, so that voice control matches it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'tinted',
  icon,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && <GradientFill colors={colors.buttonGradient} />}
      {icon && <Icon icon={icon} color={LABEL_COLORS[variant]} size={20} />}
      <AppText
        variant={variant === 'link' ? 'label' : 'body'}
        weight="medium"
        color={LABEL_COLORS[variant]}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.buttonGradient[1] },
  tinted: { backgroundColor: colors.accentTint },
  neutral: { backgroundColor: colors.track },
  danger: { backgroundColor: colors.dangerTint },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, borderRadius: 0 },
}));
