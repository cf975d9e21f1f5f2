import { Button, RowGroupItem, useDialog, VirtualList } from '@chalkmark/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NewBodyPartDialog } from '@/components/dialogs/NewBodyPartDialog';
import { NewExerciseDialog } from '@/components/dialogs/NewExerciseDialog';
import { ExerciseRow } from '@/components/ExerciseRow';
import { ActionMenu } from '@/components/menus/ActionMenu';
import {
  getExerciseBodyPart,
  listActiveExercises,
  sortByLastSession,
} from '@/domain/diary/queries';
import type { BodyPart, Exercise } from '@/domain/model';
import { cleanName, findByName, searchByName } from '@/domain/names';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';

type SearchResultsProps = {
  query: string;
  bodyParts: readonly BodyPart[];
  onPick: (exercise: Exercise) => void;
};

function CreateExerciseButton({ query, bodyParts, onPick }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { openDialog, openSheet } = useDialog();
  const name = cleanName(query);

  function createExercise(bodyPart: BodyPart): void {
    openDialog(<NewExerciseDialog bodyPart={bodyPart} initialName={name} onAdded={onPick} />);
  }

  function chooseBodyPart(): void {
    const actions = [
      ...bodyParts.map(bodyPart => ({
        label: bodyPart.name,
        onPress: () => createExercise(bodyPart),
      })),
      {
        label: t('bodyParts.newBodyPartAction'),
        onPress: () => openDialog(<NewBodyPartDialog onAdded={createExercise} />),
      },
    ];
    Keyboard.dismiss();
    openSheet(<ActionMenu title={t('bodyParts.chooseBodyPart', { name })} actions={actions} />);
  }

  return (
    <Button
      label={t('picker.create', { name })}
      icon={Plus}
      variant="onPage"
      tone="emphasis"
      onPress={chooseBodyPart}
      className="mt-2"
    />
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { query, bodyParts, onPick } = props;
  const { sortByName } = useFormatters();
  const diary = useDiary();
  const exercises = sortByName(bodyParts.flatMap(({ id }) => listActiveExercises(diary, id)));
  const matches = sortByLastSession(diary, searchByName(exercises, query));

  return (
    <VirtualList
      data={matches}
      keyExtractor={exercise => exercise.id}
      renderItem={({ item: exercise, index }) => (
        <RowGroupItem index={index} itemCount={matches.length}>
          <ExerciseRow
            exercise={exercise}
            bodyPartName={getExerciseBodyPart(diary, exercise.id).name}
            onPress={() => onPick(exercise)}
          />
        </RowGroupItem>
      )}
      ListFooterComponent={findByName(matches, query) ? null : <CreateExerciseButton {...props} />}
    />
  );
}
