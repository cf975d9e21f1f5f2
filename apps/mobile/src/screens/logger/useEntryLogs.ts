import { findSession, findSessionBefore } from '@/domain/diary/queries';
import { findDraft } from '@/domain/drafts';
import type { DraftEntry, EntryKey, Session } from '@/domain/model';
import { useDiaryState } from '@/stores/diaryHooks';

type EntryLogs = {
  session: Session | undefined;
  draft: DraftEntry | undefined;
  lastSession: Session | undefined;
};

export function useEntryLogs(entryKey: EntryKey): EntryLogs {
  return {
    session: useDiaryState(({ diary }) => findSession(diary, entryKey)),
    draft: useDiaryState(({ drafts }) => findDraft(drafts, entryKey)),
    lastSession: useDiaryState(({ diary }) => findSessionBefore(diary, entryKey)),
  };
}
