import type { Services } from '@/services';

import { createBrowserAlerts } from './alerts';
import { createIndexedDbBackupFiles } from './backupFiles';
import { BROWSER_FEEDBACK } from './feedback';
import { BROWSER_FILES } from './files';
import { BROWSER_IMAGES } from './images';
import { createMemoryBackupFiles } from './memoryBackupFiles';
import { createStorageServices, LOCAL_STORAGE_BACKEND } from './storage';
import { BROWSER_SYSTEM } from './system';

/** With `memoryValues`, the diary and its backups stay in memory and the stored ones are untouched. */
export function createBrowserServices(memoryValues: Map<string, string> | undefined): Services {
  return {
    ...createStorageServices(memoryValues ?? LOCAL_STORAGE_BACKEND),
    backupFiles: memoryValues ? createMemoryBackupFiles() : createIndexedDbBackupFiles(),
    createId: () => crypto.randomUUID(),
    alerts: createBrowserAlerts(),
    crashReports: {
      reportError: (error, context) => console.error(`Crash report (${context})`, error),
      leaveBreadcrumb: breadcrumb => console.debug('Breadcrumb', breadcrumb),
    },
    feedback: BROWSER_FEEDBACK,
    files: BROWSER_FILES,
    images: BROWSER_IMAGES,
    system: BROWSER_SYSTEM,
  };
}
