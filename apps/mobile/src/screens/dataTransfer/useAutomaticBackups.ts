import { useEffect, useState } from 'react';

import { listAutomaticBackups, type AutomaticBackup } from '@/data/backup/automaticBackups';
import { useServices } from '@/stores/StoresContext';

type BackupListing = {
  status: 'loading' | 'failed' | 'loaded';
  backups: readonly AutomaticBackup[];
};

/** The automatic backups at the time of mounting, newest first. */
export function useAutomaticBackups(): BackupListing {
  const { backupFiles } = useServices();
  const [listing, setListing] = useState<BackupListing>({ status: 'loading', backups: [] });

  useEffect(() => {
    listAutomaticBackups(backupFiles).then(
      backups => setListing({ status: 'loaded', backups }),
      () => setListing({ status: 'failed', backups: [] }),
    );
  }, [backupFiles]);

  return listing;
}
