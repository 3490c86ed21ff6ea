import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ForegroundColor } from '../theme/colors';
import { useColors } from '../theme/theme';

type IconProps = { icon: LucideIcon; color?: ForegroundColor; size?: number };

/** Decorative: the control or text beside an icon carries its meaning. */
export const Icon = memo(
  ({ icon: Glyph, color = 'muted', size = 24 }: IconProps): ReactNode => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <Glyph
          color={colors[color]}
          size={size}
          strokeWidth={size < 20 ? 2 : 1.5}
        />
      </View>
    );
  },
);
