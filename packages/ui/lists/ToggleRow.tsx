import { Switch } from 'heroui-native/switch';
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

/**
 * The whole row is the switch. HeroUI's only draws the state, because it always reports an English
 * "on" or "off". Classes position its thumb, because its animation has no effect in a browser.
 */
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
        <View aria-hidden className="pointer-events-none">
          <Switch
            tabIndex={-1}
            isSelected={isOn}
            isAnimatedStyleActive={false}
            className={`h-8 w-13 ${isOn ? 'bg-action' : 'bg-recess'}`}
          >
            <Switch.Thumb
              isAnimatedStyleActive={false}
              className={`size-6 ${isOn ? 'left-6 bg-on-action' : 'left-1 bg-quiet'}`}
            />
          </Switch>
        </View>
      </Row>
    </PressTarget>
  );
}
