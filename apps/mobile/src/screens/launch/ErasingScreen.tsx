import { Button } from '@chalkmark/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticePage } from '@/components/NoticePage';
import { eraseAllData } from '@/data/storage/eraseAllData';
import type { Services } from '@/services';

type ErasingScreenProps = { services: Services; onErased: () => void };

/** Finishes deleting all data. It replaces the app, so that nothing is logged and then erased. */
export function ErasingScreen({ services, onErased }: ErasingScreenProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) eraseAllData(services).then(onErased, () => setHasFailed(true));
  }, [services, onErased, hasFailed]);

  return (
    <NoticePage
      icon={Trash}
      title={t('launch.erasingTitle')}
      message={t(hasFailed ? 'launch.erasingFailed' : 'launch.erasingMessage')}
    >
      {hasFailed && <Button label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />}
    </NoticePage>
  );
}
