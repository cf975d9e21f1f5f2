import type { CellReader } from './CellReader';
import type { CsvRow } from './parseCsvRows';
import { readWeight } from './readMeasures';

const FILLED_FIELDS = ['date', 'exercise'] as const;
const TOTAL_LABEL_PATTERN = /^\s*(totals?|sum|summe|gesamt):?\s*$/i;
const INTEGER_PATTERN = /^\s*\d+\s*$/;

function joinCells(row: CsvRow, startIndex: number, extraCount: number, delimiter: string): CsvRow {
  const cells = [...row.cells];
  const joinedText = cells.slice(startIndex, startIndex + extraCount + 1).join(delimiter);
  cells.splice(startIndex, extraCount + 1, joinedText);
  return { ...row, cells };
}

function hasReadableNumbers(reader: CellReader, row: CsvRow): boolean {
  const values = [
    readWeight(reader, row).weight,
    reader.readQuantity(row, 'reps').value,
    reader.readQuantity(row, 'setCount').value,
  ];
  return !values.some(Number.isNaN);
}

/** Joins the fewest cells to the name that bring the numbers back into their columns. */
function rejoinName(reader: CellReader, row: CsvRow): CsvRow {
  const { columnMap, columnCount, delimiter } = reader.table;
  const maxExtraCount = Math.min(row.cells.length - columnCount, columnCount);
  for (let extraCount = 0; extraCount <= maxExtraCount; extraCount++) {
    const candidate = joinCells(row, columnMap.exercise?.index ?? 0, extraCount, delimiter);
    if (hasReadableNumbers(reader, candidate)) return candidate;
  }
  return row;
}

/**
 * Repairs a row that an unquoted delimiter, in the name or in a final note, made longer than the
 * header. Null if the extra cells have another cause.
 */
export function rejoinExtraCells(reader: CellReader, csvRow: CsvRow): CsvRow | null {
  const { columnMap, columnCount, delimiter } = reader.table;
  if (csvRow.cells.length <= columnCount) return csvRow;
  const row = rejoinName(reader, csvRow);
  if (row.cells.length === columnCount) return row;

  const lastIndex = columnCount - 1;
  const endsWithNote = columnMap.note?.index === lastIndex;
  // An unquoted decimal comma shifts a number into the note column.
  if (endsWithNote && INTEGER_PATTERN.test(reader.readText(row, 'note'))) return null;
  const extraCount = row.cells.findLastIndex(cell => cell.trim() !== '') - lastIndex;
  if (extraCount <= 0) return row;
  return endsWithNote ? joinCells(row, lastIndex, extraCount, delimiter) : null;
}

/** People write a date or an exercise once, and leave it blank in the sets below. */
export function fillDown(reader: CellReader, row: CsvRow, previousRow: CsvRow): CsvRow {
  const blankFields = FILLED_FIELDS.filter(field => reader.readText(row, field) === '');
  if (blankFields.length === 0 || row.cells.some(cell => TOTAL_LABEL_PATTERN.test(cell)))
    return row;
  const cells = [...row.cells];
  for (const field of blankFields) {
    const column = reader.table.columnMap[field];
    if (column) cells[column.index] = reader.readText(previousRow, field);
  }
  return { ...row, cells, isFilledDown: true };
}
