import type { EditContext } from '@/domain/edits/edit';
import type { Exercise } from '@/domain/model';

import { scaleProgress } from './batches';
import { collectFileExercises, type FileExercise } from './plan/fileExercises';
import { matchExercises, type ExerciseMatches } from './plan/matchExercises';
import { planNewExercises } from './plan/planNewExercises';
import { planWorkouts } from './plan/planWorkouts';
import { RowReport } from './plan/RowReport';
import { selectRows, type AcceptedRow } from './plan/selectRows';
import type {
  AdjustReason,
  ImportChoices,
  ImportPlan,
  NewImportExercise,
  ParsedExport,
  PlannedWorkout,
  ProgressListener,
  SkippedRow,
  SkipReason,
} from './types';

/** An exercise of the file, and the diary's exercise that receives its logs. */
type Target = { fileExercise: FileExercise; exercise: Exercise };

function listTargets(matches: ExerciseMatches): Target[] {
  return [...matches].flatMap(([fileExercise, exercises]) => {
    const exercise = exercises.find(({ deletedAt }) => deletedAt === null) ?? exercises[0];
    return exercise ? { fileExercise, exercise } : [];
  });
}

function groupSkippedRows(rows: readonly SkippedRow[]): ImportPlan['skipped'] {
  const report = new RowReport<SkipReason>();
  for (const { reason, lineNumber } of rows) report.addRow(reason, lineNumber);
  return report.listGroups();
}

function groupAdjustedRows(
  rows: readonly AcceptedRow[],
  targets: readonly Target[],
  newExercises: readonly NewImportExercise[],
): ImportPlan['adjusted'] {
  const reasonsByExerciseKey = new Map<string, AdjustReason>();
  for (const { fileExercise, exercise } of targets) {
    if (exercise.deletedAt !== null) reasonsByExerciseKey.set(fileExercise.key, 'exerciseDeleted');
  }
  for (const { key, name, sourceName } of newExercises) {
    if (name !== sourceName) reasonsByExerciseKey.set(key, 'nameChanged');
  }
  const report = new RowReport<AdjustReason>();
  for (const { row, exercise, adjustments } of rows) {
    for (const reason of adjustments) report.addRow(reason, row.lineNumber);
    const exerciseReason = reasonsByExerciseKey.get(exercise.key);
    if (exerciseReason) report.addRow(exerciseReason, row.lineNumber);
  }
  return report.listGroups();
}

function summarizeWorkouts(
  workouts: readonly PlannedWorkout[],
): Pick<ImportPlan, 'dateSpan' | 'workoutCount' | 'setCount' | 'cardioLogCount'> {
  const firstDate = workouts[0]?.date;
  const lastDate = workouts.at(-1)?.date;
  const entries = workouts.flatMap(workout => workout.entries);
  return {
    dateSpan: firstDate && lastDate ? { firstDate, lastDate } : null,
    workoutCount: workouts.length,
    setCount: entries.reduce((count, entry) => count + entry.sets.length, 0),
    cardioLogCount: entries.reduce((count, entry) => count + entry.cardioLogs.length, 0),
  };
}

/** Works out what importing `parsedExport` would add. Call it again when a choice changes. */
export async function planImport(
  context: EditContext,
  parsedExport: ParsedExport,
  choices: ImportChoices,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { diary } = context;
  const { source, notes } = parsedExport;
  const dateOrder = parsedExport.dateOrder ?? choices.dateOrder;

  const { exercises, exerciseRows } = await collectFileExercises(
    parsedExport,
    scaleProgress(onProgress, 0, 0.3),
  );
  const matches = matchExercises(diary, exercises, source);
  const targets = listTargets(matches);
  const { acceptedRows, skippedRows } = await selectRows(
    context,
    exerciseRows,
    matches,
    { ...choices, dateOrder },
    scaleProgress(onProgress, 0.3, 0.7),
  );
  const usedExercises = new Set(acceptedRows.map(row => row.exercise));
  const unmatchedExercises = [...usedExercises].filter(exercise => !matches.has(exercise));
  const newExercises = await planNewExercises(diary, unmatchedExercises, source, choices.language);
  const workouts = await planWorkouts(
    diary,
    { rows: acceptedRows, notes, dateOrder },
    scaleProgress(onProgress, 0.7, 1),
  );

  return {
    ...summarizeWorkouts(workouts),
    newExercises,
    skipped: groupSkippedRows([...parsedExport.skippedRows, ...skippedRows]),
    adjusted: groupAdjustedRows(acceptedRows, targets, newExercises),
    matchedExercises: targets.map(({ fileExercise, exercise }) => ({
      key: fileExercise.key,
      sourceName: fileExercise.name,
      exerciseId: exercise.id,
    })),
    workouts,
  };
}
