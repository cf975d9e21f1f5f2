import { DISTANCE_UNITS, EXERCISE_TYPES, WEIGHT_UNITS } from '@/domain/model';
import type {
  BodyPart,
  BodyWeight,
  CardioLog,
  CardioValues,
  CollectionName,
  Exercise,
  Routine,
  RowByCollection,
  Workout,
} from '@/domain/model';

import { ENTRIES_CODEC, SETS_CODEC, type RowsCodec } from './compactCodec';
import {
  allowNull,
  allowUndefined,
  createArrayCheck,
  createEnumCheck,
  createObjectCheck,
  isBoolean,
  isLocalDate,
  isNumber,
  isString,
  requireShape,
  type ShapeCheck,
} from './shapeChecks';

export const CARDIO_VALUE_CHECKS: Record<keyof CardioValues, ShapeCheck> = {
  durationSec: isNumber,
  distance: allowNull(isNumber),
  distanceUnit: allowNull(createEnumCheck(DISTANCE_UNITS)),
  calories: allowNull(isNumber),
};

/** Stores rows as they are. */
function createPlainCodec<Row>(fields: Record<keyof Row, ShapeCheck>): RowsCodec<Row> {
  const isRowList = createArrayCheck(createObjectCheck<Row>(fields));
  return { encodeRows: rows => rows, decodeRows: data => requireShape(data, isRowList) };
}

const CODECS: { [Name in CollectionName]: RowsCodec<RowByCollection[Name]> } = {
  bodyParts: createPlainCodec<BodyPart>({
    id: isString,
    name: isString,
    sortOrder: isNumber,
    createdAt: isNumber,
    deletedAt: allowNull(isNumber),
  }),
  exercises: createPlainCodec<Exercise>({
    id: isString,
    bodyPartId: isString,
    name: isString,
    type: createEnumCheck(EXERCISE_TYPES),
    createdAt: isNumber,
    deletedAt: allowNull(isNumber),
    note: allowUndefined(isString),
    restSec: allowUndefined(isNumber),
    barbell: allowUndefined(isBoolean),
    importedAs: allowUndefined(createArrayCheck(isString)),
  }),
  workouts: createPlainCodec<Workout>({
    id: isString,
    date: isLocalDate,
    note: allowNull(isString),
    createdAt: isNumber,
    updatedAt: isNumber,
    lastLoggedAt: allowUndefined(isNumber),
  }),
  entries: ENTRIES_CODEC,
  sets: SETS_CODEC,
  cardioLogs: createPlainCodec<CardioLog>({
    id: isString,
    entryId: isString,
    order: isNumber,
    ...CARDIO_VALUE_CHECKS,
  }),
  routines: createPlainCodec<Routine>({
    id: isString,
    name: isString,
    exerciseIds: createArrayCheck(isString),
    createdAt: isNumber,
  }),
  bodyWeights: createPlainCodec<BodyWeight>({
    id: isString,
    date: isLocalDate,
    weight: isNumber,
    unit: createEnumCheck(WEIGHT_UNITS),
  }),
};

export function encodeRows<Name extends CollectionName>(
  collection: Name,
  rows: readonly RowByCollection[Name][],
): unknown {
  return CODECS[collection].encodeRows(rows);
}

/** Throws if `data` does not have the stored shape of `collection`. */
export function decodeRows<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): RowByCollection[Name][] {
  return CODECS[collection].decodeRows(data);
}
