import fc from 'fast-check';

import { NUMBER_RULES } from '@/domain/limits';
import { parseNumberInput, parseOptionalNumberInput, stepNumberInput } from '@/domain/numberInput';

import { createNumberArbitrary } from './arbitraries';

const { weight } = NUMBER_RULES;

test.each(Object.entries(NUMBER_RULES))('a valid %s parses with a point or a comma', (_, rule) => {
  fc.assert(
    fc.property(createNumberArbitrary(rule), fc.constantFrom('.', ','), (value, separator) => {
      expect(parseNumberInput(String(value).replace('.', separator), rule)).toEqual({ value });
    }),
  );
});

test.each([
  ['82,', 82],
  [',5', 0.5],
  [' 082.50 ', 82.5],
  ['-0', 0],
])('the weight %j is %d', (text, value) => {
  expect(parseNumberInput(text, weight)).toEqual({ value });
});

test.each([
  ['weight', '82.4', 82.5],
  ['weight', '1000.25', 1000],
  ['weight', '-5', 0],
  ['reps', '0', 1],
  ['reps', '7,5', 8],
  ['timerPresetSec', '601', 600],
])('the %s %j is rejected, with %d as the nearest valid value', (ruleName, text, nearestValue) => {
  const rule = NUMBER_RULES[ruleName];
  expect(parseNumberInput(text, rule)).toEqual({ error: { rule, nearestValue } });
});

test.each(['', ',', '80 kg', '1e2', '0x10', '8 0', '1,2,3', 'Infinity'])(
  '%j is not a number',
  text => {
    expect(parseNumberInput(text, weight)).toEqual({ error: { rule: weight } });
  },
);

test.each(['1,000', '1.000'])('%s is not read as a weight of 1', text => {
  expect(parseNumberInput(text, weight)).not.toHaveProperty('value');
});

test('a blank optional field has neither a value nor an error', () => {
  expect(parseOptionalNumberInput(' ', NUMBER_RULES.distance)).toEqual({});
});

test.each([
  ['82,5', 2.5, 85],
  ['', 2.5, 2.5],
  ['1', -2.5, 0],
  ['999', 5, 1000],
])('stepping %j by %d gives %d', (text, delta, expected) => {
  expect(stepNumberInput(text, delta, weight)).toBe(expected);
});
