import dayjs from 'dayjs';

import { getLocalDate } from '@/domain/dates';

import { memoize } from '../maps';
import type { ParsedDate } from '../types';
import { countSeconds } from './countSeconds';
import { parseDay } from './parseDay';

const CLOCK_PATTERN = /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\.?)?/i;
const ZONE_PATTERN = /^(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;

function getSecondOfDay([, hourText, minutes, seconds, meridiem]: RegExpExecArray): number {
  let hours = Number(hourText);
  if (meridiem) hours = (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  return countSeconds(hours, minutes, seconds);
}

/** Null if `zoneText` is not a UTC offset. */
function convertToLocalTime(date: ParsedDate, zoneText: string): ParsedDate | null {
  const zone = ZONE_PATTERN.exec(zoneText);
  if (!zone) return null;
  const [, sign, hours, minutes] = zone;
  const offsetSec = (sign === '-' ? -1 : 1) * countSeconds(hours, minutes);
  const sinceUtcMidnightMs = (date.secondOfDay - offsetSec) * 1000;
  const time = dayjs(Date.parse(date.dayFirst) + sinceUtcMidnightMs);
  const dayFirst = getLocalDate(time.valueOf());
  const monthFirst =
    date.monthFirst === date.dayFirst
      ? dayFirst
      : getLocalDate(Date.parse(date.monthFirst) + sinceUtcMidnightMs);
  const secondOfDay = countSeconds(time.hour(), time.minute(), time.second());
  return { ...date, dayFirst, monthFirst, secondOfDay };
}

/** The parser reads a day with an optional time and zone, and returns null for other text. */
export function createDateParser(): (text: string) => ParsedDate | null {
  // Days have their own cache, because LiftLog gives every set a different time.
  const parseCachedDay = memoize(parseDay);
  return memoize(text => {
    const normalizedText = text.normalize('NFKC');
    const clock = CLOCK_PATTERN.exec(normalizedText);
    const day = parseCachedDay(normalizedText.slice(0, clock?.index).trim());
    if (!day) return null;
    if (!clock) return { text, secondOfDay: 0, ...day };
    const date = { text, secondOfDay: getSecondOfDay(clock), ...day };
    const zoneText = normalizedText.slice(clock.index + clock[0].length).trim();
    return zoneText === '' ? date : convertToLocalTime(date, zoneText);
  });
}
