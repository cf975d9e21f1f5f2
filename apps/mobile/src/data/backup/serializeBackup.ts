import type { Diary } from '@/domain/diary/diary';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import type { Timestamp } from '@/domain/model';
import type { Settings } from '@/domain/settings';

export const BACKUP_FORMAT = 'chalkmark-backup';
export const BACKUP_VERSION = 1;

export function serializeBackup(diary: Diary, settings: Settings, exportedAt: Timestamp): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    ...listVisibleRows(diary),
  });
}
