import { IconButton, useDialog } from '@chalkmark/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type ActionMenuProps } from './ActionMenu';

type MoreButtonProps = ActionMenuProps & { variant?: 'transparent' | 'onPage' };

export function MoreButton({
  title,
  actions,
  variant = 'transparent',
}: MoreButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useDialog();
  return (
    <IconButton
      label={t('common.moreActions', { name: title })}
      icon={Ellipsis}
      variant={variant}
      onPress={() => openSheet(<ActionMenu title={title} actions={actions} />)}
    />
  );
}
