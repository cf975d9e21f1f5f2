import { Directory, File, Paths } from 'expo-file-system';

import type { BackupFileService } from '@/services/files';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

function getBackupDirectory(): Directory {
  return new Directory(Paths.document, 'backups');
}

export function createBackupFileService(): BackupFileService {
  return {
    listFiles: async () => {
      const directory = getBackupDirectory();
      if (!directory.exists) return [];
      return directory
        .list()
        .filter(entry => entry instanceof File)
        .filter(file => file.name !== TEMPORARY_FILE_NAME)
        .map(file => ({ name: file.name, byteCount: file.size }));
    },

    readFile: async name => new File(getBackupDirectory(), name).bytes(),

    // `write` is not atomic. The move is synchronous, so no other call sees the temporary file.
    writeFile: async (name, bytes) => {
      const directory = getBackupDirectory();
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(directory, name), { overwrite: true });
    },

    deleteFile: async name => {
      const file = new File(getBackupDirectory(), name);
      if (file.exists) file.delete();
    },

    deleteAllFiles: async () => {
      const directory = getBackupDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
