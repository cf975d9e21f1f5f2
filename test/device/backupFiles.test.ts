import { File, Paths } from 'expo-file-system';

import { clearFileSystem, listFilesRecursively } from './support/fileSystem';
import { createBackupFileService } from '../../apps/mobile/device/backupFiles';

const OLD_BYTES = Uint8Array.of(1, 2);
const NEW_BYTES = Uint8Array.of(3, 4, 5);
const backupFiles = createBackupFileService();

async function interruptWrite(name) {
  const originalWrite = File.prototype.write;
  const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    originalWrite.call(this, bytes.slice(0, 1));
    throw new Error('Disk full');
  });
  await expect(backupFiles.writeFile(name, NEW_BYTES)).rejects.toThrow('Disk full');
  writeSpy.mockRestore();
}

beforeEach(clearFileSystem);

test('lists nothing before the first write', async () => {
  expect(await backupFiles.listFiles()).toEqual([]);
});

test('lists the files of overlapping writes with their sizes', async () => {
  await Promise.all([backupFiles.writeFile('a', OLD_BYTES), backupFiles.writeFile('b', NEW_BYTES)]);
  expect(await backupFiles.listFiles()).toEqual([
    { name: 'a', byteCount: 2 },
    { name: 'b', byteCount: 3 },
  ]);
});

test('replaces a file of the same name', async () => {
  await backupFiles.writeFile('a', OLD_BYTES);
  await backupFiles.writeFile('a', NEW_BYTES);
  expect(await backupFiles.readFile('a')).toEqual(NEW_BYTES);
});

test('an interrupted write keeps the previous contents', async () => {
  await backupFiles.writeFile('a', OLD_BYTES);
  await interruptWrite('a');
  expect(await backupFiles.readFile('a')).toEqual(OLD_BYTES);
});

test('an interrupted write is not listed', async () => {
  await interruptWrite('a');
  expect(await backupFiles.listFiles()).toEqual([]);
});

test('rejects the read of a missing file', async () => {
  await expect(backupFiles.readFile('a')).rejects.toThrow();
});

test('deletes only the named file', async () => {
  await backupFiles.writeFile('a', OLD_BYTES);
  await backupFiles.writeFile('b', NEW_BYTES);
  await backupFiles.deleteFile('a');
  expect(await backupFiles.listFiles()).toEqual([{ name: 'b', byteCount: 3 }]);
});

test('deleteAllFiles also deletes the temporary file of an interrupted write', async () => {
  await backupFiles.writeFile('a', OLD_BYTES);
  await interruptWrite('b');
  expect(listFilesRecursively(Paths.document)).toHaveLength(2);
  await backupFiles.deleteAllFiles();
  expect(listFilesRecursively(Paths.document)).toEqual([]);
});

test('deletions resolve when there is nothing to delete', async () => {
  await expect(backupFiles.deleteFile('a')).resolves.toBeUndefined();
  await expect(backupFiles.deleteAllFiles()).resolves.toBeUndefined();
});
