import { Caption, Figure, Panel, TallyMark, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRow, listDateSessions, listTrainedBodyParts } from '@/domain/diary/queries';
import type { LocalDate, WeightUnit } from '@/domain/model';
import { listDateRecords } from '@/domain/records';
import { sumSessions, type WorkoutTotals } from '@/domain/totals';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinNames, joinParts } from '@/formatting/joinParts';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { ShareCardEntry } from './ShareCardEntry';

// With more sets than this, a line for each would make the image too tall to read in a feed.
const MAX_ITEMIZED_SET_COUNT = 12;
const MAX_TITLE_BODY_PART_COUNT = 4;

/** The volume; without any, the reps of a bodyweight workout or the time of a cardio one. */
function selectHeadline({ volume, repCount, cardio }: WorkoutTotals): {
  metric: 'volume' | 'reps' | 'duration';
  value: number;
} {
  if (volume > 0) return { metric: 'volume', value: volume };
  if (repCount > 0) return { metric: 'reps', value: repCount };
  return { metric: 'duration', value: cardio.durationSec };
}

function Headline({ totals, unit }: { totals: WorkoutTotals; unit: WeightUnit }): ReactNode {
  const { t } = useTranslation();
  const { describeTotals } = useFormatters();
  const createFigure = useMetricFigure();
  const { metric, value } = selectHeadline(totals);
  const otherTotals = metric !== 'duration' && describeTotals({ ...totals, volume: 0 }, unit);
  return (
    <View>
      <Figure tone="emphasis" isLarge {...createFigure(metric, value)} />
      <Caption>{joinParts([t(`share.totals.${metric}`), otherTotals])}</Caption>
    </View>
  );
}

export function ShareCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { defaultUnit } = useSettings();
  const diary = useDiary();
  const sessions = listDateSessions(diary, date);
  const records = listDateRecords(diary, date);
  const bodyParts = listTrainedBodyParts(diary, sessions);
  const totals = sumSessions(sessions, defaultUnit);

  return (
    <Panel className="gap-3 p-6">
      <View className="gap-0.5">
        <Text variant="sectionLabel" tone="quiet">
          {formatDay(date, 'weekdayDayMonth')}
        </Text>
        <Text variant="pageTitle">
          {bodyParts.length > MAX_TITLE_BODY_PART_COUNT
            ? t('common.exerciseCount', { count: sessions.length })
            : joinNames(bodyParts)}
        </Text>
      </View>
      <Headline totals={totals} unit={defaultUnit} />
      {sessions.map(session => (
        <ShareCardEntry
          key={session.entry.id}
          name={getRow(diary, 'exercises', session.exerciseId).name}
          session={session}
          records={records}
          isItemized={totals.setCount <= MAX_ITEMIZED_SET_COUNT && session.sets.length > 0}
        />
      ))}
      <View className="mt-2 flex-row items-center gap-2.5">
        <TallyMark size={28} />
        <Text variant="strong">{t('common.appName')}</Text>
      </View>
    </Panel>
  );
}
