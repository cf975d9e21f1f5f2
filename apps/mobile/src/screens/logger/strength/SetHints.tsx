import { Caption } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryKey, Exercise, LocalDate, SetValues, WeightUnit } from '@/domain/model';
import { calculateBarbellLoad } from '@/domain/plates';
import { findOneRepMaxToBeat, findRepsForRecord } from '@/domain/records';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

const MAX_REPEATED_PLATE_COUNT = 2;

type SetHintsProps = { date: LocalDate; exercise: Exercise; set: SetValues; isNewSet: boolean };

function PlatesHint({ weight, unit }: { weight: number; unit: WeightUnit }): ReactNode {
  const { t } = useTranslation();
  const { formatExact } = useFormatters();
  const setup = useSettings().barbells[unit];
  const { platesPerSide, totalWeight } = calculateBarbellLoad(weight, setup);

  if (totalWeight !== weight) {
    return <Caption>{t('logger.cannotLoad', { weight: formatExact(totalWeight, unit) })}</Caption>;
  }
  if (platesPerSide.length === 0) return <Caption>{t('logger.emptyBar')}</Caption>;

  const terms = [...new Set(platesPerSide)].flatMap(plateWeight => {
    const plates = platesPerSide.filter(candidate => candidate === plateWeight);
    return plates.length > MAX_REPEATED_PLATE_COUNT
      ? `${plates.length} × ${formatExact(plateWeight)}`
      : plates.map(() => formatExact(plateWeight));
  });
  return <Caption>{t('logger.platesPerSide', { plates: terms.join(' + ') })}</Caption>;
}

function RecordHint({ date, exerciseId, set }: EntryKey & { set: SetValues }): ReactNode {
  const { t } = useTranslation();
  const oneRepMax = findOneRepMaxToBeat(useDiary(), { date, exerciseId }, set.unit);
  const count = oneRepMax === null ? null : findRepsForRecord(set, oneRepMax);
  return count !== null && <Caption tone="done">{t('logger.repsForRecord', { count })}</Caption>;
}

export function SetHints({ date, exercise, set, isNewSet }: SetHintsProps): ReactNode {
  return (
    <>
      {exercise.barbell && set.weight > 0 && <PlatesHint weight={set.weight} unit={set.unit} />}
      {isNewSet && <RecordHint date={date} exerciseId={exercise.id} set={set} />}
    </>
  );
}
