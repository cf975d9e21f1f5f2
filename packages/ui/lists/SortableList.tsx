import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { LIST_CONTENT_STYLE } from './listLayout';
import { RowGroupItem } from './RowGroup';
import { Icon } from '../content/Icon';

type SortableListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  footer?: ReactElement;
};

/** Hidden from assistive technology, which reorders through each row's menu. */
function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View className="z-10 -mr-4 w-12 web:touch-none">
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        className="grow items-center justify-center"
      >
        <Icon source={GripVertical} tone="quiet" size="small" />
      </Pressable>
    </View>
  );
}

/** Takes the place of `PageContent` for rows that can be dragged into another order. */
export function SortableList<Item>({
  items,
  getKey,
  renderRow,
  onMove,
  footer,
}: SortableListProps<Item>): ReactNode {
  // Vertical only, so that the drawer and the back gesture keep horizontal swipes.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-24, 24]));
  return (
    <ReorderableList
      data={items}
      keyExtractor={getKey}
      panGesture={panGesture}
      onReorder={({ from, to }) => onMove(from, to)}
      style={{ flex: 1 }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} itemCount={items.length}>
          <View className="flex-row">
            <DragHandle />
            <View className="flex-1">{renderRow(item, index)}</View>
          </View>
        </RowGroupItem>
      )}
    />
  );
}
