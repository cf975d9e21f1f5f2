import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { LocalDate, Timestamp } from './model';

// Calendar arithmetic runs in UTC, where no daylight saving change shortens or skips a midnight.
dayjs.extend(utc);

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return dayjs(timestamp).format(LOCAL_DATE_FORMAT);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function shiftDate(
  date: LocalDate,
  amount: number,
  unit: 'day' | 'week' | 'month' | 'year',
): LocalDate {
  return dayjs.utc(date).add(amount, unit).format(LOCAL_DATE_FORMAT);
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
