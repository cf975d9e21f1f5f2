import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useServices } from '@/stores/StoresContext';

import { useDailyBackup } from './tasks/useDailyBackup';

/** Work that depends on the current screen. */
export function RouteTasks(): null {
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
