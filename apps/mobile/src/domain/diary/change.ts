import { COLLECTION_NAMES } from '../model';
import type { CollectionName, DiaryRows, Id, RowByCollection } from '../model';

/** A whole row to write, or a tombstone if `row` is null. */
export type RowChange<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collection: Key; id: Id; row: RowByCollection[Key] | null };
}[Name];

/** One atomic action. A later element overrides an earlier one with the same id. */
export type DiaryChange = readonly RowChange[];

export function putRow<Name extends CollectionName>(
  collection: Name,
  row: RowByCollection[Name],
): RowChange<Name> {
  return { collection, id: row.id, row };
}

export function deleteRow<Name extends CollectionName>(collection: Name, id: Id): RowChange<Name> {
  return { collection, id, row: null };
}

export function putRows<Name extends CollectionName>(
  collection: Name,
  rows: readonly RowByCollection[Name][],
): RowChange<Name>[] {
  return rows.map(row => putRow(collection, row));
}

/** `concat` copies long arrays many times faster than `flat` does. */
export function concatChanges(changes: readonly DiaryChange[]): DiaryChange {
  const emptyChange: DiaryChange = [];
  return emptyChange.concat(...changes);
}

export function putAllRows(rows: DiaryRows): DiaryChange {
  return concatChanges(COLLECTION_NAMES.map(collection => putRows(collection, rows[collection])));
}
