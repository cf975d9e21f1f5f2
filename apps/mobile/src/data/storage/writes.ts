import type { Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/model';

import { encodeRows } from './collectionCodecs';
import { serializeEnvelope } from './envelope';
import { encodePending, listPendingChanges, type Pending } from './pending';
import { DEFAULT_VALUES, type StoredValues, type ValueKey } from './values';

export type StorageKey = CollectionName | ValueKey | 'pending';

/** An undefined `text` deletes the key. */
export type StorageWrite = { key: StorageKey | `corrupt.${StorageKey}`; text: string | undefined };

export function createValueWrite<Key extends ValueKey>(
  key: Key,
  value: StoredValues[Key],
): StorageWrite {
  return { key, text: serializeEnvelope(value) };
}

export function createPendingWrite(pending: Pending): StorageWrite {
  return { key: 'pending', text: serializeEnvelope(encodePending(pending)) };
}

function createCollectionWrite(
  diary: Diary,
  pending: Pending,
  collection: CollectionName,
): StorageWrite {
  const changeById = pending.changes.get(collection);
  const unchangedRows = pending.replaceMark
    ? []
    : listRows(diary, collection).filter(row => !changeById?.has(row.id));
  const changedRows = listPendingChanges(pending, collection).flatMap(({ row }) => row ?? []);
  const data = encodeRows(collection, unchangedRows.concat(changedRows));
  return { key: collection, text: serializeEnvelope(data) };
}

/**
 * The writes that fold `pending` into the collections. Storage holds the same diary after any
 * prefix of them, because `pending` is written first and overlays the collections until the last.
 */
export function createFoldWrites(diary: Diary, pending: Pending): StorageWrite[] {
  const { replaceMark } = pending;
  const collections = replaceMark ? COLLECTION_NAMES : [...pending.changes.keys()];
  const valueWrites = replaceMark
    ? [
        createValueWrite('settings', replaceMark.settings),
        createValueWrite('drafts', DEFAULT_VALUES.drafts),
        createValueWrite('timer', DEFAULT_VALUES.timer),
        createValueWrite('damage', DEFAULT_VALUES.damage),
      ]
    : [];
  return [
    createPendingWrite(pending),
    ...collections.map(collection => createCollectionWrite(diary, pending, collection)),
    ...valueWrites,
    { key: 'pending', text: undefined },
  ];
}
