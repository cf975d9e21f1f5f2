import { useDialog } from '@chalkmark/ui';
import { useState } from 'react';

import { useServices } from '@/stores/StoresContext';

type ParseResult<Value> = { value: Value } | { errorMessage: string };

type DialogField = {
  text: string;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  submitText: () => void;
};

/** The state of a dialog's one text field. Refused text stays in the field, with its message. */
export function useDialogField<Value>(
  initialText: string,
  parseText: (text: string) => ParseResult<Value>,
  onSave: (value: Value) => void,
): DialogField {
  const { feedback } = useServices();
  const { closeDialog } = useDialog();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    const result = parseText(text);
    if ('errorMessage' in result) {
      setErrorMessage(result.errorMessage);
      feedback.playHaptic('error');
      return;
    }
    closeDialog();
    onSave(result.value);
  }

  return { text, errorMessage, changeText, submitText };
}
