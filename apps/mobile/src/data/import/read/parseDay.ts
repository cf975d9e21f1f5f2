import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/model';

import type { ParsedDate } from '../types';
import { splitWords } from '../words';
import { findMonth } from './monthNames';

export type ParsedDay = Omit<ParsedDate, 'text' | 'secondOfDay'>;

const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([2-6]\d{4})([.,]\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:\.0)?$/;
const DOTTED_PATTERN = /\d\. ?\d+\. ?\d/;
const LOCAL_DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TWO_DIGIT_YEAR_PIVOT = 69;

function createDate(year = '', month = '', day = ''): LocalDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // A day that does not exist, such as 30 February, overflows into another.
  return LOCAL_DATE_PATTERN.test(date) && shiftDate(date, 0, 'day') === date ? date : null;
}

function createUnambiguousDay(date: LocalDate | null): ParsedDay | null {
  return date ? { dayFirst: date, monthFirst: date } : null;
}

function parseYearLastDay([first, second, year]: readonly string[]): ParsedDay | null {
  const dayFirst = createDate(year, second, first);
  const monthFirst = createDate(year, first, second);
  if (dayFirst && monthFirst) return { dayFirst, monthFirst };
  const day = createUnambiguousDay(dayFirst ?? monthFirst);
  return day && { ...day, impliedOrder: dayFirst ? 'dayFirst' : 'monthFirst' };
}

function parseNamedMonthDate(
  text: string,
  [first = '', second]: readonly string[],
): LocalDate | null {
  // The last match, because a leading weekday can resemble a month, as Spanish "mar." does.
  const month = splitWords(text.replace(/\d/g, ' ')).map(findMonth).findLast(Boolean);
  if (!month) return null;
  return first.length === 4
    ? createDate(first, String(month), second)
    : createDate(second, String(month), first);
}

/** Reads a date that has no time of day. Null if `text` is not a date. */
export function parseDay(text: string): ParsedDay | null {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) return createUnambiguousDay(shiftDate(SPREADSHEET_EPOCH, Number(serial), 'day'));

  const numbers = COMPACT_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  if (numbers.length === 2) return createUnambiguousDay(parseNamedMonthDate(text, numbers));
  if (numbers.length !== 3) return null;

  const [first, second, third] = numbers;
  if (first?.length === 4) return createUnambiguousDay(createDate(first, second, third));
  const day = parseYearLastDay(numbers);
  // Locales that write dates with dots put the day first.
  return day && DOTTED_PATTERN.test(text) ? { impliedOrder: 'dayFirst', ...day } : day;
}
