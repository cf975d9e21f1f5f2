import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DiaryRows } from '@/domain/model';

export function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../fixtures', fileName), 'utf8');
}

/** An automatic backup gives entries and logs new ids, so logs refer to entries by index here. */
export function omitGeneratedIds(rows: DiaryRows) {
  const convertLog = ({ id, entryId, ...log }) => ({
    ...log,
    entryIndex: rows.entries.findIndex(entry => entry.id === entryId),
  });
  return {
    ...rows,
    entries: rows.entries.map(({ id, ...entry }) => entry),
    sets: rows.sets.map(convertLog),
    cardioLogs: rows.cardioLogs.map(convertLog),
  };
}
