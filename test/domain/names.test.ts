import fc from 'fast-check';

import { cleanName, getNameKey, searchByName, validateName } from '@/domain/names';

import { listNames } from './domainHelpers';

test('a name is stored trimmed, composed and with single spaces', () => {
  expect(cleanName('  Enges\u00a0 Bankdru\u0308cken\n')).toBe('Enges Bankdrücken');
});

test('the joiner inside an emoji is kept', () => {
  const emoji = '\u{1F3CB}\uFE0F\u200D\u2640\uFE0F';
  expect(cleanName(emoji)).toBe(emoji);
});

test.each(['', ' \t\n', '\u00a0', '\u200b', '\u200e \u2060'])('%j is an empty name', text => {
  expect(validateName(text, 30, [])).toEqual({ type: 'empty' });
});

test('the length limit counts code points after trimming', () => {
  expect(validateName(` ${'💪'.repeat(30)} `, 30, [])).toBeNull();
  expect(validateName('a'.repeat(31), 30, [])).toEqual({ type: 'tooLong', maxLength: 30 });
});

test.each([
  ['case and spaces', 'Bench Press', ' bench  PRESS '],
  ['composition', 'Rücken', 'RU\u0308CKEN'],
  ['sharp s', 'Gesäß', 'GESÄSS'],
  ['final sigma', 'Ώμος', 'ΏΜΟΣ'],
  ['an upper case without a composed form', 'Πρωτεΐνη', 'Πρωτεΐνη'.toUpperCase()],
  ['character width', 'Dip', 'Ｄｉｐ'],
  ['a zero-width space', 'Squat', 'Squat \u200b'],
  ['a soft hyphen', 'Kniebeugen', 'Knie\u00adbeugen'],
])('names that differ only in %s are duplicates', (_, existingName, text) => {
  expect(validateName(text, 30, [{ name: existingName }])).toEqual({
    type: 'duplicate',
    existingName,
  });
});

test('names that differ in an accent are distinct', () => {
  expect(validateName('Rucken', 30, [{ name: 'Rücken' }])).toBeNull();
});

test('a name has the same key after it is stored or decomposed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(getNameKey(cleanName(text))).toBe(getNameKey(text));
      expect(getNameKey(text.normalize('NFD'))).toBe(getNameKey(text));
    }),
  );
});

test.each([
  ['bench', ['Bench Press', 'Incline Bench Press']],
  ['press incl', ['Incline Bench Press']],
  [' DEVELOPPE ', ['Développé couché']],
  ['(', []],
  ['benchpress', ['Bench Press', 'Incline Bench Press']],
  ['incline-bench', ['Incline Bench Press']],
  ['inclines', ['Incline Bench Press']],
])('a search for %j finds %j', (query, expectedNames) => {
  const rows = ['Incline Bench Press', 'Bench Press', 'Développé couché'].map(name => ({ name }));
  expect(listNames(searchByName(rows, query))).toEqual(expectedNames);
});
