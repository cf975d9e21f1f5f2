import { createMemoryBackupFiles } from '@chalkmark/dev/services/memoryBackupFiles';

import { listAutomaticBackups, writeAutomaticBackup } from '@/data/backup/automaticBackups';
import { listDates } from '@/domain/dates';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createGymDiary, TODAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';
import { createStorage, generateYears } from '../storage/storageHelpers';

const MEGABYTE = 1024 * 1024;
const DATES = listDates(TODAY, 5, 'day');

let files;
let builder;
let now;

beforeEach(() => {
  files = createMemoryBackupFiles();
  builder = createGymDiary();
  now = 1000;
});

function writeBackup(reason, commitChange?) {
  now += 1;
  return writeAutomaticBackup(files, {
    diary: builder.diary,
    settings: DEFAULT_SETTINGS,
    reason,
    now,
    commitChange,
  });
}

async function logAndBackUp(dates) {
  for (const date of dates) {
    builder.logSets(date, 'Squat', [createSet(100, 5)]);
    await writeBackup('daily');
  }
}

async function listField(field) {
  return (await listAutomaticBackups(files)).map(backup => backup[field]);
}

test('a training day keeps only its latest backup', async () => {
  await logAndBackUp([TODAY, TODAY, TODAY]);
  expect(await listField('createdAt')).toEqual([now]);
});

test('the last three training days are kept, newest first', async () => {
  await logAndBackUp(DATES);
  expect(await listField('lastWorkoutDate')).toEqual(['2027-01-11', '2027-01-10', '2027-01-09']);
});

test('backups before imports and restores do not displace the daily ones', async () => {
  await logAndBackUp(DATES);
  for (const reason of ['import', 'import', 'import', 'restore']) await writeBackup(reason);
  expect(await listField('reason')).toEqual([
    'restore',
    'import',
    'import',
    'daily',
    'daily',
    'daily',
  ]);
});

test('a refused import leaves the backups as they were', async () => {
  for (const reason of ['import', 'import']) await writeBackup(reason);
  const fileNames = await listField('fileName');
  const refuseImport = () => {
    throw new Error('Storage full');
  };
  await expect(writeBackup('import', refuseImport)).rejects.toThrow('Storage full');
  expect(await listField('fileName')).toEqual(fileNames);
});

test('a failed write deletes no backup', async () => {
  await logAndBackUp(DATES);
  const fileNames = await listField('fileName');
  files.writeFile = jest.fn().mockRejectedValue(new Error('Disk full'));
  await expect(writeBackup('daily')).rejects.toThrow('Disk full');
  expect(await listField('fileName')).toEqual(fileNames);
});

test('the new backup is kept after the clock was set back', async () => {
  await logAndBackUp(DATES);
  now = 0;
  await logAndBackUp(['2027-01-12']);
  expect(await listField('lastWorkoutDate')).toContain('2027-01-12');
});

test('an unrelated file is neither listed nor deleted', async () => {
  await files.writeFile('notes.json', new Uint8Array(1));
  await logAndBackUp(DATES);
  expect(await listField('fileName')).not.toContain('notes.json');
  expect(await files.readFile('notes.json')).toHaveLength(1);
});

test('two backups are kept even if they exceed the size limit', async () => {
  await files.writeFile('daily_1_1_2027-01-01.json', new Uint8Array(9 * MEGABYTE));
  await files.writeFile('daily_2_2_2027-01-02.json', new Uint8Array(9 * MEGABYTE));
  await logAndBackUp([TODAY]);
  expect(await listField('lastWorkoutDate')).toEqual([TODAY, '2027-01-02']);
});

test('at ten years, the backups take at most 8 MB and the stored values 5 MB', async () => {
  builder.diary = generateYears(10);
  await logAndBackUp(DATES.slice(0, 3));
  await writeBackup('import');
  await writeBackup('restore');

  const byteCounts = await listField('byteCount');
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(8 * MEGABYTE);
  expect(new Set(await listField('reason'))).toEqual(new Set(['daily', 'import', 'restore']));
  expect(createStorage(builder.diary).countCharacters()).toBeLessThan(5 * MEGABYTE);
});
