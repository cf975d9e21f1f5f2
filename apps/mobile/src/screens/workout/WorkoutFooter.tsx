import { Button, IconButton, PageFooter } from '@chalkmark/ui';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RestBar } from '@/components/timer/RestBar';
import { useApplyPlan } from '@/components/useApplyPlan';
import { useStackNavigation } from '@/components/useStackNavigation';
import { findWorkoutDateBefore } from '@/domain/diary/queries';
import { copyWorkout } from '@/domain/edits/planning';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';

const MIN_WIDTH_FOR_TWO_LABELS = 384;

export function WorkoutFooter({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  const applyPlan = useApplyPlan();
  const diary = useDiary();
  const previousDate = findWorkoutDateBefore(diary, date);
  const canRepeat = previousDate !== undefined || diary.rows.routines.size > 0;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TWO_LABELS;
  const repeatProps = {
    label: t('workout.repeat'),
    icon: Repeat,
    variant: 'onPage',
    onPress: () => navigation.navigate('Repeat', { date }),
  } as const;

  return (
    <PageFooter>
      <RestBar />
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          label={t('workout.copyPrevious')}
          caption={previousDate && formatDay(previousDate, 'shortWeekdayDayMonth', date)}
          icon={Copy}
          variant="onPage"
          disabled={previousDate === undefined}
          onPress={() =>
            previousDate && applyPlan(context => copyWorkout(context, previousDate, date))
          }
          className="min-w-1/2 flex-1"
        />
        {canRepeat && (isNarrow ? <IconButton {...repeatProps} /> : <Button {...repeatProps} />)}
      </View>
      <Button
        label={t('common.addExercise')}
        icon={Plus}
        isLarge
        onPress={() => navigation.navigate('ExercisePicker', { date })}
      />
    </PageFooter>
  );
}
