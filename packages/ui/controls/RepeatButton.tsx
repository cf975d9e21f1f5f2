import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { PressTarget } from './PressTarget';
import { Icon, type IconSource } from '../content/Icon';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

type RepeatButtonProps = { label: string; icon: IconSource; onActivate: () => void };

/** Activates once when pressed, and repeatedly while held. */
export function RepeatButton({ label, icon, onActivate }: RepeatButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatActivation = useEffectEvent(onActivate);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatActivation(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  function startRepeating(): void {
    onActivate();
    setIsHeld(true);
  }

  return (
    <PressTarget
      aria-label={label}
      feedback="opacity"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onActivate}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      hitSlop={4}
      className="w-10 items-center justify-center self-stretch rounded-full xs:w-12"
    >
      <Icon source={icon} />
    </PressTarget>
  );
}
