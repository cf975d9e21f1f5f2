import { showToast, useDialog } from '@chalkmark/ui';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';

import { saveWorkoutAsRoutine, validateRoutineName } from '@/domain/edits/routines';
import type { LocalDate } from '@/domain/model';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

import type { MenuAction } from './ActionMenu';
import { NameDialog } from '../dialogs/NameDialog';

/** The menu action that keeps the workout of `date` as a routine. */
export function useSaveRoutineAction(date: LocalDate): MenuAction {
  const { t } = useTranslation();
  const diary = useDiary();
  const { applyEdit } = useDiaryActions();
  const { openDialog } = useDialog();
  const label = t('routines.saveAsRoutine');

  function saveRoutine(name: string): void {
    applyEdit(context => saveWorkoutAsRoutine(context, date, name));
    showToast(t('routines.saved'));
  }

  const dialog = (
    <NameDialog
      title={label}
      validateName={name => validateRoutineName(diary, { name })}
      onSave={saveRoutine}
    />
  );
  return { label, icon: BookmarkPlus, onPress: () => openDialog(dialog) };
}
