import { TextField } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NameError } from '@/domain/names';
import { useFormatters } from '@/formatting/FormattersContext';

import { FormDialog } from './FormDialog';
import { useDialogField } from './useDialogField';

type NameDialogProps = PropsWithChildren<{
  title: string;
  initialName?: string;
  validateName: (name: string) => NameError | null;
  onSave: (name: string) => void;
}>;

export function NameDialog({
  title,
  initialName = '',
  validateName,
  onSave,
  children,
}: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const { describeNameError } = useFormatters();
  const field = useDialogField(
    initialName,
    name => {
      const error = validateName(name);
      return error ? { errorMessage: describeNameError(error) } : { value: name };
    },
    onSave,
  );
  return (
    <FormDialog title={title} onSubmit={field.submitText}>
      <TextField
        label={t('common.name')}
        value={field.text}
        errorMessage={field.errorMessage}
        onChangeText={field.changeText}
        onSubmitEditing={field.submitText}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="words"
        autoFocus
      />
      {children}
    </FormDialog>
  );
}
