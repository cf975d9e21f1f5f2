import type { AlertService } from './alerts';
import type { CrashReportService } from './crashReports';
import type { FeedbackService } from './feedback';
import type { BackupFileService, FileService } from './files';
import type { ImageService } from './images';
import type { KeyValueStorage } from './storage';
import type { SystemService } from './system';

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export type Services = {
  storage: KeyValueStorage;
  /** Removes the file behind `storage`, which stays usable and empty. Throws on failure. */
  eraseStorage: () => void;
  createId: () => string;
  alerts: AlertService;
  backupFiles: BackupFileService;
  crashReports: CrashReportService;
  feedback: FeedbackService;
  files: FileService;
  images: ImageService;
  system: SystemService;
};
