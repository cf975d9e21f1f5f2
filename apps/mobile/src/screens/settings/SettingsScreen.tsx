import { PageContent } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';

import { AppearanceGroup } from './AppearanceGroup';
import { DataGroup } from './DataGroup';
import { RestTimerGroup } from './RestTimerGroup';
import { TrainingGroup } from './TrainingGroup';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('navigation.Settings')}>
      <PageContent className="gap-5">
        <TrainingGroup />
        <RestTimerGroup />
        <DataGroup />
        <AppearanceGroup />
      </PageContent>
    </ScreenFrame>
  );
}
