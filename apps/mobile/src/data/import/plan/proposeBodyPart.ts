import {
  CATALOG,
  type CatalogBodyPartKey,
  type CatalogLanguage,
  type CatalogName,
} from '@/domain/catalog';
import type { Diary } from '@/domain/diary/diary';
import { listActiveBodyParts } from '@/domain/diary/queries';
import { MAX_NAME_LENGTHS } from '@/domain/limits';
import { cleanName, getNameKey } from '@/domain/names';

import { getOrCreate } from '../maps';
import { shortenName } from '../NameRegistry';
import type { ExportSource } from '../types';
import { getKeyword } from '../words';
import type { FileExercise } from './fileExercises';
import { findMuscleGroup, type MuscleGroup } from './muscleGroups';

const FALLBACK_NAME: CatalogName = { en: 'Other', de: 'Sonstiges' };
const SYNONYMS: Record<CatalogBodyPartKey, readonly string[]> = {
  chest: ['Pecs'],
  back: ['Lats'],
  shoulders: ['Shoulder', 'Delts', 'Schulter'],
  arms: ['Arm'],
  legs: ['Leg', 'Lower Body', 'Unterkörper'],
  core: ['Abs', 'Abdominals', 'Bauch'],
  cardio: ['Aerobic', 'Conditioning', 'Kardio'],
};

const CATALOG_BODY_PARTS = new Map(
  Object.entries(CATALOG).flatMap(([key, { exercises }]) =>
    exercises
      .flatMap(({ en, de }) => [en, de])
      .map(name => [getKeyword(name), key as CatalogBodyPartKey] as const),
  ),
);

function guessGroupFromName(name: string): MuscleGroup | undefined {
  const keywordGroup = findMuscleGroup(name);
  const [nameWithoutEquipment = ''] = name.split(/[(,]/);
  const bodyPart = CATALOG_BODY_PARTS.get(getKeyword(nameWithoutEquipment));
  return bodyPart && bodyPart !== keywordGroup?.bodyPart ? { bodyPart, names: [] } : keywordGroup;
}

/** Muscle lists are not ordered by importance, so the name selects among the listed groups. */
function guessMuscleGroup({ name, muscles }: FileExercise): MuscleGroup | undefined {
  const namedGroup = guessGroupFromName(name);
  const listedGroups = muscles.split(',').flatMap(muscle => findMuscleGroup(muscle) ?? []);
  const isListed = listedGroups.some(group => group.bodyPart === namedGroup?.bodyPart);
  return isListed ? namedGroup : (listedGroups[0] ?? namedGroup);
}

/** The proposer gives the body part name for a new exercise, from the diary's own if one fits. */
export function createBodyPartProposer(
  diary: Diary,
  source: ExportSource,
  language: CatalogLanguage,
): (exercise: FileExercise) => string {
  const diaryNames = new Map(
    listActiveBodyParts(diary).map(({ name }) => [getNameKey(name), name]),
  );
  const spellings = new Map(diaryNames);

  const findDiaryName = (group: MuscleGroup | undefined): string | undefined => {
    if (!group) return undefined;
    const catalogName = CATALOG[group.bodyPart];
    return [
      ...group.names,
      catalogName[language],
      catalogName.en,
      catalogName.de,
      ...SYNONYMS[group.bodyPart],
    ]
      .map(name => diaryNames.get(getNameKey(name)))
      .find(Boolean);
  };

  const proposeName = (exercise: FileExercise): string => {
    const statedName = shortenName(cleanName(exercise.bodyPartName), MAX_NAME_LENGTHS.bodyPart);
    if (statedName) {
      // Our own body parts come back as they were. Another app's "Biceps" may join "Arms".
      const statedGroup = source === 'chalkmark' ? undefined : findMuscleGroup(statedName);
      return diaryNames.get(getNameKey(statedName)) ?? findDiaryName(statedGroup) ?? statedName;
    }
    const group = guessMuscleGroup(exercise);
    return findDiaryName(group) ?? (group ? CATALOG[group.bodyPart] : FALLBACK_NAME)[language];
  };

  return exercise => {
    const name = proposeName(exercise);
    return getOrCreate(spellings, getNameKey(name), () => name);
  };
}
