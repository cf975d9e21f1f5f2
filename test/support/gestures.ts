import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './appLifecycle';

type Element = typeof screen.root;

function findEnclosingGesture(element: Element, handlerName: string) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    const gestures = ancestor.props.gesture?.toGestureArray() ?? [];
    const gesture = gestures.find(candidate => candidate.handlerName === handlerName);
    if (gesture) return gesture;
  }
  throw new Error(`No ancestor of element has a gesture with handlerName ${handlerName}`);
}

async function fireGesture(element: Element, handlerName: string, events: object[]) {
  await act(async () => fireGestureHandler(findEnclosingGesture(element, handlerName), events));
  await advanceTime(0);
}

export function tapAt(element: Element, x: number) {
  return fireGesture(element, 'TapGestureHandler', [{ x }]);
}

export function dragHorizontally(element: Element, startX: number, endX: number) {
  const endEvent = { x: endX, translationX: endX - startX };
  return fireGesture(element, 'PanGestureHandler', [
    { state: State.BEGAN, x: startX, translationX: 0 },
    { state: State.ACTIVE, x: startX, translationX: 0 },
    endEvent,
    { state: State.END, ...endEvent },
  ]);
}
