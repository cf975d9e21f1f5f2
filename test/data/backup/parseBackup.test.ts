import { isJsonFile, parseBackup } from '@/data/backup/parseBackup';

import { readFixture } from './backupHelpers';
import { VERSION_1_ROWS } from '../storage/version1Contents';

const BACKUP_TEXT = readFixture('backup-v1.json');

/** Replaces the value at `path`, as in `sets[3].reps`. Undefined removes it. */
function replaceValue(path, value) {
  const document = JSON.parse(BACKUP_TEXT);
  const keys = path.match(/\w+/g);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], document);
  parent[keys.at(-1)] = value;
  return JSON.stringify(document);
}

function parseBackupText(text: string) {
  return parseBackup(Buffer.from(text));
}

test.each([
  ['a BOM', `\uFEFF${BACKUP_TEXT}`],
  ['surrounding blank lines', `\n\n${BACKUP_TEXT}\n\n`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n')],
  ['an unknown field', replaceValue('sets[0].tempo', '3-1-1')],
])('a backup with %s restores the same rows', async (_, fileText) => {
  expect(isJsonFile(Buffer.from(fileText))).toBe(true);
  expect((await parseBackupText(fileText)).rows).toEqual(VERSION_1_ROWS);
});

test.each(['', 'Date,Exercise,Weight,Reps', '[2026] Training log\nDate,Exercise'])(
  '%j is left to the CSV reader',
  text => {
    expect(isJsonFile(Buffer.from(text))).toBe(false);
  },
);

test('a backup cut off after any character is incomplete', async () => {
  for (let length = 1; length < BACKUP_TEXT.trimEnd().length; length += 1) {
    await expect(parseBackupText(BACKUP_TEXT.slice(0, length))).rejects.toHaveProperty(
      'code',
      'incomplete',
    );
  }
});

test.each(['{}', '[]', '[{"reps":5}]', '{"format":"other","version":9}'])('%s is foreign', text =>
  expect(parseBackupText(text)).rejects.toHaveProperty('code', 'foreign'),
);

test('a newer version is reported before its contents are validated', () =>
  expect(parseBackupText('{"format":"chalkmark-backup","version":2}')).rejects.toHaveProperty(
    'code',
    'newerVersion',
  ));

test.each([
  ['version', undefined],
  ['sets', undefined],
  ['sets[1]', null],
  ['sets[1].weight', 62.3],
  ['sets[1].weight', 1000.25],
  ['sets[1].weight', '62.25'],
  ['sets[3].reps', 0],
  ['sets[3].unit', 'stone'],
  ['sets[1].id', 'set-1'],
  ['sets[1].entryId', 'missing'],
  ['sets[1].entryId', 'entry-3'],
  ['cardioLogs[0].entryId', 'entry-1'],
  ['cardioLogs[0].distanceUnit', null],
  ['bodyParts[0].name', ' '],
  ['exercises[1].bodyPartId', 'missing'],
  ['workouts[0].date', '2027-02-30'],
  ['workouts[1].date', '2027-01-04'],
  ['entries[0].workoutId', 'missing'],
  ['entries[1].exerciseId', 'pull-up'],
  ['routines[0].exerciseIds', ['missing']],
  ['bodyWeights[1].date', '2027-01-04'],
  ['settings.timerPresetsSec', []],
  ['settings.timerPresetsSec[1]', 5],
  ['settings.barbells.kg.plateWeights[0]', 0],
])('%s set to %j is rejected with its path', (path, value) =>
  expect(parseBackupText(replaceValue(path, value))).rejects.toMatchObject({
    code: 'invalidValue',
    path,
  }),
);

test('an entry without logs is rejected', () =>
  expect(parseBackupText(replaceValue('cardioLogs', []))).rejects.toHaveProperty(
    'path',
    'entries[2].id',
  ));

test('a workout without entries is rejected', () => {
  const workout = { ...VERSION_1_ROWS.workouts[0], id: 'empty', date: '2027-01-05' };
  return expect(parseBackupText(replaceValue('workouts[2]', workout))).rejects.toHaveProperty(
    'path',
    'workouts[2].id',
  );
});

test('rejects a backup that is cut off inside a character as incomplete', () => {
  const bytes = Buffer.from('{"format":"chalkmark-backup","note":"ü').subarray(0, -1);
  return expect(parseBackup(bytes)).rejects.toHaveProperty('code', 'incomplete');
});
