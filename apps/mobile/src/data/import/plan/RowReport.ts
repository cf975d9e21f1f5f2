import { getOrCreate } from '../maps';
import type { ReportGroup } from '../types';

/** Collects line numbers by reason. */
export class RowReport<Reason> {
  private readonly lineNumbersByReason = new Map<Reason, number[]>();

  addRow(reason: Reason, lineNumber: number): void {
    getOrCreate(this.lineNumbersByReason, reason, () => []).push(lineNumber);
  }

  /** Largest group first. */
  listGroups(): ReportGroup<Reason>[] {
    return [...this.lineNumbersByReason]
      .map(([reason, lineNumbers]) => ({
        reason,
        rowCount: lineNumbers.length,
        lineNumbers: [...new Set(lineNumbers)].sort((first, second) => first - second),
      }))
      .sort((first, second) => second.rowCount - first.rowCount);
  }
}
