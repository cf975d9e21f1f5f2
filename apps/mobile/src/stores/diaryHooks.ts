import type { Diary } from '@/domain/diary/diary';
import type { Drafts } from '@/domain/drafts';

import type { DiaryActions, DiaryState } from './diaryStore';
import { useStores } from './StoresContext';
import { useScreenStore } from './useScreenStore';

export function useDiaryState<Selection>(select: (state: DiaryState) => Selection): Selection {
  return useScreenStore(useStores().diaryStore, select);
}

export function useDiary(): Diary {
  return useDiaryState(state => state.diary);
}

export function useDrafts(): Drafts {
  return useDiaryState(state => state.drafts);
}

export function useDiaryActions(): DiaryActions {
  return useStores().diaryStore.getInitialState().actions;
}
