import { Caption, RowGroup, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateRepMax } from '@/domain/maxima';
import type { WeightUnit } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';

const TABLE_REPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

type RepMaxTableProps = {
  oneRepMax: number | null;
  unit: WeightUnit;
  enteredReps: number | undefined;
};

export function RepMaxTable({ oneRepMax, unit, enteredReps }: RepMaxTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatRounded } = useFormatters();
  return (
    <RowGroup>
      {TABLE_REPS.map(reps => {
        const tone = reps === enteredReps ? 'emphasis' : 'primary';
        const label = t('calculator.repMax', { reps });
        const weight = formatRounded(
          oneRepMax === null ? null : calculateRepMax(oneRepMax, reps),
          unit,
        );
        return (
          <View
            key={reps}
            accessible
            role="group"
            aria-label={`${label}, ${weight}`}
            className="flex-row flex-wrap items-center gap-x-2 px-4 py-2"
          >
            <Text variant="strong" tone={tone} className="min-w-14">
              {label}
            </Text>
            <Caption>
              {t('calculator.percentage', { percentage: Math.round(calculateRepMax(100, reps)) })}
            </Caption>
            <Text variant="heading" tone={tone} isTabular className="grow text-right">
              {weight}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}
