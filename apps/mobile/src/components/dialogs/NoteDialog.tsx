import { TextField, useDialogBackHandler } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from './FormDialog';
import { useDialogField } from './useDialogField';

type NoteDialogProps = {
  title: string;
  placeholder: string;
  initialNote: string;
  onSave: (note: string) => void;
};

export function NoteDialog({
  title,
  placeholder,
  initialNote,
  onSave,
}: NoteDialogProps): ReactNode {
  const { t } = useTranslation();
  const field = useDialogField(initialNote, note => ({ value: note.trim() }), onSave);
  // Going back keeps what was typed. Only Cancel discards it.
  useDialogBackHandler(field.submitText);
  return (
    <FormDialog title={title} onSubmit={field.submitText}>
      <TextField
        label={t('common.note')}
        placeholder={placeholder}
        value={field.text}
        onChangeText={field.changeText}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
