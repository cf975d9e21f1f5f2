import { writeAutomaticBackup, type BackupReason } from '@/data/backup/automaticBackups';
import { isDiaryEmpty } from '@/domain/diary/queries';

import type { Stores } from './createStores';

/**
 * Backs up the diary, then calls `commitChange`. A damaged or empty diary is not backed up, because
 * its backup would displace a good one.
 */
export async function backUpDiary(
  stores: Stores,
  reason: BackupReason,
  commitChange?: () => void,
): Promise<void> {
  const { diary } = stores.diaryStore.getState();
  if (stores.storageStatusStore.getState().isDamaged || isDiaryEmpty(diary)) {
    commitChange?.();
    return;
  }
  const settings = stores.settingsStore.getState();
  const request = { diary, settings, reason, now: Date.now(), commitChange };
  await writeAutomaticBackup(stores.services.backupFiles, request);
}
