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

  function restoreBackup({ rows, settings }: Backup): void {
    if (!database.replaceContents(rows, settings)) throw new StorageFullError();
    relaunchApp();
    showToast(t('dataTransfer.restored'));
  }

  function offerBackup(backup: Backup): void {
    const handleConfirm = (): void =>
      runTask(() => backUpDiary(stores, 'restore', () => restoreBackup(backup)));
    openDialog(<RestoreDialog backup={backup} onConfirm={handleConfirm} />);
  }

  function offerAutomaticBackup({ fileName }: AutomaticBackup): void {
    runTask(async () => {
      const bytes = await services.backupFiles.readFile(fileName);
      offerBackup(decodeSnapshot(bytes, services.createId));
    });
  }

  return { offerBackup, offerAutomaticBackup };
}
