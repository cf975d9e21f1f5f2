import { useColor } from '@chalkmark/ui';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { StackNavigator } from '@/navigation/StackNavigator';
import type { StackRoutes } from '@/routes';
import { useServices } from '@/stores/StoresContext';

import { DailyBackupTask } from './tasks/DailyBackupTask';

export function RootNavigation(): ReactNode {
  const { crashReports } = useServices();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [routeName, setRouteName] = useState('Today');
  const background = useColor('page');

  useEffect(() => {
    crashReports.leaveBreadcrumb({ type: 'screen', routeName });
  }, [crashReports, routeName]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name ?? routeName)}
    >
      <StackNavigator />
      <DailyBackupTask isPaused={routeName === 'Logger' || routeName === 'RestTimer'} />
    </NavigationContainer>
  );
}
