// An automatic backup holds the stored form of each collection, with short numbers in place of the
// UUIDs of entries and logs. Those UUIDs are most of the bytes, and nothing else refers to them.

import { COLLECTION_NAMES, type DiaryRows, type EntryChild, type Id } from '@/domain/model';

import { assertIntegrity } from './assertIntegrity';
import { BackupError, type Backup } from './backup';
import { decodeUtf8 } from '../import/decodeUtf8';
import { decodeRows, encodeRows } from '../storage/collectionCodecs';
import { NewerFormatError, parseEnvelope, serializeEnvelope } from '../storage/envelope';
import { isRecord, requireShape } from '../storage/shapeChecks';
import { decodeValue } from '../storage/values';

function replaceEntryAndLogIds(rows: DiaryRows, createId: () => Id): DiaryRows {
  const newEntryIds = new Map(rows.entries.map(entry => [entry.id, createId()]));
  const getEntryId = (oldId: Id): Id => newEntryIds.get(oldId) ?? oldId;

  function replaceLogIds<Log extends EntryChild>(log: Log): Log {
    return { ...log, id: createId(), entryId: getEntryId(log.entryId) };
  }

  return {
    ...rows,
    entries: rows.entries.map(entry => ({ ...entry, id: getEntryId(entry.id) })),
    sets: rows.sets.map(replaceLogIds),
    cardioLogs: rows.cardioLogs.map(replaceLogIds),
  };
}

export function encodeSnapshot({ rows, settings }: Backup): Uint8Array {
  let idCount = 0;
  const shortRows = replaceEntryAndLogIds(rows, () => (idCount++).toString(36));
  const collections = COLLECTION_NAMES.map(name => [name, encodeRows(name, shortRows[name])]);
  return new TextEncoder().encode(
    serializeEnvelope({ settings, ...Object.fromEntries(collections) }),
  );
}

/** Throws `BackupError`. */
export function decodeSnapshot(bytes: Uint8Array, createId: () => Id): Backup {
  try {
    const envelopeData = parseEnvelope(decodeUtf8(bytes));
    const data = requireShape<Record<string, unknown>>(envelopeData, isRecord);
    const collections = COLLECTION_NAMES.map(name => [name, decodeRows(name, data[name])]);
    const rows = Object.fromEntries(collections) as DiaryRows;
    assertIntegrity(rows);
    return {
      rows: replaceEntryAndLogIds(rows, createId),
      settings: decodeValue('settings', data.settings),
    };
  } catch (error) {
    throw new BackupError(error instanceof NewerFormatError ? 'newerVersion' : 'incomplete');
  }
}
