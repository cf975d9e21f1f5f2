import { Button, IconButton } from '@chalkmark/ui';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useApplyPlan } from '@/components/useApplyPlan';
import { useStackNavigation } from '@/components/useStackNavigation';
import { findWorkoutDateBefore } from '@/domain/diary/queries';
import { copyWorkout } from '@/domain/edits/planning';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';

const MIN_WIDTH_FOR_TWO_LABELS = 384;

/** Plans `date` from the previous workout, or from any other. */
export function PlanButtons({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useStackNavigation();
  const applyPlan = useApplyPlan();
  const diary = useDiary();
  const previousDate = findWorkoutDateBefore(diary, date);
  const canRepeat = previousDate !== undefined || diary.rows.routines.size > 0;
  const RepeatButton = width / fontScale < MIN_WIDTH_FOR_TWO_LABELS ? IconButton : Button;

  return (
    <View className="mt-auto -mb-5 flex-row flex-wrap items-center gap-2">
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
      {canRepeat && (
        <RepeatButton
          label={t('workout.repeat')}
          icon={Repeat}
          variant="onPage"
          onPress={() => navigation.navigate('Repeat', { date })}
        />
      )}
    </View>
  );
}
