import { PageContent, QuietButton, Text, useDialog } from '@chalkmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { NoteDialog } from '@/components/dialogs/NoteDialog';
import { editExercise } from '@/domain/edits/exercises';
import type { Exercise } from '@/domain/model';
import { useDiaryActions } from '@/stores/diaryHooks';

// Shows the top of whatever follows the newest log.
const SCROLL_MARGIN = 24;

type LogListProps = {
  exercise: Exercise;
  hint: string | undefined;
  lastSession: ReactNode;
  loggedRows: ReactNode;
  plannedRows: ReactNode;
};

/** The scrolling part of a logger. It keeps the newest logged row in view. */
export function LogList({
  exercise,
  hint,
  lastSession,
  loggedRows,
  plannedRows,
}: LogListProps): ReactNode {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef({ viewport: 0, logged: 0 });

  function handleLayout(part: 'viewport' | 'logged', event: LayoutChangeEvent): void {
    heightsRef.current[part] = event.nativeEvent.layout.height;
    const { viewport, logged } = heightsRef.current;
    const y = Math.max(0, logged + SCROLL_MARGIN - viewport);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function editNote(): void {
    openDialog(
      <NoteDialog
        title={exercise.name}
        placeholder={t('logger.notePlaceholder')}
        initialNote={exercise.note ?? ''}
        onSave={note =>
          applyEdit(context => editExercise(context, exercise.id, { note: note || undefined }))
        }
      />,
    );
  }

  return (
    <PageContent
      ref={scrollViewRef}
      onLayout={event => handleLayout('viewport', event)}
      className="gap-2"
    >
      <View onLayout={event => handleLayout('logged', event)} className="gap-2">
        {hint ? (
          <Text tone="quiet" className="px-1">
            {hint}
          </Text>
        ) : null}
        {lastSession}
        {loggedRows}
      </View>
      {plannedRows}
      <View className="items-start">
        <QuietButton
          label={t(exercise.note ? 'logger.editNote' : 'logger.addNote')}
          icon={Pencil}
          onPress={editNote}
        />
      </View>
    </PageContent>
  );
}
