import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file here. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** An exported file stays cached: on Android its recipient reads it after the share sheet closes. */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export async function deleteCachedFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
