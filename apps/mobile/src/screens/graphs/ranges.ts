import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/model';

export const GRAPH_RANGES = ['oneMonth', 'threeMonths', 'oneYear', 'all'] as const;

export type GraphRange = (typeof GRAPH_RANGES)[number];

const MONTH_COUNTS = { oneMonth: 1, threeMonths: 3, oneYear: 12 };

export function filterByRange<Point extends { date: LocalDate }>(
  points: readonly Point[],
  range: GraphRange,
  today: LocalDate,
): readonly Point[] {
  if (range === 'all') return points;
  const startDate = shiftDate(today, -MONTH_COUNTS[range], 'month');
  return points.filter(point => point.date >= startDate);
}

/** Three months, or a longer range if that is what it takes to draw a line. */
export function selectDefaultRange(
  points: readonly { date: LocalDate }[],
  today: LocalDate,
): GraphRange {
  const minPointCount = Math.min(2, points.length);
  const candidates = ['threeMonths', 'oneYear'] as const;
  return (
    candidates.find(range => filterByRange(points, range, today).length >= minPointCount) ?? 'all'
  );
}
