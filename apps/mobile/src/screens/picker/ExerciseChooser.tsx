import { Button, Notice, PageContent, PageFooter } from '@chalkmark/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseSearchBox } from '@/components/ExerciseSearchBox';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useStackNavigation } from '@/components/useStackNavigation';
import { listActiveBodyParts } from '@/domain/diary/queries';
import type { Exercise, Id } from '@/domain/model';
import { useDiary } from '@/stores/diaryHooks';

import { BodyPartAccordion } from './BodyPartAccordion';
import { SearchResults } from './SearchResults';

type ExerciseChooserProps = {
  caption: string | undefined;
  bodyPartId?: Id;
  onPick: (exercise: Exercise) => void;
};

export function ExerciseChooser({ caption, bodyPartId, onPick }: ExerciseChooserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const bodyParts = listActiveBodyParts(useDiary());
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  return (
    <ScreenFrame title={t('common.addExercise')} caption={caption}>
      <ExerciseSearchBox
        placeholder={t('picker.searchOrCreate')}
        query={query}
        onChangeQuery={setQuery}
      />
      {isSearching && <SearchResults query={query} bodyParts={bodyParts} onPick={onPick} />}
      {!isSearching && bodyParts.length > 0 && (
        <BodyPartAccordion bodyParts={bodyParts} initialBodyPartId={bodyPartId} onPick={onPick} />
      )}
      {!isSearching && bodyParts.length === 0 && (
        <PageContent>
          <Notice
            icon={Layers}
            title={t('bodyParts.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        </PageContent>
      )}
      {!isSearching && (
        <PageFooter>
          <Button
            label={t('picker.manageBodyParts')}
            variant="onPage"
            onPress={() => navigation.navigate('ManageBodyParts')}
          />
        </PageFooter>
      )}
    </ScreenFrame>
  );
}
