import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { PressTarget } from './PressTarget';
import { Caption } from '../content/Caption';
import { Icon, type IconSource } from '../content/Icon';

type QuietButtonProps = Omit<PressableProps, 'children' | 'className'> & {
  label: string;
  icon: IconSource;
  isIconTrailing?: boolean;
};

/** A caption that can be pressed, for optional actions that must not compete for attention. */
export function QuietButton({
  label,
  icon,
  isIconTrailing,
  ...props
}: QuietButtonProps): ReactNode {
  return (
    <PressTarget
      feedback="opacity"
      hitSlop={4}
      className={`min-h-10 max-w-full items-center gap-2 px-1 ${isIconTrailing ? 'flex-row-reverse' : 'flex-row'}`}
      {...props}
    >
      <Icon source={icon} tone="quiet" size="small" />
      <Caption className="shrink" numberOfLines={6}>
        {label}
      </Caption>
    </PressTarget>
  );
}
