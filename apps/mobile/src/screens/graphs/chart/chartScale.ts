import { getDayNumber } from '@/domain/dates';
import type { LocalDate } from '@/domain/model';

import { createValueAxis, type ValueAxis } from './valueAxis';

export const PLOT_HEIGHT = 180;
/** Room around the plot for the marker of a point at its edge. */
export const PLOT_INSET = 10;

export type ChartPoint = { date: LocalDate; value: number; average?: number };

/** Maps dates and values to positions in the chart's frame. */
export type ChartScale = {
  width: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
  valueAxis: ValueAxis;
  getX: (date: LocalDate) => number;
  getY: (value: number) => number;
};

/** `points` are in date order, and there is at least one. */
export function createChartScale(
  points: readonly ChartPoint[],
  width: number,
  minValueStep: number,
): ChartScale {
  const firstDate = points[0]?.date ?? '';
  const lastDate = points.at(-1)?.date ?? '';
  const firstDayNumber = getDayNumber(firstDate);
  const dayCount = getDayNumber(lastDate) - firstDayNumber;
  const values = points.flatMap(({ value, average = value }) => [value, average]);
  const valueAxis = createValueAxis(values, minValueStep);

  function getX(date: LocalDate): number {
    const fraction = dayCount === 0 ? 0.5 : (getDayNumber(date) - firstDayNumber) / dayCount;
    return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
  }

  function getY(value: number): number {
    return PLOT_INSET + (PLOT_HEIGHT * (valueAxis.max - value)) / (valueAxis.max - valueAxis.min);
  }

  return { width, firstDate, lastDate, valueAxis, getX, getY };
}

export function findNearestDate(
  points: readonly ChartPoint[],
  scale: ChartScale,
  x: number,
): LocalDate {
  let nearest = { date: scale.firstDate, distance: Infinity };
  for (const { date } of points) {
    const distance = Math.abs(scale.getX(date) - x);
    if (distance < nearest.distance) nearest = { date, distance };
  }
  return nearest.date;
}
