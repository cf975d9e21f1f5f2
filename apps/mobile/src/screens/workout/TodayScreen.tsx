import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { findWorkout } from '@/domain/diary/queries';
import { listBodyPartStaleness } from '@/domain/staleness';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

import { OtherDayNotices } from './OtherDayNotices';
import { StalenessGrid } from './StalenessGrid';
import { Welcome } from './Welcome';
import { WorkoutEditor } from './WorkoutEditor';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const diary = useDiary();
  const today = useToday();
  const staleness = listBodyPartStaleness(diary, today);
  const title = t('navigation.Today');
  const caption = formatDay(today, 'weekdayDayMonth', today);

  if (staleness.length === 0 && !findWorkout(diary, today)) {
    return (
      <ScreenFrame title={title} caption={caption}>
        <Welcome />
      </ScreenFrame>
    );
  }
  return (
    <WorkoutEditor
      date={today}
      title={title}
      caption={caption}
      sectionLabel={t('workout.todaysWorkout')}
    >
      <OtherDayNotices today={today} />
      {staleness.length > 0 && <StalenessGrid today={today} staleness={staleness} />}
    </WorkoutEditor>
  );
}
