import { NUMBER_RULES } from '@/domain/limits';
import { isValidValue } from '@/domain/numberInput';

import type { AdjustReason, RawCardioLog, RawSet, SkipReason } from '../types';
import type { CellReader } from './CellReader';
import type { CsvRow } from './parseCsvRows';
import { readDistance, readDurationSec, readWeight } from './readMeasures';

type LogReading = { log: RawSet | RawCardioLog; adjustments: AdjustReason[] };

const NOT_PERFORMED_KEYWORDS = new Set(['notstarted', 'skipped', 'planned']);
const WARM_UP_KEYWORDS = new Set(['w', 'warmup']);
/** Strong translates the marks of its rest and note rows, so the marks of sets are listed. */
const SET_ORDER_PATTERN = /^(\d*|[a-z]|warmup|failure|drop|dropset)$/;
const ASSISTED_NAME_PATTERN = /(?<!un|non)(assiste|ass?istid[ao]|assistit[aeio]|unterstutzt)/;

function isAssisted(reader: CellReader, row: CsvRow): boolean {
  return reader.hasColumn('assisted')
    ? reader.readFlag(row, 'assisted')
    : ASSISTED_NAME_PATTERN.test(reader.readKeyword(row, 'exercise'));
}

function isWarmUp(reader: CellReader, row: CsvRow): boolean {
  return (
    reader.readFlag(row, 'warmUp') ||
    WARM_UP_KEYWORDS.has(reader.readKeyword(row, 'setType') || reader.readKeyword(row, 'setOrder'))
  );
}

function readSet(reader: CellReader, row: CsvRow, reps: number): LogReading | SkipReason {
  if (!isValidValue(reps, NUMBER_RULES.reps)) return 'invalidReps';
  const adjustments: AdjustReason[] = [];
  if (!reader.hasColumn('weight')) adjustments.push('weightColumnMissing');
  const hasCardioValues =
    readDurationSec(reader, row) !== 0 ||
    readDistance(reader, row).distance !== null ||
    Boolean(reader.readQuantity(row, 'calories').value);
  if (hasCardioValues) adjustments.push('cardioValuesDropped');
  const { weight, unit } = readWeight(reader, row);
  // StrongLifts, like some people, writes assistance as a negative weight.
  if (weight < 0) adjustments.push('negativeWeight');
  const rpe = reader.readQuantity(row, 'rpe').value;
  const log: RawSet = {
    type: 'strength',
    weight: Math.abs(weight),
    unit,
    reps,
    assisted: weight < 0 || isAssisted(reader, row),
    warmUp: isWarmUp(reader, row),
    rpe: rpe === 0 ? null : rpe,
  };
  return { log, adjustments };
}

function readCardioLog(reader: CellReader, row: CsvRow): LogReading | SkipReason {
  const durationSec = readDurationSec(reader, row);
  const { distance, distanceUnit } = readDistance(reader, row);
  if (durationSec === 0) return distance === null ? 'notPerformed' : 'distanceWithoutDuration';
  const calories = reader.readQuantity(row, 'calories').value;
  const adjustments: AdjustReason[] = [];
  if (readWeight(reader, row).weight !== 0) adjustments.push('weightDropped');
  if (reader.readQuantity(row, 'rpe').value) adjustments.push('rpeDropped');
  return { log: { type: 'cardio', durationSec, distance, distanceUnit, calories }, adjustments };
}

/** A row with reps is a set. A row with a duration and no reps is a cardio log. */
export function readLog(reader: CellReader, row: CsvRow): LogReading | SkipReason {
  if (NOT_PERFORMED_KEYWORDS.has(reader.readKeyword(row, 'status'))) return 'notPerformed';
  const reps = reader.readQuantity(row, 'reps').value ?? 0;
  if (reps !== 0) return readSet(reader, row, reps);
  if (!SET_ORDER_PATTERN.test(reader.readKeyword(row, 'setOrder'))) return 'notASet';
  return readCardioLog(reader, row);
}
