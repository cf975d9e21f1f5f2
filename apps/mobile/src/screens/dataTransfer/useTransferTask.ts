import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { waitForPaint } from '@/components/waitForPaint';
import { BackupError } from '@/data/backup/backup';
import { ImportError } from '@/data/import/ImportError';
import type { ProgressListener } from '@/data/import/types';

export class StorageFullError extends Error {}

export type TransferTask = {
  /** From 0 to 1 while a task runs, else null. */
  progress: number | null;
  errorMessage: string | null;
  runTask: (task: (onProgress: ProgressListener) => Promise<void>) => void;
};

function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ImportError) return t(`importReport.errors.${error.code}`, error.params);
  if (error instanceof BackupError)
    return t(`dataTransfer.backupErrors.${error.code}`, { path: error.path });
  return t(
    error instanceof StorageFullError ? 'dataTransfer.storageFull' : 'dataTransfer.fileFailed',
  );
}

/** Tracks the progress and the failure of one step of an import or a restore. */
export function useTransferTask(): TransferTask {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runTask: TransferTask['runTask'] = task => {
    setProgress(0);
    setErrorMessage(null);
    waitForPaint()
      .then(() => task(setProgress))
      .catch((error: unknown) => setErrorMessage(describeError(t, error)))
      .finally(() => setProgress(null));
  };

  return { progress, errorMessage, runTask };
}
