import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view as tall as its content. A vertical one shrinks and scrolls when space runs out. */
export function FittedScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // In a browser, ScrollView's own flex styles take precedence over class names.
      style={{ flexGrow: 0, flexShrink: props.horizontal ? 0 : 1 }}
      {...props}
    />
  );
}
