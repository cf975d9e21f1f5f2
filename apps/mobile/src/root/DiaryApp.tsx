import { DialogHost } from '@chalkmark/ui';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';

import type { DiaryDatabase } from '@/data/storage/DiaryDatabase';
import { RecoveryGate } from '@/screens/dataTransfer/RecoveryGate';
import type { Services } from '@/services';
import { createStores } from '@/stores/createStores';
import { StoresContext } from '@/stores/StoresContext';

import { BackgroundTasks } from './BackgroundTasks';
import { CrashBoundary } from './CrashBoundary';
import { LocalizationProvider } from './LocalizationProvider';
import { RootNavigation } from './RootNavigation';

type DiaryAppProps = { services: Services; database: DiaryDatabase; relaunchApp: () => void };

export function DiaryApp({ services, database, relaunchApp }: DiaryAppProps): ReactNode {
  const [stores] = useState(() => createStores(services, database, relaunchApp));
  const languageSetting = useStore(stores.settingsStore, settings => settings.language);
  const themeSetting = useStore(stores.settingsStore, settings => settings.theme);
  const { theme } = useUniwind();

  useLayoutEffect(() => Uniwind.setTheme(themeSetting), [themeSetting]);

  return (
    <StoresContext value={stores}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      {/* Below the stores, so that changes which are not stored yet survive a failed render. */}
      <CrashBoundary services={services} languageSetting={languageSetting}>
        <LocalizationProvider system={services.system} languageSetting={languageSetting}>
          <BackgroundTasks />
          <DialogHost>
            <RecoveryGate>
              <RootNavigation />
            </RecoveryGate>
          </DialogHost>
        </LocalizationProvider>
      </CrashBoundary>
    </StoresContext>
  );
}
