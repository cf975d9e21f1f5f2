import { dismissEarlierToast, useColor } from '@chalkmark/ui';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StackNavigator } from '@/navigation/StackNavigator';

import { RouteTasks } from './RouteTasks';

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
