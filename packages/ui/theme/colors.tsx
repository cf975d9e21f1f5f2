import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { ScopedTheme, useCSSVariable } from 'uniwind';

const COLOR_NAMES = [
  'page',
  'card',
  'recess',
  'primary',
  'quiet',
  'line',
  'emphasis',
  'done',
  'error',
  'divider',
  'on-action',
  'scrim',
] as const;

const VARIABLE_NAMES = COLOR_NAMES.map(name => `--color-${name}`);

const ColorContext = createContext<readonly unknown[]>([]);

/** Resolves the theme's variables once for a subtree, and not once for each icon in it. */
export function ColorProvider({ children }: PropsWithChildren): ReactNode {
  return <ColorContext value={useCSSVariable(VARIABLE_NAMES)}>{children}</ColorContext>;
}

/** For props that take a colour value and no class name. */
export function useColor(name: (typeof COLOR_NAMES)[number]): string {
  return String(use(ColorContext)[COLOR_NAMES.indexOf(name)]);
}

/** Gives its children the dark colours in both themes. */
export function DarkScope({ children }: PropsWithChildren): ReactNode {
  return (
    <ScopedTheme theme="dark">
      <ColorProvider>{children}</ColorProvider>
    </ScopedTheme>
  );
}
