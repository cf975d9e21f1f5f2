import type { Tone } from '../content/Text';

/** An `on…` variant is named after the surface that the button sits on. */
export const BUTTON_VARIANTS = {
  primary: { surfaceClass: 'bg-action', tone: 'on-action' },
  destructive: { surfaceClass: 'bg-destructive', tone: 'on-action' },
  onPage: { surfaceClass: 'bg-card', tone: 'primary' },
  onCard: { surfaceClass: 'bg-recess', tone: 'primary' },
  onPanel: { surfaceClass: 'bg-panel-control', tone: 'primary' },
  transparent: { surfaceClass: '', tone: 'primary' },
} satisfies Record<string, { surfaceClass: string; tone: Tone }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
