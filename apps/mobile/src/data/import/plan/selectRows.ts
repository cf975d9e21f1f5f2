import { getLocalDate } from '@/domain/dates';
import { findSession } from '@/domain/diary/queries';
import type { EditContext } from '@/domain/edits/edit';
import type { CardioValues, SetValues } from '@/domain/model';

import { forEachInBatches, ROWS_PER_BATCH } from '../batches';
import type {
  AdjustReason,
  ImportChoices,
  ProgressListener,
  SkippedRow,
  SkipReason,
} from '../types';
import { convertLog } from './convertLog';
import type { ExerciseRow } from './fileExercises';
import type { ExerciseMatches } from './matchExercises';

export type AcceptedRow = ExerciseRow & {
  values: SetValues | CardioValues;
  adjustments: readonly AdjustReason[];
};

/** Splits the rows into those that the import adds, with their final values, and the others. */
export async function selectRows(
  { diary, now }: EditContext,
  exerciseRows: readonly ExerciseRow[],
  matches: ExerciseMatches,
  choices: ImportChoices,
  onProgress: ProgressListener,
): Promise<{ acceptedRows: AcceptedRow[]; skippedRows: SkippedRow[] }> {
  const today = getLocalDate(now);
  const evaluateRow = ({ row, exercise }: ExerciseRow): AcceptedRow | SkipReason => {
    const date = row.date[choices.dateOrder];
    const isLogged = matches
      .get(exercise)
      ?.some(({ id }) => findSession(diary, { date, exerciseId: id }));
    if (isLogged) return 'alreadyLogged';
    if (date > today) return 'futureDate';
    const adjustments = row.adjustments.slice();
    const values = convertLog(row.log, choices, adjustments);
    return typeof values === 'string' ? values : { row, exercise, values, adjustments };
  };

  const acceptedRows: AcceptedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  await forEachInBatches(exerciseRows, ROWS_PER_BATCH, onProgress, exerciseRow => {
    const result = evaluateRow(exerciseRow);
    if (typeof result !== 'string') acceptedRows.push(result);
    else skippedRows.push({ lineNumber: exerciseRow.row.lineNumber, reason: result });
  });
  return { acceptedRows, skippedRows };
}
