import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { Text } from '../content/Text';

const ENTERING_ANIMATION = FadeIn.duration(160);
const LAYOUT_ANIMATION = LinearTransition.duration(160);

type SwipeableRowProps = Omit<PressableProps, 'onPress'> & {
  deleteLabel: string;
  onDelete: () => void;
  onPress: () => void;
};

/** A pressable row that shows a delete button when swiped left. It needs an opaque background. */
export function SwipeableRow({
  deleteLabel,
  onDelete,
  onPress,
  ...props
}: SwipeableRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  const renderDeleteButton = (): ReactNode => (
    <Pressable
      role="button"
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={onDelete}
      className="ml-2 justify-center rounded-row bg-destructive px-6 active:opacity-60"
    >
      <Text variant="strong" tone="on-action">
        {deleteLabel}
      </Text>
    </Pressable>
  );

  return (
    <Animated.View entering={ENTERING_ANIMATION} layout={LAYOUT_ANIMATION}>
      <Swipeable
        overshootRight={false}
        // A closed row ignores swipes to the right, which belong to the back gesture.
        dragOffsetFromLeftEdge={isOpen ? undefined : Number.MAX_SAFE_INTEGER}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
      >
        {/* A swipe made with a mouse also ends in a press. */}
        <Pressable role="button" onPress={isOpen ? undefined : onPress} {...props} />
      </Swipeable>
    </Animated.View>
  );
}
