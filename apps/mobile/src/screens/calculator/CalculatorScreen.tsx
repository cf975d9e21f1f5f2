import { Card, Figure, PageContent, Panel, Text } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperRow } from '@/components/fields/StepperRow';
import { WeightField } from '@/components/fields/WeightField';
import { ScreenFrame } from '@/components/ScreenFrame';
import { NUMBER_RULES } from '@/domain/limits';
import { calculateOneRepMax } from '@/domain/maxima';
import { parseOptionalNumberInput } from '@/domain/numberInput';
import { useFormatters } from '@/formatting/FormattersContext';
import { useSettings } from '@/stores/settingsHooks';

import { RepMaxTable } from './RepMaxTable';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRounded } = useFormatters();
  const [unit, setUnit] = useState(useSettings().defaultUnit);
  const [weightText, setWeightText] = useState('');
  const [repsText, setRepsText] = useState('5');
  const weight = parseOptionalNumberInput(weightText, NUMBER_RULES.estimateWeight);
  const reps = parseOptionalNumberInput(repsText, NUMBER_RULES.estimateReps);
  const oneRepMax =
    weight.value && reps.value ? calculateOneRepMax(weight.value, reps.value) : null;

  return (
    <ScreenFrame title={t('navigation.Calculator')}>
      <PageContent>
        <Panel accessible aria-live="polite" className="px-5 pt-4 pb-3">
          <Text variant="sectionLabel" tone="quiet">
            {t('calculator.estimatedOneRepMax')}
          </Text>
          <Figure
            value={formatRounded(oneRepMax)}
            unit={unit}
            tone={oneRepMax === null ? 'quiet' : 'primary'}
            isLarge
            isTabular
          />
        </Panel>
        <Card className="gap-2 p-2 xs:p-3">
          <WeightField
            rule={NUMBER_RULES.estimateWeight}
            text={weightText}
            error={weight.error}
            onChangeText={setWeightText}
            unit={unit}
            onChangeUnit={setUnit}
          />
          <StepperRow
            label={t('metrics.reps')}
            suffix={t('common.repsUnit')}
            rule={NUMBER_RULES.estimateReps}
            text={repsText}
            error={reps.error}
            onChangeText={setRepsText}
          />
        </Card>
        <RepMaxTable oneRepMax={oneRepMax} unit={unit} enteredReps={reps.value} />
      </PageContent>
    </ScreenFrame>
  );
}
