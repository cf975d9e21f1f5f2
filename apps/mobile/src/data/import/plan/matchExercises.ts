import type { Diary } from '@/domain/diary/diary';
import { getExerciseBodyPart, hasBodyPart, listRows } from '@/domain/diary/queries';
import type { Exercise } from '@/domain/model';
import { getNameKey } from '@/domain/names';

import { getOrCreate } from '../maps';
import type { ExportSource } from '../types';
import { getImportNameKey, type FileExercise } from './fileExercises';

/** The diary's exercises that each exercise of the file stands for, best match first. */
export type ExerciseMatches = ReadonlyMap<FileExercise, readonly Exercise[]>;

type Lookup = (fileExercise: FileExercise) => readonly Exercise[];

function createNameLookup(
  exercises: readonly Exercise[],
  source: ExportSource,
  listNames: (exercise: Exercise) => readonly string[],
): Lookup {
  const exercisesByNameKey = new Map<string, Exercise[]>();
  for (const exercise of exercises) {
    for (const name of listNames(exercise)) {
      getOrCreate(exercisesByNameKey, getImportNameKey(name, source), () => []).push(exercise);
    }
  }
  return ({ name }) => exercisesByNameKey.get(getImportNameKey(name, source)) ?? [];
}

/** In order of priority. */
function listLookups(diary: Diary, source: ExportSource): Lookup[] {
  const exercises = listRows(diary, 'exercises').filter(exercise => hasBodyPart(diary, exercise));
  const findByImportedName = createNameLookup(
    exercises,
    source,
    exercise => exercise.importedAs ?? [],
  );
  const findByCurrentName = createNameLookup(exercises, source, exercise => [exercise.name]);
  if (source !== 'chalkmark') return [findByImportedName, findByCurrentName];

  const restrictToBodyPart =
    (lookup: Lookup): Lookup =>
    fileExercise =>
      lookup(fileExercise).filter(
        ({ id }) =>
          getNameKey(getExerciseBodyPart(diary, id).name) === getNameKey(fileExercise.bodyPartName),
      );
  // The id ranks below the name, because a row copied in a spreadsheet keeps the old id.
  const findById: Lookup = ({ id }) => exercises.filter(exercise => exercise.id === id);
  return [
    restrictToBodyPart(findByCurrentName),
    findById,
    restrictToBodyPart(findByImportedName),
    findByImportedName,
    findByCurrentName,
  ];
}

/** No exercise of the diary matches two of the file. An exercise without a match has no key. */
export function matchExercises(
  diary: Diary,
  fileExercises: readonly FileExercise[],
  source: ExportSource,
): ExerciseMatches {
  const matches = new Map<FileExercise, Exercise[]>();
  const matchedExercises = new Set<Exercise>();
  for (const lookup of listLookups(diary, source)) {
    for (const fileExercise of fileExercises) {
      for (const exercise of lookup(fileExercise)) {
        if (exercise.type !== fileExercise.type || matchedExercises.has(exercise)) continue;
        const exercises = getOrCreate(matches, fileExercise, () => []);
        const [bestMatch = exercise] = exercises;
        // Another app's name may be a namesake in any body part. Our own file tells them apart.
        if (source === 'chalkmark' && exercise.bodyPartId !== bestMatch.bodyPartId) continue;
        exercises.push(exercise);
        matchedExercises.add(exercise);
      }
    }
  }
  return matches;
}
