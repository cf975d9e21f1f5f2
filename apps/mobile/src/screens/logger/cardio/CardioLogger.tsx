import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listLogIds } from '@/domain/drafts';
import { logCardio } from '@/domain/edits/logging';
import { editCardioLog } from '@/domain/edits/logs';
import type { CardioValues, Exercise, LocalDate, WithId } from '@/domain/model';
import { getDefaultDistanceUnit } from '@/domain/units';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useServices } from '@/stores/StoresContext';

import { useEntryLogs } from '../useEntryLogs';
import { createCardioFields, parseCardioFields } from './cardioFields';
import { CardioInputs } from './CardioInputs';
import { LastSession } from '../LastSession';
import { LogFormFooter } from '../LogFormFooter';
import { LogList } from '../LogList';
import { LogRow } from '../LogRow';
import { useLogForm } from '../useLogForm';

export function CardioLogger({
  date,
  exercise,
}: {
  date: LocalDate;
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInput, describeCardioLog } = useFormatters();
  const navigation = useNavigation();
  const { feedback } = useServices();
  const distanceUnit = getDefaultDistanceUnit(useSettings().defaultUnit);
  const { applyEdit } = useDiaryActions();
  const entryKey = { date, exerciseId: exercise.id };
  const { session, draft, lastSession } = useEntryLogs(entryKey);
  const loggedCount = session?.cardioLogs.length ?? 0;

  function addLog(values: CardioValues): void {
    applyEdit(context => logCardio(context, entryKey, values));
    feedback.playHaptic('tick');
    navigation.goBack();
  }

  const form = useLogForm({
    exerciseId: exercise.id,
    logIds: [...listLogIds(session), ...listLogIds(draft)],
    suggestedFields: createCardioFields(draft?.cardioLogs[0], distanceUnit, formatInput),
    createFields: (log: CardioValues) => createCardioFields(log, distanceUnit, formatInput),
    parseFields: parseCardioFields,
    onAdd: addLog,
    onEdit: log => applyEdit(context => editCardioLog(context, log)),
    deletedMessage: t('logger.cardioLogDeleted'),
  });

  const renderRow = (log: WithId<CardioValues>, index: number): ReactNode => (
    <LogRow
      key={log.id}
      ordinal={index + 1}
      title={describeCardioLog(log)}
      isPlanned={index >= loggedCount}
      isEdited={log.id === form.editedLogId}
      onPress={log.id === form.editedLogId ? form.resetForm : () => form.startEditing(log)}
      onDelete={() => form.removeLog(log.id)}
    />
  );

  return (
    <>
      <LogList
        key={exercise.id}
        exercise={exercise}
        hint={session || lastSession ? undefined : t('logger.firstCardioSession')}
        lastSession={
          lastSession && (
            <LastSession
              date={lastSession.date}
              logs={lastSession.cardioLogs}
              describeLogs={logs => logs.map(describeCardioLog)}
              onLoad={form.loadValues}
            />
          )
        }
        loggedRows={session?.cardioLogs.map(renderRow)}
        plannedRows={draft?.cardioLogs.map((log, index) => renderRow(log, loggedCount + index))}
      />
      <LogFormFooter entryKey={entryKey} form={form} addLabel={t('common.save')}>
        <CardioInputs form={form} />
      </LogFormFooter>
    </>
  );
}
