import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, TEXT_VARIANTS } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

type ScreenProps = {
  title: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  children: ReactNode;
};

/** The background and header. The child is a ScrollContent, a FormContent or a FlashList. */
export const Screen = ({
  title,
  isTab,
  headerActions,
  children,
}: ScreenProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon={ChevronLeft}
            color="ink"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          maxScale={TEXT_VARIANTS.title.maxScale}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerActions}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: 60,
    paddingLeft: 4,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tabHeader: { paddingLeft: CARD_PADDING },
  title: { flexGrow: 1 },
}));
