import { Caption, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDayEntries } from '@/domain/drafts';
import type { EntryKey } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';
import { useDiary, useDrafts } from '@/stores/diaryHooks';

/** The next planned set, of this exercise if it has one. With no plan, its last set again. */
export function UpNext({ entryKey }: { entryKey: EntryKey }): ReactNode {
  const { t } = useTranslation();
  const { describeSet } = useFormatters();
  const dayEntries = listDayEntries(useDiary(), useDrafts(), entryKey.date);
  const currentEntry = dayEntries.find(({ exercise }) => exercise.id === entryKey.exerciseId);
  const nextEntry =
    [currentEntry, ...dayEntries].find(entry => entry?.draft?.sets[0]) ?? currentEntry;
  const nextSet = nextEntry?.draft?.sets[0] ?? nextEntry?.session?.sets.at(-1);
  if (!nextEntry || !nextSet) return null;

  return (
    <View accessible className="items-center gap-0.5">
      <Caption>{t('timer.upNext')}</Caption>
      <Text variant="heading" className="text-center">
        {joinParts([nextEntry.exercise.name, describeSet(nextSet)])}
      </Text>
    </View>
  );
}
