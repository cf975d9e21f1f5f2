import fc from 'fast-check';

import { serializeCsv } from '@/data/export/serializeCsv';
import {
  findWorkout,
  getExerciseBodyPart,
  getRow,
  listDateSessions,
  listRows,
} from '@/domain/diary/queries';
import { editExercise } from '@/domain/edits/exercises';
import { logCardio, logSet } from '@/domain/edits/logging';
import { setWorkoutNote } from '@/domain/edits/workouts';
import { NUMBER_RULES } from '@/domain/limits';
import { getCardioValues, getSetValues } from '@/domain/logValues';
import { DISTANCE_UNITS, EXERCISE_TYPES, WEIGHT_UNITS } from '@/domain/model';
import { cleanName, getNameKey } from '@/domain/names';
import { roundToStep } from '@/domain/rounding';

import { createBuilder, importText } from '../import/importHelpers';

function createNumberArbitrary({ min, max, step }) {
  return fc
    .integer({ min: Math.round(min / step), max: Math.round(max / step) })
    .map(stepCount => roundToStep(stepCount * step, step));
}

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'\'"=+-@,; \t\n1a'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 8,
});
const nameArbitrary = fc.oneof(
  fc.constantFrom('Press', 'Arms', 'Biceps'),
  textArbitrary.map(cleanName).filter(Boolean),
);

const logArbitrary = fc.record({
  date: fc.constantFrom('1999-12-31', '2024-02-29', '2024-03-04', '2025-06-15'),
  workoutNote: textArbitrary,
  set: fc.record({
    weight: createNumberArbitrary(NUMBER_RULES.weight),
    unit: fc.constantFrom(...WEIGHT_UNITS),
    reps: createNumberArbitrary(NUMBER_RULES.reps),
    assisted: fc.boolean(),
    warmUp: fc.constantFrom(undefined, true),
    rpe: fc.option(createNumberArbitrary(NUMBER_RULES.rpe), { nil: undefined }),
  }),
  cardioLog: fc
    .record({
      durationSec: createNumberArbitrary(NUMBER_RULES.durationSec),
      distance: fc.option(createNumberArbitrary(NUMBER_RULES.distance)),
      distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
      calories: fc.option(createNumberArbitrary(NUMBER_RULES.calories)),
    })
    .map(log => (log.distance === null ? { ...log, distanceUnit: null } : log)),
});

const exercisesArbitrary = fc.uniqueArray(
  fc.record({
    bodyPartName: nameArbitrary,
    name: fc.oneof(nameArbitrary, fc.constant('Dip (Assisted)')),
    type: fc.constantFrom(...EXERCISE_TYPES),
    note: textArbitrary.map(text => text.trim() || undefined),
    logs: fc.array(logArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  {
    minLength: 1,
    selector: ({ bodyPartName, name }) => [bodyPartName, name].map(getNameKey).join('\n'),
  },
);

function buildDiary(exercises) {
  const builder = createBuilder();
  for (const { bodyPartName, name, type, note, logs } of exercises) {
    builder.addExercise(bodyPartName, name, { type });
    const exerciseId = listRows(builder.diary, 'exercises').at(-1).id;
    builder.applyEdit(context => editExercise(context, exerciseId, { note }));
    for (const { date, workoutNote, set, cardioLog } of logs) {
      const key = { date, exerciseId };
      builder
        .applyEdit(context =>
          type === 'strength' ? logSet(context, key, set) : logCardio(context, key, cardioLog),
        )
        .applyEdit(context => setWorkoutNote(context, date, workoutNote));
    }
  }
  return builder;
}

/** The diary's history without ids or timestamps. */
function getHistory(diary) {
  return diary.workoutDates.map(date => ({
    date,
    note: findWorkout(diary, date).note,
    sessions: listDateSessions(diary, date).map(({ exerciseId, sets, cardioLogs }) => {
      const { name, type, note } = getRow(diary, 'exercises', exerciseId);
      return {
        exercise: { name, type, note, bodyPartName: getExerciseBodyPart(diary, exerciseId).name },
        logs: [...sets.map(getSetValues), ...cardioLogs.map(getCardioValues)],
      };
    }),
  }));
}

function assertForDiaries(assertBuilder) {
  const property = fc.asyncProperty(exercisesArbitrary, exercises =>
    assertBuilder(buildDiary(exercises)),
  );
  return fc.assert(property, { numRuns: 300 });
}

test('an export gives an empty diary the same history', () =>
  assertForDiaries(async builder => {
    const { diary, plan } = await importText(serializeCsv(builder.diary));
    expect(getHistory(diary)).toEqual(getHistory(builder.diary));
    expect(plan).toMatchObject({ skipped: [], adjusted: [] });
  }));

test('an export adds nothing to its own diary', () =>
  assertForDiaries(async builder => {
    expect((await importText(serializeCsv(builder.diary), { builder })).change).toEqual([]);
  }));
