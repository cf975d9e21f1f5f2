import { Row, RowGroup } from '@chalkmark/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AutomaticBackup } from '@/data/backup/automaticBackups';
import { useFormatters } from '@/formatting/FormattersContext';
import { joinParts } from '@/formatting/joinParts';

type BackupListProps = {
  backups: readonly AutomaticBackup[];
  onSelect: (backup: AutomaticBackup) => void;
};

export function BackupList({ backups, onSelect }: BackupListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return (
    <RowGroup>
      {backups.map(backup => (
        <Row
          key={backup.fileName}
          title={formatTimestamp(backup.createdAt)}
          caption={joinParts([
            t(`dataTransfer.reasons.${backup.reason}`),
            t('common.workoutCount', { count: backup.workoutCount }),
          ])}
          icon={ArchiveRestore}
          onPress={() => onSelect(backup)}
        />
      ))}
    </RowGroup>
  );
}
