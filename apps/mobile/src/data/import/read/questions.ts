import {
  DATE_ORDERS,
  type DateOrder,
  type ExportRow,
  type ImportQuestion,
  type ParsedExport,
} from '../types';

/** Null if no date implies an order, or if the dates contradict each other. */
function inferDateOrder(rows: readonly ExportRow[]): DateOrder | null {
  const [order, contradictingOrder] = DATE_ORDERS.filter(candidate =>
    rows.some(row => row.date.impliedOrder === candidate),
  );
  return order && !contradictingOrder ? order : null;
}

function lacksWeightUnit({ log }: ExportRow): boolean {
  return log.type === 'strength' && log.weight > 0 && log.unit === null;
}

function lacksDistanceUnit({ log }: ExportRow): boolean {
  return log.type === 'cardio' && Boolean(log.distance) && log.distanceUnit === null;
}

function hasAmbiguousDate({ date }: ExportRow): boolean {
  return date.dayFirst !== date.monthFirst;
}

export function findQuestions(
  rows: readonly ExportRow[],
): Pick<ParsedExport, 'questions' | 'dateOrder' | 'ambiguousDate'> {
  const dateOrder = inferDateOrder(rows);
  const ambiguousDate = dateOrder ? null : (rows.find(hasAmbiguousDate)?.date ?? null);
  const questions: ImportQuestion[] = [];
  if (rows.some(lacksWeightUnit)) questions.push('weightUnit');
  if (rows.some(lacksDistanceUnit)) questions.push('distanceUnit');
  if (ambiguousDate) questions.push('dateOrder');
  return { questions, dateOrder, ambiguousDate };
}
