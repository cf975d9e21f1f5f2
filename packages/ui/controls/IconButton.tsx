import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { PressTarget } from './PressTarget';
import { Icon, type IconSource } from '../content/Icon';

type IconButtonProps = Omit<PressableProps, 'children' | 'className'> & {
  label: string;
  icon: IconSource;
  variant?: ButtonVariant;
};

export function IconButton({
  label,
  icon,
  variant = 'onPage',
  ...props
}: IconButtonProps): ReactNode {
  const { surfaceClass, tone } = BUTTON_VARIANTS[variant];
  return (
    <PressTarget
      aria-label={label}
      className={`size-12 items-center justify-center rounded-full ${surfaceClass}`}
      {...props}
    >
      <Icon source={icon} tone={tone} />
    </PressTarget>
  );
}
