import {
  CATALOG,
  type CatalogBodyPart,
  type CatalogExercise,
  type CatalogLanguage,
  type CatalogName,
} from '../catalog';
import type { DiaryChange, RowChange } from '../diary/change';
import { listActiveBodyParts, listActiveExercises } from '../diary/queries';
import type { Exercise } from '../model';
import { findByName } from '../names';
import { addBodyPart } from './bodyParts';
import type { EditContext } from './edit';
import { addExercise } from './exercises';

/** Matches either language, so that changing the language does not add everything again. */
function findByCatalogName<Row extends { name: string }>(
  rows: readonly Row[],
  catalogName: CatalogName,
): Row | undefined {
  return findByName(rows, catalogName.en) ?? findByName(rows, catalogName.de);
}

function listMissingExercises(
  catalogBodyPart: CatalogBodyPart,
  exercises: readonly Exercise[],
): CatalogExercise[] {
  return catalogBodyPart.exercises.filter(candidate => !findByCatalogName(exercises, candidate));
}

function listWrittenExercises(change: DiaryChange): Exercise[] {
  return change.flatMap(({ collection, row }) => (collection === 'exercises' && row ? row : []));
}

/** Adds the catalog's exercises that the diary lacks, and the body parts that they need. */
export function addStarterExercises(
  context: EditContext,
  language: CatalogLanguage,
): { change: DiaryChange; addedExerciseCount: number } {
  const bodyParts = listActiveBodyParts(context.diary);
  const exercises = bodyParts.flatMap(bodyPart => listActiveExercises(context.diary, bodyPart.id));
  const targets = Object.values(CATALOG)
    .filter(catalogBodyPart => listMissingExercises(catalogBodyPart, exercises).length > 0)
    .map((catalogBodyPart, index) => {
      const bodyPart = findByCatalogName(bodyParts, catalogBodyPart);
      return bodyPart
        ? { catalogBodyPart, bodyPart, change: [] }
        : { catalogBodyPart, ...addBodyPart(context, catalogBodyPart[language], index) };
    });

  const change: RowChange[] = targets.flatMap(target => target.change);
  // A restored body part brings its exercises back, so those are no longer missing.
  exercises.push(...listWrittenExercises(change));

  for (const { catalogBodyPart, bodyPart } of targets) {
    const type = catalogBodyPart === CATALOG.cardio ? 'cardio' : 'strength';
    for (const { barbell, [language]: name } of listMissingExercises(catalogBodyPart, exercises)) {
      change.push(...addExercise(context, { bodyPartId: bodyPart.id, name, type, barbell }).change);
    }
  }
  return { change, addedExerciseCount: listWrittenExercises(change).length };
}
