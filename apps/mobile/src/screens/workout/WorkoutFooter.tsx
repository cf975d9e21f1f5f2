import { Button, PageFooter } from '@chalkmark/ui';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestBar } from '@/components/timer/RestBar';
import { useStackNavigation } from '@/components/useStackNavigation';
import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/model';
import { useIsWorkoutInProgress, useToday } from '@/stores/clockHooks';

export function WorkoutFooter({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const yesterday = shiftDate(today, -1, 'day');
  // After midnight, the button under the thumb must not start a second workout.
  const shouldContinue = useIsWorkoutInProgress(yesterday) && date === today;

  return (
    <PageFooter>
      <RestBar />
      <Button
        label={t('common.addExercise')}
        icon={Plus}
        variant={shouldContinue ? 'onPage' : 'primary'}
        isLarge={!shouldContinue}
        onPress={() => navigation.navigate('ExercisePicker', { date })}
      />
      {shouldContinue && (
        <Button
          label={t('workout.continueLastNight')}
          icon={Moon}
          isLarge
          onPress={() => navigation.navigate('Workout', { date: yesterday })}
        />
      )}
    </PageFooter>
  );
}
