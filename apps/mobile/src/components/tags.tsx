import { Tag } from '@chalkmark/ui';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SetValues } from '@/domain/model';

export function RecordTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t('common.record')} icon={Trophy} tone="emphasis" />;
}

export function SetTags({ set, isRecord }: { set: SetValues; isRecord: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {set.assisted && (
        <View accessible role="img" aria-label={t('common.assisted')}>
          <Tag label={t('common.assistedBadge')} />
        </View>
      )}
      {set.warmUp && <Tag label={t('common.warmUp')} />}
      {set.rpe !== undefined && <Tag label={t('common.rpeValue', { rpe: set.rpe })} />}
      {isRecord && <RecordTag />}
    </>
  );
}
