import { Caption, Notice, PageContent } from '@chalkmark/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

import { BackupList } from './BackupList';
import { TransferStatus } from './TransferStatus';
import { useAutomaticBackups } from './useAutomaticBackups';
import { useBlockBackNavigation } from './useBlockBackNavigation';
import { useRestore } from './useRestore';
import { useTransferTask } from './useTransferTask';

export function BackupsScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, backups } = useAutomaticBackups();
  const task = useTransferTask();
  const { offerAutomaticBackup } = useRestore(task);
  useBlockBackNavigation(task);

  return (
    <ScreenFrame title={t('dataTransfer.automaticBackups')}>
      <PageContent>
        <TransferStatus task={task} />
        {task.progress === null && backups.length > 0 && (
          <BackupList backups={backups} onSelect={offerAutomaticBackup} />
        )}
        {status !== 'loading' && backups.length === 0 && (
          <Notice
            icon={ArchiveRestore}
            title={t('dataTransfer.noBackupsTitle')}
            message={t(
              status === 'failed' ? 'dataTransfer.fileFailed' : 'dataTransfer.noBackupsMessage',
            )}
          />
        )}
        <Caption className="px-1">{t('dataTransfer.backupsHelp')}</Caption>
      </PageContent>
    </ScreenFrame>
  );
}
