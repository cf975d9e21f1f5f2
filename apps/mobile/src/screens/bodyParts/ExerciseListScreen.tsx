import { Button, Notice, PageFooter, RowGroupItem, useDialog, VirtualList } from '@chalkmark/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewExerciseDialog } from '@/components/dialogs/NewExerciseDialog';
import { ExerciseRow } from '@/components/ExerciseRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useRouteRow } from '@/components/useRouteRow';
import { useStackNavigation } from '@/components/useStackNavigation';
import { listActiveExercises } from '@/domain/diary/queries';
import { useFormatters } from '@/formatting/FormattersContext';
import type { ScreenProps } from '@/routes';
import { useDiary } from '@/stores/diaryHooks';

import { ExerciseMenuButton } from './ExerciseMenuButton';

export function ExerciseListScreen({ route }: ScreenProps<'ExerciseList'>): ReactNode {
  const { t } = useTranslation();
  const { sortByName } = useFormatters();
  const navigation = useStackNavigation();
  const { openDialog } = useDialog();
  const { bodyPartId } = route.params;
  const bodyPart = useRouteRow('bodyParts', bodyPartId);
  const exercises = sortByName(listActiveExercises(useDiary(), bodyPartId));
  if (!bodyPart) return null;

  return (
    <ScreenFrame
      title={bodyPart.name}
      caption={t('common.exerciseCount', { count: exercises.length })}
    >
      <VirtualList
        data={exercises}
        keyExtractor={exercise => exercise.id}
        renderItem={({ item: exercise, index }) => (
          <RowGroupItem index={index} itemCount={exercises.length}>
            <ExerciseRow
              exercise={exercise}
              onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
              action={<ExerciseMenuButton exercise={exercise} />}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <Notice
            icon={Dumbbell}
            title={t('bodyParts.noExercisesTitle')}
            message={t('bodyParts.noExercisesMessage')}
          />
        }
      />
      <PageFooter>
        <Button
          label={t('common.addExercise')}
          icon={Plus}
          isLarge
          onPress={() => openDialog(<NewExerciseDialog bodyPart={bodyPart} />)}
        />
      </PageFooter>
    </ScreenFrame>
  );
}
