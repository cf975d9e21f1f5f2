import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { preserveBackup } from '@/data/backup/automaticBackups';
import { isDiaryEmpty } from '@/domain/diary/queries';
import { useStores } from '@/stores/StoresContext';

import { RecoveryScreen } from './RecoveryScreen';
import { useAutomaticBackups } from './useAutomaticBackups';

/** Offers the backups in place of its children if the store is damaged, or empty despite a backup. */
export function RecoveryGate({ children }: PropsWithChildren): ReactNode {
  const { services, database, storageStatusStore } = useStores();
  const isDamaged = useStore(storageStatusStore, status => status.isDamaged);
  const [isEmptyLaunch, setIsEmptyLaunch] = useState(() => isDiaryEmpty(database.getDiary()));
  const { status, backups } = useAutomaticBackups();

  function continueWithoutRestoring(): void {
    // If this fails, the backup stays as it is, and the user must still be able to continue.
    if (backups[0]) preserveBackup(services.backupFiles, backups[0]).catch(() => undefined);
    if (isDamaged) database.acceptDamage();
    storageStatusStore.setState({ isDamaged: false });
    setIsEmptyLaunch(false);
  }

  if (!isDamaged && !(isEmptyLaunch && backups.length > 0)) return children;
  if (status === 'loading') return null;
  return (
    <RecoveryScreen
      cause={isDamaged ? 'damaged' : 'empty'}
      backups={backups}
      onContinue={continueWithoutRestoring}
    />
  );
}
