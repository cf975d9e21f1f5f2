import { calculateOneRepMax, calculateRepMax } from '@/domain/maxima';
import { roundToTenth } from '@/domain/rounding';
import { isBodyweightOnly, measureSession } from '@/domain/sessionMetrics';
import { sumCardioLogs } from '@/domain/totals';

import { createSet } from '../support/DiaryBuilder';

function measureSets(sets, unit = 'kg') {
  const figures = ['oneRepMax', 'weight', 'volume', 'reps'].map(metric => {
    const measurement = measureSession({ sets, cardioLogs: [] }, metric, unit);
    return [metric, measurement && roundToTenth(measurement.value)];
  });
  return Object.fromEntries(figures);
}

test.each([
  [80, 5, 93.3, 400],
  [82.5, 5, 96.3, 412.5],
  [62.25, 8, 78.9, 498],
  [100, 1, 100, 100],
  [100, 10, 133.3, 1000],
  [100, 30, 200, 3000],
  [100, 31, null, 3100],
])('%d kg × %d has 1RM %p and volume %d', (weight, reps, oneRepMax, volume) => {
  expect(measureSets([createSet(weight, reps)])).toMatchObject({ oneRepMax, volume });
});

test('100 kg × 10 predicts a 5RM of 114.3', () => {
  expect(roundToTenth(calculateRepMax(calculateOneRepMax(100, 10), 5))).toBe(114.3);
});

test('100 lb is a top weight of 45.4 kg', () => {
  expect(measureSets([createSet(100, 1, { unit: 'lb' })]).weight).toBe(45.4);
});

test('figures in another unit are rounded once, at the end', () => {
  expect(measureSets([createSet(100, 5)], 'lb')).toEqual({
    weight: 220.5,
    oneRepMax: 257.2,
    volume: 1102.3,
    reps: 5,
  });
});

test('an assisted set counts only in volume', () => {
  const sets = [createSet(60, 10, { assisted: true }), createSet(50, 10)];
  expect(measureSets(sets)).toEqual({ oneRepMax: 66.7, weight: 50, volume: 1100, reps: 10 });
});

test('a session of assisted sets has no figure but volume', () => {
  const sets = [createSet(60, 10, { assisted: true })];
  expect(measureSets(sets)).toEqual({ oneRepMax: null, weight: null, volume: 600, reps: null });
});

test('a warm-up counts like any set', () => {
  expect(measureSets([createSet(60, 10, { warmUp: true })])).toEqual(
    measureSets([createSet(60, 10)]),
  );
});

test('a bodyweight set has reps and no 1RM', () => {
  expect(measureSets([createSet(0, 12)])).toMatchObject({ reps: 12, oneRepMax: null });
});

test('an exercise is bodyweight-only until it has a weighted set', () => {
  const sessions = [{ sets: [createSet(0, 12)] }];
  expect(isBodyweightOnly(sessions)).toBe(true);
  expect(isBodyweightOnly([...sessions, { sets: [createSet(5, 8)] }])).toBe(false);
});

describe('cardio', () => {
  const run = { durationSec: 1500, distance: 5, distanceUnit: 'km', calories: 300 };
  const walk = { durationSec: 600, distance: null, distanceUnit: null, calories: null };

  test('a missing figure is null, not zero', () => {
    expect(sumCardioLogs([walk], 'km')).toMatchObject({
      distance: null,
      calories: null,
      paceSec: null,
    });
  });

  test('pace covers only the logs that have a distance', () => {
    expect(sumCardioLogs([run, walk, run], 'km')).toMatchObject({
      durationSec: 3600,
      distance: 10,
      calories: 600,
      paceSec: 300,
    });
  });

  test('distance is in miles when the default unit is lb', () => {
    const { value } = measureSession({ sets: [], cardioLogs: [run] }, 'distance', 'lb');
    expect(value).toBeCloseTo(3.10686, 5);
  });
});
