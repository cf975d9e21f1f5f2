import { CATALOG, type CatalogLanguage, type CatalogName } from '../catalog';
import type { DiaryChange, RowChange } from '../diary/change';
import { listActiveBodyParts, listActiveExercises } from '../diary/queries';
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

/** Adds the catalog's exercises that the diary lacks, and the body parts that they need. */
export function addStarterExercises(
  context: EditContext,
  language: CatalogLanguage,
): { change: DiaryChange; addedExerciseCount: number } {
  const bodyParts = listActiveBodyParts(context.diary);
  const exercises = bodyParts.flatMap(bodyPart => listActiveExercises(context.diary, bodyPart.id));
  const change: RowChange[] = [];
  let addedExerciseCount = 0;

  Object.values(CATALOG).forEach((catalogBodyPart, index) => {
    const missingExercises = catalogBodyPart.exercises.filter(
      catalogExercise => !findByCatalogName(exercises, catalogExercise),
    );
    if (missingExercises.length === 0) return;

    let bodyPart = findByCatalogName(bodyParts, catalogBodyPart);
    if (!bodyPart) {
      const addition = addBodyPart(context, catalogBodyPart[language], index);
      change.push(...addition.change);
      bodyPart = addition.bodyPart;
    }
    const type = catalogBodyPart === CATALOG.cardio ? 'cardio' : 'strength';
    for (const { barbell, [language]: name } of missingExercises) {
      change.push(...addExercise(context, { bodyPartId: bodyPart.id, name, type, barbell }).change);
    }
    addedExerciseCount += missingExercises.length;
  });
  return { change, addedExerciseCount };
}
