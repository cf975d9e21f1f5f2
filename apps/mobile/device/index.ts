import type { Services } from '@/services';

import { createAlertService } from './alerts';
import { createBackupFileService } from './backupFiles';
import { createCrashReportService } from './crashReports';
import { createFeedbackService } from './feedback';
import { createFileService } from './files';
import { createId } from './ids';
import { createImageService } from './images';
import { createStorageServices } from './storage';
import { createSystemService } from './system';

/**
 * The adapters import their libraries by name. Metro's `inlineRequires` defers a named import until
 * its first use, but evaluates a default or namespace import with the importing module.
 */
export function createDeviceServices(): Services {
  // First, so that a failure to open the storage is reported.
  const crashReports = createCrashReportService(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);
  return {
    ...createStorageServices(),
    createId,
    alerts: createAlertService(),
    backupFiles: createBackupFileService(),
    crashReports,
    feedback: createFeedbackService(),
    files: createFileService(),
    images: createImageService(),
    system: createSystemService(),
  };
}
