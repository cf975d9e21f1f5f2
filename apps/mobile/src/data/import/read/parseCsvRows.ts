import Papa from 'papaparse';

import { ROWS_PER_BATCH, yieldToEventLoop } from '../batches';
import type { ProgressListener } from '../types';
import type { Header } from './findHeader';

export type CsvRow = { lineNumber: number; cells: readonly string[]; isFilledDown?: true };

const MAX_BLOCK_LINE_COUNT = 250;

function countLines(cells: readonly string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  }
  return lineCount;
}

/** Returns at least one row, starting at `startIndex`. */
function parseBlock(
  lines: readonly string[],
  startIndex: number,
  delimiter: string,
  lineCount: number,
): string[][] {
  const endIndex = startIndex + lineCount;
  // Papa Parse takes a quote as an opening quote only directly after the delimiter.
  const block = lines
    .slice(startIndex, endIndex)
    .join('\n')
    .replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(block, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error?.code === 'MissingQuotes' && endIndex < lines.length) {
    return parseBlock(lines, startIndex, delimiter, lineCount * 2);
  }
  const validRows = error ? data.slice(0, error.row) : data;
  // A stray quote would swallow the following rows, so its line is split with quotes as text.
  return validRows.length > 0 ? validRows : [(lines[startIndex] ?? '').split(delimiter)];
}

/** The non-blank rows below `header`. The line ends of `text` must be LF. */
export async function parseCsvRows(
  text: string,
  header: Header,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  const lines = text.split('\n');
  const rows: CsvRow[] = [];
  let lineIndex = header.lineNumber;
  let batchStartIndex = lineIndex;
  let blockLineCount = MAX_BLOCK_LINE_COUNT;
  while (lineIndex < lines.length) {
    const blockRows = parseBlock(lines, lineIndex, header.delimiter, blockLineCount);
    // A stray quote wastes the rest of its block, so blocks shrink where those are frequent.
    blockLineCount = Math.min(blockRows.length * 2, MAX_BLOCK_LINE_COUNT);
    for (const cells of blockRows) {
      if (cells.some(cell => cell.trim() !== '')) rows.push({ lineNumber: lineIndex + 1, cells });
      lineIndex += countLines(cells);
    }
    if (lineIndex - batchStartIndex >= ROWS_PER_BATCH) {
      batchStartIndex = lineIndex;
      onProgress(lineIndex / lines.length);
      await yieldToEventLoop();
    }
  }
  return rows;
}
