import type { NumberRule } from '@/domain/limits';
import { cleanName } from '@/domain/names';
import { isValidValue } from '@/domain/numberInput';

import type { ExerciseDescription, ExportNote, ExportRow, ParsedDate, SkipReason } from '../types';
import type { CellReader } from './CellReader';
import type { CsvRow } from './parseCsvRows';
import { readLog } from './readLog';

const SET_COUNT_RULE: NumberRule = { min: 1, max: 100, step: 1 };

/** The equipment is always part of the name, so that the name is the same in a later export. */
function readExerciseName(reader: CellReader, row: CsvRow): string {
  const name = reader.readUserText(row, 'exercise');
  const equipment = reader.readKeyword(row, 'equipment');
  if (name === '' || equipment === '' || equipment === 'none') return name;
  const isInName = reader.readKeyword(row, 'exercise').includes(equipment);
  return isInName ? name : `${name} (${reader.readText(row, 'equipment')})`;
}

function readExercise(reader: CellReader, row: CsvRow): ExerciseDescription {
  return {
    name: readExerciseName(reader, row),
    bodyPartName: reader.readUserText(row, 'bodyPart'),
    muscles: reader.readText(row, 'muscles'),
    note: reader.readUserText(row, 'exerciseNote'),
    id: reader.readText(row, 'exerciseId'),
  };
}

export function readNotes(reader: CellReader, row: CsvRow, date: ParsedDate): ExportNote[] {
  const notes: ExportNote[] = [];
  const workoutNote = reader.readUserText(row, 'workoutNote');
  if (workoutNote) notes.push({ date, exerciseName: '', text: workoutNote });
  const setNote = reader.readUserText(row, 'note');
  if (setNote) notes.push({ date, exerciseName: readExerciseName(reader, row), text: setNote });
  return notes;
}

export function readRow(reader: CellReader, row: CsvRow, date: ParsedDate): ExportRow | SkipReason {
  const reading = readLog(reader, row);
  if (typeof reading === 'string') return reading;
  const exercise = readExercise(reader, row);
  if (cleanName(exercise.name) === '') return 'missingExercise';
  const repeatCount = reader.readQuantity(row, 'setCount').value ?? 1;
  if (repeatCount === 0) return 'notPerformed';
  if (!isValidValue(repeatCount, SET_COUNT_RULE)) return 'invalidSetCount';
  const { log, adjustments } = reading;
  if (row.isFilledDown) adjustments.push('filledDown');
  return { lineNumber: row.lineNumber, date, exercise, log, repeatCount, adjustments };
}
