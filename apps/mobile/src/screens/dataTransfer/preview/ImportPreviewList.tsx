import { Row, RowGroupItem, Section, Tag, useDialog, VirtualList } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameDialog } from '@/components/dialogs/NameDialog';
import { EXERCISE_ICONS } from '@/components/exerciseIcons';
import { ActionMenu } from '@/components/menus/ActionMenu';
import type { NewImportExercise } from '@/data/import/types';
import { listActiveBodyParts } from '@/domain/diary/queries';
import { MAX_NAME_LENGTHS } from '@/domain/limits';
import { cleanName, validateName } from '@/domain/names';
import { useDiary } from '@/stores/diaryHooks';

import { ImportQuestions } from './ImportQuestions';
import { ImportTotalsPanel } from './ImportTotalsPanel';
import { ReportSection } from './ReportSection';
import type { ImportFlow, ImportPreview } from '../useImportFlow';

export function ImportPreviewList({
  preview,
  flow,
}: {
  preview: ImportPreview;
  flow: ImportFlow;
}): ReactNode {
  const { t } = useTranslation();
  const { openDialog, openSheet } = useDialog();
  const bodyParts = listActiveBodyParts(useDiary());
  const { plan, parsedExport, answers, bodyPartNames } = preview;
  const { newExercises } = plan;
  const getBodyPartName = (exercise: NewImportExercise): string =>
    bodyPartNames[exercise.key] ?? exercise.bodyPartName;

  function chooseBodyPart(exercise: NewImportExercise): void {
    const assignName = (name: string): void =>
      flow.assignBodyPart(preview, exercise.key, cleanName(name));
    const names = new Set([
      ...bodyParts.map(({ name }) => name),
      ...newExercises.map(getBodyPartName),
    ]);
    const nameDialog = (
      <NameDialog
        title={t('bodyParts.newBodyPart')}
        validateName={name => validateName(name, MAX_NAME_LENGTHS.bodyPart, [])}
        onSave={assignName}
      />
    );
    const actions = [
      ...[...names].map(name => ({
        label: name,
        isSelected: name === getBodyPartName(exercise),
        onPress: () => assignName(name),
      })),
      { label: t('bodyParts.newBodyPartAction'), onPress: () => openDialog(nameDialog) },
    ];
    openSheet(
      <ActionMenu
        title={t('bodyParts.chooseBodyPart', { name: exercise.name })}
        actions={actions}
      />,
    );
  }

  return (
    <VirtualList
      data={newExercises}
      keyExtractor={exercise => exercise.key}
      ListHeaderComponent={
        <View className="gap-5 pb-3">
          <ImportTotalsPanel source={parsedExport.source} plan={plan} />
          <ImportQuestions
            parsedExport={parsedExport}
            answers={answers}
            onAnswer={answer => flow.answerQuestion(preview, answer)}
          />
          <ReportSection
            label={t('dataTransfer.skipped')}
            groups={plan.skipped}
            describeReason={reason => t(`importReport.skipped.${reason}`)}
          />
          <ReportSection
            label={t('dataTransfer.adjusted')}
            groups={plan.adjusted}
            describeReason={reason => t(`importReport.adjusted.${reason}`)}
          />
          {newExercises.length > 0 && (
            <Section label={t('dataTransfer.newExercisesLabel', { count: newExercises.length })} />
          )}
        </View>
      }
      renderItem={({ item: exercise, index }) => (
        <RowGroupItem index={index} itemCount={newExercises.length}>
          <Row
            title={exercise.name}
            icon={EXERCISE_ICONS[exercise.type]}
            onPress={() => chooseBodyPart(exercise)}
          >
            <Tag label={getBodyPartName(exercise)} />
          </Row>
        </RowGroupItem>
      )}
    />
  );
}
