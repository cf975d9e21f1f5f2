import { Card, SegmentedPicker, Text } from '@chalkmark/ui';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DATE_ORDERS, type ParsedExport } from '@/data/import/types';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';

import type { ImportAnswers } from '../useImportFlow';

type ImportQuestionsProps = {
  parsedExport: ParsedExport;
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
};

function Question<Value extends string>(
  props: ComponentProps<typeof SegmentedPicker<Value>>,
): ReactNode {
  return (
    <Card className={`gap-3 border p-4 ${props.value ? 'border-card' : 'border-line'}`}>
      <Text variant="control">{props.label}</Text>
      <SegmentedPicker {...props} />
    </Card>
  );
}

/** Asks what the file does not say. No answer is preselected, so none is given by accident. */
export function ImportQuestions({
  parsedExport,
  answers,
  onAnswer,
}: ImportQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { questions, ambiguousDate } = parsedExport;
  return (
    <>
      {questions.includes('weightUnit') && (
        <Question
          label={t('dataTransfer.weightUnitQuestion')}
          options={WEIGHT_UNITS}
          getOptionLabel={unit => unit}
          value={answers.weightUnit}
          onChange={weightUnit => onAnswer({ weightUnit })}
        />
      )}
      {questions.includes('distanceUnit') && (
        <Question
          label={t('dataTransfer.distanceUnitQuestion')}
          options={DISTANCE_UNITS}
          getOptionLabel={unit => unit}
          value={answers.distanceUnit}
          onChange={distanceUnit => onAnswer({ distanceUnit })}
        />
      )}
      {ambiguousDate && (
        <Question
          label={t('dataTransfer.dateOrderQuestion', { text: ambiguousDate.text })}
          options={DATE_ORDERS}
          getOptionLabel={order => formatDay(ambiguousDate[order], 'dayMonth')}
          value={answers.dateOrder}
          onChange={dateOrder => onAnswer({ dateOrder })}
        />
      )}
    </>
  );
}
