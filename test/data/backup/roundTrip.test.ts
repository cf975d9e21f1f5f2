import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { parseBackup } from '@/data/backup/parseBackup';
import { serializeBackup } from '@/data/backup/serializeBackup';
import { decodeSnapshot, encodeSnapshot } from '@/data/backup/snapshotCodec';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import { deleteBodyPart } from '@/domain/edits/bodyParts';
import { setBodyWeight } from '@/domain/edits/bodyWeights';
import { editExercise } from '@/domain/edits/exercises';
import { saveWorkoutAsRoutine } from '@/domain/edits/routines';
import { setWorkoutNote } from '@/domain/edits/workouts';
import { MAX_NAME_LENGTHS, NUMBER_RULES } from '@/domain/limits';
import { COLLECTION_NAMES } from '@/domain/model';
import { validateName } from '@/domain/names';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { omitGeneratedIds } from './backupHelpers';
import {
  cardioArbitrary,
  createNumberArbitrary,
  setArbitrary,
  unitArbitrary,
} from '../../domain/arbitraries';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import { createGymDiary } from '../../support/diaries';
import { createFrozenStorage } from '../storage/frozenStore';
import { openApp } from '../storage/storageHelpers';
import { VERSION_1_SETTINGS } from '../storage/version1Contents';

const textArbitrary = fc.string({ unit: 'binary' });
const nameArbitrary = textArbitrary.filter(
  name => !validateName(name, MAX_NAME_LENGTHS.exercise, []),
);

const dayArbitrary = fc.record({
  date: fc.constantFrom('1999-12-31', '2024-02-29', '2027-01-06'),
  sets: fc.array(setArbitrary, { maxLength: 4 }),
  cardioLog: cardioArbitrary,
  note: textArbitrary,
  routineName: nameArbitrary,
  bodyWeight: fc.record({
    weight: createNumberArbitrary(NUMBER_RULES.bodyWeight),
    unit: unitArbitrary,
  }),
});

const inputArbitrary = fc.record({
  days: fc.array(dayArbitrary, { maxLength: 4 }),
  squatFields: fc.record(
    {
      name: nameArbitrary,
      note: textArbitrary,
      restSec: createNumberArbitrary(NUMBER_RULES.timerPresetSec),
      importedAs: fc.array(textArbitrary),
    },
    { requiredKeys: [] },
  ),
  deletedBodyPartName: fc.constantFrom('Chest', 'Legs', 'Cardio'),
  settings: fc.constantFrom(DEFAULT_SETTINGS, VERSION_1_SETTINGS),
});

function buildDiary({ days, squatFields, deletedBodyPartName }) {
  const builder = createGymDiary();
  for (const { date, sets, cardioLog, note, routineName, bodyWeight } of days) {
    builder
      .logSets(date, 'Squat', sets)
      .logCardio(date, 'Running', cardioLog)
      .applyEdit(context => setWorkoutNote(context, date, note))
      .applyEdit(context => saveWorkoutAsRoutine(context, date, routineName))
      .applyEdit(context => setBodyWeight(context, { date, ...bodyWeight }));
  }
  builder
    .applyEdit(context => editExercise(context, builder.getExercise('Squat').id, squatFields))
    .applyEdit(context => deleteBodyPart(context, builder.getBodyPart(deletedBodyPartName).id));
  return builder.diary;
}

test('an export restored into an empty store gives the same diary and settings', () =>
  fc.assert(
    fc.asyncProperty(inputArbitrary, async input => {
      const diary = buildDiary(input);
      const bytes = Buffer.from(serializeBackup(diary, input.settings, 0));
      const { rows, settings } = await parseBackup(bytes);
      const storage = new MemoryStorage();
      openApp(storage).database.replaceContents(rows, settings);

      const app = openApp(storage);
      expect(app.getDiary().rows).toEqual(diary.rows);
      expect(app.settingsStore.getState()).toEqual(input.settings);
    }),
  ));

test('an automatic backup gives the same diary and settings, with new entry and log ids', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const rows = listVisibleRows(buildDiary(input));
      const backup = decodeSnapshot(encodeSnapshot({ rows, settings: input.settings }), randomUUID);
      expect(omitGeneratedIds(backup.rows)).toEqual(omitGeneratedIds(rows));
      expect(backup.settings).toEqual(input.settings);
    }),
  );
});

test.each(COLLECTION_NAMES)('a diary that lost its %s still exports a valid backup', async key => {
  const storage = createFrozenStorage();
  storage.values.delete(key);
  const diary = openApp(storage).getDiary();
  const { rows } = await parseBackup(Buffer.from(serializeBackup(diary, DEFAULT_SETTINGS, 0)));
  expect(rows).toEqual(listVisibleRows(diary));
});
