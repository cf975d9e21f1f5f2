import Papa from 'papaparse';

import { ImportError, type ImportErrorCode } from '../ImportError';
import { mapColumns, parseColumn, type Column } from './columns';
import { hasColumns } from './sources';

export type Header = { lineNumber: number; delimiter: string; columns: readonly Column[] };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SEARCHED_LINE_COUNT = 50;
const MAX_SEARCHED_LENGTH = 20_000;
const JEFIT_SECTION_PATTERN = /^"?### ?(SETTING|PROFILE|ROUTINES|WORKOUT SESSIONS|EXERCISE LOGS)/;
const STRONG_ROW_PATTERN = /^"?\d{4}-\d\d-\d\d \d\d:\d\d:\d\d/;
const STRONG_LEADING_NAMES =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds';
const STRONG_LAYOUTS = [
  `${STRONG_LEADING_NAMES},RPE`,
  `${STRONG_LEADING_NAMES},Notes,Workout Notes,RPE`,
].map(line => line.split(','));

function parseHeader(line: string, lineNumber: number, delimiter: string): Header {
  const [names = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return { lineNumber, delimiter, columns: names.map(parseColumn) };
}

function listMissingColumnCodes({ columns }: Header): ImportErrorCode[] {
  const { date, exercise, reps, weight, duration } = mapColumns(columns);
  const isCardioOnly = duration && !weight;
  const codes: ImportErrorCode[] = [];
  if (!date) codes.push('missingDateColumn');
  if (!exercise) codes.push('missingExerciseColumn');
  if (!reps && !isCardioOnly && !hasColumns(columns, ['Set 1 (Reps)'])) {
    codes.push('missingRepsColumn');
  }
  return codes;
}

/** In every language, Strong keeps its column order, its date format and the name "RPE". */
function translateStrongHeader(header: Header, nextLine = ''): Header | undefined {
  const names = STRONG_LAYOUTS.find(layout => layout.length === header.columns.length);
  const isStrong = header.columns.at(-1)?.keyword === 'rpe' && STRONG_ROW_PATTERN.test(nextLine);
  return names && isStrong ? { ...header, columns: names.map(parseColumn) } : undefined;
}

function createHeaderError(rejectedHeaders: readonly Header[]): ImportError {
  for (const header of rejectedHeaders) {
    if (hasColumns(header.columns, ['Exercise 1', 'Set 1'])) {
      return new ImportError('unsupportedOldStrongLifts');
    }
    const [code, secondCode] = listMissingColumnCodes(header);
    if (code && !secondCode) return new ImportError(code, header.lineNumber);
  }
  return new ImportError('unknownFormat');
}

/** The header is the first line that, split at some delimiter, names the required columns. */
export function findHeader(text: string): Header {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH);
  const lines = searchedText.split('\n', MAX_SEARCHED_LINE_COUNT);
  const rejectedHeaders: Header[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    if (JEFIT_SECTION_PATTERN.test(line)) throw new ImportError('unsupportedJefit');
    for (const delimiter of DELIMITERS) {
      const header = parseHeader(line, lineIndex + 1, delimiter);
      if (listMissingColumnCodes(header).length === 0) return header;
      const strongHeader = translateStrongHeader(header, lines[lineIndex + 1]);
      if (strongHeader) return strongHeader;
      rejectedHeaders.push(header);
    }
  }
  throw createHeaderError(rejectedHeaders);
}
