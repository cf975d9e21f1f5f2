import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { LocalDate, Timestamp } from './model';

// Calendar arithmetic runs in UTC, where no daylight saving change shortens or skips a midnight.
dayjs.extend(utc);

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const UTC_DAY_MS = 86_400_000;

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return dayjs(timestamp).format(LOCAL_DATE_FORMAT);
}

/** Days since 1970-01-01. A date-only string is parsed as midnight in UTC. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / UTC_DAY_MS;
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function shiftDate(date: LocalDate, amount: number, unit: CalendarUnit): LocalDate {
  return dayjs.utc(date).add(amount, unit).format(LOCAL_DATE_FORMAT);
}

/** `count` dates, one `unit` apart, beginning with `startDate`. */
export function listDates(startDate: LocalDate, count: number, unit: CalendarUnit): LocalDate[] {
  return Array.from({ length: count }, (_, index) => shiftDate(startDate, index, unit));
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekStartDate(date: LocalDate, firstWeekday: number): LocalDate {
  const daysIntoWeek = (dayjs.utc(date).day() - firstWeekday + 7) % 7;
  return shiftDate(date, -daysIntoWeek, 'day');
}

export function compareByDate(first: { date: LocalDate }, second: { date: LocalDate }): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYearStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 4)}-01-01`;
}
