import {
  Button,
  Notice,
  PageContent,
  PageFooter,
  showToast,
  SortableList,
  useDialog,
} from '@chalkmark/ui';
import Layers from 'lucide-react-native/icons/layers';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewBodyPartDialog } from '@/components/dialogs/NewBodyPartDialog';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAddStarterExercises } from '@/components/useAddStarterExercises';
import { useOfferUndo } from '@/components/useOfferUndo';
import { listActiveBodyParts } from '@/domain/diary/queries';
import { reorderBodyParts } from '@/domain/edits/bodyParts';
import { moveItem } from '@/domain/ordering';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

import { BodyPartRow } from './BodyPartRow';

export function BodyPartsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const addStarterExercises = useAddStarterExercises();
  const bodyParts = listActiveBodyParts(useDiary());

  function moveBodyPart(fromIndex: number, toIndex: number): void {
    applyEdit(() => reorderBodyParts(moveItem(bodyParts, fromIndex, toIndex)));
  }

  function addCommonExercises(): void {
    const count = addStarterExercises();
    if (count > 0) offerUndo(t('bodyParts.commonAdded', { count }));
    else showToast(t('bodyParts.noCommonMissing'));
  }

  return (
    <ScreenFrame title={t('navigation.BodyParts')}>
      {bodyParts.length > 0 ? (
        <SortableList
          items={bodyParts}
          getKey={bodyPart => bodyPart.id}
          onMove={moveBodyPart}
          renderRow={(bodyPart, index) => (
            <BodyPartRow
              bodyPart={bodyPart}
              position={{ index, itemCount: bodyParts.length, onMove: moveBodyPart }}
            />
          )}
          footer={
            <Button
              label={t('bodyParts.addCommon')}
              icon={ListPlus}
              variant="transparent"
              tone="emphasis"
              onPress={addCommonExercises}
              className="mt-2"
            />
          }
        />
      ) : (
        <PageContent>
          <Notice
            icon={Layers}
            title={t('bodyParts.emptyTitle')}
            message={t('bodyParts.emptyMessage')}
          >
            <Button
              label={t('bodyParts.startWithCommon')}
              variant="onCard"
              onPress={addCommonExercises}
            />
          </Notice>
        </PageContent>
      )}
      <PageFooter>
        <Button
          label={t('bodyParts.addBodyPart')}
          icon={Plus}
          isLarge
          onPress={() => openDialog(<NewBodyPartDialog />)}
        />
      </PageFooter>
    </ScreenFrame>
  );
}
