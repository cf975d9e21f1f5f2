import { useDialog } from '@chalkmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDeleteAction } from '@/components/menus/commonActions';
import { MoreButton } from '@/components/menus/MoreButton';
import { useSaveRoutineAction } from '@/components/menus/useSaveRoutineAction';
import { useOfferUndo } from '@/components/useOfferUndo';
import { useStackNavigation } from '@/components/useStackNavigation';
import { deleteWorkout } from '@/domain/edits/workouts';
import type { LocalDate } from '@/domain/model';
import { useDiaryActions } from '@/stores/diaryHooks';

import { MoveWorkoutSheet } from './MoveWorkoutSheet';

type WorkoutMenuButtonProps = {
  date: LocalDate;
  title: string;
  onMoved: (targetDate: LocalDate) => void;
};

export function WorkoutMenuButton({ date, title, onMoved }: WorkoutMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openSheet } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const saveRoutineAction = useSaveRoutineAction(date);

  function removeWorkout(): void {
    applyEdit(context => deleteWorkout(context, date));
    offerUndo(t('history.workoutDeleted'));
  }

  const actions = [
    {
      label: t('common.share'),
      icon: Share,
      onPress: () => navigation.navigate('SharePreview', { date }),
    },
    {
      label: t('history.move'),
      icon: CalendarDays,
      onPress: () => openSheet(<MoveWorkoutSheet date={date} onMoved={onMoved} />),
    },
    saveRoutineAction,
    createDeleteAction(t('common.delete'), removeWorkout),
  ];
  return <MoreButton title={title} actions={actions} variant="onPage" />;
}
