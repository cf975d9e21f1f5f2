import { getKeyword } from '../words';
import { findUnit, type FileUnit } from './unitNames';

export type DecimalMark = '.' | ',';
/** `value` is null for a blank cell, and NaN for text that is not one unambiguous number. */
export type Quantity = { value: number | null; unit?: FileUnit };

const BLANK_PATTERN = /^[-–—]?$/;
const QUANTITY_PATTERN = /^([+-]?[\d.,]+)(e[+-]?\d+)?([a-z]+\.?)?$/i;
/** Such as 1,250, where the mark may separate thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ',': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

function matchQuantity(text: string): readonly (string | undefined)[] {
  const compactText = text
    .normalize('NFKC')
    .trim()
    .replace(/[ '’](?=\d{3}(?!\d))| (?=[a-z])/gi, '');
  return QUANTITY_PATTERN.exec(compactText) ?? [];
}

/** The decimal mark of `text`, if it has one that cannot be a thousands separator. */
export function findDecimalMark(text: string): DecimalMark | undefined {
  const [, digits = ''] = matchQuantity(text);
  if (!/[.,]/.test(digits) || AMBIGUOUS_PATTERN.test(digits)) return undefined;
  return digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
}

function normalizeDigits(digits: string, decimalMark: DecimalMark | undefined): string {
  if (!decimalMark) return digits;
  const ungroupedDigits = GROUPED_PATTERNS[decimalMark].test(digits)
    ? digits.replaceAll(decimalMark === '.' ? ',' : '.', '')
    : digits;
  return ungroupedDigits.replace(decimalMark, '.');
}

/** Reads a number with an optional unit. Calls `inferMark` only if `text` is ambiguous. */
export function parseQuantity(text: string, inferMark: () => DecimalMark | undefined): Quantity {
  if (BLANK_PATTERN.test(text)) return { value: null };
  const [, digits, exponent = '', unitName] = matchQuantity(text);
  const unit = unitName ? findUnit(getKeyword(unitName)) : undefined;
  if (!digits || (unitName && !unit)) return { value: NaN };
  if (exponent) return { value: Number(digits.replace(',', '.') + exponent), unit };
  const decimalMark = AMBIGUOUS_PATTERN.test(digits) ? inferMark() : findDecimalMark(digits);
  return { value: Number(normalizeDigits(digits, decimalMark)), unit };
}
