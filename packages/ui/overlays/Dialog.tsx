import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { DIALOG_TITLE_ID, useDialog } from './DialogHost';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

export type DialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Does not close the dialog, so that a form can refuse its input. */
  onConfirm: () => void;
}>;

/** Content for `openDialog`. */
export function Dialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
}: DialogProps): ReactNode {
  const { closeDialog } = useDialog();
  return (
    <View className="gap-4 p-5">
      <View className="gap-2">
        <Text role="heading" nativeID={DIALOG_TITLE_ID} variant="title">
          {title}
        </Text>
        {message ? <Text tone="quiet">{message}</Text> : null}
      </View>
      {children}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={cancelLabel}
          variant="onCard"
          onPress={closeDialog}
          className="min-w-2/5 grow"
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
          className="min-w-2/5 grow"
        />
      </View>
    </View>
  );
}
