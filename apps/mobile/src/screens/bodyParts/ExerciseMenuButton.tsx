import { showToast, useDialog } from '@chalkmark/ui';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/dialogs/NameDialog';
import { ActionMenu } from '@/components/menus/ActionMenu';
import { createDeleteAction, createRenameAction } from '@/components/menus/commonActions';
import { MoreButton } from '@/components/menus/MoreButton';
import { useOfferUndo } from '@/components/useOfferUndo';
import { listActiveBodyParts } from '@/domain/diary/queries';
import { deleteExercises, editExercise, validateExerciseName } from '@/domain/edits/exercises';
import type { BodyPart, Exercise } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

export function ExerciseMenuButton({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { describeNameError } = useFormatters();
  const { openDialog, openSheet } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const diary = useDiary();
  const { id, name, barbell } = exercise;
  const otherBodyParts = listActiveBodyParts(diary).filter(
    bodyPart => bodyPart.id !== exercise.bodyPartId,
  );

  function promptForName(): void {
    openDialog(
      <NameDialog
        title={t('bodyParts.renameExercise')}
        initialName={name}
        validateName={newName => validateExerciseName(diary, { ...exercise, name: newName })}
        onSave={newName => applyEdit(context => editExercise(context, id, { name: newName }))}
      />,
    );
  }

  function moveExercise(bodyPart: BodyPart): void {
    const error = validateExerciseName(diary, { id, name, bodyPartId: bodyPart.id });
    if (error) {
      showToast(`${bodyPart.name}: ${describeNameError(error)}`);
      return;
    }
    applyEdit(context => editExercise(context, id, { bodyPartId: bodyPart.id }));
    offerUndo(t('bodyParts.moved', { name, bodyPart: bodyPart.name }));
  }

  function chooseBodyPart(): void {
    const actions = otherBodyParts.map(bodyPart => ({
      label: bodyPart.name,
      onPress: () => moveExercise(bodyPart),
    }));
    openSheet(<ActionMenu title={t('bodyParts.chooseBodyPart', { name })} actions={actions} />);
  }

  function toggleBarbell(): void {
    applyEdit(context => editExercise(context, id, { barbell: !barbell }));
    showToast(t(barbell ? 'bodyParts.barbellOff' : 'bodyParts.barbellOn', { name }));
  }

  function deleteExercise(): void {
    applyEdit(context => deleteExercises(context, [exercise]));
    offerUndo(t('common.deleted', { name }));
  }

  const actions = [
    createRenameAction(t, promptForName),
    otherBodyParts.length > 0 && {
      label: t('bodyParts.move'),
      icon: FolderInput,
      onPress: chooseBodyPart,
    },
    exercise.type === 'strength' && {
      label: t(barbell ? 'bodyParts.unmarkBarbell' : 'bodyParts.markBarbell'),
      icon: CircleDot,
      onPress: toggleBarbell,
    },
    createDeleteAction(t('common.delete'), deleteExercise),
  ];
  return <MoreButton title={name} actions={actions} />;
}
