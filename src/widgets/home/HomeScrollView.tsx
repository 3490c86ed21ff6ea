import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP } from '../../shared/theme/metrics';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { GradientFill } from '../../shared/ui/GradientFill';

/** The scroll offset at which the hero's text reaches the status bar. */
const OPAQUE_SCROLL_OFFSET = 12;

type HomeScrollViewProps = { children: ReactNode };

/** Scrolls from the top edge of the screen. A backdrop fades in to hide what passes under the status bar. */
export const HomeScrollView = ({
  children,
}: HomeScrollViewProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    event => scrollOffset.set(event.contentOffset.y),
    [scrollOffset],
  );
  const opacityStyle = useAnimatedStyle(
    () => ({
      opacity: interpolate(
        scrollOffset.get(),
        [0, OPAQUE_SCROLL_OFFSET],
        [0, 1],
        Extrapolation.CLAMP,
      ),
    }),
    [scrollOffset],
  );
  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        // A bounce would pull the hero away from the white status bar text.
        bounces={false}
        onScroll={handleScroll}
        contentContainerStyle={styles.cards}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View
        style={[styles.backdrop, { height: insets.top }, opacityStyle]}
      >
        <GradientFill colors={colors.heroGradient.slice(0, 2)} />
      </Animated.View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  cards: { gap: CARD_GAP, paddingBottom: 2 * CARD_GAP },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
