import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOfferUndo } from '@/components/useOfferUndo';
import { deleteLog } from '@/domain/edits/logs';
import type { Id, WithId } from '@/domain/model';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useServices } from '@/stores/StoresContext';

export type ParsedFields<Values, Errors> = { values: Values | null; errors: Errors };

type LogFormOptions<Values, Fields, Errors> = {
  exerciseId: Id;
  /** The logged and planned logs of the entry. */
  logIds: readonly Id[];
  /** What the form holds until the user changes it. */
  suggestedFields: Fields;
  createFields: (values: Values) => Fields;
  parseFields: (fields: Fields) => ParsedFields<Values, Errors>;
  onAdd: (values: Values) => void;
  onEdit: (log: WithId<Values>) => void;
  deletedMessage: string;
};

export type LogFormCommands = {
  editedLogId: Id | null;
  submitForm: () => void;
  resetForm: () => void;
  removeLog: (logId: Id) => void;
};

export type LogForm<Values, Fields, Errors> = LogFormCommands & {
  fields: Fields;
  /** Null while a field is invalid. */
  values: Values | null;
  /** Undefined until a submission was refused, so that half-typed text shows no error. */
  errors: Errors | undefined;
  changeFields: (changes: Partial<Fields>) => void;
  loadValues: (values: Values) => void;
  startEditing: (log: WithId<Values>) => void;
};

type FormState<Fields> = { fields: Fields; editedLogId: Id | null; hasFailedValidation: boolean };

/** The form of both loggers: it adds a log, or edits or deletes an existing one. */
export function useLogForm<Values, Fields, Errors>(
  options: LogFormOptions<Values, Fields, Errors>,
): LogForm<Values, Fields, Errors> {
  const { exerciseId, logIds, suggestedFields, createFields, parseFields } = options;
  const { onAdd, onEdit, deletedMessage } = options;
  const { feedback } = useServices();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();

  // By exercise, so that typed values survive a switch to the other half of a superset.
  const [stateByExercise, setStateByExercise] = useState<Partial<Record<Id, FormState<Fields>>>>(
    {},
  );
  const initialState = { fields: suggestedFields, editedLogId: null, hasFailedValidation: false };
  const { fields, editedLogId, hasFailedValidation } = stateByExercise[exerciseId] ?? initialState;
  const { values, errors } = parseFields(fields);

  function updateState(update: (state: FormState<Fields>) => FormState<Fields>): void {
    setStateByExercise(states => ({
      ...states,
      [exerciseId]: update(states[exerciseId] ?? initialState),
    }));
  }

  function replaceState(state: FormState<Fields> | undefined): void {
    setStateByExercise(states => ({ ...states, [exerciseId]: state }));
  }

  function resetForm(): void {
    replaceState(undefined);
  }

  // A deletion, an Undo or a new day can take away the log that is being edited.
  if (editedLogId !== null && !logIds.includes(editedLogId)) resetForm();

  function changeFields(changes: Partial<Fields>): void {
    updateState(state => ({ ...state, fields: { ...state.fields, ...changes } }));
  }

  function loadValues(loadedValues: Values): void {
    changeFields(createFields(loadedValues));
  }

  function startEditing(log: WithId<Values>): void {
    replaceState({ fields: createFields(log), editedLogId: log.id, hasFailedValidation: false });
  }

  function submitForm(): void {
    if (values === null) {
      updateState(state => ({ ...state, hasFailedValidation: true }));
      feedback.playHaptic('error');
      return;
    }
    if (editedLogId === null) onAdd(values);
    else onEdit({ ...values, id: editedLogId });
    resetForm();
    Keyboard.dismiss();
  }

  function removeLog(logId: Id): void {
    applyEdit(context => deleteLog(context, logId));
    offerUndo(deletedMessage);
  }

  return {
    fields,
    values,
    errors: hasFailedValidation ? errors : undefined,
    editedLogId,
    changeFields,
    loadValues,
    startEditing,
    submitForm,
    resetForm,
    removeLog,
  };
}
