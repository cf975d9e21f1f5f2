import { NUMBER_RULES } from '@/domain/limits';
import type { CardioValues } from '@/domain/model';
import { isValidValue } from '@/domain/numberInput';

import type { RawSet } from '../types';
import type { CellReader } from './CellReader';
import { countSeconds } from './countSeconds';
import type { CsvRow } from './parseCsvRows';
import type { Quantity } from './parseQuantity';
import { findUnit } from './unitNames';

const BODYWEIGHT_KEYWORDS = new Set(['bw', 'bodyweight', 'korpergewicht', 'eigengewicht']);
const CLOCK_DURATION_PATTERN = /^(?:(\d+):)?(\d+):(\d\d?(?:\.\d+)?)$/;
const SPELLED_DURATION_PATTERN = /^(?:(\d+) ?h)? ?(?:(\d+) ?m(?:in)?)? ?(?:(\d+) ?s)?$/i;

/** Of one column per unit, the one on the weight step holds what the lifter typed. */
function selectWeight(first: Quantity, second: Quantity): Quantity {
  if (!second.value) return first;
  if (!first.value) return second;
  const isOnlySecondValid =
    isValidValue(second.value, NUMBER_RULES.weight) &&
    !isValidValue(first.value, NUMBER_RULES.weight);
  return isOnlySecondValid ? second : first;
}

/** A blank weight is 0. An unreadable one is NaN. */
export function readWeight(reader: CellReader, row: CsvRow): Pick<RawSet, 'weight' | 'unit'> {
  const quantity = selectWeight(
    reader.readQuantity(row, 'weight'),
    reader.readQuantity(row, 'secondWeight'),
  );
  const unit =
    findUnit(reader.readKeyword(row, 'weightUnit')) ??
    quantity.unit ??
    reader.table.columnMap.weight?.unit;
  const isBodyweight =
    Number.isNaN(quantity.value) && BODYWEIGHT_KEYWORDS.has(reader.readKeyword(row, 'weight'));
  return {
    weight: isBodyweight ? 0 : (quantity.value ?? 0),
    unit: unit?.field === 'weight' ? unit.baseUnit : null,
  };
}

/** Apps write 0 for no distance, which is null here. An unreadable distance is NaN. */
export function readDistance(
  reader: CellReader,
  row: CsvRow,
): Pick<CardioValues, 'distance' | 'distanceUnit'> {
  const quantity = reader.readQuantity(row, 'distance');
  if (quantity.value === null || quantity.value === 0)
    return { distance: null, distanceUnit: null };
  const unit = findUnit(reader.readKeyword(row, 'distanceUnit')) ?? quantity.unit;
  return unit?.field === 'distance'
    ? { distance: quantity.value * unit.factor, distanceUnit: unit.baseUnit }
    : { distance: quantity.value, distanceUnit: null };
}

function parseCompoundDuration(text: string): number {
  const match = CLOCK_DURATION_PATTERN.exec(text) ?? SPELLED_DURATION_PATTERN.exec(text);
  if (!match) return NaN;
  const [, hours, minutes, seconds] = match;
  return countSeconds(hours, minutes, seconds);
}

/** A blank duration is 0. An unreadable one is NaN. */
export function readDurationSec(reader: CellReader, row: CsvRow): number {
  const { value, unit } = reader.readQuantity(row, 'duration');
  if (value === null || value === 0) return 0;
  if (Number.isNaN(value)) return parseCompoundDuration(reader.readText(row, 'duration'));
  if (unit?.field === 'duration') return value * unit.factor;
  // Apps count in seconds, but a person's "30" may as well be minutes.
  return reader.table.source === 'spreadsheet' ? NaN : value;
}
