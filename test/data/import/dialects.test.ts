import { findWorkout } from '@/domain/diary/queries';

import { getLinesByReason, importText, listLogs, readFixture } from './importHelpers';

const DIALECTS = [
  {
    name: 'strong-ios-units',
    source: 'strong',
    logs: ['Squat (Barbell): 225 lb x 5', 'Running: 1200 s 2 mi'],
  },
  {
    name: 'strong-ios',
    source: 'strong',
    questions: ['weightUnit', 'distanceUnit'],
    logs: [
      'Squat (Barbell): 60 kg x 8 warm-up',
      'Squat (Barbell): 100 kg x 5 @9.5',
      'Running: 1200 s 3 km',
    ],
    skipped: { notASet: [4] },
    note: 'Slept well\nBusy gym\nSquat (Barbell): Belt on',
  },
  {
    name: 'strong-german',
    source: 'strong',
    questions: ['weightUnit'],
    logs: ['Kniebeuge: 100 kg x 5'],
    skipped: { notASet: [3] },
  },
  {
    name: 'strong-french',
    source: 'strong',
    questions: ['weightUnit'],
    logs: ['Fentes: 30 kg x 12'],
  },
  {
    name: 'strong-chinese',
    source: 'strong',
    questions: ['weightUnit'],
    logs: ['深蹲: 100 kg x 5'],
  },
  {
    name: 'strong-unknown-language',
    source: 'strong',
    questions: ['weightUnit'],
    logs: ['Kyykky: 100 kg x 5'],
    skipped: { notASet: [3] },
  },
  {
    name: 'strong-android-old',
    source: 'strong',
    logs: ['Curl: 12.5 kg x 10', 'Curl: 30 lb x 8', 'Running: 900 s 1.5 mi'],
  },
  {
    name: 'strong-android',
    source: 'strong',
    logs: ['Curl: 30 lb x 10 warm-up', 'Running: 900 s 2.5 km'],
    skipped: { notASet: [2, 4] },
    note: 'Curl: Slow negatives',
  },
  {
    name: 'hevy',
    source: 'hevy',
    logs: [
      'Treadmill: 900 s 2.125 km',
      'Curl: 15 lb x 15 warm-up',
      'Curl: 25 lb x 12 @8',
      'Dip (Assisted): 40 lb x 8 assisted',
    ],
  },
  {
    name: 'fitnotes-android',
    source: 'fitNotes',
    logs: [
      'Curl, seated, strict: 15 kg x 10',
      'Block Pull 2": 140 kg x 3',
      '"Zombie" Squat: 40 kg x 6',
      'Rower: 125 s 0.5 km',
    ],
    note: 'Rower: Easy, steady',
  },
  {
    name: 'fitnotes-unit-column',
    source: 'fitNotes',
    logs: ['Curl: 35 lb x 10', 'Curl: 15 kg x 10'],
  },
  {
    name: 'fitnotes-two-weights',
    source: 'fitNotes',
    logs: ['Squat: 100 kg x 5', 'Squat: 135 lb x 5', 'Squat: 95 lb x 5'],
  },
  {
    name: 'fitnotes-ios',
    source: 'fitNotes',
    questions: ['weightUnit'],
    logs: [
      'Press (Dumbbell): 12.5 kg x 10 warm-up',
      'Press (Barbell): 90 kg x 2 @10',
      'Plank: 70 s',
    ],
    skipped: { notPerformed: [4] },
  },
  {
    name: 'fitnotes-ios-old',
    source: 'fitNotes',
    questions: ['weightUnit'],
    logs: ['Cable Row: 50 kg x 10'],
  },
  {
    name: 'fitbod',
    source: 'fitbod',
    logs: ['Curl: 25 lb x 12 warm-up', 'Hiking: 600 s 0.812 km'],
    adjusted: { durationRounded: [4], distanceRounded: [4] },
  },
  {
    name: 'liftosaur',
    source: 'liftosaur',
    logs: ['Squat: 45 lb x 5 warm-up', 'Squat: 100 kg x 4 @9'],
    skipped: { notPerformed: [4] },
  },
  { name: 'liftlog', source: 'liftLog', logs: ['Squat: 100 kg x 4'] },
  {
    name: 'stronglifts',
    source: 'strongLifts',
    logs: ['Squat: 185 lb x 5', 'Squat: 190 lb x 4', 'Plank: 45 s', 'Plank: 40 s'],
    skipped: { notPerformed: [2] },
    note: 'Hot day',
  },
  {
    name: 'sheet',
    source: 'spreadsheet',
    questions: ['weightUnit'],
    logs: ['ohp: 40 kg x 5', 'ohp: 40 kg x 5', 'dips: 0 kg x 12 @8', 'dips: 0 kg x 10'],
    adjusted: { filledDown: [4] },
    note: 'dips: easy, add weight',
  },
];

describe.each(DIALECTS)('$name', dialect => {
  const { name, source, logs, questions = [], skipped = {}, adjusted = {}, note = null } = dialect;
  const text = readFixture(name);

  test('is recognized, with its open questions', async () => {
    expect((await importText(text)).parsedExport).toMatchObject({ source, questions });
  });

  test('gives its sets and cardio logs', async () => {
    expect(listLogs((await importText(text)).diary)).toEqual(logs);
  });

  test('gives one workout with its notes', async () => {
    const { diary } = await importText(text);
    expect(diary.workoutDates.map(date => findWorkout(diary, date).note)).toEqual([note]);
  });

  test('reports the lines that it skips or adjusts', async () => {
    const { plan } = await importText(text);
    expect(getLinesByReason(plan.skipped)).toEqual(skipped);
    expect(getLinesByReason(plan.adjusted)).toEqual(adjusted);
  });

  test('adds nothing the second time', async () => {
    const { builder } = await importText(text);
    expect((await importText(text, { builder })).change).toEqual([]);
  });
});
