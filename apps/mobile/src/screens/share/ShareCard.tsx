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
import { formatSeconds } from '@/formatting/numberFormatters';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { ShareCardEntry } from './ShareCardEntry';

// With more sets than this, a line for each would make the image too tall to read in a feed.
const MAX_ITEMIZED_SET_COUNT = 12;

function Headline({ totals, unit }: { totals: WorkoutTotals; unit: WeightUnit }): ReactNode {
  const { t } = useTranslation();
  const { formatRounded, describeTotals } = useFormatters();
  const { caption, ...figure } =
    totals.setCount > 0
      ? {
          value: formatRounded(totals.volume),
          unit,
          caption: joinParts([
            t('share.totalVolume'),
            describeTotals({ ...totals, volume: 0 }, unit),
          ]),
        }
      : { value: formatSeconds(totals.cardio.durationSec), caption: t('share.totalTime') };
  return (
    <View>
      <Figure tone="emphasis" isLarge {...figure} />
      <Caption>{caption}</Caption>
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
  const totals = sumSessions(sessions, defaultUnit);

  return (
    <Panel className="gap-3 p-6">
      <View className="gap-0.5">
        <Text variant="sectionLabel" tone="quiet">
          {formatDay(date, 'weekdayDayMonth')}
        </Text>
        <Text variant="pageTitle">{joinNames(listTrainedBodyParts(diary, sessions))}</Text>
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
