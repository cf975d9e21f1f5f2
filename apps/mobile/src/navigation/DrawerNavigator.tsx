import { useColor } from '@chalkmark/ui';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DrawerRoutes } from '@/routes';
import { BodyPartsScreen } from '@/screens/bodyParts/BodyPartsScreen';
import { CalculatorScreen } from '@/screens/calculator/CalculatorScreen';
import { GraphsScreen } from '@/screens/graphs/GraphsScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TodayScreen } from '@/screens/workout/TodayScreen';

import { DrawerMenu } from './DrawerMenu';

const DRAWER_WIDTH = 300;

const Drawer = createDrawerNavigator<DrawerRoutes>();

/** A mounted screen renders again after every change, so only Today outlives its selection. */
function UnmountWhenDeselected({ children }: PropsWithChildren): ReactNode {
  const { name } = useRoute();
  const isMounted = useNavigationState(
    state => name === 'Today' || state.routes[state.index]?.name === name,
  );
  return isMounted ? children : null;
}

export function DrawerNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={({ state, navigation }) => (
        <DrawerMenu state={state} navigation={navigation} />
      )}
      screenLayout={({ children }) => <UnmountWhenDeselected>{children}</UnmountWhenDeselected>}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: DRAWER_WIDTH, backgroundColor: 'transparent' },
        overlayColor: useColor('scrim'),
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Today" component={TodayScreen} />
      <Drawer.Screen name="BodyParts" getComponent={() => BodyPartsScreen} />
      <Drawer.Screen name="History" getComponent={() => HistoryScreen} />
      <Drawer.Screen name="Graphs" getComponent={() => GraphsScreen} />
      <Drawer.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Drawer.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Drawer.Navigator>
  );
}
