import fc from 'fast-check';

import { ImportError } from '@/data/import/ImportError';
import { countOrphans } from '@/domain/diary/orphans';
import { listRows } from '@/domain/diary/queries';
import { validateBodyPartName } from '@/domain/edits/bodyParts';
import { validateExerciseName } from '@/domain/edits/exercises';
import { NUMBER_RULES } from '@/domain/limits';
import { isValidValue } from '@/domain/numberInput';

import { importText, listFixtureNames, readFixture } from './importHelpers';

const mutationArbitrary = fc.record({
  offset: fc.nat(1000),
  deletedCount: fc.nat(8),
  insertedText: fc.oneof(
    fc.constantFrom(
      '',
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '\0',
      '\uFEFF',
      '-',
      '.',
      ':',
      '1e999',
      '99999',
      'x'.repeat(50),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
});

function applyMutation(text, { offset, deletedCount, insertedText }) {
  // Counted from the end, so that small offsets hit the rows and not the header.
  const index = text.length - (offset % (text.length + 1));
  return text.slice(0, index) + insertedText + text.slice(index + deletedCount);
}

const mutatedTextArbitrary = fc
  .tuple(
    fc.constantFrom(...listFixtureNames().map(readFixture)),
    fc.array(mutationArbitrary, { maxLength: 6 }),
  )
  .map(([text, mutations]) => mutations.reduce(applyMutation, text));

/** An `ImportError` discards the case. Any other error fails it. */
function assertForMutatedText(assertResult) {
  const property = fc.asyncProperty(mutatedTextArbitrary, async text => {
    const result = await importText(text).catch(error => {
      fc.pre(!(error instanceof ImportError));
      throw error;
    });
    await assertResult(result, text);
  });
  return fc.assert(property, { numRuns: 1000 });
}

function listInvalidFields(log) {
  return Object.entries(log).filter(
    ([field, value]) =>
      field in NUMBER_RULES && value !== null && !isValidValue(value, NUMBER_RULES[field]),
  );
}

test('mutated text gives an ImportError or a valid diary', () =>
  assertForMutatedText(({ diary }) => {
    const logs = [...listRows(diary, 'sets'), ...listRows(diary, 'cardioLogs')];
    expect(logs.flatMap(listInvalidFields)).toEqual([]);
    expect(listRows(diary, 'exercises').filter(row => validateExerciseName(diary, row))).toEqual(
      [],
    );
    expect(listRows(diary, 'bodyParts').filter(row => validateBodyPartName(diary, row))).toEqual(
      [],
    );
    expect(countOrphans(diary)).toBe(0);
  }));

test('mutated text adds nothing the second time', () =>
  assertForMutatedText(async ({ builder }, text) => {
    expect((await importText(text, { builder })).change).toEqual([]);
  }));
