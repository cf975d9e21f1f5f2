import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { MenuAction } from './ActionMenu';

export type ListPosition = {
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
};

export function createRenameAction(t: TFunction, onPress: () => void): MenuAction {
  return { label: t('common.rename'), icon: Pencil, onPress };
}

export function createDeleteAction(label: string, onPress: () => void): MenuAction {
  return { label, icon: Trash, isDestructive: true, onPress };
}

/** Reordering without a drag gesture. */
export function createMoveActions(
  t: TFunction,
  { index, itemCount, onMove }: ListPosition,
): (MenuAction | false)[] {
  return [
    index > 0 && {
      label: t('common.moveUp'),
      icon: ArrowUp,
      onPress: () => onMove(index, index - 1),
    },
    index < itemCount - 1 && {
      label: t('common.moveDown'),
      icon: ArrowDown,
      onPress: () => onMove(index, index + 1),
    },
  ];
}
