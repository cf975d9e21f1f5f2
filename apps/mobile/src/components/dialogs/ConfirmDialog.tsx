import { Dialog, useDialog, type DialogProps } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ConfirmDialog({
  onConfirm,
  ...props
}: Omit<DialogProps, 'cancelLabel'>): ReactNode {
  const { t } = useTranslation();
  const { closeDialog } = useDialog();

  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return <Dialog cancelLabel={t('common.cancel')} onConfirm={handleConfirm} {...props} />;
}
