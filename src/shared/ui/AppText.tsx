import { useContext, type ReactNode, type Ref } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';
import type { ForegroundColor } from '../theme/colors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { TextScaleContext } from './viewPlatform';

type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Caps text scaling, for labels in a fixed grid. */
  maxScale?: number;
};

/** Larger text gets more lines, so that it is not truncated any sooner. */
const scaleLineLimit = (lineCount: number, scale: number): number =>
  Math.max(lineCount, Math.round(lineCount * scale));

export const AppText = ({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'ink',
  align,
  maxScale = TEXT_VARIANTS[variant].maxScale,
  numberOfLines,
  style,
  ...textProps
}: AppTextProps): ReactNode => {
  const colors = useColors();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const textScale = Math.min(useContext(TextScaleContext), maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      numberOfLines={
        numberOfLines &&
        scaleLineLimit(
          numberOfLines,
          Math.min(textScale * PixelRatio.getFontScale(), maxScale),
        )
      }
      {...textProps}
      style={[
        {
          fontFamily: FONT_FAMILIES[weight],
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          color: colors[color],
          textAlign: align,
          includeFontPadding: false,
          flexShrink: 1,
          minWidth: 0,
        },
        style,
      ]}
    />
  );
};
