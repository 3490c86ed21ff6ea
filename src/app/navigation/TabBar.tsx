import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { TabRoutes } from '../../features/navigation/routes';
import { createStyleHook } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

const TAB_ICONS = {
  Home: House,
  Cycles: RefreshCw,
  Meds: Pill,
  Costs: Wallet,
  Settings,
};

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const { t } = useFormatter();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const routeName = route.name as keyof TabRoutes;
        const label = t(`common.tabs.${routeName}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[routeName]} color={color} />
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              maxScale={1.15}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.well,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 6,
    gap: 2,
  },
}));
