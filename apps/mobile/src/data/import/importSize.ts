import { ImportError, MAX_IMPORT_MEGABYTES } from './ImportError';

export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Call it with the file's size before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError('tooLarge');
}
