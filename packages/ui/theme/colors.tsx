import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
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

type ColorValues = readonly unknown[];

const ColorContext = createContext<ColorValues>([]);
const DarkColorContext = createContext<ColorValues>([]);

function ColorReader({ onRead }: { onRead: (colors: ColorValues) => void }): null {
  const colors = useCSSVariable(VARIABLE_NAMES);
  useLayoutEffect(() => onRead(colors), [colors, onRead]);
  return null;
}

/** Resolves the current and the dark theme's variables once, and not for each icon and panel. */
export function ColorProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useCSSVariable(VARIABLE_NAMES);
  const [darkColors, setDarkColors] = useState<ColorValues>();
  return (
    <ColorContext value={colors}>
      <ScopedTheme theme="dark">
        <ColorReader onRead={setDarkColors} />
      </ScopedTheme>
      {darkColors && <DarkColorContext value={darkColors}>{children}</DarkColorContext>}
    </ColorContext>
  );
}

/** For props that take a colour value and no class name. */
export function useColor(name: (typeof COLOR_NAMES)[number]): string {
  return String(use(ColorContext)[COLOR_NAMES.indexOf(name)]);
}

/** Gives its children the dark colours in both themes. */
export function DarkScope({ children }: PropsWithChildren): ReactNode {
  return (
    <ScopedTheme theme="dark">
      <ColorContext value={use(DarkColorContext)}>{children}</ColorContext>
    </ScopedTheme>
  );
}
