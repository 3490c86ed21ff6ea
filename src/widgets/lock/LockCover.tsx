import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../features/localisation/useFormatter';
import { CARD_PADDING } from '../../shared/theme/metrics';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';

type LockCoverProps = { children: ReactNode };

/** An opaque screen with the app's name, and `children` at its foot. */
export const LockCover = ({ children }: LockCoverProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <GradientFill colors={colors.heroGradient} diagonal />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View style={styles.badge}>
            <Icon icon={LockKeyhole} color="onGradient" size={40} />
          </View>
          <AppText variant="title" color="onGradient">
            {t('common.appName')}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  cover: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.heroGradient[1],
  },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    padding: CARD_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  badge: { padding: 24, borderRadius: 44, backgroundColor: colors.heroCard },
}));
