import { Dialog } from '@chalkmark/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type FormDialogProps = PropsWithChildren<{ title: string; onSubmit: () => void }>;

export function FormDialog({ title, onSubmit, children }: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.save')}
      onConfirm={onSubmit}
    >
      {children}
    </Dialog>
  );
}
