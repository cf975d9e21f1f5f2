import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePickResult, FileService, TextFile } from '@/services/files';

import { deleteCachedFiles, prepareExportFile } from './fileCache';

async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = prepareExportFile(name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  // Android providers disagree on the MIME type of CSV, so a narrower filter disables valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    // Not `asset.size`, which an Android provider may omit.
    const byteCount = cachedCopy.size;
    if (byteCount > maxByteCount) return { status: 'tooLarge', name: asset.name, byteCount };
    return { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

export function createFileService(): FileService {
  return { shareTextFile, pickFile, deleteCachedFiles };
}
