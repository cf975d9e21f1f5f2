import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { NumberInput, type NumberInputProps } from './NumberInput';
import { RepeatButton } from '../controls/RepeatButton';

type SpinButtonProps = Omit<NumberInputProps, 'leading' | 'trailing'> & {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
};

export function SpinButton({
  decreaseLabel,
  increaseLabel,
  onStep,
  ...props
}: SpinButtonProps): ReactNode {
  return (
    <NumberInput
      leading={<RepeatButton label={decreaseLabel} icon={Minus} onActivate={() => onStep(-1)} />}
      trailing={<RepeatButton label={increaseLabel} icon={Plus} onActivate={() => onStep(1)} />}
      {...props}
    />
  );
}
