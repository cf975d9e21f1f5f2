import { createStore, type StoreApi } from 'zustand';

import type { DiaryDatabase } from '@/data/storage/DiaryDatabase';
import type { InstallState, StoredValues, ValueKey } from '@/data/storage/values';
import { getLocalDate } from '@/domain/dates';
import type { LocalDate, Timestamp } from '@/domain/model';
import type { Settings } from '@/domain/settings';
import type { TimerState } from '@/domain/timer';
import type { Services } from '@/services';

import { AlertScheduler } from './AlertScheduler';
import { createDiaryStore, type DiaryState } from './diaryStore';

/** `now` advances each minute and on every return to the foreground. */
export type ClockState = { now: Timestamp; today: LocalDate; isForeground: boolean };
type StorageStatus = { failedWriteCount: number; isDamaged: boolean };

export type Stores = {
  services: Services;
  database: DiaryDatabase;
  alertScheduler: AlertScheduler;
  diaryStore: StoreApi<DiaryState>;
  settingsStore: StoreApi<Settings>;
  timerStore: StoreApi<TimerState>;
  installStateStore: StoreApi<InstallState>;
  clockStore: StoreApi<ClockState>;
  storageStatusStore: StoreApi<StorageStatus>;
  /** Discards these stores and every screen, and starts again from what storage holds. */
  relaunchApp: () => void;
};

export function readClock(isForeground: boolean): ClockState {
  const now = Date.now();
  return { now, today: getLocalDate(now), isForeground };
}

export function createStores(
  services: Services,
  database: DiaryDatabase,
  onRelaunch: () => void,
): Stores {
  const alertScheduler = new AlertScheduler(services.alerts);
  const storageStatusStore = createStore<StorageStatus>(() => ({
    failedWriteCount: 0,
    isDamaged: database.isDamaged,
  }));

  function reportFailedWrite(): void {
    storageStatusStore.setState(status => ({ failedWriteCount: status.failedWriteCount + 1 }));
  }

  function createPersistedStore<Key extends ValueKey>(key: Key): StoreApi<StoredValues[Key]> {
    const store = createStore<StoredValues[Key]>(() => database.initialValues[key]);
    store.subscribe(value => {
      database.stageValue(key, value);
      if (!database.flushWrites()) reportFailedWrite();
    });
    return store;
  }

  return {
    services,
    database,
    alertScheduler,
    diaryStore: createDiaryStore({ database, createId: services.createId, reportFailedWrite }),
    settingsStore: createPersistedStore('settings'),
    timerStore: createPersistedStore('timer'),
    installStateStore: createPersistedStore('installState'),
    clockStore: createStore<ClockState>(() => readClock(true)),
    storageStatusStore,
    relaunchApp() {
      void alertScheduler.updateAlert(null);
      onRelaunch();
    },
  };
}
