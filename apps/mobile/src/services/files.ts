export type TextFile = { name: string; mimeType: string; text: string };

export type FilePickResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string; byteCount: number }
  | { status: 'cancelled' };

/** Files that enter or leave the app. Every method rejects on failure. */
export type FileService = {
  /** Opens the share sheet. Also resolves when the user cancels it. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Opens the system picker. A file larger than `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<FilePickResult>;
  /** Deletes the cached copies of shared and picked files. */
  deleteCachedFiles: () => Promise<void>;
};

/** A private directory, outside the key-value store. Every method rejects on failure. */
export type BackupFileService = {
  listFiles: () => Promise<{ name: string; byteCount: number }[]>;
  readFile: (name: string) => Promise<Uint8Array>;
  /** Creates or replaces the file. An interrupted write never leaves a partial file at `name`. */
  writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
  /** Also deletes temporary files of interrupted writes. */
  deleteAllFiles: () => Promise<void>;
};
