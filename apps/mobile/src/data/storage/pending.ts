import { deleteRow, putRows, type DiaryChange, type RowChange } from '@/domain/diary/change';
import { COLLECTION_NAMES, type CollectionName, type Id } from '@/domain/model';
import type { Settings } from '@/domain/settings';

import { decodeRows, encodeRows } from './collectionCodecs';
import {
  allowUndefined,
  createArrayCheck,
  createEnumCheck,
  createObjectCheck,
  isRecord,
  isString,
  requireShape,
} from './shapeChecks';
import { decodeValue } from './values';

/** Declares the stored collections, settings, drafts and timer obsolete. */
type ReplaceMark = { reason: 'restore' | 'erase'; settings: Settings };

/** The changes that are not yet folded into the collections: the latest one per row. */
export type Pending = {
  changes: ReadonlyMap<CollectionName, ReadonlyMap<Id, RowChange>>;
  replaceMark?: ReplaceMark;
};

type EncodedChanges = { collection: CollectionName; rows: unknown; deletedIds: Id[] };
type EncodedPending = { changes: EncodedChanges[]; replaceMark?: ReplaceMark };

export const EMPTY_PENDING: Pending = { changes: new Map() };

const isEncodedPending = createObjectCheck<EncodedPending>({
  changes: createArrayCheck(
    createObjectCheck<EncodedChanges>({
      collection: createEnumCheck(COLLECTION_NAMES),
      rows: Array.isArray,
      deletedIds: createArrayCheck(isString),
    }),
  ),
  replaceMark: allowUndefined(
    createObjectCheck<ReplaceMark>({
      reason: createEnumCheck(['restore', 'erase']),
      settings: isRecord,
    }),
  ),
});

export function addPendingChange(pending: Pending, change: DiaryChange): Pending {
  const changes = new Map<CollectionName, Map<Id, RowChange>>();
  pending.changes.forEach((changeById, collection) => changes.set(collection, new Map(changeById)));
  for (const rowChange of change) {
    const changeById = changes.get(rowChange.collection) ?? new Map<Id, RowChange>();
    changes.set(rowChange.collection, changeById.set(rowChange.id, rowChange));
  }
  return { ...pending, changes };
}

export function listPendingChanges(pending: Pending, collection: CollectionName): DiaryChange {
  return [...(pending.changes.get(collection)?.values() ?? [])];
}

export function encodePending(pending: Pending): EncodedPending {
  const changes = [...pending.changes.keys()].map(collection => {
    const rowChanges = listPendingChanges(pending, collection);
    const rows = rowChanges.map(({ row }) => row).filter(row => row !== null);
    const deletedIds = rowChanges.filter(({ row }) => row === null).map(({ id }) => id);
    return { collection, rows: encodeRows(collection, rows), deletedIds };
  });
  return { changes, replaceMark: pending.replaceMark };
}

/** Throws if `data` does not have the shape that `encodePending` returns. */
export function decodePending(data: unknown): Pending {
  const { changes, replaceMark } = requireShape<EncodedPending>(data, isEncodedPending);
  if (replaceMark) decodeValue('settings', replaceMark.settings);
  const change = changes.flatMap(({ collection, rows, deletedIds }) => [
    ...putRows(collection, decodeRows(collection, rows)),
    ...deletedIds.map(id => deleteRow(collection, id)),
  ]);
  return addPendingChange({ ...EMPTY_PENDING, replaceMark }, change);
}
