import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from './Text';
import { useColor } from '../theme/colors';

const SIZES = { tiny: 14, small: 18, regular: 22 } as const;

export type IconSource = LucideIcon;
type IconProps = { source: IconSource; tone?: Tone; size?: keyof typeof SIZES };

/** Decorative: the control around it carries the accessible name. */
export function Icon({ source: Source, tone = 'primary', size = 'regular' }: IconProps): ReactNode {
  return <Source aria-hidden color={useColor(tone)} size={SIZES[size]} style={{ flexShrink: 0 }} />;
}
