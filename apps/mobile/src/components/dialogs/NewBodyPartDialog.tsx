import { showToast } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addBodyPart, validateBodyPartName } from '@/domain/edits/bodyParts';
import type { BodyPart } from '@/domain/model';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

import { NameDialog } from './NameDialog';

type NewBodyPartDialogProps = { onAdded?: (bodyPart: BodyPart) => void };

export function NewBodyPartDialog({ onAdded }: NewBodyPartDialogProps): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();
  const { applyEdit } = useDiaryActions();

  function saveBodyPart(name: string): void {
    const { bodyPart, isRestored } = applyEdit(context => addBodyPart(context, name));
    if (isRestored) showToast(t('bodyParts.restored', { name: bodyPart.name }));
    onAdded?.(bodyPart);
  }

  return (
    <NameDialog
      title={t('bodyParts.newBodyPart')}
      validateName={name => validateBodyPartName(diary, { name })}
      onSave={saveBodyPart}
    />
  );
}
