import type { BackupFileService } from '@/services/files';

export function createMemoryBackupFiles(): BackupFileService {
  const files = new Map<string, Uint8Array>();
  return {
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, byteCount: bytes.length })),
    async readFile(name) {
      const bytes = files.get(name);
      if (!bytes) throw new Error(`Backup file ${name} does not exist`);
      return bytes;
    },
    writeFile: async (name, bytes) => void files.set(name, bytes),
    deleteFile: async name => void files.delete(name),
    deleteAllFiles: async () => files.clear(),
  };
}
