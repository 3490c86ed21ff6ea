import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from '../../features/navigation/routes';
import { CostsScreen } from '../../screens/costs/CostsScreen';
import { CyclesScreen } from '../../screens/cycles/CyclesScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MedsScreen } from '../../screens/meds/MedsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import { TabTransition } from './TabTransition';
import { TabVisibilityProvider } from './TabVisibilityProvider';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = (): ReactNode => (
  <Tab.Navigator
    tabBar={props => <TabBar {...props} />}
    screenLayout={({ children }) => (
      <TabVisibilityProvider>
        <TabTransition>{children}</TabTransition>
      </TabVisibilityProvider>
    )}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Home" getComponent={() => HomeScreen} />
    <Tab.Screen name="Cycles" getComponent={() => CyclesScreen} />
    <Tab.Screen name="Meds" getComponent={() => MedsScreen} />
    <Tab.Screen name="Costs" getComponent={() => CostsScreen} />
    <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Tab.Navigator>
);
