import { Button, Caption, IconButton, Row, RowGroup, useDialog } from '@chalkmark/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '@/components/dialogs/NumberDialog';
import type { NumberRule } from '@/domain/limits';

type NumberListEditorProps = {
  values: readonly number[];
  rule: NumberRule;
  maxCount: number;
  unit: string;
  dialogTitle: string;
  addLabel: string;
  formatValue: (value: number) => string;
  /** Receives at least one value, distinct and in ascending order. */
  onChange: (values: number[]) => void;
};

export function NumberListEditor(props: NumberListEditorProps): ReactNode {
  const { values, rule, maxCount, unit, dialogTitle, addLabel, formatValue, onChange } = props;
  const { t } = useTranslation();
  const { openDialog } = useDialog();

  function replaceValue(oldValue: number | undefined, newValues: number[]): void {
    const otherValues = values.filter(value => value !== oldValue);
    onChange([...otherValues, ...newValues].sort((first, second) => first - second));
  }

  function editValue(oldValue?: number): void {
    const isDuplicate = (value: number): boolean => value !== oldValue && values.includes(value);
    openDialog(
      <NumberDialog
        title={dialogTitle}
        unit={unit}
        rule={rule}
        initialValue={oldValue}
        validateValue={value =>
          isDuplicate(value)
            ? t('validation.duplicateValue', { value: formatValue(value) })
            : undefined
        }
        onSave={value => replaceValue(oldValue, [value])}
      />,
    );
  }

  const renderRemoveButton = (value: number): ReactNode => (
    <IconButton
      label={t('settings.removeValue', { value: formatValue(value) })}
      icon={X}
      variant="transparent"
      disabled={values.length === 1}
      onPress={() => replaceValue(value, [])}
    />
  );

  return (
    <>
      <RowGroup>
        {values.map(value => (
          <Row
            key={value}
            title={formatValue(value)}
            onPress={() => editValue(value)}
            action={renderRemoveButton(value)}
          />
        ))}
      </RowGroup>
      {values.length < maxCount ? (
        <Button label={addLabel} icon={Plus} variant="onPage" onPress={() => editValue()} />
      ) : (
        <Caption className="px-1">{t('settings.listFull', { maxCount })}</Caption>
      )}
    </>
  );
}
