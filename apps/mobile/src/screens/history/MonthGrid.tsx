import { Caption } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { countDaysBetween, getWeekStartDate, listDates, shiftDate } from '@/domain/dates';
import { listMonthWorkoutDates } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

import { CalendarDay, type DayMarking } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

type MonthGridProps = {
  monthStartDate: LocalDate;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

/** The library's header takes its names from a global table. Ours follows the locale. */
function NoHeader(): null {
  return null;
}

export function MonthGrid({
  monthStartDate,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, firstWeekday } = useFormatters();
  const today = useToday();
  const workoutDates = listMonthWorkoutDates(useDiary(), monthStartDate);
  const dayCount = countDaysBetween(monthStartDate, shiftDate(monthStartDate, 1, 'month'));

  function createMarking(date: LocalDate): DayMarking {
    const marked = workoutDates.includes(date);
    const day = formatDay(date, 'weekdayDayMonth', today);
    return {
      accessibilityLabel: marked ? t('history.trainingDay', { day }) : day,
      marked,
      selected: date === selectedDate,
      // Travelling west can leave a workout on tomorrow's date, and it must stay reachable.
      disabled: date > today && !marked,
      today: date === today,
    };
  }

  return (
    <>
      <View aria-hidden className="flex-row pb-1">
        {listDates(getWeekStartDate(today, firstWeekday), 7, 'day').map(date => (
          <Caption key={date} className="flex-1 text-center">
            {formatDay(date, 'narrowWeekday', date)}
          </Caption>
        ))}
      </View>
      <Calendar
        key={monthStartDate}
        current={monthStartDate}
        firstDay={firstWeekday}
        markedDates={Object.fromEntries(
          listDates(monthStartDate, dayCount, 'day').map(date => [date, createMarking(date)]),
        )}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        dayComponent={CalendarDay}
        customHeader={NoHeader}
        hideExtraDays
        disableMonthChange
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </>
  );
}
