import { PressTarget, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

export type DayMarking = {
  accessibilityLabel?: string;
  marked?: boolean;
  selected?: boolean;
  disabled?: boolean;
  today?: boolean;
};

type CalendarDayProps = {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
};

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactNode {
  const { accessibilityLabel, marked, selected, disabled, today } = marking;
  const unselectedTone = today ? 'emphasis' : 'primary';
  return (
    <PressTarget
      aria-label={accessibilityLabel}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      className={`min-h-11 items-center justify-center gap-0.5 self-stretch rounded-tile ${selected ? 'bg-primary' : ''}`}
    >
      <Text variant="control" tone={selected ? 'page' : unselectedTone} maxFontSizeMultiplier={1.5}>
        {date?.day}
      </Text>
      <View className={`size-1.5 rounded-full ${marked ? 'bg-line' : ''}`} />
    </PressTarget>
  );
}
