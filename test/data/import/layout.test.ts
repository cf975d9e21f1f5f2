import {
  createSheet,
  getLinesByReason,
  importText,
  listLogs,
  readFixture,
  SHEET_HEADER,
} from './importHelpers';

const CLEAN_TEXT = createSheet('2024-03-14,Squat,102.5,5', '2024-03-15,"Curl",12.25,10');

test.each([
  ['a BOM', text => `\uFEFF${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', text => text.replace('\n', '\r')],
  ['tabs', text => text.replaceAll(',', '\t')],
  ['semicolons and decimal commas', text => text.replaceAll(',', ';').replaceAll('.', ',')],
  ['spaces around cells', text => text.replaceAll(',', ' , ')],
  ['an upper-case header', text => text.replace(SHEET_HEADER, SHEET_HEADER.toUpperCase())],
  ['a title above the header', text => `Training; 2024\n\n${text}`],
  ['empty rows', text => text.replaceAll('\n', '\n,,,\n  \n')],
  ['trailing delimiters', text => text.replace(',5\n', ',5,,\n')],
  ['full-width digits', text => text.replace('102', '１０２')],
  ['a row of units', text => text.replace(' (kg),Reps', ',Reps\n,,kg,-')],
  ['units in the cells', text => text.replace(' (kg)', '').replace(/\.\d+/g, '$& kg')],
])('a file with %s reads like the clean one', async (_, transformText) => {
  const { diary, plan } = await importText(transformText(CLEAN_TEXT), { weightUnit: 'lb' });
  expect(listLogs(diary)).toEqual(['Squat: 102.5 kg x 5', 'Curl: 12.25 kg x 10']);
  expect(plan).toMatchObject({ skipped: [], adjusted: [] });
});

test('line numbers count titles, blank lines and line breaks in cells', async () => {
  const rows = '2024-03-14,Squat,100,5,"one\ntwo\nthree"\n'.repeat(400);
  const { plan } = await importText(`Log\n\n${SHEET_HEADER},Notes\n${rows}\nsoon,Squat,100,5`);
  expect(plan.setCount).toBe(400);
  expect(getLinesByReason(plan.skipped)).toEqual({ invalidDate: [1205] });
});

test('an unclosed quote does not swallow the following rows', async () => {
  const { diary } = await importText(
    createSheet('2024-03-14,"Squat,100,5', '2024-03-14,Curl,10,8'),
  );
  expect(listLogs(diary)).toEqual(['"Squat: 100 kg x 5', 'Curl: 10 kg x 8']);
});

test.each([
  ['no note column', createSheet('2024-03-14,Squat,82,5,8')],
  ['a final note column', `${SHEET_HEADER},Notes\n2024-03-14,Squat,82,5,8,`],
])('an unquoted decimal comma is reported in a file with %s', async (_, text) => {
  expect(getLinesByReason((await importText(text)).plan.skipped)).toEqual({ extraCells: [2] });
});

test('the last row of a truncated export is reported', async () => {
  const { plan } = await importText(readFixture('fitnotes-unit-column').replace(/0,,,\n$/, ''));
  expect(getLinesByReason(plan.skipped)).toEqual({ truncatedRow: [3] });
});

test('a totals row is not a set', async () => {
  const { plan } = await importText(`${CLEAN_TEXT},Total,114.75,15`);
  expect(getLinesByReason(plan.skipped)).toEqual({ invalidDate: [4] });
});
