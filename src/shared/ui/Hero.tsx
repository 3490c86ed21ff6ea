import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createStyleHook, useColors } from '../theme/theme';
import { GradientFill } from './GradientFill';

const CURVE_HEIGHT = 14;

const HeroStatusBar = (): ReactNode =>
  useIsFocused() && <StatusBar barStyle="light-content" />;

type HeroProps = { curved?: boolean; children: ReactNode };

/** The gradient header. It extends under the status bar; its text uses the `onGradient` color. */
export const Hero = ({ curved = true, children }: HeroProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + 12 }]}>
      <HeroStatusBar />
      <GradientFill colors={colors.heroGradient} diagonal />
      {children}
      {curved && (
        <View aria-hidden style={styles.curve}>
          <Svg
            width="100%"
            height={CURVE_HEIGHT}
            viewBox="0 0 100 14"
            preserveAspectRatio="none"
          >
            <Path d="M0 0 Q50 24 100 0 V14 H0 Z" fill={colors.canvas} />
          </Svg>
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  hero: {
    paddingHorizontal: 16,
    paddingBottom: CURVE_HEIGHT + 14,
    gap: 6,
    backgroundColor: colors.heroGradient[1],
  },
  curve: { position: 'absolute', left: 0, right: 0, bottom: -1 },
}));
