import type { CrashReportService } from '@/services/crashReports';

import { startBugsnag } from './startBugsnag';

const DISABLED_SERVICE: CrashReportService = { reportError: () => {}, leaveBreadcrumb: () => {} };

/** Without `apiKey`, Bugsnag is neither loaded nor started. */
export function createCrashReportService(apiKey: string | undefined): CrashReportService {
  if (!apiKey) return DISABLED_SERVICE;
  try {
    return startBugsnag(apiKey);
  } catch {
    // Bugsnag reads the keychain as it starts, which can throw. The app must still open.
    return DISABLED_SERVICE;
  }
}
