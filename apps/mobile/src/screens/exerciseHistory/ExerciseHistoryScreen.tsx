import { Button, Notice, PageFooter, VirtualList } from '@chalkmark/ui';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISE_ICONS } from '@/components/exerciseIcons';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useRouteRow } from '@/components/useRouteRow';
import { useStackNavigation } from '@/components/useStackNavigation';
import { listExerciseSessions } from '@/domain/diary/queries';
import { findRecordSetIds } from '@/domain/records';
import { describeExercise } from '@/formatting/describeExercise';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clockHooks';
import { useDiary } from '@/stores/diaryHooks';

import { SessionCard } from './SessionCard';

const CARDS_PER_SCREEN = 4;

export function ExerciseHistoryScreen({ route }: ScreenProps<'ExerciseHistory'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const diary = useDiary();
  const today = useToday();
  const { exerciseId } = route.params;
  const exercise = useRouteRow('exercises', exerciseId);
  if (!exercise) return null;
  const sessions = listExerciseSessions(diary, exerciseId).toReversed();
  const recordSetIds = findRecordSetIds(diary, exerciseId);

  function openLogger(): void {
    const isAboveLogger = navigation.getState().routes.at(-2)?.name === 'Logger';
    if (isAboveLogger) navigation.goBack();
    else navigation.navigate('Logger', { date: today, exerciseId });
  }

  return (
    <ScreenFrame title={exercise.name} caption={describeExercise(t, diary, exercise)}>
      <VirtualList
        data={sessions}
        initialNumToRender={CARDS_PER_SCREEN}
        keyExtractor={session => session.entry.id}
        renderItem={({ item }) => <SessionCard session={item} recordSetIds={recordSetIds} />}
        ListEmptyComponent={
          <Notice
            icon={EXERCISE_ICONS[exercise.type]}
            title={t('history.noSessionsTitle')}
            message={t('history.noSessionsMessage')}
          >
            <Button label={t('history.logFirstSession')} onPress={openLogger} />
          </Notice>
        }
      />
      {sessions.length > 0 && (
        <PageFooter>
          <Button
            label={t('navigation.Graphs')}
            icon={ChartLine}
            isLarge
            onPress={() =>
              navigation.navigate('ExerciseGraphs', { subject: { type: 'exercise', exerciseId } })
            }
          />
        </PageFooter>
      )}
    </ScreenFrame>
  );
}
