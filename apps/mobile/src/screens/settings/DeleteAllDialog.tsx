import { Button, showToast } from '@chalkmark/ui';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useStores } from '@/stores/StoresContext';

import { useExport } from './useExport';

export function DeleteAllDialog(): ReactNode {
  const { t } = useTranslation();
  const { database, relaunchApp } = useStores();
  const { isExporting, exportDiary } = useExport();

  function deleteAllData(): void {
    if (database.markForErase()) relaunchApp();
    else showToast(t('launch.erasingFailed'));
  }

  return (
    <ConfirmDialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isConfirmDisabled={isExporting}
      onConfirm={deleteAllData}
    >
      <Button
        label={t('settings.exportFirst')}
        icon={Upload}
        variant="onCard"
        disabled={isExporting}
        onPress={() => exportDiary('json')}
      />
    </ConfirmDialog>
  );
}
