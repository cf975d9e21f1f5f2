import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedScrollView } from '../layout/FittedScrollView';

type DialogControls = {
  /** Replaces the open dialog, if there is one. A tap outside does not close it. */
  openDialog: (content: ReactNode) => void;
  /** Like `openDialog`, but at the bottom of the screen, and a tap outside closes it. */
  openSheet: (content: ReactNode) => void;
  closeDialog: () => void;
};

type HostControls = DialogControls & {
  handleBack: () => void;
  setBackHandler: (handler: (() => void) | null) => void;
};

type OpenDialog = { content: ReactNode; isSheet: boolean; key: number };

/** The `nativeID` of the text that names the open dialog. */
export const DIALOG_TITLE_ID = 'dialog-title';

const DialogContext = createContext<HostControls | null>(null);

export function useDialog(): DialogControls {
  const controls = use(DialogContext);
  if (!controls) throw new Error('useDialog must be called inside DialogHost');
  return controls;
}

/** Calls `onBack`, in place of closing the dialog, on Android's back button or an escape gesture. */
export function useDialogBackHandler(onBack: () => void): void {
  const controls = use(DialogContext);
  useEffect(() => {
    controls?.setBackHandler(onBack);
    return () => controls?.setBackHandler(null);
  }, [controls, onBack]);
}

/** All dialogs share one modal, because iOS cannot present a modal while it dismisses another. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [controls] = useState(() => createDialogControls(setDialog));

  return (
    <DialogContext value={controls}>
      <View aria-hidden={dialog !== null} className="flex-1">
        {children}
      </View>
      {dialog && (
        <Modal
          aria-labelledby={DIALOG_TITLE_ID}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={controls.handleBack}
        >
          <View
            onAccessibilityEscape={controls.handleBack}
            className="flex-1 bg-scrim"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              <View className={`flex-1 p-4 ${dialog.isSheet ? 'justify-end' : 'justify-center'}`}>
                {dialog.isSheet && (
                  <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={controls.closeDialog}
                    className="absolute inset-0"
                  />
                )}
                <View className="w-full max-w-96 shrink self-center overflow-hidden rounded-panel bg-card">
                  <FittedScrollView key={dialog.key}>{dialog.content}</FittedScrollView>
                </View>
              </View>
            </KeyboardAvoidingView>
          </View>
        </Modal>
      )}
    </DialogContext>
  );
}

function createDialogControls(setDialog: (dialog: OpenDialog | null) => void): HostControls {
  // A new key resets the state of a dialog that replaces another of the same type.
  let nextKey = 0;
  let backHandler: (() => void) | null = null;
  return {
    openDialog: content => setDialog({ content, isSheet: false, key: nextKey++ }),
    openSheet: content => setDialog({ content, isSheet: true, key: nextKey++ }),
    closeDialog: () => setDialog(null),
    handleBack: () => (backHandler ? backHandler() : setDialog(null)),
    setBackHandler(handler) {
      backHandler = handler;
    },
  };
}
