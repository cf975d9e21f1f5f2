import { Button, Card, IconButton, PageContent, Section, Text } from '@chalkmark/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useStackNavigation } from '@/components/useStackNavigation';
import { listDateSessions } from '@/domain/diary/queries';
import { countPlannedLogs, listDayEntries } from '@/domain/drafts';
import type { LocalDate } from '@/domain/model';
import { listDateRecords } from '@/domain/records';
import { useDiary, useDrafts } from '@/stores/diaryHooks';

import { DayEntryList } from './DayEntryList';
import { DayNotes } from './DayNotes';
import { PlanButtons } from './PlanButtons';
import { useLogAllPlanned } from './useLogAllPlanned';
import { WorkoutFooter } from './WorkoutFooter';
import { WorkoutTotalsPanel } from './WorkoutTotalsPanel';

type WorkoutEditorProps = PropsWithChildren<{
  date: LocalDate;
  title: string;
  caption: string;
  sectionLabel: string;
}>;

/** The editor of today's workout and of past ones. Its children come before the workout. */
export function WorkoutEditor({
  date,
  title,
  caption,
  sectionLabel,
  children,
}: WorkoutEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const diary = useDiary();
  const drafts = useDrafts();
  const logAllPlanned = useLogAllPlanned(date);
  const sessions = listDateSessions(diary, date);
  const dayEntries = listDayEntries(diary, drafts, date);
  const records = listDateRecords(diary, date);

  const shareButton = (
    <IconButton
      label={t('common.share')}
      icon={Share}
      disabled={sessions.length === 0}
      onPress={() => navigation.navigate('SharePreview', { date })}
    />
  );
  const logAllButton = countPlannedLogs(drafts, date) > 0 && (
    <Button
      label={t('workout.logAll')}
      icon={CheckCheck}
      variant="transparent"
      tone="emphasis"
      onPress={logAllPlanned}
    />
  );

  return (
    <ScreenFrame title={title} caption={caption} actions={shareButton}>
      <PageContent className="gap-5">
        {children}
        <Section label={sectionLabel} action={logAllButton}>
          {sessions.length > 0 && (
            <WorkoutTotalsPanel sessions={sessions} recordCount={records.length} />
          )}
          {dayEntries.length > 0 ? (
            <DayEntryList date={date} dayEntries={dayEntries} records={records} />
          ) : (
            <Card className="p-4">
              <Text tone="quiet">{t('workout.empty')}</Text>
            </Card>
          )}
          <DayNotes date={date} />
        </Section>
        <PlanButtons date={date} />
      </PageContent>
      <WorkoutFooter date={date} />
    </ScreenFrame>
  );
}
