import { FieldError } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Aligns the chips beside the fields of a form in one column. One that wraps fills its line. */
export const FIELD_ACCESSORY_CLASS = 'min-w-[32%] grow';

/** Controls side by side, with their error below them. */
export function FieldRow({
  errorMessage,
  children,
}: PropsWithChildren<{ errorMessage?: string }>): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">{children}</View>
      <FieldError message={errorMessage} />
    </View>
  );
}
