import type { CatalogLanguage, CatalogName } from '@/domain/catalog';
import type { Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import { MAX_NAME_LENGTHS } from '@/domain/limits';
import { EXERCISE_TYPES, type ExerciseType } from '@/domain/model';
import { countCharacters } from '@/domain/names';

import { forEachInBatches, GROUPS_PER_BATCH } from '../batches';
import { NameRegistry } from '../NameRegistry';
import type { ExportSource, NewImportExercise } from '../types';
import type { FileExercise } from './fileExercises';
import { createBodyPartProposer } from './proposeBodyPart';

/** Tells an exercise from its namesake of the other type. */
const TYPE_QUALIFIERS: Record<ExerciseType, CatalogName> = {
  strength: { en: 'reps', de: 'Wdh.' },
  cardio: { en: 'timed', de: 'auf Zeit' },
};

/** Gives each exercise a valid name and a body part. The result is sorted by name. */
export async function planNewExercises(
  diary: Diary,
  exercises: readonly FileExercise[],
  source: ExportSource,
  language: CatalogLanguage,
): Promise<NewImportExercise[]> {
  // Other apps' names are unique in the whole diary, so they stay valid in any body part.
  const getScope = (bodyPartName = ''): string => (source === 'chalkmark' ? bodyPartName : '');
  const registry = new NameRegistry();
  for (const { bodyPartId, name } of listRows(diary, 'exercises')) {
    registry.reserveName(getScope(diary.rows.bodyParts.get(bodyPartId)?.name), name);
  }

  const proposeBodyPart = createBodyPartProposer(diary, source, language);
  const strengthFirstExercises = EXERCISE_TYPES.flatMap(type =>
    exercises.filter(exercise => exercise.type === type),
  );
  const newExercises: NewImportExercise[] = [];
  await forEachInBatches(strengthFirstExercises, GROUPS_PER_BATCH, undefined, exercise => {
    const { key, type, note, name: sourceName } = exercise;
    const bodyPartName = proposeBodyPart(exercise);
    // Shortened names can collide within one type, so they are numbered.
    const isShortened = countCharacters(sourceName) > MAX_NAME_LENGTHS.exercise;
    const qualifier = isShortened ? undefined : TYPE_QUALIFIERS[type][language];
    const name = registry.reserveUniqueName(getScope(bodyPartName), sourceName, qualifier);
    newExercises.push({ key, name, sourceName, type, bodyPartName, note });
  });
  const collator = new Intl.Collator(language);
  return newExercises.sort((first, second) => collator.compare(first.name, second.name));
}
