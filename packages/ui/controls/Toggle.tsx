import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  // HeroUI's animated thumb position has no effect in a browser, so classes position it.
  return (
    <Switch
      aria-label={label}
      isSelected={isOn}
      onSelectedChange={onChange}
      hitSlop={8}
      isAnimatedStyleActive={false}
      className={`h-8 w-13 ${isOn ? 'bg-action' : 'bg-recess'}`}
    >
      <Switch.Thumb
        isAnimatedStyleActive={false}
        className={`size-6 ${isOn ? 'left-6 bg-on-action' : 'left-1 bg-quiet'}`}
      />
    </Switch>
  );
}
