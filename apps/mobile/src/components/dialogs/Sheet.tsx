import { Button, DIALOG_TITLE_ID, Text, useDialog } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Content for `openSheet`. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const { closeDialog } = useDialog();
  return (
    <View className="gap-2 px-1 py-5">
      <Text role="heading" nativeID={DIALOG_TITLE_ID} variant="title" className="px-4">
        {title}
      </Text>
      {children}
      <Button label={t('common.cancel')} variant="onCard" onPress={closeDialog} className="mx-4" />
    </View>
  );
}
