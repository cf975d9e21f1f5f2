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

export type ImportErrorParams = Readonly<Record<string, string | number>>;

/** Rejects a whole file. `code` and `params` select and fill a text of `importReport.errors`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly params: ImportErrorParams;

  constructor(code: ImportErrorCode, params: ImportErrorParams = {}) {
    super(`Import failed with code ${code} and params ${JSON.stringify(params)}`);
    this.name = 'ImportError';
    this.code = code;
    this.params = params;
  }
}
