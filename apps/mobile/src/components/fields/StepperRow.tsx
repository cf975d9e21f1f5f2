import { SpinButton } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberRule } from '@/domain/limits';
import { stepNumberInput, type NumberInputError } from '@/domain/numberInput';
import { useFormatters } from '@/formatting/FormattersContext';

import { InputGroup } from './InputGroup';

export type NumberFieldProps = {
  rule: NumberRule;
  text: string;
  error: NumberInputError | undefined;
  onChangeText: (text: string) => void;
};

type StepperRowProps = PropsWithChildren<NumberFieldProps> & {
  label: string;
  increment?: number;
  /** What either button puts into an empty field. By default they step from 0. */
  startValue?: number;
  suffix?: string;
  placeholder?: string;
};

/** A stepper that stays within `rule`. Its children sit beside it. */
export function StepperRow({
  rule,
  increment,
  startValue,
  error,
  children,
  ...props
}: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput, describeNumberError } = useFormatters();
  const { label, text, onChangeText } = props;

  function stepValue(direction: -1 | 1): void {
    const steppedValue = stepNumberInput(text, direction * (increment ?? rule.step), rule);
    onChangeText(formatInput(text === '' && startValue !== undefined ? startValue : steppedValue));
  }

  return (
    <InputGroup errorMessage={error && describeNumberError(error)}>
      <SpinButton
        decreaseLabel={t('common.decrease', { label })}
        increaseLabel={t('common.increase', { label })}
        doneLabel={t('common.done')}
        isDecimal={rule.step < 1}
        isInvalid={error !== undefined}
        onStep={stepValue}
        {...props}
      />
      {children}
    </InputGroup>
  );
}
