import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_PADDING, RADII } from '../../shared/theme/metrics';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Hero } from '../../shared/ui/Hero';
import { IconButton } from '../../shared/ui/IconButton';
import { useStackedLayout } from '../../shared/ui/viewPlatform';

/** The height of the tallest step plus the hero's padding. The brand area takes the rest of the window. */
const RESERVED_HEIGHT = 640;

type OnboardingLayoutProps = {
  onBack?: () => void;
  /** The buttons below `children`. They stay in view when `children` scroll. */
  actions: ReactNode;
  children: ReactNode;
};

export const OnboardingLayout = ({
  onBack,
  actions,
  children,
}: OnboardingLayoutProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useStackedLayout();
  const spareHeight =
    useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return (
    <View style={styles.screen}>
      <Hero curved={false}>
        <View
          style={[
            styles.brand,
            !isCompact && { minHeight: Math.max(spareHeight, 0) },
          ]}
        >
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onGradient"
            align="center"
          >
            {t('common.appName')}
          </AppText>
          {!isCompact && (
            <AppText color="onGradient" align="center">
              {t('onboarding.tagline')}
            </AppText>
          )}
          {onBack && (
            <View style={styles.backButton}>
              <IconButton
                icon={ChevronLeft}
                color="onGradient"
                label={t('common.back')}
                onPress={onBack}
              />
            </View>
          )}
        </View>
      </Hero>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  brand: { justifyContent: 'center', paddingBottom: 16 },
  backButton: { position: 'absolute', top: 0, left: -12 },
  panel: {
    flex: 1,
    marginTop: -RADII.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { paddingTop: 12 },
  actions: { paddingHorizontal: CARD_PADDING, paddingTop: 12 },
}));
