import { Button, Caption, RowGroup, Text } from '@chalkmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { useApplyPlan } from '@/components/useApplyPlan';
import { useStackNavigation } from '@/components/useStackNavigation';
import { findWorkout, listDateSessions } from '@/domain/diary/queries';
import { listDayEntries } from '@/domain/drafts';
import { copyWorkout } from '@/domain/edits/planning';
import type { LocalDate } from '@/domain/model';
import { listDateRecords } from '@/domain/records';
import { sumSessions } from '@/domain/totals';
import { useFormatters } from '@/formatting/FormattersContext';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { WorkoutMenuButton } from './WorkoutMenuButton';

type DayDetailsProps = { date: LocalDate; onMoved: (targetDate: LocalDate) => void };

export function DayDetails({ date, onMoved }: DayDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, describeTotals } = useFormatters();
  const navigation = useStackNavigation();
  const applyPlan = useApplyPlan();
  const { defaultUnit } = useSettings();
  const diary = useDiary();
  const today = useToday();
  const workout = findWorkout(diary, date);
  const records = listDateRecords(diary, date);
  const totals = sumSessions(listDateSessions(diary, date), defaultUnit);
  const title = formatDay(date, 'weekdayDayMonth', today);
  const openEditor = (): void => navigation.navigate('Workout', { date });

  function repeatToday(): void {
    applyPlan(context => copyWorkout(context, date, today));
    navigation.navigate('Drawer', { screen: 'Today' });
  }

  return (
    <>
      <View className="min-h-12 flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Caption>
            {workout ? describeTotals(totals, defaultUnit) : t('history.noWorkout')}
          </Caption>
        </View>
        {workout && <WorkoutMenuButton date={date} title={title} onMoved={onMoved} />}
      </View>
      {workout ? (
        <>
          <RowGroup>
            {listDayEntries(diary, [], date).map(dayEntry => (
              <EntryRow
                key={dayEntry.exercise.id}
                date={date}
                dayEntry={dayEntry}
                dayRecords={records}
              />
            ))}
          </RowGroup>
          {workout.note ? (
            <Text tone="quiet" className="px-1">
              {workout.note}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('common.edit')}
              icon={Pencil}
              variant="onPage"
              onPress={openEditor}
              className="min-w-[45%] grow"
            />
            {date !== today && (
              <Button
                label={t('history.repeatToday')}
                icon={Repeat}
                variant="onPage"
                onPress={repeatToday}
                className="min-w-[45%] grow"
              />
            )}
          </View>
        </>
      ) : (
        date <= today && (
          <Button
            label={t('history.addWorkout')}
            icon={Plus}
            variant="onPage"
            onPress={openEditor}
          />
        )
      )}
    </>
  );
}
