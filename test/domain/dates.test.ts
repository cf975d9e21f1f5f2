import fc from 'fast-check';
import { runInThisContext } from 'node:vm';

import {
  countDaysBetween,
  getLocalDate,
  getWeekStartDate,
  listDates,
  shiftDate,
} from '@/domain/dates';

// Jest gives tests a copy of `process.env`. Only the real one changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

const HOUR_MS = 3_600_000;
const YEAR_START = Date.UTC(2024, 0, 1);

function getDateByIndex(dayIndex) {
  return new Date(YEAR_START + dayIndex * 24 * HOUR_MS).toISOString().slice(0, 10);
}

afterAll(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

// Santiago and Cairo skip a midnight, Lord Howe shifts by 30 minutes, and Apia skipped 2011-12-30.
describe.each([
  ['America/Santiago', 180],
  ['Africa/Cairo', -120],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Apia', -780],
  ['Pacific/Pago_Pago', 660],
  ['Asia/Kathmandu', -345],
  ['Europe/Berlin', -60],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => {
    env.TZ = timeZone;
  });

  test('the time zone is in effect', () => {
    expect(new Date(YEAR_START).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test('the local date is right in every hour of a year', () => {
    // The Swedish date format is YYYY-MM-DD.
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const timestamps = Array.from({ length: 366 * 24 }, (_, hour) => YEAR_START + hour * HOUR_MS);
    expect(timestamps.map(getLocalDate)).toEqual(timestamps.map(format));
  });

  test('each date of a year is one whole day after the previous one', () => {
    const dayIndexes = [...Array(366).keys()];
    const dates = listDates('2024-01-01', 366, 'day');
    expect(dates).toEqual(dayIndexes.map(getDateByIndex));
    expect(dates.map(date => countDaysBetween('2024-01-01', date))).toEqual(dayIndexes);
  });

  test('day counts and shifts agree with the calendar over decades', () => {
    const dayIndexArbitrary = fc.integer({ min: -10_000, max: 10_000 });
    fc.assert(
      fc.property(dayIndexArbitrary, dayIndexArbitrary, (startIndex, endIndex) => {
        const [startDate, endDate] = [startIndex, endIndex].map(getDateByIndex);
        expect(countDaysBetween(startDate, endDate)).toBe(endIndex - startIndex);
        expect(shiftDate(startDate, endIndex - startIndex, 'day')).toBe(endDate);
      }),
    );
  });

  test('a date that one zone skipped is still a calendar day', () => {
    expect(shiftDate('2011-12-29', 1, 'day')).toBe('2011-12-30');
    expect(countDaysBetween('2011-12-29', '2011-12-31')).toBe(2);
  });

  test('the week of a Sunday starts on the given weekday', () => {
    const startDates = [0, 1, 6].map(firstWeekday => getWeekStartDate('2024-09-08', firstWeekday));
    expect(startDates).toEqual(['2024-09-08', '2024-09-02', '2024-09-07']);
  });
});

test('a month before 31 March is the last day of February', () => {
  expect(shiftDate('2024-03-31', -1, 'month')).toBe('2024-02-29');
});
