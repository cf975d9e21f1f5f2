import { Row, useDialog } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { NameDialog } from '@/components/dialogs/NameDialog';
import {
  createDeleteAction,
  createMoveActions,
  createRenameAction,
  type ListPosition,
} from '@/components/menus/commonActions';
import { MoreButton } from '@/components/menus/MoreButton';
import { useOfferUndo } from '@/components/useOfferUndo';
import { useStackNavigation } from '@/components/useStackNavigation';
import { listActiveExercises } from '@/domain/diary/queries';
import { deleteBodyPart, renameBodyPart, validateBodyPartName } from '@/domain/edits/bodyParts';
import type { BodyPart } from '@/domain/model';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

type BodyPartRowProps = { bodyPart: BodyPart; position: ListPosition };

export function BodyPartRow({ bodyPart: { id, name }, position }: BodyPartRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const diary = useDiary();
  const exerciseCount = listActiveExercises(diary, id).length;

  function promptForName(): void {
    openDialog(
      <NameDialog
        title={t('bodyParts.renameBodyPart')}
        initialName={name}
        validateName={newName => validateBodyPartName(diary, { id, name: newName })}
        onSave={newName => applyEdit(context => renameBodyPart(context, id, newName))}
      />,
    );
  }

  function performDeletion(): void {
    applyEdit(context => deleteBodyPart(context, id));
    offerUndo(t('common.deleted', { name }));
  }

  function confirmDeletion(): void {
    openDialog(
      <ConfirmDialog
        title={t('bodyParts.deleteTitle', { name, count: exerciseCount })}
        message={t('bodyParts.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={performDeletion}
      />,
    );
  }

  const actions = [
    createRenameAction(t, promptForName),
    ...createMoveActions(t, position),
    createDeleteAction(t('common.delete'), exerciseCount > 0 ? confirmDeletion : performDeletion),
  ];
  return (
    <Row
      title={name}
      caption={t('common.exerciseCount', { count: exerciseCount })}
      onPress={() => navigation.navigate('ExerciseList', { bodyPartId: id })}
      action={<MoreButton title={name} actions={actions} />}
    />
  );
}
