import { RowGroupItem, Text, VirtualList } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseSearchBox } from '@/components/ExerciseSearchBox';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useStackNavigation } from '@/components/useStackNavigation';
import type { Diary } from '@/domain/diary/diary';
import { hasSessions, listRows, sortByLastSession } from '@/domain/diary/queries';
import { searchByName } from '@/domain/names';
import type { GraphSubject, ScreenProps } from '@/routes';
import { useDiary } from '@/stores/diaryHooks';

import { SubjectRow } from './SubjectRow';

type SubjectOption = { key: string; name: string; subject: GraphSubject };

/** Every exercise with history, deleted or not, the most recently trained first. */
function listExerciseOptions(diary: Diary): SubjectOption[] {
  const exercises = listRows(diary, 'exercises').filter(exercise => hasSessions(diary, exercise));
  return sortByLastSession(diary, exercises).map(({ id, name }) => ({
    key: id,
    name,
    subject: { type: 'exercise', exerciseId: id },
  }));
}

export function GraphSelectorScreen({ route }: ScreenProps<'GraphSelector'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const diary = useDiary();
  const [query, setQuery] = useState('');
  const options: SubjectOption[] = [
    { key: 'weeklySets', name: t('graphs.weeklySets'), subject: { type: 'weeklySets' } },
    { key: 'bodyWeight', name: t('common.bodyWeight'), subject: { type: 'bodyWeight' } },
    ...listExerciseOptions(diary),
  ];
  const matches = searchByName(options, query);

  function selectSubject(subject: GraphSubject): void {
    if (route.params.returnRoute === 'ExerciseGraphs')
      navigation.popTo('ExerciseGraphs', { subject });
    else navigation.popTo('Drawer', { screen: 'Graphs', params: { subject } });
  }

  return (
    <ScreenFrame title={t('graphs.chooseGraph')}>
      <ExerciseSearchBox placeholder={t('common.search')} query={query} onChangeQuery={setQuery} />
      <VirtualList
        data={matches}
        keyExtractor={option => option.key}
        renderItem={({ item: { subject }, index }) => (
          <RowGroupItem index={index} itemCount={matches.length}>
            <SubjectRow subject={subject} onPress={() => selectSubject(subject)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <Text tone="quiet" className="p-4 text-center">
            {t('graphs.noMatch')}
          </Text>
        }
      />
    </ScreenFrame>
  );
}
