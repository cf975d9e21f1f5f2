import { Button, Caption, Card, Row, RowGroup } from '@chalkmark/ui';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfferUndo } from '@/components/useOfferUndo';
import { useStackNavigation } from '@/components/useStackNavigation';
import { countPlannedLogs } from '@/domain/drafts';
import { discardDrafts } from '@/domain/edits/planning';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useIsWorkoutInProgress } from '@/stores/clockHooks';
import { useDiary, useDiaryActions, useDrafts } from '@/stores/diaryHooks';

import { useLogAllPlanned } from './useLogAllPlanned';

type DayNoticeProps = { date: LocalDate; today: LocalDate };

function LaterWorkoutRow({ date, today }: DayNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      <Row
        title={t('workout.continueLaterDate')}
        caption={formatDay(date, 'weekdayDayMonth', today)}
        icon={Plane}
        onPress={() => navigation.navigate('Workout', { date })}
      />
    </RowGroup>
  );
}

function DayNotice({ date, today }: DayNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const logAllPlanned = useLogAllPlanned(date);
  const isInProgress = useIsWorkoutInProgress(date);
  const count = countPlannedLogs(useDrafts(), date);

  if (date > today) return <LaterWorkoutRow date={date} today={today} />;
  if (isInProgress || count === 0) return null;

  function discardPlannedLogs(): void {
    applyEdit(context => discardDrafts(context, date));
    offerUndo(t('workout.leftoverDiscarded'));
  }

  const day = formatDay(date, 'dayMonth', today);
  return (
    <Card className="flex-row flex-wrap items-center justify-end">
      <Caption className="min-w-2/5 flex-1 py-2 pl-4">
        {t('workout.leftoverSets', { count, day })}
      </Caption>
      <View className="max-w-full flex-row flex-wrap">
        <Button
          label={t('workout.logLeftover')}
          aria-label={t('workout.logLeftoverLabel', { day })}
          variant="transparent"
          tone="emphasis"
          onPress={logAllPlanned}
        />
        <Button
          label={t('workout.discard')}
          variant="transparent"
          tone="quiet"
          onPress={discardPlannedLogs}
        />
      </View>
    </Card>
  );
}

/** Planned sets left from earlier days, and workouts that travelling west has put after today. */
export function OtherDayNotices({ today }: { today: LocalDate }): ReactNode {
  const laterDates = useDiary().workoutDates.filter(date => date > today);
  const draftDates = useDrafts().map(draft => draft.date);
  return [...new Set([...laterDates, ...draftDates])]
    .filter(date => date !== today)
    .map(date => <DayNotice key={date} date={date} today={today} />);
}
