import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { Settings } from '@/domain/settings';
import { CrashScreen } from '@/screens/launch/CrashScreen';
import type { Services } from '@/services';

import { LocalizationProvider } from './LocalizationProvider';

type CrashBoundaryProps = PropsWithChildren<{
  services: Services;
  languageSetting: Settings['language'];
}>;

export function CrashBoundary({
  services,
  languageSetting,
  children,
}: CrashBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      onError={error => services.crashReports.reportError(error, 'render')}
      fallbackRender={({ resetErrorBoundary }) => (
        <LocalizationProvider system={services.system} languageSetting={languageSetting}>
          <CrashScreen onContinue={() => resetErrorBoundary()} />
        </LocalizationProvider>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
