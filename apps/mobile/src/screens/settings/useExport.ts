import { useTranslation } from 'react-i18next';

import { useExclusiveTask } from '@/components/useExclusiveTask';
import { serializeBackup } from '@/data/backup/serializeBackup';
import { serializeCsv } from '@/data/export/serializeCsv';
import { getLocalDate } from '@/domain/dates';
import { useStores } from '@/stores/StoresContext';

const EXPORT_FORMATS = {
  json: { mimeType: 'application/json', serializeDiary: serializeBackup },
  csv: { mimeType: 'text/csv', serializeDiary: serializeCsv },
};

type ExportFormat = keyof typeof EXPORT_FORMATS;

export function useExport(): { isExporting: boolean; exportDiary: (format: ExportFormat) => void } {
  const { t } = useTranslation();
  const { services, diaryStore, settingsStore, installStateStore } = useStores();
  const { isRunning, runTask } = useExclusiveTask(t('settings.exportFailed'));

  async function shareExport(format: ExportFormat): Promise<void> {
    const { mimeType, serializeDiary } = EXPORT_FORMATS[format];
    const now = Date.now();
    const text = serializeDiary(diaryStore.getState().diary, settingsStore.getState(), now);
    await services.files.shareTextFile({
      name: `chalkmark-${getLocalDate(now)}.${format}`,
      mimeType,
      text,
    });
    installStateStore.setState({ lastExportedAt: now });
  }

  return { isExporting: isRunning, exportDiary: format => runTask(() => shareExport(format)) };
}
