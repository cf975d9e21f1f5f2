import type { BackupFileService } from '@/services/files';
import { clear, createStore, del, entries, get, set } from 'idb-keyval';

/** Stores blobs, so that listing the files does not load their contents. */
export function createIndexedDbBackupFiles(): BackupFileService {
  const store = createStore('chalkmark', 'backups');
  return {
    listFiles: async () =>
      (await entries<string, Blob>(store)).map(([name, blob]) => ({ name, byteCount: blob.size })),
    async readFile(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) throw new Error(`Backup file ${name} does not exist`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeFile: (name, bytes) => set(name, new Blob([bytes.slice()]), store),
    deleteFile: name => del(name, store),
    deleteAllFiles: () => clear(store),
  };
}
