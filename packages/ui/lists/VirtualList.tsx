import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { LIST_CONTENT_STYLE } from './listLayout';

const RENDERED_SCREEN_COUNT = 5;

/** Takes the place of `PageContent` for a list that grows with the diary. */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      className="flex-1"
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      windowSize={RENDERED_SCREEN_COUNT}
      {...props}
    />
  );
}
