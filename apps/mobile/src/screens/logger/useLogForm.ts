import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOfferUndo } from '@/components/useOfferUndo';
import { deleteLog } from '@/domain/edits/logs';
import type { Id, WithId } from '@/domain/model';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useServices } from '@/stores/StoresContext';

export type ParsedFields<Values, Errors> = { values: Values | null; errors: Errors };

type LogFormOptions<Values, Fields, Errors> = {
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
  toggleEditing: (log: WithId<Values>) => void;
};

type FormState<Fields> = { fields: Fields | null; editedLogId: Id | null; wasRefused: boolean };

const INITIAL_STATE = { fields: null, editedLogId: null, wasRefused: false };

/** The form of both loggers: it adds a log, or edits or deletes an existing one. */
export function useLogForm<Values, Fields, Errors>(
  options: LogFormOptions<Values, Fields, Errors>,
): LogForm<Values, Fields, Errors> {
  const { suggestedFields, createFields, parseFields, onAdd, onEdit, deletedMessage } = options;
  const { feedback } = useServices();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const [state, setState] = useState<FormState<Fields>>(INITIAL_STATE);
  const fields = state.fields ?? suggestedFields;
  const { values, errors } = parseFields(fields);

  function resetForm(): void {
    setState(INITIAL_STATE);
  }

  function changeFields(changes: Partial<Fields>): void {
    setState(current => ({
      ...current,
      fields: { ...(current.fields ?? suggestedFields), ...changes },
    }));
  }

  function loadValues(loadedValues: Values): void {
    setState(current => ({ ...current, fields: createFields(loadedValues) }));
  }

  function toggleEditing(log: WithId<Values>): void {
    const editingState = { fields: createFields(log), editedLogId: log.id, wasRefused: false };
    setState(current => (current.editedLogId === log.id ? INITIAL_STATE : editingState));
  }

  function submitForm(): void {
    if (values === null) {
      setState({ ...state, wasRefused: true });
      feedback.playHaptic('error');
      return;
    }
    if (state.editedLogId === null) onAdd(values);
    else onEdit({ ...values, id: state.editedLogId });
    resetForm();
    Keyboard.dismiss();
  }

  function removeLog(logId: Id): void {
    applyEdit(context => deleteLog(context, logId));
    offerUndo(deletedMessage);
    setState(current => (current.editedLogId === logId ? INITIAL_STATE : current));
  }

  return {
    fields,
    values,
    errors: state.wasRefused ? errors : undefined,
    editedLogId: state.editedLogId,
    changeFields,
    loadValues,
    toggleEditing,
    submitForm,
    resetForm,
    removeLog,
  };
}
