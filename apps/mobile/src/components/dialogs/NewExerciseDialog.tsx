import { SegmentedPicker, showToast } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveExercises } from '@/domain/diary/queries';
import { addExercise, validateExerciseName } from '@/domain/edits/exercises';
import { EXERCISE_TYPES, type BodyPart, type Exercise, type ExerciseType } from '@/domain/model';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

import { NameDialog } from './NameDialog';

type NewExerciseDialogProps = {
  bodyPart: BodyPart;
  initialName?: string;
  onAdded?: (exercise: Exercise) => void;
};

function guessExerciseType(siblings: readonly Exercise[]): ExerciseType {
  const hasOnlyCardio = siblings.length > 0 && siblings.every(({ type }) => type === 'cardio');
  return hasOnlyCardio ? 'cardio' : 'strength';
}

export function NewExerciseDialog({
  bodyPart,
  initialName,
  onAdded,
}: NewExerciseDialogProps): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();
  const { applyEdit } = useDiaryActions();
  const bodyPartId = bodyPart.id;
  const [type, setType] = useState(() => guessExerciseType(listActiveExercises(diary, bodyPartId)));

  function saveExercise(name: string): void {
    const { exercise, isRestored } = applyEdit(context =>
      addExercise(context, { bodyPartId, name, type }),
    );
    if (isRestored) showToast(t('bodyParts.restored', { name: exercise.name }));
    onAdded?.(exercise);
  }

  return (
    <NameDialog
      title={t('bodyParts.newExerciseTitle', { name: bodyPart.name })}
      initialName={initialName}
      validateName={name => validateExerciseName(diary, { bodyPartId, name })}
      onSave={saveExercise}
    >
      <SegmentedPicker
        label={t('bodyParts.exerciseType')}
        options={EXERCISE_TYPES}
        getOptionLabel={option => t(`common.${option}`)}
        value={type}
        onChange={setType}
      />
    </NameDialog>
  );
}
