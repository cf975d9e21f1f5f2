import { Caption, PressTarget, Text } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getYearStartDate, listDates } from '@/domain/dates';
import { listMonthWorkoutDates } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';

import { PeriodStepper } from './PeriodStepper';

type MonthChooserProps = {
  monthStartDate: LocalDate;
  maxDate: LocalDate;
  onChoose: (monthStartDate: LocalDate) => void;
};

/** A year at a time, to reach a month that is far back. */
export function MonthChooser({ monthStartDate, maxDate, onChoose }: MonthChooserProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const diary = useDiary();
  const [yearStartDate, setYearStartDate] = useState(() => getYearStartDate(monthStartDate));

  return (
    <>
      <PeriodStepper
        unit="year"
        startDate={yearStartDate}
        maxDate={maxDate}
        onChange={setYearStartDate}
      >
        <Text variant="heading">{formatDay(yearStartDate, 'year')}</Text>
      </PeriodStepper>
      <View className="flex-row flex-wrap">
        {listDates(yearStartDate, 12, 'month').map(date => (
          <PressTarget
            key={date}
            disabled={date > maxDate}
            onPress={() => onChoose(date)}
            className={`min-h-15 min-w-[33.33%] grow items-center justify-center rounded-tile px-1 ${date === monthStartDate ? 'bg-panel-control' : ''}`}
          >
            <Text variant="strong">{formatDay(date, 'month', date)}</Text>
            <Caption>
              {t('common.workoutCount', { count: listMonthWorkoutDates(diary, date).length })}
            </Caption>
          </PressTarget>
        ))}
      </View>
    </>
  );
}
