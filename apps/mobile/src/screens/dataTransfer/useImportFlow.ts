import { useState } from 'react';

import { isJsonFile, parseBackup } from '@/data/backup/parseBackup';
import { scaleProgress } from '@/data/import/batches';
import { createImportChange } from '@/data/import/createImportChange';
import { decodeUtf8 } from '@/data/import/decodeUtf8';
import { assertImportSize, MAX_IMPORT_BYTE_COUNT } from '@/data/import/importSize';
import { planImport } from '@/data/import/planImport';
import { readExport } from '@/data/import/readExport';
import type {
  BodyPartNameOverrides,
  ImportChoices,
  ImportPlan,
  ImportQuestion,
  ParsedExport,
  ProgressListener,
} from '@/data/import/types';
import { getDefaultDistanceUnit } from '@/domain/units';
import { useFormatters } from '@/formatting/FormattersContext';
import { backUpDiary } from '@/stores/backUpDiary';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useStores } from '@/stores/StoresContext';

import { useRestore } from './useRestore';
import { StorageFullError, type TransferTask } from './useTransferTask';

export type ImportAnswers = Partial<Pick<ImportChoices, ImportQuestion>>;

export type ImportPreview = {
  fileName: string;
  parsedExport: ParsedExport;
  answers: ImportAnswers;
  bodyPartNames: BodyPartNameOverrides;
  plan: ImportPlan;
};

type ImportState =
  | { step: 'choose' }
  | { step: 'preview'; preview: ImportPreview }
  | { step: 'done'; plan: ImportPlan };

export type ImportFlow = {
  state: ImportState;
  pickFile: () => void;
  answerQuestion: (preview: ImportPreview, answer: ImportAnswers) => void;
  assignBodyPart: (preview: ImportPreview, exerciseKey: string, bodyPartName: string) => void;
  confirmImport: (preview: ImportPreview) => void;
};

/** The steps from picking a file to storing it. A JSON backup branches off into a restore. */
export function useImportFlow(task: TransferTask): ImportFlow {
  const stores = useStores();
  const { language } = useFormatters();
  const { defaultUnit } = useSettings();
  const { createEditContext, applyImport } = useDiaryActions();
  const { offerBackup } = useRestore(task);
  const [state, setState] = useState<ImportState>({ step: 'choose' });

  async function showPreview(
    source: Omit<ImportPreview, 'plan'>,
    onProgress: ProgressListener,
  ): Promise<void> {
    // These defaults only fill the preview. Importing stays disabled until the user has answered.
    const choices: ImportChoices = {
      weightUnit: defaultUnit,
      distanceUnit: getDefaultDistanceUnit(defaultUnit),
      dateOrder: 'dayFirst',
      language,
      ...source.answers,
    };
    const plan = await planImport(createEditContext(), source.parsedExport, choices, onProgress);
    setState({ step: 'preview', preview: { ...source, plan } });
  }

  async function readPickedFile(onProgress: ProgressListener): Promise<void> {
    const file = await stores.services.files.pickFile(MAX_IMPORT_BYTE_COUNT);
    if (file.status === 'tooLarge') assertImportSize(file.byteCount);
    if (file.status !== 'picked') return;

    if (isJsonFile(file.bytes)) {
      offerBackup(await parseBackup(file.bytes, onProgress));
      return;
    }
    const parsedExport = await readExport(
      decodeUtf8(file.bytes),
      scaleProgress(onProgress, 0, 0.7),
    );
    const source = { fileName: file.name, parsedExport, answers: {}, bodyPartNames: {} };
    await showPreview(source, scaleProgress(onProgress, 0.7, 1));
  }

  async function storeImport(
    { plan, bodyPartNames }: ImportPreview,
    onProgress: ProgressListener,
  ): Promise<void> {
    const change = await createImportChange(createEditContext(), plan, bodyPartNames, onProgress);
    await backUpDiary(stores, 'import', () => {
      if (!applyImport(change)) throw new StorageFullError();
    });
    setState({ step: 'done', plan });
  }

  return {
    state,
    pickFile: () => task.runTask(readPickedFile),
    answerQuestion(preview, answer) {
      const answers = { ...preview.answers, ...answer };
      task.runTask(onProgress => showPreview({ ...preview, answers }, onProgress));
    },
    assignBodyPart(preview, exerciseKey, bodyPartName) {
      const bodyPartNames = { ...preview.bodyPartNames, [exerciseKey]: bodyPartName };
      setState({ step: 'preview', preview: { ...preview, bodyPartNames } });
    },
    confirmImport: preview => task.runTask(onProgress => storeImport(preview, onProgress)),
  };
}
