import { decodeUtf8 } from '@/data/import/decodeUtf8';
import { assertImportSize, MAX_IMPORT_BYTE_COUNT } from '@/data/import/importSize';
import { readExport } from '@/data/import/readExport';

import { createSheet, readFixture } from './importHelpers';

test('decodes UTF-8 without its BOM', () => {
  expect(decodeUtf8(Buffer.from('\uFEFFÜbung'))).toBe('Übung');
});

test.each(['latin1', 'utf16le'])('rejects %s', encoding => {
  expect(() => decodeUtf8(Buffer.from('Übung', encoding))).toThrow('notUtf8');
});

test('rejects a file only above the size limit', () => {
  expect(() => assertImportSize(MAX_IMPORT_BYTE_COUNT)).not.toThrow();
  expect(() => assertImportSize(MAX_IMPORT_BYTE_COUNT + 1)).toThrow('tooLarge');
});

test.each([
  ['emptyFile', ' \r\n'],
  ['noRows', createSheet(',,,')],
  ['unknownFormat', 'Date,Payee,Amount\n2024-03-14,Bakery,4.50'],
  ['missingDateColumn', 'Exercise,Weight,Reps\nSquat,100,5'],
  ['missingExerciseColumn', 'Date,Weight,Reps\n2024-03-14,100,5'],
  ['missingRepsColumn', 'Date,Exercise,Weight\n2024-03-14,Squat,100'],
  ['unsupportedJefit', readFixture('jefit')],
  ['unsupportedOldStrongLifts', readFixture('stronglifts-old')],
])('rejects a file with %s', async (code, text) => {
  await expect(readExport(text)).rejects.toMatchObject({ code });
});

test('names the line of an incomplete header', async () => {
  await expect(readExport('My log\n\nDate,Exercise')).rejects.toMatchObject({
    params: { lineNumber: 3 },
  });
});
