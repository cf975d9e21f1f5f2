import { useEffect } from 'react';

import { useIsForeground } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';
import { useStores } from '@/stores/StoresContext';

import { scheduleIdleTask } from './scheduleIdleTask';

export function useStorageMaintenance(): void {
  const { database } = useStores();
  const diary = useDiary();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      // The last chance to retry a failed write. A fold is too slow for this moment, because
      // lifters lock the phone after every set.
      database.flushWrites();
      return;
    }
    return scheduleIdleTask(() => {
      if (database.needsFold()) database.foldPending();
    });
  }, [database, diary, isForeground]);
}
