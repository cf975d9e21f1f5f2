import { DiaryDatabase } from '@/data/storage/DiaryDatabase';
import { readStorage } from '@/data/storage/readStorage';
import type { Diary } from '@/domain/diary/diary';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import type { Settings } from '@/domain/settings';

/** The keys and values that storage holds for `diary`. */
export function createStoredValues(diary: Diary, settings: Settings): Map<string, string> {
  const values = new Map<string, string>();
  new DiaryDatabase(values, readStorage(values)).replaceContents(listVisibleRows(diary), settings);
  return values;
}
