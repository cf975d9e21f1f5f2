import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticePage } from '@/components/NoticePage';

export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={CircleArrowUp}
      title={t('launch.updateTitle')}
      message={t('launch.updateMessage')}
    />
  );
}
