import type { FileService } from '@/services/files';

export function downloadFile(file: File): void {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  URL.revokeObjectURL(url);
}

function openFileDialog(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const BROWSER_FILES: FileService = {
  shareTextFile: async ({ name, mimeType, text }) =>
    downloadFile(new File([text], name, { type: mimeType })),
  async pickFile(maxByteCount) {
    const file = await openFileDialog();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount)
      return { status: 'tooLarge', name: file.name, byteCount: file.size };
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  // A browser keeps no copy of a downloaded or picked file.
  deleteCachedFiles: async () => undefined,
};
