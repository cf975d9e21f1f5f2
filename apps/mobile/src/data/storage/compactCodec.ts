import type { Id, StrengthSet, WorkoutEntry } from '@/domain/model';

import {
  allowUndefined,
  createArrayCheck,
  isNumber,
  isString,
  requireShape,
  type ShapeCheck,
} from './shapeChecks';

export type RowsCodec<Row> = {
  encodeRows: (rows: readonly Row[]) => unknown;
  /** Throws if `data` does not have the expected shape. */
  decodeRows: (data: unknown) => Row[];
};

type TupleFormat<Row, Tuple> = {
  getParentId: (row: Row) => Id;
  encodeRow: (row: Row) => Tuple;
  decodeRow: (tuple: Tuple, parentId: Id) => Row;
  elementChecks: readonly ShapeCheck[];
};

type EntryTuple = [id: Id, order: number, exerciseId: Id];
type SetTuple = [id: Id, order: number, weight: number, reps: number, flags: number, rpe?: number];

const SET_FLAGS = { pounds: 1, assisted: 2, warmUp: 4 };

function createTupleCheck(elementChecks: readonly ShapeCheck[]): ShapeCheck {
  return value =>
    Array.isArray(value) && elementChecks.every((check, index) => check(value[index]));
}

/** Stores rows as `[parentId, tuples][]`, which repeats neither field names nor parent ids. */
function createCompactCodec<Row, Tuple>(format: TupleFormat<Row, Tuple>): RowsCodec<Row> {
  const isTupleList = createArrayCheck(createTupleCheck(format.elementChecks));
  const isGroupList = createArrayCheck(createTupleCheck([isString, isTupleList]));
  return {
    encodeRows(rows) {
      const groups = new Map<Id, Tuple[]>();
      for (const row of rows) {
        const parentId = format.getParentId(row);
        const group = groups.get(parentId);
        if (group) group.push(format.encodeRow(row));
        else groups.set(parentId, [format.encodeRow(row)]);
      }
      return [...groups];
    },
    decodeRows(data) {
      const rows: Row[] = [];
      for (const [parentId, tuples] of requireShape<[Id, Tuple[]][]>(data, isGroupList)) {
        for (const tuple of tuples) rows.push(format.decodeRow(tuple, parentId));
      }
      return rows;
    },
  };
}

export const ENTRIES_CODEC = createCompactCodec<WorkoutEntry, EntryTuple>({
  getParentId: entry => entry.workoutId,
  encodeRow: entry => [entry.id, entry.order, entry.exerciseId],
  decodeRow: ({ 0: id, 1: order, 2: exerciseId }, workoutId) => ({
    id,
    workoutId,
    exerciseId,
    order,
  }),
  elementChecks: [isString, isNumber, isString],
});

export const SETS_CODEC = createCompactCodec<StrengthSet, SetTuple>({
  getParentId: set => set.entryId,
  encodeRow(set) {
    const flags =
      (set.unit === 'lb' ? SET_FLAGS.pounds : 0) |
      (set.assisted ? SET_FLAGS.assisted : 0) |
      (set.warmUp ? SET_FLAGS.warmUp : 0);
    const tuple: SetTuple = [set.id, set.order, set.weight, set.reps, flags];
    if (set.rpe !== undefined) tuple.push(set.rpe);
    return tuple;
  },
  // An array pattern would run the iterator protocol for each set, which is slow without a JIT.
  decodeRow: ({ 0: id, 1: order, 2: weight, 3: reps, 4: flags, 5: rpe }, entryId) => ({
    id,
    entryId,
    order,
    weight,
    unit: flags & SET_FLAGS.pounds ? 'lb' : 'kg',
    reps,
    assisted: Boolean(flags & SET_FLAGS.assisted),
    warmUp: flags & SET_FLAGS.warmUp ? true : undefined,
    rpe,
  }),
  elementChecks: [isString, isNumber, isNumber, isNumber, isNumber, allowUndefined(isNumber)],
});
