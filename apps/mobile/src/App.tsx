import { dismissAllToasts, ToastHost, UiProvider } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';

import type { Services } from '@/services';

import { CrashBoundary } from './root/CrashBoundary';
import { Launch } from './root/Launch';

export function App({ services }: { services: Services }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp(): void {
    dismissAllToasts();
    setLaunchCount(count => count + 1);
  }

  return (
    <UiProvider>
      <CrashBoundary services={services} languageSetting="system">
        <Launch key={launchCount} services={services} relaunchApp={relaunchApp} />
      </CrashBoundary>
      <ToastHost />
    </UiProvider>
  );
}
