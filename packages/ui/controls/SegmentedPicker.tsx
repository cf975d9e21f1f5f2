import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressTarget } from './PressTarget';
import { Text } from '../content/Text';

type SegmentedPickerProps<Value> = {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** As wide as its labels. On a phone, options that can grow take all the width there is. */
  isInline?: boolean;
};

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  isInline = false,
}: SegmentedPickerProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-panel bg-recess p-1"
    >
      {options.map(option => (
        <PressTarget
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => onChange(option)}
          className={`min-h-10 min-w-12 items-center justify-center rounded-full px-1.5 xs:min-w-14 xs:px-2 ${isInline ? '' : 'grow'} ${option === value ? 'bg-primary' : ''}`}
        >
          <Text variant="smallControl" tone={option === value ? 'page' : 'primary'}>
            {getOptionLabel(option)}
          </Text>
        </PressTarget>
      ))}
    </View>
  );
}
