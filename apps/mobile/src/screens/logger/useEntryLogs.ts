import { useShallow } from 'zustand/shallow';

import { findSession, findSessionBefore } from '@/domain/diary/queries';
import { findDraft } from '@/domain/drafts';
import type { DraftEntry, EntryKey, Session } from '@/domain/model';
import { useDiaryState } from '@/stores/diaryHooks';
import type { DiaryState } from '@/stores/diaryStore';

type EntryLogs = {
  session: Session | undefined;
  draft: DraftEntry | undefined;
  lastSession: Session | undefined;
};

export function selectEntryLogs({ diary, drafts }: DiaryState, entryKey: EntryKey): EntryLogs {
  return {
    session: findSession(diary, entryKey),
    draft: findDraft(drafts, entryKey),
    lastSession: findSessionBefore(diary, entryKey),
  };
}

export function useEntryLogs(entryKey: EntryKey): EntryLogs {
  return useDiaryState(useShallow(state => selectEntryLogs(state, entryKey)));
}
