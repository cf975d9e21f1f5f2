import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type PressTargetProps = PressableProps & { feedback?: 'scale' | 'opacity' };

/** The base of every control: a role, a pressed state and a disabled state. */
export function PressTarget({
  feedback = 'scale',
  className = '',
  ...props
}: PressTargetProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pressedClass =
    feedback === 'scale' && !isMotionReduced ? 'active:scale-96' : 'active:opacity-60';
  return (
    <Pressable
      role="button"
      className={`${props.disabled ? 'opacity-45' : pressedClass} ${className}`}
      {...props}
    />
  );
}
