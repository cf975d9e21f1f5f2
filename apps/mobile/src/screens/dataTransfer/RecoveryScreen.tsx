import { Button, Notice, Page, PageContent, Section } from '@chalkmark/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AutomaticBackup } from '@/data/backup/automaticBackups';

import { BackupList } from './BackupList';
import { TransferStatus } from './TransferStatus';
import { useRestore } from './useRestore';
import { useTransferTask } from './useTransferTask';

type RecoveryScreenProps = {
  cause: 'damaged' | 'empty';
  backups: readonly AutomaticBackup[];
  onContinue: () => void;
};

export function RecoveryScreen({ cause, backups, onContinue }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const task = useTransferTask();
  const { offerAutomaticBackup } = useRestore(task);
  const [newestBackup, ...olderBackups] = backups;
  const isIdle = task.progress === null;

  return (
    <Page>
      <PageContent className="justify-center gap-5">
        <TransferStatus task={task} />
        {isIdle && (
          <Notice
            icon={ArchiveRestore}
            title={t(`dataTransfer.recoveryTitles.${cause}`)}
            message={t(
              newestBackup ? 'dataTransfer.recoveryMessage' : 'dataTransfer.recoveryNoBackup',
            )}
          >
            {newestBackup && (
              <Button
                label={t('dataTransfer.restoreNewest')}
                onPress={() => offerAutomaticBackup(newestBackup)}
              />
            )}
            <Button
              label={t('dataTransfer.continueWithout')}
              variant="onCard"
              onPress={onContinue}
            />
          </Notice>
        )}
        {isIdle && olderBackups.length > 0 && (
          <Section label={t('dataTransfer.olderBackups')}>
            <BackupList backups={olderBackups} onSelect={offerAutomaticBackup} />
          </Section>
        )}
      </PageContent>
    </Page>
  );
}
