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

const SET_COLUMNS = ['Weight', 'Weight Unit', 'Reps', 'Assisted', 'Warm-up', 'RPE'];
const CARDIO_COLUMNS = ['Duration (s)', 'Distance', 'Distance Unit', 'Calories'];
const NOTE_COLUMNS = ['Workout Note', 'Exercise Note'];
const HEADER = [
  'Date',
  'Body Part',
  'Exercise',
  'Set',
  ...SET_COLUMNS,
  ...CARDIO_COLUMNS,
  ...NOTE_COLUMNS,
  'Exercise ID',
];
const LINE_END = '\r\n';

type Cell = string | number | null | undefined;

function createBlankCells(columns: readonly string[]): Cell[] {
  return columns.map(() => null);
}

function formatFlag(value: boolean | undefined): string {
  return value ? 'yes' : 'no';
}

function listSetCells({ weight, unit, reps, assisted, warmUp, rpe }: SetValues): Cell[] {
  return [
    weight,
    unit,
    reps,
    formatFlag(assisted),
    formatFlag(warmUp),
    rpe,
    ...createBlankCells(CARDIO_COLUMNS),
  ];
}

function listCardioCells({ durationSec, distance, distanceUnit, calories }: CardioValues): Cell[] {
  return [...createBlankCells(SET_COLUMNS), durationSec, distance, distanceUnit, calories];
}

/** Each note is written once, in the first session of its workout or exercise. */
function listNoteCells(diary: Diary, session: Session): Cell[] {
  const workout = getRow(diary, 'workouts', session.entry.workoutId);
  const exercise = getRow(diary, 'exercises', session.exerciseId);
  const isFirstOfWorkout = listDateSessions(diary, session.date)[0] === session;
  const isFirstOfExercise = listExerciseSessions(diary, exercise.id)[0] === session;
  return [
    isFirstOfWorkout && workout.note ? addFormulaGuard(workout.note) : null,
    isFirstOfExercise && exercise.note ? addFormulaGuard(exercise.note) : null,
  ];
}

function listSessionRows(diary: Diary, session: Session): Cell[][] {
  const { date, exerciseId, sets, cardioLogs } = session;
  const bodyPartName = addFormulaGuard(getExerciseBodyPart(diary, exerciseId).name);
  const exerciseName = addFormulaGuard(getRow(diary, 'exercises', exerciseId).name);
  return [...sets.map(listSetCells), ...cardioLogs.map(listCardioCells)].map((logCells, index) => [
    date,
    bodyPartName,
    exerciseName,
    index + 1,
    ...logCells,
    ...(index === 0 ? listNoteCells(diary, session) : createBlankCells(NOTE_COLUMNS)),
    exerciseId,
  ]);
}

/** One row per set or cardio log, oldest first. Excel needs the BOM to read the file as UTF-8. */
export function serializeCsv(diary: Diary): string {
  const rows = diary.workoutDates
    .flatMap(date => listDateSessions(diary, date))
    .flatMap(session => listSessionRows(diary, session));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { newline: LINE_END }) + LINE_END;
}
