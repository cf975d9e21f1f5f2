import { writeAutomaticBackup, type BackupReason } from '@/data/backup/automaticBackups';
import { isDiaryEmpty } from '@/domain/diary/queries';

import type { Stores } from './createStores';

/** A damaged or empty diary is skipped, because its backup would displace a good one. */
export async function backUpDiary(stores: Stores, reason: BackupReason): Promise<void> {
  const { diary } = stores.diaryStore.getState();
  if (stores.storageStatusStore.getState().isDamaged || isDiaryEmpty(diary)) return;
  const settings = stores.settingsStore.getState();
  await writeAutomaticBackup(stores.services.backupFiles, {
    diary,
    settings,
    reason,
    now: Date.now(),
  });
}
