import { dismissEarlierToast, useColor } from '@chalkmark/ui';
import {
  DefaultTheme,
  NavigationContainer,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';

import { StackNavigator } from '@/navigation/StackNavigator';
import { useServices } from '@/stores/StoresContext';

import { useDailyBackup } from './tasks/useDailyBackup';

/** Work that depends on the current screen. */
function RouteTasks(): null {
  const { crashReports } = useServices();
  const container = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState('Today');

  useEffect(
    () =>
      container?.addListener('state', () =>
        setRouteName(container.getCurrentRoute()?.name ?? 'Today'),
      ),
    [container],
  );
  useEffect(
    () => crashReports.leaveBreadcrumb({ type: 'screen', routeName }),
    [crashReports, routeName],
  );
  useDailyBackup(routeName !== 'Logger' && routeName !== 'RestTimer');
  return null;
}

export function RootNavigation(): ReactNode {
  const background = useColor('page');
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={dismissEarlierToast}
    >
      <StackNavigator />
      <RouteTasks />
    </NavigationContainer>
  );
}
