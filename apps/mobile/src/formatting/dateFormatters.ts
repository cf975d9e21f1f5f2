import { getLocalDate } from '@/domain/dates';
import type { LocalDate, Timestamp } from '@/domain/model';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  year: {},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatters = {
  /** Includes the year unless it is the year of `referenceDate`. */
  formatDay: (date: LocalDate, style: DateStyle, referenceDate?: LocalDate) => string;
  formatTimestamp: (timestamp: Timestamp) => string;
};

export function createDateFormatters(localeTag: string): DateFormatters {
  // Constructing a DateTimeFormat costs far more than using one.
  const formatByKey = new Map<string, Intl.DateTimeFormat>();

  function formatDay(date: LocalDate, style: DateStyle, referenceDate?: LocalDate): string {
    const year = date.slice(0, 4) === referenceDate?.slice(0, 4) ? undefined : 'numeric';
    const key = `${style} ${year}`;
    // `new Date('YYYY-MM-DD')` is midnight in UTC, so it is formatted in UTC too.
    const format =
      formatByKey.get(key) ??
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], year, timeZone: 'UTC' });
    formatByKey.set(key, format);
    return format.format(new Date(date));
  }

  function formatTimestamp(timestamp: Timestamp): string {
    const timeFormat = new Intl.DateTimeFormat(localeTag, { hour: 'numeric', minute: '2-digit' });
    return `${formatDay(getLocalDate(timestamp), 'dayMonth')}, ${timeFormat.format(timestamp)}`;
  }

  return { formatDay, formatTimestamp };
}
