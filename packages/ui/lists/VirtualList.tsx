import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { LIST_CONTENT_STYLE } from './listLayout';

/** Takes the place of `PageContent` for a list that grows with the diary. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
