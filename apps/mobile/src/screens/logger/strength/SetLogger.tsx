import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { listLogIds } from '@/domain/drafts';
import { editSet } from '@/domain/edits/logs';
import type { Exercise, LocalDate, SetValues, WithId } from '@/domain/model';
import { suggestNextSet } from '@/domain/nextSet';
import { findRecordSetIds } from '@/domain/records';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary, useDiaryActions, useDiaryState } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { selectEntryLogs, useEntryLogs } from '../useEntryLogs';
import { createSetFields, parseSetFields } from './setFields';
import { SetHints } from './SetHints';
import { SetInputs } from './SetInputs';
import { StrengthSetRow } from './StrengthSetRow';
import { useLogSet } from './useLogSet';
import { LastSession } from '../LastSession';
import { LogFormFooter } from '../LogFormFooter';
import { LogList } from '../LogList';
import { useLogForm } from '../useLogForm';

export function SetLogger({ date, exercise }: { date: LocalDate; exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { formatInput, describeSets } = useFormatters();
  const { defaultUnit } = useSettings();
  const { applyEdit } = useDiaryActions();
  const entryKey = { date, exerciseId: exercise.id };
  const { session, draft, lastSession } = useEntryLogs(entryKey);
  // Compared by value, so that logging the same set again does not render the fields.
  const suggestedSet = useDiaryState(
    useShallow(state => suggestNextSet(selectEntryLogs(state, entryKey), defaultUnit)),
  );
  const diary = useDiary();

  const form = useLogForm({
    exerciseId: exercise.id,
    logIds: [...listLogIds(session), ...listLogIds(draft)],
    suggestedFields: createSetFields(suggestedSet, formatInput),
    createFields: (set: SetValues) => createSetFields(set, formatInput),
    parseFields: parseSetFields,
    onAdd: useLogSet(date, exercise),
    onEdit: set => applyEdit(context => editSet(context, set)),
    deletedMessage: t('logger.setDeleted'),
  });
  const { editedLogId, loadValues, startEditing, resetForm, removeLog } = form;
  const recordSetIds = findRecordSetIds(diary, exercise.id);
  const loggedCount = session?.sets.length ?? 0;

  const renderRow = (set: WithId<SetValues>, index: number): ReactNode => (
    <StrengthSetRow
      key={set.id}
      set={set}
      ordinal={index + 1}
      isPlanned={index >= loggedCount}
      isRecord={recordSetIds.has(set.id)}
      isEdited={set.id === editedLogId}
      onPress={set.id === editedLogId ? resetForm : startEditing}
      onDelete={removeLog}
    />
  );

  return (
    <>
      <LogList
        key={exercise.id}
        exercise={exercise}
        hint={session || lastSession ? undefined : t('logger.firstSession')}
        lastSession={
          lastSession && (
            <LastSession
              date={lastSession.date}
              logs={lastSession.sets}
              describeLogs={describeSets}
              onLoad={set => loadValues({ ...set, rpe: undefined })}
            />
          )
        }
        loggedRows={session?.sets.map(renderRow)}
        plannedRows={draft?.sets.map((set, index) => renderRow(set, loggedCount + index))}
      />
      <LogFormFooter entryKey={entryKey} form={form} addLabel={t('logger.addSet')}>
        <SetInputs form={form}>
          {form.values && (
            <SetHints
              date={date}
              exercise={exercise}
              set={form.values}
              isNewSet={editedLogId === null}
            />
          )}
        </SetInputs>
      </LogFormFooter>
    </>
  );
}
