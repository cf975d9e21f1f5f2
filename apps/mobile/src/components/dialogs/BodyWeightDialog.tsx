import { Button, useDialog } from '@chalkmark/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteBodyWeight, findBodyWeight, setBodyWeight } from '@/domain/edits/bodyWeights';
import { NUMBER_RULES } from '@/domain/limits';
import type { Id, LocalDate } from '@/domain/model';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';

import { NumberDialog } from './NumberDialog';
import { useOfferUndo } from '../useOfferUndo';

export function BodyWeightDialog({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { defaultUnit } = useSettings();
  const { applyEdit } = useDiaryActions();
  const { closeDialog } = useDialog();
  const offerUndo = useOfferUndo();
  const bodyWeight = findBodyWeight(useDiary(), date);
  const unit = bodyWeight?.unit ?? defaultUnit;

  function handleDelete(bodyWeightId: Id): void {
    closeDialog();
    applyEdit(() => deleteBodyWeight(bodyWeightId));
    offerUndo(t('workout.bodyWeightDeleted'));
  }

  return (
    <NumberDialog
      title={t('common.bodyWeight')}
      unit={unit}
      rule={NUMBER_RULES.bodyWeight}
      initialValue={bodyWeight?.weight}
      onSave={weight => applyEdit(context => setBodyWeight(context, { date, weight, unit }))}
    >
      {bodyWeight && (
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="transparent"
          tone="error"
          onPress={() => handleDelete(bodyWeight.id)}
        />
      )}
    </NumberDialog>
  );
}
