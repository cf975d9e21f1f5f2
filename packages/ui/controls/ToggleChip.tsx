import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { PressTarget } from './PressTarget';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

type ToggleChipProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  className?: string;
};

export function ToggleChip({ label, isOn, onChange, className = '' }: ToggleChipProps): ReactNode {
  const tone = isOn ? 'emphasis' : 'primary';
  return (
    <PressTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`min-h-12 flex-row items-center justify-center gap-1 rounded-full border px-1 ${isOn ? 'border-line bg-emphasis-wash' : 'border-divider'} ${className}`}
    >
      <Icon source={isOn ? CircleCheck : Circle} size="small" tone={tone} />
      <Text variant="smallControl" tone={tone}>
        {label}
      </Text>
    </PressTarget>
  );
}
