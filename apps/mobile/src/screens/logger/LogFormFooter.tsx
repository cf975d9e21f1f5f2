import { Button, Card, PageFooter } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestBar } from '@/components/timer/RestBar';
import type { EntryKey } from '@/domain/model';

import type { LogFormCommands } from './useLogForm';

type LogFormFooterProps = PropsWithChildren<{
  entryKey: EntryKey;
  form: LogFormCommands;
  addLabel: string;
}>;

/** The rest bar, and a card with a logger's fields (its children) and buttons. */
export function LogFormFooter({
  entryKey,
  form,
  addLabel,
  children,
}: LogFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { editedLogId, submitForm, resetForm, removeLog } = form;
  return (
    <PageFooter>
      <RestBar entryKey={entryKey} />
      <Card className="gap-2 p-2 xs:p-3">
        {children}
        {editedLogId === null ? (
          <Button label={addLabel} isLarge onPress={submitForm} />
        ) : (
          <View className="min-h-14 flex-row flex-wrap gap-2">
            <Button
              label={t('common.delete')}
              variant="onCard"
              tone="error"
              onPress={() => removeLog(editedLogId)}
              className="grow"
            />
            <Button
              label={t('common.cancel')}
              variant="onCard"
              onPress={resetForm}
              className="grow"
            />
            <Button label={t('common.save')} isLarge onPress={submitForm} className="grow-3" />
          </View>
        )}
      </Card>
    </PageFooter>
  );
}
