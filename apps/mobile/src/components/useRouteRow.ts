import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { CollectionName, Id, RowByCollection } from '@/domain/model';
import { useDiaryState } from '@/stores/diaryHooks';

/** The row that a screen is about. If an Undo or a deletion removes it, the screen closes. */
export function useRouteRow<Name extends CollectionName>(
  collection: Name,
  id: Id,
): RowByCollection[Name] | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const row = useDiaryState(({ diary }) => diary.rows[collection].get(id));
  const shouldClose = isFocused && row === undefined;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return row;
}
