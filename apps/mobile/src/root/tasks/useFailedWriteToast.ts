import { showToast } from '@chalkmark/ui';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/stores/StoresContext';

/** An effect runs after the action's own toast was shown, so the failure is what stays visible. */
export function useFailedWriteToast(): void {
  const { t } = useTranslation();
  const { storageStatusStore } = useStores();
  const failedWriteCount = useStore(storageStatusStore, status => status.failedWriteCount);
  const showFailure = useEffectEvent(() => showToast(t('common.saveFailed')));

  useEffect(() => {
    if (failedWriteCount > 0) showFailure();
  }, [failedWriteCount]);
}
