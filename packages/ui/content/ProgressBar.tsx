import type { ReactNode } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it when the bar only repeats nearby text. */
  label?: string;
};

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const percentage = Math.min(1, fraction) * 100;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className="h-1 overflow-hidden rounded-full bg-recess"
    >
      <View className="h-1 rounded-full bg-line" style={{ width: `${percentage}%` }} />
    </View>
  );
}
