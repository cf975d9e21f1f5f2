import type { DiaryRows } from '@/domain/model';
import type { Settings } from '@/domain/settings';

/** Everything that a restore replaces. */
export type Backup = { rows: DiaryRows; settings: Settings };

type BackupErrorCode = 'incomplete' | 'foreign' | 'newerVersion' | 'invalidValue';

/** Rejects a whole backup. `path` locates the offending value, as in `sets[3].reps`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly path: string;

  constructor(code: BackupErrorCode, path = '') {
    super(`Backup rejected with code ${code} at path "${path}"`);
    this.name = 'BackupError';
    this.code = code;
    this.path = path;
  }
}
