import { Row, RowGroup, Section, useDialog } from '@chalkmark/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionMenu } from '@/components/menus/ActionMenu';
import { useStackNavigation } from '@/components/useStackNavigation';
import { useUndoImport } from '@/components/useUndoImport';
import { useFormatters } from '@/formatting/FormattersContext';
import { useStores } from '@/stores/StoresContext';

import { DeleteAllDialog } from './DeleteAllDialog';
import { useExport } from './useExport';

function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { openSheet } = useDialog();
  const { isExporting, exportDiary } = useExport();
  const { lastExportedAt } = useStore(useStores().installStateStore);
  const lastExportText =
    lastExportedAt === null
      ? t('settings.neverExported')
      : t('settings.lastExport', { time: formatTimestamp(lastExportedAt) });
  const actions = [
    {
      label: t('settings.exportJson'),
      caption: t('settings.exportJsonCaption'),
      icon: FileBraces,
      onPress: () => exportDiary('json'),
    },
    {
      label: t('settings.exportCsv'),
      caption: t('settings.exportCsvCaption'),
      icon: FileSpreadsheet,
      onPress: () => exportDiary('csv'),
    },
  ];
  return (
    <Row
      title={t('settings.export')}
      caption={isExporting ? t('common.working') : lastExportText}
      icon={Upload}
      onPress={() => openSheet(<ActionMenu title={t('settings.export')} actions={actions} />)}
    />
  );
}

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openDialog } = useDialog();
  const undoImport = useUndoImport();
  return (
    <Section label={t('settings.yourData')}>
      <RowGroup>
        <ExportRow />
        <Row
          title={t('dataTransfer.importOrRestore')}
          icon={Download}
          onPress={() => navigation.navigate('Import')}
        />
        {undoImport && (
          <Row
            title={t('dataTransfer.undoImport')}
            icon={Undo2}
            trailingIcon={null}
            onPress={undoImport}
          />
        )}
        <Row
          title={t('dataTransfer.automaticBackups')}
          icon={ArchiveRestore}
          onPress={() => navigation.navigate('Backups')}
        />
        <Row
          title={t('settings.deleteAll')}
          icon={Trash}
          tone="error"
          trailingIcon={null}
          onPress={() => openDialog(<DeleteAllDialog />)}
        />
      </RowGroup>
    </Section>
  );
}
