import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { PressTarget } from './PressTarget';
import { Caption } from '../content/Caption';
import { Icon, type IconSource } from '../content/Icon';
import { Text, type Tone } from '../content/Text';

type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  /** A second, smaller line. */
  caption?: string;
  icon?: IconSource;
  variant?: ButtonVariant;
  tone?: Tone;
  /** The size of a screen's main action. */
  isLarge?: boolean;
};

export function Button({
  label,
  caption,
  icon,
  variant = 'primary',
  tone,
  isLarge = false,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { surfaceClass, tone: variantTone } = BUTTON_VARIANTS[variant];
  const contentTone = tone ?? variantTone;
  return (
    <PressTarget
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-panel px-4 py-1 ${isLarge ? 'min-h-14' : 'min-h-12'} ${surfaceClass} ${className}`}
      {...props}
    >
      {icon && <Icon source={icon} tone={contentTone} size={isLarge ? 'regular' : 'small'} />}
      <View className="shrink">
        <Text
          variant={isLarge ? 'heading' : 'strong'}
          tone={contentTone}
          className={caption ? '' : 'text-center'}
        >
          {label}
        </Text>
        {caption ? <Caption numberOfLines={1}>{caption}</Caption> : null}
      </View>
    </PressTarget>
  );
}
