import { Input } from 'heroui-native/input';
import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { useAutoFocus } from './useAutoFocus';
import { getMaxFontScale, Text } from '../content/Text';

type TextFieldProps = Omit<TextInputProps, 'className'> & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, autoFocus, ...props }: TextFieldProps): ReactNode {
  const inputRef = useAutoFocus(autoFocus);
  return (
    <View className="gap-2">
      <Text aria-hidden variant="sectionLabel" tone="quiet" className="px-3">
        {label}
      </Text>
      <Input
        ref={inputRef}
        aria-label={label}
        variant="secondary"
        isInvalid={errorMessage !== undefined}
        maxFontSizeMultiplier={getMaxFontScale('heading')}
        placeholderColorClassName="accent-quiet"
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`bg-recess px-5 text-(length:--text-lg) text-primary ${props.multiline ? 'max-h-48 min-h-28 rounded-row py-3' : 'min-h-14 rounded-full'}`}
        {...props}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
