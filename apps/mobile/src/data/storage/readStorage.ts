import { concatChanges, putRows } from '@/domain/diary/change';
import { applyChange, createEmptyDiary, type Diary } from '@/domain/diary/diary';
import { COLLECTION_NAMES } from '@/domain/model';
import type { KeyValueStorage } from '@/services/storage';

import { decodeRows } from './collectionCodecs';
import { NewerFormatError, parseEnvelope } from './envelope';
import { decodePending, EMPTY_PENDING, listPendingChanges, type Pending } from './pending';
import { decodeValue, DEFAULT_VALUES, type StoredValues, type ValueKey } from './values';
import type { StorageKey } from './writes';

export type StorageContents = {
  diary: Diary;
  pending: Pending;
  values: StoredValues;
  /** Keys whose value did not parse. They are read as missing. */
  corruptKeys: StorageKey[];
};

/** Reads every key and writes none. Throws `NewerFormatError` if a later release wrote one. */
export function readStorage(storage: KeyValueStorage): StorageContents {
  const corruptKeys: StorageKey[] = [];

  function readKey<Value>(
    key: StorageKey,
    decodeData: (data: unknown) => Value,
  ): Value | undefined {
    const text = storage.get(key);
    if (text === undefined) return undefined;
    try {
      return decodeData(parseEnvelope(text));
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      corruptKeys.push(key);
      return undefined;
    }
  }

  function readValue<Key extends ValueKey>(key: Key): StoredValues[Key] {
    return readKey(key, data => decodeValue(key, data)) ?? DEFAULT_VALUES[key];
  }

  const pending = readKey('pending', decodePending) ?? EMPTY_PENDING;
  const { replaceMark } = pending;
  const changes = COLLECTION_NAMES.flatMap(collection => {
    const rows = replaceMark ? [] : readKey(collection, data => decodeRows(collection, data));
    return [putRows(collection, rows ?? []), listPendingChanges(pending, collection)];
  });
  const diary = applyChange(createEmptyDiary(), concatChanges(changes));

  const installState = readValue('installState');
  const values: StoredValues = replaceMark
    ? { ...DEFAULT_VALUES, installState, settings: replaceMark.settings }
    : {
        installState,
        settings: readValue('settings'),
        drafts: readValue('drafts'),
        timer: readValue('timer'),
        damage: readValue('damage'),
      };
  return { diary, pending, values, corruptKeys };
}
