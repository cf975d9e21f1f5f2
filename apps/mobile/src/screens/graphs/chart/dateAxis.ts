import {
  countDaysBetween,
  getMonthStartDate,
  getYearStartDate,
  shiftDate,
  type CalendarUnit,
} from '@/domain/dates';
import type { LocalDate } from '@/domain/model';

const MAX_TICK_COUNT = 4;
const MIN_DAYS_FOR_MONTH_TICKS = 62;
const MIN_DAYS_FOR_YEAR_TICKS = 731;

type DateAxis = { style: 'dayMonth' | 'shortMonth' | 'year'; ticks: LocalDate[] };

/** Ticks on days, month starts or year starts, whichever suits the span. */
export function createDateAxis(firstDate: LocalDate, lastDate: LocalDate): DateAxis {
  function listTicks(startDate: LocalDate, unit: CalendarUnit): LocalDate[] {
    const dates: LocalDate[] = [];
    for (let date = startDate; date <= lastDate; date = shiftDate(date, 1, unit)) {
      if (date >= firstDate) dates.push(date);
    }
    const stride = Math.ceil(dates.length / MAX_TICK_COUNT);
    return dates.filter((_, index) => index % stride === 0);
  }

  const dayCount = countDaysBetween(firstDate, lastDate);
  if (dayCount >= MIN_DAYS_FOR_YEAR_TICKS)
    return { style: 'year', ticks: listTicks(getYearStartDate(firstDate), 'year') };
  if (dayCount >= MIN_DAYS_FOR_MONTH_TICKS)
    return { style: 'shortMonth', ticks: listTicks(getMonthStartDate(firstDate), 'month') };
  return { style: 'dayMonth', ticks: listTicks(firstDate, 'day') };
}
