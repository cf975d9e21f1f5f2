import type { Timestamp } from './model';

export const TIMER_STATUSES = ['idle', 'running', 'paused', 'done'] as const;

export type TimerState = {
  status: (typeof TIMER_STATUSES)[number];
  /** When the rest ends, or ended. Null while idle or paused. */
  endsAt: Timestamp | null;
  /** Set only while paused. */
  pausedRemainingSec: number | null;
  /** The length at which the rest started, and to which a reset returns. */
  presetSec: number;
  /** `presetSec` plus all adjustments. */
  totalSec: number;
};

export const TIMER_ADJUSTMENT_SEC = 15;
const PREFERRED_PRESET_SEC = 90;
const DONE_TIMEOUT_MS = 60 * 60 * 1000;

export const IDLE_TIMER: TimerState = {
  status: 'idle',
  endsAt: null,
  pausedRemainingSec: null,
  presetSec: 0,
  totalSec: 0,
};

/** `lastChosenSec` if it is still a preset, else 90 s if that is one, else the first. */
export function selectTimerPreset(presetsSec: readonly number[], lastChosenSec?: number): number {
  if (lastChosenSec !== undefined && presetsSec.includes(lastChosenSec)) return lastChosenSec;
  if (presetsSec.includes(PREFERRED_PRESET_SEC)) return PREFERRED_PRESET_SEC;
  return presetsSec[0] ?? PREFERRED_PRESET_SEC;
}

/** Whole seconds, rounded up so that 0 shows only when the rest is over. */
export function getRemainingSec(timer: TimerState, now: Timestamp): number {
  if (timer.endsAt === null) return timer.pausedRemainingSec ?? 0;
  return Math.max(0, Math.ceil((timer.endsAt - now) / 1000));
}

export function startTimer(presetSec: number, now: Timestamp): TimerState {
  const endsAt = now + presetSec * 1000;
  return { status: 'running', endsAt, pausedRemainingSec: null, presetSec, totalSec: presetSec };
}

export function finishTimer(timer: TimerState, now: Timestamp): TimerState {
  const endsAt = Math.min(timer.endsAt ?? now, now);
  return { ...timer, status: 'done', endsAt, pausedRemainingSec: null };
}

/** True once "done" belongs to an earlier visit to the gym and is no longer worth showing. */
export function isTimerExpired(timer: TimerState, now: Timestamp): boolean {
  return timer.status === 'done' && now - (timer.endsAt ?? 0) > DONE_TIMEOUT_MS;
}

export function getRunningEndsAt(timer: TimerState): Timestamp | null {
  return timer.status === 'running' ? timer.endsAt : null;
}

function finishTimerIfElapsed(timer: TimerState, now: Timestamp): TimerState {
  return getRemainingSec(timer, now) > 0 ? timer : finishTimer(timer, now);
}

export function pauseTimer(timer: TimerState, now: Timestamp): TimerState {
  if (timer.status !== 'running') return timer;
  const pausedRemainingSec = getRemainingSec(timer, now);
  return finishTimerIfElapsed(
    { ...timer, status: 'paused', endsAt: null, pausedRemainingSec },
    now,
  );
}

export function resumeTimer(timer: TimerState, now: Timestamp): TimerState {
  if (timer.status !== 'paused') return timer;
  const endsAt = now + getRemainingSec(timer, now) * 1000;
  return { ...timer, status: 'running', endsAt, pausedRemainingSec: null };
}

/** Returns to the full preset. A paused timer stays paused. */
export function resetTimer(timer: TimerState, now: Timestamp): TimerState {
  if (timer.status === 'idle') return timer;
  const restartedTimer = startTimer(timer.presetSec, now);
  return timer.status === 'paused' ? pauseTimer(restartedTimer, now) : restartedTimer;
}

export function adjustTimer(timer: TimerState, deltaSec: number, now: Timestamp): TimerState {
  const totalSec = Math.max(0, timer.totalSec + deltaSec);
  if (timer.status === 'running' && timer.endsAt !== null) {
    const endsAt = timer.endsAt + deltaSec * 1000;
    return finishTimerIfElapsed({ ...timer, totalSec, endsAt }, now);
  }
  if (timer.pausedRemainingSec !== null) {
    const pausedRemainingSec = timer.pausedRemainingSec + deltaSec;
    return finishTimerIfElapsed({ ...timer, totalSec, pausedRemainingSec }, now);
  }
  return timer;
}
