import { Button, Notice, PageContent } from '@chalkmark/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/components/useStackNavigation';
import { useUndoImport } from '@/components/useUndoImport';
import type { ImportPlan } from '@/data/import/types';

export function ImportResult({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const undoImport = useUndoImport();

  function undoAndClose(): void {
    undoImport?.();
    navigation.goBack();
  }

  return (
    <PageContent>
      <Notice
        icon={Check}
        title={t('dataTransfer.imported', { count: plan.workoutCount })}
        message={t('dataTransfer.importedMessage')}
      >
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Drawer', { screen: 'Today' })}
        />
        {undoImport && (
          <Button label={t('dataTransfer.undoImport')} variant="onCard" onPress={undoAndClose} />
        )}
      </Notice>
    </PageContent>
  );
}
