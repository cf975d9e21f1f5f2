// Under Jest, expo-file-system runs on the in-memory native module that the library ships.
import { Directory, type File, Paths } from 'expo-file-system';

export function listFilesRecursively(directory: Directory): File[] {
  return directory
    .list()
    .flatMap(entry => (entry instanceof Directory ? listFilesRecursively(entry) : [entry]));
}

export function clearFileSystem(): void {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
