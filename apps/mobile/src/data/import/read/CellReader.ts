import { removeFormulaGuard } from '../../export/formulaGuard';
import { getOrCreate, memoize } from '../maps';
import type { ExportSource, ParsedDate } from '../types';
import { getKeyword } from '../words';
import type { ColumnMap, Field } from './columns';
import type { CsvRow } from './parseCsvRows';
import { createDateParser } from './parseDate';
import { findDecimalMark, parseQuantity, type DecimalMark, type Quantity } from './parseQuantity';

export type Table = {
  source: ExportSource;
  delimiter: string;
  columnMap: ColumnMap;
  columnCount: number;
  rows: readonly CsvRow[];
  /** The row in the middle of which the file ends, if it was cut off. */
  truncatedLineNumber?: number;
};

const BLANK_QUANTITY: Quantity = { value: null };
const TRUE_KEYWORDS = new Set(['true', 'yes', 'y', 'x', 'ja', 'wahr', 'vrai']);

/** Reads typed values from the rows of one table. A missing column reads as a blank cell. */
export class CellReader {
  readonly table: Table;
  private readonly getCachedKeyword = memoize(getKeyword);
  private readonly parseDate = createDateParser();
  private readonly quantityParsers = new Map<Field, (text: string) => Quantity>();
  private readonly columnMarks = new Map<Field, DecimalMark | null>();

  constructor(table: Table) {
    this.table = table;
  }

  hasColumn(field: Field): boolean {
    return this.table.columnMap[field] !== undefined;
  }

  readText(row: CsvRow, field: Field): string {
    const column = this.table.columnMap[field];
    return column ? (row.cells[column.index]?.trim() ?? '') : '';
  }

  /** For names and notes, which our own export guards. */
  readUserText(row: CsvRow, field: Field): string {
    const text = this.readText(row, field);
    return this.table.source === 'chalkmark' ? removeFormulaGuard(text) : text;
  }

  readKeyword(row: CsvRow, field: Field): string {
    const text = this.readText(row, field);
    return text && this.getCachedKeyword(text);
  }

  readFlag(row: CsvRow, field: Field): boolean {
    return (
      TRUE_KEYWORDS.has(this.readKeyword(row, field)) || this.readQuantity(row, field).value === 1
    );
  }

  readDate(row: CsvRow): ParsedDate | null {
    return this.parseDate(this.readText(row, 'date'));
  }

  /** A unit in the cell overrides the one in the header. */
  readQuantity(row: CsvRow, field: Field): Quantity {
    const text = this.readText(row, field);
    if (text === '') return BLANK_QUANTITY;
    return getOrCreate(this.quantityParsers, field, () => this.createQuantityParser(field))(text);
  }

  private createQuantityParser(field: Field): (text: string) => Quantity {
    return memoize(text => {
      const { value, unit } = parseQuantity(text, () => this.inferDecimalMark(field, text));
      if (unit && unit.field !== field) return { value: NaN };
      return { value, unit: unit ?? this.table.columnMap[field]?.unit };
    });
  }

  private inferDecimalMark(field: Field, ambiguousText: string): DecimalMark | undefined {
    const columnMark = getOrCreate(this.columnMarks, field, () => this.findColumnMark(field));
    if (columnMark) return columnMark;
    if (ambiguousText.includes('.')) return '.';
    // Spreadsheets delimit with semicolons where the comma is the decimal mark.
    return this.table.delimiter === ';' ? ',' : undefined;
  }

  private findColumnMark(field: Field): DecimalMark | null {
    for (const text of new Set(this.table.rows.map(row => this.readText(row, field)))) {
      const decimalMark = findDecimalMark(text);
      if (decimalMark) return decimalMark;
    }
    return null;
  }
}
