export type ImportErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'emptyFile'
  | 'noRows'
  | 'unknownFormat'
  | 'missingDateColumn'
  | 'missingExerciseColumn'
  | 'missingRepsColumn'
  | 'unsupportedJefit'
  | 'unsupportedOldStrongLifts';

export const MAX_IMPORT_MEGABYTES = 50;

/** The same for every code, because a typed lookup by `code` requires all placeholders. */
type ImportErrorParams = { lineNumber: number; maxMegabytes: number };

/** Rejects a whole file. `code` and `params` select and fill a text of `importReport.errors`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly params: ImportErrorParams;

  constructor(code: ImportErrorCode, lineNumber = 1) {
    super(`Import failed with code ${code} at line ${lineNumber}`);
    this.name = 'ImportError';
    this.code = code;
    this.params = { lineNumber, maxMegabytes: MAX_IMPORT_MEGABYTES };
  }
}
