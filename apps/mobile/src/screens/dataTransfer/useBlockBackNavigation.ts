import { showToast } from '@chalkmark/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TransferTask } from './useTransferTask';

/** Blocks going back during `task`, which must not find the diary edited when it commits. */
export function useBlockBackNavigation(task: TransferTask): void {
  const { t } = useTranslation();
  usePreventRemove(task.progress !== null, () => showToast(t('common.working')));
}
