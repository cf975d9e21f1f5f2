import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

import type { Diary } from '@/domain/diary/diary';
import type { Drafts } from '@/domain/drafts';

import type { DiaryActions, DiaryState } from './diaryStore';
import { useStores } from './StoresContext';

const COVERED_SCREEN_DELAY_MS = 400;

/**
 * A covered screen stays mounted. It is notified after a delay, or when it regains focus, so that
 * its render is not part of a tap on the screen above it.
 */
export function useDiaryState<Selection>(select: (state: DiaryState) => Selection): Selection {
  const { diaryStore } = useStores();
  const navigation = use(NavigationContext);

  function subscribeToDiary(notifyChange: () => void): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const removeFocusListener = navigation?.addListener('focus', notifyChange);
    const removeStoreListener = diaryStore.subscribe(() => {
      clearTimeout(timeout);
      if (!navigation || navigation.isFocused()) notifyChange();
      else timeout = setTimeout(notifyChange, COVERED_SCREEN_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      removeFocusListener?.();
      removeStoreListener();
    };
  }

  return useSyncExternalStore(subscribeToDiary, () => select(diaryStore.getState()));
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
