import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/FormattersContext';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clockHooks';

import { WorkoutEditor } from './WorkoutEditor';

export function WorkoutDayScreen({ route }: ScreenProps<'Workout'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const { date } = route.params;
  return (
    <WorkoutEditor
      date={date}
      title={t('workout.title')}
      caption={formatDay(date, 'weekdayDayMonth', today)}
      sectionLabel={t('common.exercises')}
    />
  );
}
