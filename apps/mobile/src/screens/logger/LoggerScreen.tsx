import { IconButton } from '@chalkmark/ui';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useRouteRow } from '@/components/useRouteRow';
import { useStackNavigation } from '@/components/useStackNavigation';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clockHooks';
import { useDiaryState } from '@/stores/diaryHooks';
import { useLoggingDate } from '@/stores/useLoggingDate';

import { CardioLogger } from './cardio/CardioLogger';
import { ExerciseSwitcher } from './ExerciseSwitcher';
import { SetLogger } from './strength/SetLogger';
import { useWakeLockWhileFocused } from './useWakeLockWhileFocused';

export function LoggerScreen({ route }: ScreenProps<'Logger'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  const { exerciseId } = route.params;
  const exercise = useRouteRow('exercises', exerciseId);
  const bodyPart = useDiaryState(
    ({ diary }) => exercise && diary.rows.bodyParts.get(exercise.bodyPartId),
  );
  const today = useToday();
  const date = useLoggingDate(route.params.date);
  useWakeLockWhileFocused();
  if (!exercise) return null;

  const Logger = exercise.type === 'strength' ? SetLogger : CardioLogger;
  const caption = joinParts([
    date !== today && formatDay(date, 'shortWeekdayDayMonth', today),
    bodyPart?.name,
    exercise.note,
  ]);
  const actions = (
    <>
      <IconButton
        label={t('logger.exerciseHistory')}
        icon={ChartLine}
        onPress={() => navigation.navigate('ExerciseHistory', { exerciseId })}
      />
      <IconButton
        label={t('timer.restTimer')}
        icon={Timer}
        onPress={() => navigation.navigate('RestTimer', { date, exerciseId })}
      />
    </>
  );

  return (
    <ScreenFrame title={exercise.name} caption={caption} actions={actions}>
      <ExerciseSwitcher
        date={date}
        selectedId={exerciseId}
        onSelect={id => navigation.setParams({ exerciseId: id })}
      />
      <Logger date={date} exercise={exercise} />
    </ScreenFrame>
  );
}
