import { listVisibleRows } from '@/domain/diary/visibleRows';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { IDLE_TIMER } from '@/domain/timer';

import { createFrozenStorage, createStorageFromEnvelopes } from './frozenStore';
import { openApp } from './storageHelpers';
import { VERSION_1_ROWS, VERSION_1_SETTINGS } from './version1Contents';

describe('the frozen version 1 store', () => {
  test('opens with its pending rows and tombstones applied', () => {
    const { database } = openApp(createFrozenStorage());
    expect(database.isDamaged).toBe(false);
    expect(listVisibleRows(database.getDiary())).toEqual(VERSION_1_ROWS);
  });

  test('opens with its settings, drafts, timer and install state', () => {
    expect(openApp(createFrozenStorage()).database.initialValues).toMatchObject({
      settings: VERSION_1_SETTINGS,
      drafts: [
        {
          date: '2027-01-06',
          exerciseId: 'squat',
          order: 0,
          sets: [
            { id: 'set-5', weight: 135, unit: 'lb', reps: 3, assisted: true, warmUp: true, rpe: 6 },
          ],
          cardioLogs: [],
        },
        {
          date: '2027-01-06',
          exerciseId: 'running',
          order: 1,
          sets: [],
          cardioLogs: [
            { id: 'log-3', durationSec: 600, distance: 2, distanceUnit: 'km', calories: 110 },
          ],
        },
      ],
      timer: {
        status: 'running',
        endsAt: 1799261165000,
        pausedRemainingSec: null,
        presetSec: 150,
        totalSec: 165,
      },
      installState: {
        hasShownNotificationHint: true,
        hasShownExactAlarmHint: true,
        lastExportedAt: 1799100000000,
      },
    });
  });

  test('holds the same rows after a fold', () => {
    const storage = createFrozenStorage();
    openApp(storage).database.foldPending();
    expect(listVisibleRows(openApp(storage).getDiary())).toEqual(VERSION_1_ROWS);
  });
});

test('a version 1 store without any optional field or collection opens whole', () => {
  const bodyParts = [{ id: 'legs', name: 'Legs', sortOrder: 0, createdAt: 1, deletedAt: null }];
  const exercises = [
    {
      id: 'squat',
      bodyPartId: 'legs',
      name: 'Squat',
      type: 'strength',
      createdAt: 2,
      deletedAt: null,
    },
  ];
  const workouts = [{ id: 'monday', date: '2027-01-04', note: null, createdAt: 3, updatedAt: 3 }];
  const { database } = openApp(
    createStorageFromEnvelopes({
      bodyParts: { version: 1, data: bodyParts },
      exercises: { version: 1, data: exercises },
      workouts: { version: 1, data: workouts },
      entries: { version: 1, data: [['monday', [['entry', 0, 'squat']]]] },
      sets: { version: 1, data: [['entry', [['set', 0, 80, 5, 0]]]] },
    }),
  );

  expect(database).toMatchObject({
    isDamaged: false,
    initialValues: { settings: DEFAULT_SETTINGS, drafts: [], timer: IDLE_TIMER },
  });
  expect(listVisibleRows(database.getDiary())).toEqual({
    bodyParts,
    exercises,
    workouts,
    entries: [{ id: 'entry', workoutId: 'monday', exerciseId: 'squat', order: 0 }],
    sets: [
      { id: 'set', entryId: 'entry', order: 0, weight: 80, unit: 'kg', reps: 5, assisted: false },
    ],
    cardioLogs: [],
    routines: [],
    bodyWeights: [],
  });
});
