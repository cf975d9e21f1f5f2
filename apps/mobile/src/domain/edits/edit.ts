import type { DiaryChange } from '../diary/change';
import type { Diary } from '../diary/diary';
import type { Drafts } from '../drafts';
import type { Id, Timestamp } from '../model';

/** The first argument of every edit function. Edit functions read it and change nothing. */
export type EditContext = {
  diary: Diary;
  drafts: Drafts;
  now: Timestamp;
  createId: () => Id;
};

/** What one user action changes. An omitted field means no change. */
export type DiaryEdit = { change?: DiaryChange; drafts?: Drafts };
