import { Icon, Panel, PressTarget, Text } from '@chalkmark/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiaryState } from '@/stores/diaryHooks';

import { MonthChooser } from './MonthChooser';
import { MonthGrid } from './MonthGrid';
import { PeriodStepper } from './PeriodStepper';

type WorkoutCalendarProps = {
  monthStartDate: LocalDate;
  selectedDate: LocalDate;
  onChangeMonth: (monthStartDate: LocalDate) => void;
  onSelectDate: (date: LocalDate) => void;
};

export function WorkoutCalendar({ onChangeMonth, ...gridProps }: WorkoutCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const today = useToday();
  const lastWorkoutDate = useDiaryState(({ diary }) => diary.workoutDates.at(-1));
  const maxDate = lastWorkoutDate && lastWorkoutDate > today ? lastWorkoutDate : today;
  const { monthStartDate } = gridProps;

  function chooseMonth(date: LocalDate): void {
    setIsChoosingMonth(false);
    onChangeMonth(date);
  }

  return (
    <Panel className="px-2 pt-1 pb-3">
      {isChoosingMonth ? (
        <MonthChooser monthStartDate={monthStartDate} maxDate={maxDate} onChoose={chooseMonth} />
      ) : (
        <>
          <PeriodStepper
            unit="month"
            startDate={monthStartDate}
            maxDate={maxDate}
            onChange={onChangeMonth}
          >
            <PressTarget
              accessibilityHint={t('history.chooseMonth')}
              onPress={() => setIsChoosingMonth(true)}
              className="min-h-12 shrink flex-row items-center gap-1 pl-4"
            >
              <Text variant="heading" className="shrink text-center">
                {formatDay(monthStartDate, 'month')}
              </Text>
              <Icon source={ChevronDown} size="small" tone="quiet" />
            </PressTarget>
          </PeriodStepper>
          <MonthGrid {...gridProps} />
        </>
      )}
    </Panel>
  );
}
