import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useAutoFocus } from './useAutoFocus';
import { getMaxFontScale, TABULAR_DIGITS, Text } from '../content/Text';
import { useColor } from '../theme/colors';

export type NumberInputProps = {
  label: string;
  /** For the button that iOS shows above the keypad. */
  doneLabel: string;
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
  doneLabel,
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
  const inputRef = useAutoFocus(autoFocus);
  const surfaceClass = isInvalid ? 'border-error bg-emphasis-wash' : 'border-recess bg-recess';
  // The input's frame must not follow its text: Android selects all text again on a new layout.
  return (
    <View
      className={`min-h-14 grow-1000 basis-0 flex-row items-center rounded-full border ${leading ? 'min-w-[8rem]' : ''} ${surfaceClass}`}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={useColor('quiet')}
        inputMode={isDecimal ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={doneLabel}
        selectTextOnFocus
        maxFontSizeMultiplier={getMaxFontScale('figure')}
        style={TABULAR_DIGITS}
        className={`w-[3rem] grow self-stretch p-0 text-(length:--text-2xl) font-extrabold text-primary web:outline-none ${suffix ? 'text-right' : 'text-center'}`}
      />
      {suffix ? (
        <Text aria-hidden variant="smallControl" tone="quiet" className="grow pl-1">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}
