import { useEffect, useRef } from 'react';

import { listAutomaticBackups } from '@/data/backup/automaticBackups';
import type { Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import type { BackupFileService } from '@/services/files';
import { backUpDiary } from '@/stores/backUpDiary';
import { useIsForeground } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';
import { useStores } from '@/stores/StoresContext';

import { scheduleIdleTask } from './scheduleIdleTask';

/** True if an earlier launch ended before it could back up its last workout change. */
async function isDailyBackupOutdated(files: BackupFileService, diary: Diary): Promise<boolean> {
  const backups = await listAutomaticBackups(files);
  const backedUpAt = backups.find(backup => backup.reason === 'daily')?.createdAt ?? 0;
  return listRows(diary, 'workouts').some(workout => workout.updatedAt > backedUpAt);
}

/** Refreshes the latest training day's backup in a pause after the diary has changed. */
export function useDailyBackup(isEnabled: boolean): void {
  const stores = useStores();
  const diary = useDiary();
  const isForeground = useIsForeground();
  const checkedDiaryRef = useRef(diary);

  useEffect(() => {
    if (!isEnabled || !isForeground) return;

    async function refreshBackup(): Promise<void> {
      const hasChanged = diary !== checkedDiaryRef.current;
      if (hasChanged || (await isDailyBackupOutdated(stores.services.backupFiles, diary))) {
        await backUpDiary(stores, 'daily');
        checkedDiaryRef.current = diary;
      }
    }

    // A failure needs no message: the diary itself is stored, and the next pause tries again.
    return scheduleIdleTask(() => void refreshBackup().catch(() => undefined));
  }, [stores, diary, isEnabled, isForeground]);
}
