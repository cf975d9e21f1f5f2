import { Button } from '@chalkmark/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticePage } from '@/components/NoticePage';

export function CrashScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={TriangleAlert}
      title={t('launch.crashTitle')}
      message={t('launch.crashMessage')}
    >
      <Button label={t('launch.carryOn')} onPress={onContinue} />
    </NoticePage>
  );
}
