import { Caption, Row, RowGroup, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeekStartDate, listDates, shiftDate } from '@/domain/dates';
import { countWeeklySets } from '@/domain/weeklySets';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

const EARLIER_WEEK_COUNT = 4;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 32;

function WeekBars({
  setCounts,
  maxSetCount,
}: {
  setCounts: number[];
  maxSetCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('graphs.weeklyCounts', { counts: setCounts.join(', ') })}
      className="flex-row items-end gap-1"
    >
      {setCounts.map((setCount, index) => {
        const isThisWeek = index === setCounts.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * setCount) / maxSetCount);
        return (
          <View key={index} className="min-w-5.5 gap-0.5">
            <Text variant="tag" tone={isThisWeek ? 'emphasis' : 'quiet'} className="text-center">
              {setCount}
            </Text>
            <View
              className={`rounded-sm ${isThisWeek ? 'bg-line' : 'bg-recess'}`}
              style={{ height }}
            />
          </View>
        );
      })}
    </View>
  );
}

export function WeeklySetsGraph(): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatRounded, firstWeekday } = useFormatters();
  const diary = useDiary();
  const today = useToday();
  const thisWeekDate = getWeekStartDate(today, firstWeekday);
  // Weeks before the first workout would lower the average of a new diary.
  const firstWeekDate = getWeekStartDate(diary.workoutDates[0] ?? today, firstWeekday);
  const earlierWeekDates = listDates(
    shiftDate(thisWeekDate, -EARLIER_WEEK_COUNT, 'week'),
    EARLIER_WEEK_COUNT,
    'week',
  ).filter(date => date >= firstWeekDate);
  const weeklySets = countWeeklySets(diary, [...earlierWeekDates, thisWeekDate]);
  const maxSetCount = Math.max(1, ...weeklySets.flatMap(({ setCounts }) => setCounts));

  function describeCounts(setCounts: number[]): string {
    const earlierCounts = setCounts.slice(0, -1);
    const earlierSum = earlierCounts.reduce((sum, setCount) => sum + setCount, 0);
    return joinParts([
      t('graphs.setsThisWeek', { setCount: setCounts.at(-1) ?? 0 }),
      earlierCounts.length > 0 &&
        t('graphs.usualSets', { average: formatRounded(earlierSum / earlierCounts.length) }),
    ]);
  }

  return (
    <>
      <RowGroup>
        {weeklySets.map(({ bodyPart, setCounts }) => (
          <Row key={bodyPart.id} title={bodyPart.name} caption={describeCounts(setCounts)}>
            <WeekBars setCounts={setCounts} maxSetCount={maxSetCount} />
          </Row>
        ))}
      </RowGroup>
      <Caption className="px-1">
        {t('graphs.weeklySetsHelp', { day: formatDay(thisWeekDate, 'weekdayDayMonth', today) })}
      </Caption>
    </>
  );
}
