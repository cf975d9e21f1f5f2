import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { useToastClearance } from './toastClearance';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Panel } from '../layout/Panel';

const MIN_OFFSET = 16;
const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;
const MIN_DURATION_MS = 500;
const TOAST_ANIMATION = { enter: FadeIn.duration(160), exit: FadeOut.duration(120) };

type ToastAction = { label: string; onPress: () => void };

let lastShownAt = 0;

/** Replaces the visible toast. Returns a function that dismisses the new one. */
export function showToast(message: string, action?: ToastAction): () => void {
  const dismissToast = (): void => void toast.dismiss(toastId);
  const handleActionPress = (): void => {
    dismissToast();
    action?.onPress();
  };
  const toastId = toast.custom(
    <View className="w-full max-w-160 self-center px-5">
      <Panel className="min-h-13 flex-row flex-wrap content-center items-center justify-end border border-panel-control px-1">
        <Text role="status" variant="control" className="min-w-1/2 flex-1 px-4 py-3">
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="transparent"
            tone="emphasis"
            onPress={handleActionPress}
          />
        )}
      </Panel>
    </View>,
    { duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS },
  );
  lastShownAt = Date.now();
  AccessibilityInfo.announceForAccessibility(message);
  return dismissToast;
}

export function dismissAllToasts(): void {
  toast.dismiss();
}

/** For a change of screen. A toast that was shown together with that change stays. */
export function dismissEarlierToast(): void {
  if (lastShownAt > 0 && Date.now() - lastShownAt > MIN_DURATION_MS) dismissAllToasts();
}

/** Shows toasts above the footer and the keyboard: within reach, and clear of the main action. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const { footerHeight } = useToastClearance();
  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(insets.bottom, keyboardHeight) + Math.max(footerHeight, MIN_OFFSET)}
      swipeToDismissDirection="left"
      visibleToasts={1}
      // That overlay is modal to VoiceOver, which would be trapped in each toast.
      fullWindowOverlay={false}
      animation={TOAST_ANIMATION}
    />
  );
}
