import { FieldError, NumberInput } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberRule } from '@/domain/limits';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatters } from '@/formatting/FormattersContext';

import { FormDialog } from './FormDialog';
import { useDialogField } from './useDialogField';

type NumberDialogProps = PropsWithChildren<{
  title: string;
  unit: string;
  rule: NumberRule;
  initialValue?: number;
  /** Returns a message to refuse a value that `rule` accepts. */
  validateValue?: (value: number) => string | undefined;
  onSave: (value: number) => void;
}>;

export function NumberDialog({
  title,
  unit,
  rule,
  initialValue,
  validateValue,
  onSave,
  children,
}: NumberDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput, describeNumberError } = useFormatters();
  const field = useDialogField(
    initialValue === undefined ? '' : formatInput(initialValue),
    text => {
      const { value, error } = parseNumberInput(text, rule);
      if (error) return { errorMessage: describeNumberError(error) };
      const errorMessage = validateValue?.(value);
      return errorMessage ? { errorMessage } : { value };
    },
    onSave,
  );
  return (
    <FormDialog title={title} onSubmit={field.submitText}>
      <NumberInput
        label={`${title} (${unit})`}
        suffix={unit}
        text={field.text}
        onChangeText={field.changeText}
        doneLabel={t('common.done')}
        isDecimal={rule.step < 1}
        isInvalid={field.errorMessage !== undefined}
        autoFocus
      />
      <FieldError message={field.errorMessage} />
      {children}
    </FormDialog>
  );
}
