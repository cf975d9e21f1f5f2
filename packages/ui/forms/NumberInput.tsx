import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { getMaxFontScale, TABULAR_DIGITS, Text } from '../content/Text';
import { useColor } from '../theme/colors';

export type NumberInputProps = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  isDecimal?: boolean;
  isInvalid?: boolean;
  autoFocus?: boolean;
  placeholder?: string;
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A keypad field in a capsule. It holds text, so that a half-typed number is never altered. */
export function NumberInput({
  label,
  text,
  onChangeText,
  isDecimal,
  isInvalid,
  autoFocus,
  placeholder = '0',
  suffix,
  leading,
  trailing,
}: NumberInputProps): ReactNode {
  return (
    <View
      className={`min-h-14 max-w-full grow-1000 flex-row items-center rounded-full ${isInvalid ? 'border border-error bg-emphasis-wash' : 'bg-recess'}`}
    >
      {leading}
      <View className="shrink grow justify-center self-stretch overflow-hidden">
        {/* An invisible copy gives the field its width, so a row wraps before digits are clipped. */}
        <Text aria-hidden variant="figure" isTabular numberOfLines={1} className="px-0.5 opacity-0">
          {text || placeholder}
        </Text>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          autoFocus={autoFocus}
          placeholder={placeholder}
          placeholderTextColor={useColor('quiet')}
          inputMode={isDecimal ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={getMaxFontScale('figure')}
          style={TABULAR_DIGITS}
          className={`absolute size-full p-0 text-(length:--text-2xl) font-extrabold text-primary web:outline-none ${suffix ? 'text-right' : 'text-center'}`}
        />
      </View>
      {suffix ? (
        <Text aria-hidden variant="smallControl" tone="quiet" className="grow pl-1">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}
