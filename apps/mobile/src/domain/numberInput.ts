import type { NumberRule } from './limits';
import { roundToStep } from './rounding';

export type NumberInputError = {
  rule: NumberRule;
  /** Undefined if the text is not a number. */
  nearestValue?: number;
};

export type NumberInputResult =
  { value: number; error?: undefined } | { value?: undefined; error: NumberInputError };

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

function countFractionDigits(decimalText: string): number {
  return decimalText.split('.')[1]?.length ?? 0;
}

export function getNearestValidValue(value: number, rule: NumberRule): number {
  return Math.min(rule.max, Math.max(rule.min, roundToStep(value, rule.step)));
}

export function isValidValue(value: number, rule: NumberRule): boolean {
  return getNearestValidValue(value, rule) === value;
}

/** Accepts a decimal point or comma in every language. Never rounds or clamps. */
export function parseNumberInput(text: string, rule: NumberRule): NumberInputResult {
  const decimalText = text.trim().replace(',', '.');
  if (!DECIMAL_PATTERN.test(decimalText)) return { error: { rule } };

  const value = Number(decimalText);
  const nearestValue = getNearestValidValue(value, rule);
  // Without this check "1,000", meant as one thousand, would be read as 1.
  const hasExcessDigits = countFractionDigits(decimalText) > 2 && rule.step >= 0.01;
  return nearestValue === value && !hasExcessDigits
    ? { value: nearestValue }
    : { error: { rule, nearestValue } };
}

/** Blank text has neither a value nor an error. */
export function parseOptionalNumberInput(
  text: string,
  rule: NumberRule,
): Partial<NumberInputResult> {
  return text.trim() === '' ? {} : parseNumberInput(text, rule);
}

/** The value after a stepper adds `delta` to `text`. Text that is not a number counts as 0. */
export function stepNumberInput(text: string, delta: number, rule: NumberRule): number {
  const { value, error } = parseNumberInput(text, rule);
  return getNearestValidValue((value ?? error.nearestValue ?? 0) + delta, rule);
}
