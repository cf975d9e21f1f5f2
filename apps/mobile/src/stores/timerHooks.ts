import {
  adjustTimer,
  finishTimer,
  IDLE_TIMER,
  pauseTimer,
  resetTimer,
  resumeTimer,
  startTimer,
  type TimerState,
} from '@/domain/timer';

import { useStores } from './StoresContext';
import { useScreenStore } from './useScreenStore';

type TimerActions = {
  startRest: (presetSec: number) => void;
  pauseRest: () => void;
  resumeRest: () => void;
  adjustRest: (deltaSec: number) => void;
  resetRest: () => void;
  finishRest: () => void;
  stopRest: () => void;
};

export function useTimerState(): TimerState {
  return useScreenStore(useStores().timerStore, timer => timer);
}

export function useTimerStatus(): TimerState['status'] {
  return useScreenStore(useStores().timerStore, timer => timer.status);
}

export function useTimerActions(): TimerActions {
  const { timerStore, services } = useStores();
  return {
    startRest(presetSec) {
      timerStore.setState(startTimer(presetSec, Date.now()));
      services.crashReports.leaveBreadcrumb({ type: 'timer started' });
    },
    pauseRest: () => timerStore.setState(timer => pauseTimer(timer, Date.now())),
    resumeRest: () => timerStore.setState(timer => resumeTimer(timer, Date.now())),
    adjustRest: deltaSec => timerStore.setState(timer => adjustTimer(timer, deltaSec, Date.now())),
    resetRest: () => timerStore.setState(timer => resetTimer(timer, Date.now())),
    finishRest: () => timerStore.setState(timer => finishTimer(timer, Date.now())),
    stopRest: () => timerStore.setState(IDLE_TIMER),
  };
}
