import { forEachInBatches, ROWS_PER_BATCH, scaleProgress } from './batches';
import { CellReader } from './read/CellReader';
import type { CsvRow } from './read/parseCsvRows';
import { findQuestions } from './read/questions';
import { readNotes, readRow } from './read/readRow';
import { readTable } from './read/readTable';
import { fillDown, rejoinExtraCells } from './read/repairRows';
import type {
  ExportNote,
  ExportRow,
  ParsedExport,
  ProgressListener,
  SkippedRow,
  SkipReason,
} from './types';

/**
 * Does all the work that depends on neither the diary nor the user's choices. Rejects with an
 * `ImportError` if the file as a whole is unusable.
 */
export async function readExport(
  text: string,
  onProgress?: ProgressListener,
): Promise<ParsedExport> {
  const table = await readTable(text, scaleProgress(onProgress, 0, 0.4));
  const reader = new CellReader(table);
  const rows: ExportRow[] = [];
  const notes: ExportNote[] = [];
  const skippedRows: SkippedRow[] = [];
  let previousRow: CsvRow | undefined;

  const processRow = (csvRow: CsvRow): ExportRow | SkipReason => {
    if (csvRow.lineNumber === table.truncatedLineNumber) return 'truncatedRow';
    const filledRow =
      table.source === 'spreadsheet' && previousRow
        ? fillDown(reader, csvRow, previousRow)
        : csvRow;
    const row = rejoinExtraCells(reader, filledRow);
    previousRow = row ?? filledRow;
    if (!row) return 'extraCells';
    const date = reader.readDate(row);
    if (!date) return 'invalidDate';
    // Read before the set, because a skipped row can hold the only copy of a note.
    notes.push(...readNotes(reader, row, date));
    return readRow(reader, row, date);
  };

  await forEachInBatches(table.rows, ROWS_PER_BATCH, scaleProgress(onProgress, 0.4, 1), csvRow => {
    const result = processRow(csvRow);
    if (typeof result !== 'string') rows.push(result);
    else skippedRows.push({ lineNumber: csvRow.lineNumber, reason: result });
  });
  return { source: table.source, rows, notes, skippedRows, ...findQuestions(rows) };
}
