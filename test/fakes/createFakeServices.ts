import { createMemoryBackupFiles } from '@chalkmark/dev/services/memoryBackupFiles';
import { randomUUID } from 'node:crypto';

import { FakeAlerts } from './FakeAlerts';
import { FakeCrashReports } from './FakeCrashReports';
import type { MemoryStorage } from './MemoryStorage';

export function createFakeServices(storage: MemoryStorage) {
  const system = {
    wakeLockCount: 0,
    getLocale: () => ({ languageTags: ['en-GB'], firstWeekday: 1 }),
    openAppSettings: jest.fn(async () => {}),
    acquireWakeLock() {
      system.wakeLockCount += 1;
      return () => void (system.wakeLockCount -= 1);
    },
  };
  return {
    storage,
    eraseStorage: () => storage.values.clear(),
    createId: randomUUID,
    alerts: new FakeAlerts(),
    backupFiles: createMemoryBackupFiles(),
    crashReports: new FakeCrashReports(),
    feedback: {
      playRestEndSound: jest.fn(),
      playRestEndVibration: jest.fn(),
      playHaptic: jest.fn(),
    },
    files: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
    },
    images: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      saveImage: jest.fn().mockResolvedValue('saved'),
    },
    system,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
