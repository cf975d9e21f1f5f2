import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightUnit } from '@/domain/model';
import { getOtherWeightUnit, WEIGHT_INCREMENTS } from '@/domain/units';

import { StepperRow, type NumberFieldProps } from './StepperRow';
import { UnitChip } from './UnitChip';

type WeightFieldProps = NumberFieldProps & {
  unit: WeightUnit;
  onChangeUnit: (unit: WeightUnit) => void;
};

export function WeightField({ unit, onChangeUnit, ...props }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperRow label={t('common.weight')} increment={WEIGHT_INCREMENTS[unit]} {...props}>
      <UnitChip unit={unit} onPress={() => onChangeUnit(getOtherWeightUnit(unit))} />
    </StepperRow>
  );
}
