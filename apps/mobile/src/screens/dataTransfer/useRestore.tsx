import { showToast, useDialog } from '@chalkmark/ui';
import { useTranslation } from 'react-i18next';

import type { AutomaticBackup } from '@/data/backup/automaticBackups';
import type { Backup } from '@/data/backup/backup';
import { decodeSnapshot } from '@/data/backup/snapshotCodec';
import { backUpDiary } from '@/stores/backUpDiary';
import { useStores } from '@/stores/StoresContext';

import { RestoreDialog } from './RestoreDialog';
import { StorageFullError, type TransferTask } from './useTransferTask';

type RestoreActions = {
  /** Shows `backup` beside the current diary, and replaces the diary if the user confirms. */
  offerBackup: (backup: Backup) => void;
  offerAutomaticBackup: (backup: AutomaticBackup) => void;
};

export function useRestore({ runTask }: TransferTask): RestoreActions {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  const stores = useStores();
  const { services, database, relaunchApp } = stores;

  async function restoreBackup({ rows, settings }: Backup): Promise<void> {
    await backUpDiary(stores, 'restore');
    if (!database.replaceContents(rows, settings)) throw new StorageFullError();
    relaunchApp();
    showToast(t('dataTransfer.restored'));
  }

  function offerBackup(backup: Backup): void {
    openDialog(
      <RestoreDialog backup={backup} onConfirm={() => runTask(() => restoreBackup(backup))} />,
    );
  }

  function offerAutomaticBackup({ fileName }: AutomaticBackup): void {
    runTask(async () => {
      const bytes = await services.backupFiles.readFile(fileName);
      offerBackup(decodeSnapshot(bytes, services.createId));
    });
  }

  return { offerBackup, offerAutomaticBackup };
}
