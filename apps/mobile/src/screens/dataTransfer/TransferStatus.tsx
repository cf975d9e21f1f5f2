import { Card, Icon, ProgressBar, Text } from '@chalkmark/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TransferTask } from './useTransferTask';

export function TransferStatus({ task }: { task: TransferTask }): ReactNode {
  const { t } = useTranslation();
  if (task.progress !== null) {
    return (
      <Card className="gap-3 p-4">
        <Text variant="control">{t('common.working')}</Text>
        <ProgressBar label={t('common.working')} fraction={task.progress} />
      </Card>
    );
  }
  if (task.errorMessage === null) return null;
  return (
    <Card accessible role="alert" className="flex-row gap-3 border border-error p-4">
      <Icon source={TriangleAlert} tone="error" />
      <View className="flex-1 gap-1">
        <Text variant="control">{task.errorMessage}</Text>
        <Text tone="quiet">{t('dataTransfer.diaryUnchanged')}</Text>
      </View>
    </Card>
  );
}
