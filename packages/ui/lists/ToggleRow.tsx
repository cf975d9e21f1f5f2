import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import type { IconSource } from '../content/Icon';
import { PressTarget } from '../controls/PressTarget';

type ToggleRowProps = {
  label: string;
  icon: IconSource;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. */
export function ToggleRow({ label, icon, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <PressTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      feedback="opacity"
      onPress={() => onChange(!isOn)}
    >
      <Row title={label} icon={icon}>
        <View className={`w-13 rounded-full p-1 ${isOn ? 'items-end bg-action' : 'bg-recess'}`}>
          <View className={`size-6 rounded-full ${isOn ? 'bg-on-action' : 'bg-quiet'}`} />
        </View>
      </Row>
    </PressTarget>
  );
}
