import { useState, type ReactNode } from 'react';

import { openDatabase } from '@/data/storage/openDatabase';
import { ErasingScreen } from '@/screens/launch/ErasingScreen';
import { UpdateRequiredScreen } from '@/screens/launch/UpdateRequiredScreen';
import type { Services } from '@/services';

import { DiaryApp } from './DiaryApp';
import { LocalizationProvider } from './LocalizationProvider';

type LaunchProps = { services: Services; relaunchApp: () => void };

/** Opens storage, and shows the diary or the reason why it cannot be shown yet. */
export function Launch({ services, relaunchApp }: LaunchProps): ReactNode {
  const [result] = useState(() => openDatabase(services.storage));
  if (result.status === 'ready') {
    return <DiaryApp services={services} database={result.database} relaunchApp={relaunchApp} />;
  }
  return (
    <LocalizationProvider system={services.system} languageSetting="system">
      {result.status === 'erasing' ? (
        <ErasingScreen services={services} onErased={relaunchApp} />
      ) : (
        <UpdateRequiredScreen />
      )}
    </LocalizationProvider>
  );
}
