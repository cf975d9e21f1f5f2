import type { TFunction } from 'i18next';

import type { NameError } from '@/domain/names';
import type { NumberInputError } from '@/domain/numberInput';

import type { NumberFormatters } from './numberFormatters';

export type ErrorFormatters = {
  describeNameError: (error: NameError) => string;
  /** Names the rule and, if the text was a number, the nearest valid value. */
  describeNumberError: (error: NumberInputError) => string;
};

export function createErrorFormatters(
  t: TFunction,
  { formatInput }: NumberFormatters,
): ErrorFormatters {
  return {
    describeNameError(error) {
      switch (error.type) {
        case 'empty':
          return t('validation.emptyName');
        case 'tooLong':
          return t('validation.nameTooLong', { maxLength: error.maxLength });
        case 'duplicate':
          return t('validation.duplicateName', { name: error.existingName });
      }
    },
    describeNumberError({ rule, nearestValue }) {
      const ruleText = t(rule.step === 1 ? 'validation.integerRule' : 'validation.decimalRule', {
        min: formatInput(rule.min),
        max: formatInput(rule.max),
        step: formatInput(rule.step),
      });
      if (nearestValue === undefined) return ruleText;
      return `${ruleText} ${t('validation.nearestValue', { nearestValue: formatInput(nearestValue) })}`;
    },
  };
}
