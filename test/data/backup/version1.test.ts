import { randomUUID } from 'node:crypto';

import { listAutomaticBackups } from '@/data/backup/automaticBackups';
import { parseBackup } from '@/data/backup/parseBackup';
import { decodeSnapshot } from '@/data/backup/snapshotCodec';

import { omitGeneratedIds, readFixture } from './backupHelpers';
import { VERSION_1_ROWS, VERSION_1_SETTINGS } from '../storage/version1Contents';

test('the frozen version 1 export restores', async () => {
  expect(await parseBackup(Buffer.from(readFixture('backup-v1.json')))).toEqual({
    rows: VERSION_1_ROWS,
    settings: VERSION_1_SETTINGS,
  });
});

test('the frozen version 1 automatic backup restores', () => {
  const bytes = Buffer.from(readFixture('automatic-backup-v1.json'));
  const { rows, settings } = decodeSnapshot(bytes, randomUUID);
  expect(omitGeneratedIds(rows)).toEqual(omitGeneratedIds(VERSION_1_ROWS));
  expect(settings).toEqual(VERSION_1_SETTINGS);
});

test('version 1 file names are listed', async () => {
  const names = ['import_1799000000000_0_.json', 'daily_1799263000000_2_2027-01-06.json'];
  const files = { listFiles: async () => names.map(name => ({ name, byteCount: 1 })) };
  expect(await listAutomaticBackups(files)).toMatchObject([
    { reason: 'daily', createdAt: 1799263000000, workoutCount: 2, lastWorkoutDate: '2027-01-06' },
    { reason: 'import', createdAt: 1799000000000, workoutCount: 0, lastWorkoutDate: '' },
  ]);
});
