import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedScrollView } from './FittedScrollView';
import { useToastClearance } from '../overlays/toastClearance';

const FooterHeightContext = createContext<(height: number) => void>(() => undefined);

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState(state => state.isVisible);
}

/** `isActive` is false while another page covers this one. */
type PageProps = PropsWithChildren<{ isActive?: boolean }>;

/** The frame of a screen: clear of the system bars and the keyboard, and a column on tablets. */
export function Page({ isActive = true, children }: PageProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (isActive) useToastClearance.setState({ footerHeight });
  }, [isActive, footerHeight]);

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-160 flex-1 self-center">
          <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

type PageContentProps = Omit<ScrollViewProps, 'contentContainerClassName'> & {
  ref?: Ref<ScrollView>;
};

/** The scrolling part of a page. `className` applies to its content. */
export function PageContent({ className = 'gap-3', ...props }: PageContentProps): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={`grow px-5 pt-1 pb-5 ${className}`}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Pinned below the content. If it overflows, its end, the main action, stays visible. */
export function PageFooter({ children }: PropsWithChildren): ReactNode {
  const setFooterHeight = use(FooterHeightContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  // Large text must leave room for the content, except while the user is typing into the footer.
  return (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      className={isKeyboardVisible ? 'shrink' : 'max-h-[65%] shrink'}
    >
      <FittedScrollView
        ref={scrollViewRef}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        contentContainerClassName="gap-2 px-5 pt-2 pb-4"
      >
        {children}
      </FittedScrollView>
    </View>
  );
}
