import { PageContent } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { getMonthStartDate } from '@/domain/dates';
import type { Diary } from '@/domain/diary/diary';
import { listMonthWorkoutDates } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

import { DayDetails } from './DayDetails';
import { WorkoutCalendar } from './WorkoutCalendar';

/** The month's latest workout; without one, today or the month's first day. */
function getDefaultSelection(diary: Diary, monthStartDate: LocalDate, today: LocalDate): LocalDate {
  const emptyMonthDate = monthStartDate === getMonthStartDate(today) ? today : monthStartDate;
  return listMonthWorkoutDates(diary, monthStartDate).at(-1) ?? emptyMonthDate;
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const diary = useDiary();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(() =>
    getDefaultSelection(diary, getMonthStartDate(today), today),
  );
  const caption = t('history.monthWorkoutCount', {
    count: listMonthWorkoutDates(diary, selectedDate).length,
    month: formatDay(selectedDate, 'month', today),
  });

  return (
    <ScreenFrame title={t('navigation.History')} caption={caption}>
      <PageContent>
        <WorkoutCalendar
          monthStartDate={getMonthStartDate(selectedDate)}
          selectedDate={selectedDate}
          onChangeMonth={date => setSelectedDate(getDefaultSelection(diary, date, today))}
          onSelectDate={setSelectedDate}
        />
        <DayDetails date={selectedDate} onMoved={setSelectedDate} />
      </PageContent>
    </ScreenFrame>
  );
}
