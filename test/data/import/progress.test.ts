import { createImportChange } from '@/data/import/createImportChange';
import { planImport } from '@/data/import/planImport';
import { readExport } from '@/data/import/readExport';
import { shiftDate } from '@/domain/dates';

import { createBuilder, createSheet, DEFAULT_CHOICES } from './importHelpers';

const text = createSheet(
  ...Array.from(
    { length: 3000 },
    (_, index) => `${shiftDate('2020-01-01', index % 200, 'day')},Squat,100,5`,
  ),
);
const context = createBuilder().createContext();
let parsedExport;
let plan;

beforeAll(async () => {
  parsedExport = await readExport(text);
  plan = await planImport(context, parsedExport, DEFAULT_CHOICES);
});

describe.each([
  ['readExport', onProgress => readExport(text, onProgress)],
  ['planImport', onProgress => planImport(context, parsedExport, DEFAULT_CHOICES, onProgress)],
  ['createImportChange', onProgress => createImportChange(context, plan, {}, onProgress)],
])('%s', (_, runStep) => {
  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await runStep(fraction => fractions.push(fraction));
    expect(fractions[0]).toBeLessThan(0.5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('lets a timer run before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await runStep();
    expect(onTimeout).toHaveBeenCalled();
  });
});
