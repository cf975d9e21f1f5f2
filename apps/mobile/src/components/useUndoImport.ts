import { showToast } from '@chalkmark/ui';
import { useTranslation } from 'react-i18next';

import { useDiaryActions, useDiaryState } from '@/stores/diaryHooks';

/** Returns a function that undoes the import, or null unless an import was the latest change. */
export function useUndoImport(): (() => void) | null {
  const { t } = useTranslation();
  const { undoLastChange } = useDiaryActions();
  const canUndo = useDiaryState(state => state.undoStep?.type === 'import');
  if (!canUndo) return null;
  return () => {
    showToast(t(undoLastChange() ? 'dataTransfer.importUndone' : 'dataTransfer.undoFailed'));
  };
}
