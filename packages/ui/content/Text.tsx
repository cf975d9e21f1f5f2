import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANT_CLASSES = {
  pageTitle: 'text-3xl font-extrabold tracking-tight',
  title: 'text-xl font-bold',
  heading: 'text-lg font-bold',
  strong: 'text-base font-bold',
  control: 'text-base font-semibold',
  body: 'text-base font-medium',
  smallControl: 'text-sm font-semibold',
  caption: 'text-sm font-medium',
  sectionLabel: 'text-xs font-bold uppercase tracking-widest',
  tag: 'text-xs font-bold',
  figure: 'text-2xl font-extrabold',
  largeFigure: 'text-4xl font-extrabold tracking-tight',
  hugeFigure: 'text-5xl font-extrabold tracking-tight',
} as const;

const TONE_CLASSES = {
  primary: 'text-primary',
  quiet: 'text-quiet',
  emphasis: 'text-emphasis',
  done: 'text-done',
  error: 'text-error',
  page: 'text-page',
  'on-action': 'text-on-action',
} as const;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

/** Text that is already large grows less, as in both systems' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  pageTitle: 1.3,
  title: 1.25,
  figure: 1.5,
  largeFigure: 1.2,
  hugeFigure: 1,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; isTabular?: boolean };

export function Text({
  variant = 'body',
  tone = 'primary',
  isTabular = false,
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`max-w-full ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={isTabular ? TABULAR_DIGITS : undefined}
      {...props}
    />
  );
}
