import { useTranslation } from 'react-i18next';

import { useOfferUndo } from '@/components/useOfferUndo';
import { logAllPlanned } from '@/domain/edits/logging';
import type { LocalDate } from '@/domain/model';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useServices } from '@/stores/StoresContext';

export function useLogAllPlanned(date: LocalDate): () => void {
  const { t } = useTranslation();
  const { crashReports, feedback } = useServices();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  return () => {
    applyEdit(context => logAllPlanned(context, date));
    crashReports.leaveBreadcrumb({ type: 'set saved' });
    feedback.playHaptic('tick');
    offerUndo(t('workout.allLogged'));
  };
}
