import type { KeyValueStorage } from '@/services/storage';

import { DiaryDatabase } from './DiaryDatabase';
import { NewerFormatError } from './envelope';
import { readStorage } from './readStorage';

export type OpenResult =
  | { status: 'ready'; database: DiaryDatabase }
  /** A later release wrote the store. Nothing may be written. */
  | { status: 'newerFormat' }
  /** Deleting all data has begun. Call `eraseAllData`, then open again. */
  | { status: 'erasing' };

export function openDatabase(storage: KeyValueStorage): OpenResult {
  try {
    const contents = readStorage(storage);
    const replaceReason = contents.pending.replaceMark?.reason;
    if (replaceReason === 'erase') return { status: 'erasing' };

    const database = new DiaryDatabase(storage, contents);
    if (replaceReason === 'restore') database.foldPending();
    return { status: 'ready', database };
  } catch (error) {
    if (error instanceof NewerFormatError) return { status: 'newerFormat' };
    throw error;
  }
}
