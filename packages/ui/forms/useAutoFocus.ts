import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

const FOCUS_DELAY_MS = 250;

/**
 * Focuses a dialog's field once the dialog is up. TextInput's own `autoFocus` comes too early to
 * open Android's keyboard, and does not select the text on iOS.
 */
export function useAutoFocus(isEnabled: boolean | undefined): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isEnabled]);
  return inputRef;
}
