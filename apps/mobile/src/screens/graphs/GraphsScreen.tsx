import { Button, Notice, PageContent, RowGroup } from '@chalkmark/ui';
import type { RouteProp } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useStackNavigation } from '@/components/useStackNavigation';
import type { Diary } from '@/domain/diary/diary';
import { getRow, listDateSessions } from '@/domain/diary/queries';
import type { DrawerRoutes, GraphSubject, StackRoutes } from '@/routes';
import { useDiary } from '@/stores/diaryHooks';

import { BodyWeightGraph } from './BodyWeightGraph';
import { ExerciseGraph } from './ExerciseGraph';
import { SubjectRow } from './SubjectRow';
import { WeeklySetsGraph } from './WeeklySetsGraph';

type GraphsScreenProps = {
  route: RouteProp<DrawerRoutes, 'Graphs'> | RouteProp<StackRoutes, 'ExerciseGraphs'>;
};

/** `chosenSubject` if it still exists, else the exercise last trained, else body weight. */
function resolveSubject(
  diary: Diary,
  chosenSubject: GraphSubject | undefined,
): GraphSubject | undefined {
  if (
    chosenSubject &&
    (chosenSubject.type !== 'exercise' || diary.rows.exercises.has(chosenSubject.exerciseId))
  ) {
    return chosenSubject;
  }
  const lastDate = diary.workoutDates.at(-1);
  const lastSession = lastDate && listDateSessions(diary, lastDate).at(-1);
  if (lastSession) return { type: 'exercise', exerciseId: lastSession.exerciseId };
  return diary.rows.bodyWeights.size > 0 ? { type: 'bodyWeight' } : undefined;
}

export function GraphsScreen({ route }: GraphsScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const diary = useDiary();
  const subject = resolveSubject(diary, route.params?.subject);

  return (
    <ScreenFrame title={t('navigation.Graphs')}>
      <PageContent>
        {subject ? (
          <RowGroup>
            <SubjectRow
              subject={subject}
              onPress={() => navigation.navigate('GraphSelector', { returnRoute: route.name })}
            />
          </RowGroup>
        ) : (
          <Notice
            icon={ChartLine}
            title={t('graphs.emptyTitle')}
            message={t('graphs.emptyMessage')}
          >
            <Button
              label={t('graphs.logWorkout')}
              onPress={() => navigation.popTo('Drawer', { screen: 'Today' })}
            />
          </Notice>
        )}
        {subject?.type === 'weeklySets' && <WeeklySetsGraph />}
        {subject?.type === 'bodyWeight' && <BodyWeightGraph />}
        {subject?.type === 'exercise' && (
          <ExerciseGraph
            key={subject.exerciseId}
            exercise={getRow(diary, 'exercises', subject.exerciseId)}
          />
        )}
      </PageContent>
    </ScreenFrame>
  );
}
