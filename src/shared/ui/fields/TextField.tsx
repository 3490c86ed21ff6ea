import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  FONT_FAMILIES,
  RADII,
  TEXT_VARIANTS,
} from '../../theme/metrics';
import { createStyleHook, useColors, useThemeName } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InsideSheetContext } from '../overlays/overlayContexts';
import { TextScaleContext, useViewPlatform } from '../viewPlatform';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<
  TextInputProps,
  'value' | 'maxLength' | 'selection' | 'style'
> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  labelHidden?: boolean;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  hint?: string;
  /** A validation code, or text that is already translated. */
  error?: string;
};

/**
 * Uncontrolled, because on iOS `value` and `maxLength` break IME composition.
 * `defaultValue` is read at mount only; change `key` to replace the text.
 */
export const TextField = ({
  label,
  labelHidden,
  icon,
  prefix,
  suffix,
  hint,
  error,
  defaultValue,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const textScale = useContext(TextScaleContext);
  const { SheetTextInput } = useViewPlatform();
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;
  const [initialValue] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      {!labelHidden && (
        <AppText
          aria-hidden
          variant="caption"
          color="muted"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} size={20} />}
        {prefix !== undefined && (
          <AppText color="muted" style={styles.affix}>
            {prefix}
          </AppText>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          placeholderTextColor={colors.muted}
          {...inputProps}
          defaultValue={initialValue}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize: TEXT_VARIANTS.body.fontSize * textScale },
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {suffix !== undefined && (
          <AppText color="muted" style={styles.affix}>
            {suffix}
          </AppText>
        )}
      </View>
      <View style={styles.message}>
        {error !== undefined && <FieldError error={error} />}
        {error === undefined && hint !== undefined && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
};

const BORDER_WIDTH = 2;

const useStyles = createStyleHook(colors => ({
  label: { paddingHorizontal: 14, paddingBottom: 4 },
  box: {
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.well,
    backgroundColor: colors.well,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  affix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES.regular,
    color: colors.ink,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 240,
    paddingVertical: 12,
    verticalAlign: 'top',
  },
  // Reserved, so that an error does not shift the form.
  message: {
    minHeight: TEXT_VARIANTS.caption.lineHeight,
    paddingHorizontal: 14,
  },
}));
