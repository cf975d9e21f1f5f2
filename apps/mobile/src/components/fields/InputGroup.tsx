import { FieldError } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.25;

/** Aligns the chips beside the fields of a form in one column. One that wraps fills its line. */
export const FIELD_ACCESSORY_CLASS = 'min-w-[32%] grow';

/** Controls side by side, with their error below them. */
export function InputGroup({
  errorMessage,
  children,
}: PropsWithChildren<{ errorMessage?: string }>): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View className="gap-1">
      <View className={isStacked ? 'gap-2' : 'flex-row flex-wrap gap-2'}>{children}</View>
      <FieldError message={errorMessage} />
    </View>
  );
}
