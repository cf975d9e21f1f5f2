import { ImportError } from '../ImportError';
import type { ProgressListener } from '../types';
import { getKeyword } from '../words';
import type { Table } from './CellReader';
import { mapColumns, type Column } from './columns';
import { findHeader } from './findHeader';
import { parseCsvRows, type CsvRow } from './parseCsvRows';
import { detectSource } from './sources';
import { unfoldSetColumns } from './unfoldSetColumns';
import { findUnit } from './unitNames';

/** The columns with the units that `row` lists, or undefined if it is not a row of units. */
function applyUnitRow(columns: readonly Column[], row: CsvRow | undefined): Column[] | undefined {
  if (!row || row.cells.some(cell => /\d/.test(cell))) return undefined;
  const units = row.cells.map(cell => findUnit(getKeyword(cell)));
  if (!units.some(Boolean)) return undefined;
  return columns.map(column => ({ ...column, unit: units[column.index] ?? column.unit }));
}

/** Finds the header, and gives one row of cells per set. */
export async function readTable(fileText: string, onProgress: ProgressListener): Promise<Table> {
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  if (text.trim() === '') throw new ImportError('emptyFile');
  const header = findHeader(text);
  const csvRows = await parseCsvRows(text, header, onProgress);
  const columnsWithUnits = applyUnitRow(header.columns, csvRows[0]);
  const columns = columnsWithUnits ?? header.columns;
  const rows = columnsWithUnits ? csvRows.slice(1) : csvRows;
  const lastRow = rows.at(-1);
  if (!lastRow) throw new ImportError('noRows');

  const source = detectSource(columns);
  // People leave out trailing cells, but apps do not.
  const isTruncated =
    source !== 'spreadsheet' && lastRow.cells.length < columns.length && !text.endsWith('\n');
  const table: Table = {
    source,
    delimiter: header.delimiter,
    columnMap: mapColumns(columns),
    columnCount: columns.length,
    rows,
    truncatedLineNumber: isTruncated ? lastRow.lineNumber : undefined,
  };
  return unfoldSetColumns(table, columns);
}
