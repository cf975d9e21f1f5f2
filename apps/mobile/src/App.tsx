import { ToastHost, UiProvider } from '@chalkmark/ui';
import { useReducer, type ReactNode } from 'react';

import type { Services } from '@/services';

import { CrashBoundary } from './root/CrashBoundary';
import { Launch } from './root/Launch';

export function App({ services }: { services: Services }): ReactNode {
  const [launchCount, relaunchApp] = useReducer((count: number) => count + 1, 0);
  return (
    <UiProvider>
      <CrashBoundary services={services} languageSetting="system">
        <Launch key={launchCount} services={services} relaunchApp={relaunchApp} />
      </CrashBoundary>
      <ToastHost />
    </UiProvider>
  );
}
