import { forEachInBatches, ROWS_PER_BATCH } from '../batches';
import type { Table } from './CellReader';
import type { Column, ColumnMap } from './columns';
import type { CsvRow } from './parseCsvRows';

type SetColumns = { reps: Column; weight: Column | undefined };

const SET_REPS_PATTERN = /^set\d+reps$/;
const TIMED_SETS_PATTERN = /^sets[x×]time$/;

function listSetColumns(columns: readonly Column[]): SetColumns[] {
  return columns
    .filter(column => SET_REPS_PATTERN.test(column.keyword))
    .map(reps => ({
      reps,
      weight: columns.find(
        ({ baseKeyword, unit }) => baseKeyword === reps.baseKeyword && unit?.field === 'weight',
      ),
    }));
}

function getCell(row: CsvRow, column: { index: number } | undefined): string {
  return (column && row.cells[column.index]?.trim()) ?? '';
}

/** The weight, reps and duration of each set. A row without any gives a blank set to report. */
function listSetCells(
  row: CsvRow,
  setColumns: readonly SetColumns[],
  timedColumn: Column | undefined,
): string[][] {
  // A timed exercise has its seconds in the reps columns.
  const isTimed = /[x×]/.test(getCell(row, timedColumn));
  const sets = setColumns
    .map(({ reps, weight }) => (isTimed ? [weight, undefined, reps] : [weight, reps]))
    .map(columns => columns.map(column => getCell(row, column)))
    .filter(cells => cells.some(Boolean));
  return sets.length > 0 ? sets : [[]];
}

/** Turns StrongLifts' column pair per set into a row per set. Returns other tables unchanged. */
export async function unfoldSetColumns(table: Table, columns: readonly Column[]): Promise<Table> {
  const setColumns = listSetColumns(columns);
  const [firstSet] = setColumns;
  if (!firstSet) return table;

  const { date, exercise, note } = table.columnMap;
  const timedColumn = columns.find(column => TIMED_SETS_PATTERN.test(column.keyword));
  const rows: CsvRow[] = [];
  await forEachInBatches(table.rows, ROWS_PER_BATCH, undefined, row => {
    const sharedCells = [date, exercise, note].map(column => getCell(row, column));
    for (const setCells of listSetCells(row, setColumns, timedColumn)) {
      rows.push({ lineNumber: row.lineNumber, cells: [...sharedCells, ...setCells] });
    }
  });
  const columnMap: ColumnMap = {
    date: { index: 0 },
    exercise: { index: 1 },
    workoutNote: { index: 2 },
    weight: firstSet.weight && { index: 3, unit: firstSet.weight.unit },
    reps: { index: 4 },
    duration: { index: 5 },
  };
  return { ...table, columnMap, columnCount: Object.keys(columnMap).length, rows };
}
