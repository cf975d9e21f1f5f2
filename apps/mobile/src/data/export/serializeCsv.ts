import Papa from 'papaparse';

import type { Diary } from '@/domain/diary/diary';
import {
  getExerciseBodyPart,
  getRow,
  listDateSessions,
  listExerciseSessions,
} from '@/domain/diary/queries';
import type { CardioValues, Session, SetValues } from '@/domain/model';

import { addFormulaGuard } from './formulaGuard';

const COLUMN_NAMES = [
  'Date',
  'Body Part',
  'Exercise',
  'Set',
  'Weight',
  'Weight Unit',
  'Reps',
  'Assisted',
  'Warm-up',
  'RPE',
  'Duration (s)',
  'Distance',
  'Distance Unit',
  'Calories',
  'Workout Note',
  'Exercise Note',
  'Exercise ID',
] as const;
const LINE_END = '\r\n';

type CsvRecord = Partial<Record<(typeof COLUMN_NAMES)[number], string | number | null>>;

function formatFlag(value: boolean | undefined): string {
  return value ? 'yes' : 'no';
}

function getSetCells(set: SetValues): CsvRecord {
  return {
    Weight: set.weight,
    'Weight Unit': set.unit,
    Reps: set.reps,
    Assisted: formatFlag(set.assisted),
    'Warm-up': formatFlag(set.warmUp),
    RPE: set.rpe,
  };
}

function getCardioCells(log: CardioValues): CsvRecord {
  return {
    'Duration (s)': log.durationSec,
    Distance: log.distance,
    'Distance Unit': log.distanceUnit,
    Calories: log.calories,
  };
}

/** Each note is written once, in the first session of its workout or exercise. */
function getNoteCells(diary: Diary, session: Session): CsvRecord {
  const workout = getRow(diary, 'workouts', session.entry.workoutId);
  const exercise = getRow(diary, 'exercises', session.exerciseId);
  const isFirstOfWorkout = listDateSessions(diary, session.date)[0] === session;
  const isFirstOfExercise = listExerciseSessions(diary, exercise.id)[0] === session;
  return {
    'Workout Note': isFirstOfWorkout ? addFormulaGuard(workout.note ?? '') : null,
    'Exercise Note': isFirstOfExercise ? addFormulaGuard(exercise.note ?? '') : null,
  };
}

function listSessionRecords(diary: Diary, session: Session): CsvRecord[] {
  const sessionCells: CsvRecord = {
    Date: session.date,
    'Body Part': addFormulaGuard(getExerciseBodyPart(diary, session.exerciseId).name),
    Exercise: addFormulaGuard(getRow(diary, 'exercises', session.exerciseId).name),
    'Exercise ID': session.exerciseId,
  };
  const logRecords = [...session.sets.map(getSetCells), ...session.cardioLogs.map(getCardioCells)];
  return logRecords.map((logCells, index) => ({
    ...sessionCells,
    ...logCells,
    ...(index === 0 && getNoteCells(diary, session)),
    Set: index + 1,
  }));
}

/** One row per set or cardio log, oldest first. Excel needs the BOM to read the file as UTF-8. */
export function serializeCsv(diary: Diary): string {
  const rows = diary.workoutDates
    .flatMap(date => listDateSessions(diary, date))
    .flatMap(session => listSessionRecords(diary, session))
    .map(record => COLUMN_NAMES.map(name => record[name]));
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows], { newline: LINE_END }) + LINE_END
  );
}
