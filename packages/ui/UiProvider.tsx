import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorProvider } from './theme/colors';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** The contexts that the primitives of this package need. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
            <ColorProvider>{children}</ColorProvider>
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
