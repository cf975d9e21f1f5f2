import { showToast } from '@chalkmark/ui';
import { useTranslation } from 'react-i18next';

import { useDiaryActions } from '@/stores/diaryHooks';
import { useStores } from '@/stores/StoresContext';

/** Returns a function that shows `message` with Undo for the change that was just applied. */
export function useOfferUndo(): (message: string) => void {
  const { t } = useTranslation();
  const { diaryStore } = useStores();
  const { undoLastChange } = useDiaryActions();

  return message => {
    const dismissToast = showToast(message, { label: t('common.undo'), onPress: undoLastChange });
    // After the next change, the button would undo that one instead.
    const unsubscribe = diaryStore.subscribe(() => {
      dismissToast();
      unsubscribe();
    });
  };
}
