import { IconButton } from '@chalkmark/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/model';

type PeriodStepperProps = PropsWithChildren<{
  unit: 'month' | 'year';
  startDate: LocalDate;
  maxDate: LocalDate;
  onChange: (startDate: LocalDate) => void;
}>;

/** Arrows to the previous and next month or year, around a title (its children). */
export function PeriodStepper({
  unit,
  startDate,
  maxDate,
  onChange,
  children,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const nextStartDate = shiftDate(startDate, 1, unit);
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        label={t(`history.previous.${unit}`)}
        icon={ChevronLeft}
        variant="transparent"
        onPress={() => onChange(shiftDate(startDate, -1, unit))}
      />
      {children}
      <IconButton
        label={t(`history.next.${unit}`)}
        icon={ChevronRight}
        variant="transparent"
        disabled={nextStartDate > maxDate}
        onPress={() => onChange(nextStartDate)}
      />
    </View>
  );
}
