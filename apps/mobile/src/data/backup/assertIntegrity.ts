import {
  COLLECTION_NAMES,
  type CollectionName,
  type DiaryRows,
  type Id,
  type RowByCollection,
} from '@/domain/model';

import { BackupError } from './backup';

function collectIds(rows: readonly { id: Id }[]): Set<Id> {
  return new Set(rows.map(row => row.id));
}

/** Throws `BackupError` at the first duplicate, broken reference, or empty workout or entry. */
export function assertIntegrity(rows: DiaryRows): void {
  function assertEvery<Name extends CollectionName>(
    collection: Name,
    field: string,
    isValid: (row: RowByCollection[Name]) => boolean,
  ): void {
    const index = rows[collection].findIndex(row => !isValid(row));
    if (index >= 0) throw new BackupError('invalidValue', `${collection}[${index}].${field}`);
  }

  function assertUnique<Name extends CollectionName>(
    collection: Name,
    field: string,
    getKey: (row: RowByCollection[Name]) => string,
  ): void {
    const seenKeys = new Set<string>();
    assertEvery(collection, field, row => {
      const isNew = !seenKeys.has(getKey(row));
      seenKeys.add(getKey(row));
      return isNew;
    });
  }

  for (const collection of COLLECTION_NAMES) assertUnique(collection, 'id', row => row.id);
  assertUnique('workouts', 'date', workout => workout.date);
  assertUnique('bodyWeights', 'date', bodyWeight => bodyWeight.date);
  assertUnique('entries', 'exerciseId', entry => `${entry.workoutId} ${entry.exerciseId}`);

  const bodyPartIds = collectIds(rows.bodyParts);
  const workoutIds = collectIds(rows.workouts);
  const typeByExercise = new Map(rows.exercises.map(({ id, type }) => [id, type]));
  const typeByEntry = new Map(
    rows.entries.map(({ id, exerciseId }) => [id, typeByExercise.get(exerciseId)]),
  );
  assertEvery('exercises', 'bodyPartId', exercise => bodyPartIds.has(exercise.bodyPartId));
  assertEvery('entries', 'workoutId', entry => workoutIds.has(entry.workoutId));
  assertEvery('entries', 'exerciseId', entry => typeByExercise.has(entry.exerciseId));
  assertEvery('sets', 'entryId', set => typeByEntry.get(set.entryId) === 'strength');
  assertEvery('cardioLogs', 'entryId', log => typeByEntry.get(log.entryId) === 'cardio');
  assertEvery('routines', 'exerciseIds', ({ exerciseIds }) =>
    exerciseIds.every((id, index) => typeByExercise.has(id) && exerciseIds.indexOf(id) === index),
  );

  const usedEntryIds = new Set([...rows.sets, ...rows.cardioLogs].map(log => log.entryId));
  const usedWorkoutIds = new Set(rows.entries.map(entry => entry.workoutId));
  assertEvery('entries', 'id', entry => usedEntryIds.has(entry.id));
  assertEvery('workouts', 'id', workout => usedWorkoutIds.has(workout.id));
}
