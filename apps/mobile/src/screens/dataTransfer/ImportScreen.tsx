import { Button, Caption, PageContent, PageFooter, Row, RowGroup } from '@chalkmark/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFrame } from '@/components/ScreenFrame';

import { ImportResult } from './ImportResult';
import { ImportPreviewList } from './preview/ImportPreviewList';
import { TransferStatus } from './TransferStatus';
import { useBlockBackNavigation } from './useBlockBackNavigation';
import { useImportFlow, type ImportPreview } from './useImportFlow';
import { useTransferTask } from './useTransferTask';

function hasOpenQuestion({ parsedExport, answers }: ImportPreview): boolean {
  return parsedExport.questions.some(question => !answers[question]);
}

function SupportedFiles(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageContent>
      <RowGroup>
        <Row
          icon={Smartphone}
          title={t('dataTransfer.appsTitle')}
          caption={t('dataTransfer.appsCaption')}
        />
        <Row
          icon={FileSpreadsheet}
          title={t('dataTransfer.sheetTitle')}
          caption={t('dataTransfer.sheetCaption')}
        />
        <Row
          icon={ArchiveRestore}
          title={t('dataTransfer.backupTitle')}
          caption={t('dataTransfer.backupCaption')}
        />
      </RowGroup>
    </PageContent>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const task = useTransferTask();
  const flow = useImportFlow(task);
  useBlockBackNavigation(task);
  const { state } = flow;
  const isRunning = task.progress !== null;

  return (
    <ScreenFrame
      title={t('dataTransfer.importOrRestore')}
      caption={state.step === 'preview' ? state.preview.fileName : undefined}
    >
      <View className={`flex-1 ${isRunning ? 'pointer-events-none' : ''}`}>
        {state.step === 'choose' && <SupportedFiles />}
        {state.step === 'preview' && <ImportPreviewList preview={state.preview} flow={flow} />}
        {state.step === 'done' && <ImportResult plan={state.plan} />}
      </View>
      <PageFooter>
        <TransferStatus task={task} />
        {state.step === 'preview' && hasOpenQuestion(state.preview) && (
          <Caption className="text-center">{t('dataTransfer.answerFirst')}</Caption>
        )}
        {state.step === 'choose' && (
          <Button
            label={t('dataTransfer.chooseFile')}
            icon={FolderOpen}
            isLarge
            disabled={isRunning}
            onPress={flow.pickFile}
          />
        )}
        {state.step === 'preview' && (
          <Button
            label={t('dataTransfer.import')}
            isLarge
            disabled={
              isRunning || hasOpenQuestion(state.preview) || state.preview.plan.workoutCount === 0
            }
            onPress={() => flow.confirmImport(state.preview)}
          />
        )}
      </PageFooter>
    </ScreenFrame>
  );
}
