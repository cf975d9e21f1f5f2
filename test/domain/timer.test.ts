import {
  adjustTimer,
  finishTimer,
  getRemainingSec,
  getRunningEndsAt,
  IDLE_TIMER,
  isTimerExpired,
  pauseTimer,
  resetTimer,
  resumeTimer,
  selectTimerPreset,
  startTimer,
} from '@/domain/timer';

const runningTimer = startTimer(90, 0);
const pausedTimer = pauseTimer(runningTimer, 80_000);
const doneTimer = finishTimer(runningTimer, 195_000);

test.each([
  [[60, 90, 120], 120, 120],
  [[60, 90, 120], 45, 90],
  [[60, 120], undefined, 60],
])('presets %j with last choice %p start at %d s', (presetsSec, lastChosenSec, expected) => {
  expect(selectTimerPreset(presetsSec, lastChosenSec)).toBe(expected);
});

test('the countdown shows 0 only when the rest is over', () => {
  const remainingSec = [0, 1, 89_999, 90_000, 195_000].map(now =>
    getRemainingSec(runningTimer, now),
  );
  expect(remainingSec).toEqual([90, 90, 1, 0, 0]);
});

test('a 90 s rest started at 40 s and extended by 15 s ends at 145 s', () => {
  expect(getRunningEndsAt(adjustTimer(startTimer(90, 40_000), 15, 41_000))).toBe(145_000);
});

test('only a running timer has a time to alert at', () => {
  expect([IDLE_TIMER, pausedTimer, doneTimer].map(getRunningEndsAt)).toEqual([null, null, null]);
});

test('a paused timer resumes with the time that it had left', () => {
  expect(getRunningEndsAt(resumeTimer(pausedTimer, 500_000))).toBe(510_000);
});

test('a paused timer stays paused when it is adjusted', () => {
  expect(adjustTimer(pausedTimer, 15, 500_000)).toMatchObject({
    status: 'paused',
    pausedRemainingSec: 25,
  });
});

test.each([runningTimer, pausedTimer])(
  'subtracting more than is left ends a $status timer',
  timer => {
    expect(adjustTimer(timer, -15, 80_000)).toMatchObject({
      status: 'done',
      pausedRemainingSec: null,
    });
  },
);

test('pausing after zero ends the timer', () => {
  expect(pauseTimer(runningTimer, 91_000).status).toBe('done');
});

test('a reset discards adjustments', () => {
  expect(resetTimer(adjustTimer(runningTimer, 15, 0), 30_000)).toEqual(startTimer(90, 30_000));
});

test('a paused timer stays paused when it is reset', () => {
  expect(resetTimer(pausedTimer, 85_000)).toMatchObject({
    status: 'paused',
    pausedRemainingSec: 90,
  });
});

test('no control changes an idle timer', () => {
  const timers = [pauseTimer, resumeTimer, resetTimer].map(control => control(IDLE_TIMER, 1000));
  expect([...timers, adjustTimer(IDLE_TIMER, 15, 1000)]).toEqual(Array(4).fill(IDLE_TIMER));
});

test('"done" expires an hour after zero, not after the return to the app', () => {
  expect(isTimerExpired(doneTimer, 90_000 + 3_600_000)).toBe(false);
  expect(isTimerExpired(doneTimer, 90_001 + 3_600_000)).toBe(true);
});
