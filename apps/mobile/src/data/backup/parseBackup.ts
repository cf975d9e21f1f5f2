import type { ZodType } from 'zod';

import type { CollectionName, DiaryRows, RowByCollection } from '@/domain/model';

import { assertIntegrity } from './assertIntegrity';
import { BackupError, type Backup } from './backup';
import { ROW_SCHEMAS, SETTINGS_SCHEMA } from './backupSchemas';
import { BACKUP_FORMAT, BACKUP_VERSION } from './serializeBackup';
import { forEachInBatches, ROWS_PER_BATCH } from '../import/batches';
import { decodeUtf8 } from '../import/decodeUtf8';
import type { ProgressListener } from '../import/types';
import { isRecord } from '../storage/shapeChecks';

/** Tells JSON from a CSV export by its first bytes. */
export function isJsonFile(bytes: Uint8Array): boolean {
  return /^\s*(\{|\[\s*[{\]])/.test(new TextDecoder().decode(bytes.subarray(0, 256)));
}

function parseValue<Value>(schema: ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const keys = result.error.issues[0]?.path ?? [];
  const segments = keys.map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  throw new BackupError('invalidValue', path + segments.join(''));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch {
    throw new BackupError('incomplete');
  }
}

function parseDocument(bytes: Uint8Array): Record<string, unknown> {
  const document = parseJson(bytes);
  if (!isRecord(document) || document.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (document.version === BACKUP_VERSION) return document;
  throw Number(document.version) > BACKUP_VERSION
    ? new BackupError('newerVersion')
    : new BackupError('invalidValue', 'version');
}

/** Validates an exported backup whole. Rejects with `BackupError`. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const document = parseDocument(bytes);

  async function parseRows<Name extends CollectionName>(
    collection: Name,
    onRowsProgress?: ProgressListener,
  ): Promise<RowByCollection[Name][]> {
    const items = document[collection];
    if (!Array.isArray(items)) throw new BackupError('invalidValue', collection);
    const rows: RowByCollection[Name][] = [];
    await forEachInBatches(items, ROWS_PER_BATCH, onRowsProgress, item => {
      rows.push(parseValue(ROW_SCHEMAS[collection], item, `${collection}[${rows.length}]`));
    });
    return rows;
  }

  const settings = parseValue(SETTINGS_SCHEMA, document.settings, 'settings');
  const rows: DiaryRows = {
    bodyParts: await parseRows('bodyParts'),
    exercises: await parseRows('exercises'),
    workouts: await parseRows('workouts'),
    entries: await parseRows('entries'),
    // Most rows are sets, so their progress stands for the whole.
    sets: await parseRows('sets', onProgress),
    cardioLogs: await parseRows('cardioLogs'),
    routines: await parseRows('routines'),
    bodyWeights: await parseRows('bodyWeights'),
  };
  assertIntegrity(rows);
  return { rows, settings };
}
