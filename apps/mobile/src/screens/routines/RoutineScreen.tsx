import {
  Button,
  Notice,
  PageContent,
  PageFooter,
  Row,
  SortableList,
  useDialog,
} from '@chalkmark/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/dialogs/NameDialog';
import {
  createDeleteAction,
  createMoveActions,
  createRenameAction,
} from '@/components/menus/commonActions';
import { MoreButton } from '@/components/menus/MoreButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useOfferUndo } from '@/components/useOfferUndo';
import { useRouteRow } from '@/components/useRouteRow';
import { useStackNavigation } from '@/components/useStackNavigation';
import {
  deleteRoutine,
  editRoutine,
  listRoutineExercises,
  validateRoutineName,
} from '@/domain/edits/routines';
import type { Exercise } from '@/domain/model';
import { moveItem } from '@/domain/ordering';
import { joinParts } from '@/formatting/joinParts';
import type { ScreenProps } from '@/routes';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

export function RoutineScreen({ route }: ScreenProps<'Routine'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const diary = useDiary();
  const { routineId } = route.params;
  const routine = useRouteRow('routines', routineId);
  if (!routine) return null;
  const { name } = routine;
  const exercises = listRoutineExercises(diary, routine);

  function saveExercises(newExercises: readonly Exercise[]): void {
    const exerciseIds = newExercises.map(exercise => exercise.id);
    applyEdit(context => editRoutine(context, routineId, { exerciseIds }));
  }

  function moveExercise(fromIndex: number, toIndex: number): void {
    saveExercises(moveItem(exercises, fromIndex, toIndex));
  }

  function removeExercise(removedExercise: Exercise): void {
    saveExercises(exercises.filter(exercise => exercise !== removedExercise));
    offerUndo(t('common.removed', { name: removedExercise.name }));
  }

  function promptForName(): void {
    openDialog(
      <NameDialog
        title={t('routines.rename')}
        initialName={name}
        validateName={newName => validateRoutineName(diary, { id: routineId, name: newName })}
        onSave={newName => applyEdit(context => editRoutine(context, routineId, { name: newName }))}
      />,
    );
  }

  function removeRoutine(): void {
    applyEdit(() => deleteRoutine(routineId));
    offerUndo(t('common.deleted', { name }));
  }

  const renderRow = (exercise: Exercise, index: number): ReactNode => {
    const actions = [
      ...createMoveActions(t, { index, itemCount: exercises.length, onMove: moveExercise }),
      createDeleteAction(t('common.remove'), () => removeExercise(exercise)),
    ];
    const caption = joinParts([
      diary.rows.bodyParts.get(exercise.bodyPartId)?.name,
      exercise.deletedAt !== null && t('common.deletedTag'),
    ]);
    return (
      <Row
        title={exercise.name}
        caption={caption}
        action={<MoreButton title={exercise.name} actions={actions} />}
      />
    );
  };

  const routineActions = [
    createRenameAction(t, promptForName),
    createDeleteAction(t('common.delete'), removeRoutine),
  ];
  return (
    <ScreenFrame
      title={name}
      caption={t('common.exerciseCount', { count: exercises.length })}
      actions={<MoreButton title={name} actions={routineActions} variant="onPage" />}
    >
      {exercises.length > 0 ? (
        <SortableList
          items={exercises}
          getKey={exercise => exercise.id}
          onMove={moveExercise}
          renderRow={renderRow}
        />
      ) : (
        <PageContent>
          <Notice
            icon={Dumbbell}
            title={t('bodyParts.noExercisesTitle')}
            message={t('routines.emptyMessage')}
          />
        </PageContent>
      )}
      <PageFooter>
        <Button
          label={t('common.addExercise')}
          icon={Plus}
          isLarge
          onPress={() => navigation.navigate('RoutineExercisePicker', { routineId })}
        />
      </PageFooter>
    </ScreenFrame>
  );
}
