import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearFileSystem, listFilesRecursively } from './support/fileSystem';
import { createFileService } from '../../apps/mobile/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { name: 'diary.csv', mimeType: 'text/csv', text: 'Bankdrücken,80' };
const PICKED_BYTES = Uint8Array.of(1, 2, 3);
const files = createFileService();

function mockPickedFile() {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', 'generated-name.csv');
  cachedCopy.parentDirectory.create();
  cachedCopy.write(PICKED_BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'history.csv', uri: cachedCopy.uri }],
  });
  return cachedCopy;
}

beforeEach(clearFileSystem);

describe('shareTextFile', () => {
  test('shares a file with the given name, type and text', async () => {
    await files.shareTextFile(TEXT_FILE);
    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:\/\/.*\/diary\.csv$/);
    expect(options).toEqual({ mimeType: 'text/csv' });
    expect(await new File(uri).text()).toBe(TEXT_FILE.text);
  });

  test('replaces an earlier export of the same name', async () => {
    await files.shareTextFile(TEXT_FILE);
    await files.shareTextFile({ ...TEXT_FILE, text: 'Squat' });
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('Squat');
  });

  test('rejects when the share sheet is already open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing in progress'));
    await expect(files.shareTextFile(TEXT_FILE)).rejects.toThrow('Sharing in progress');
  });
});

describe('pickFile', () => {
  test('reads a file of exactly maxByteCount', async () => {
    mockPickedFile();
    expect(await files.pickFile(3)).toEqual({
      status: 'picked',
      name: 'history.csv',
      bytes: PICKED_BYTES,
    });
  });

  test('refuses a larger file, even when the picker reports no size', async () => {
    mockPickedFile();
    expect(await files.pickFile(2)).toEqual({
      status: 'tooLarge',
      name: 'history.csv',
      byteCount: 3,
    });
  });

  test.each([2, 3])('deletes the cached copy when maxByteCount is %i', async maxByteCount => {
    const cachedCopy = mockPickedFile();
    await files.pickFile(maxByteCount);
    expect(cachedCopy.exists).toBe(false);
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile(3)).toEqual({ status: 'cancelled' });
  });
});

describe('deleteCachedFiles', () => {
  test('deletes shared files and the copy left by an interrupted pick', async () => {
    await files.shareTextFile(TEXT_FILE);
    mockPickedFile();
    expect(listFilesRecursively(Paths.cache)).toHaveLength(2);
    await files.deleteCachedFiles();
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  test('resolves when nothing is cached', async () => {
    await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
