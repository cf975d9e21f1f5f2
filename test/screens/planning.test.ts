import { screen } from '@testing-library/react-native';

import { deleteExercises } from '@/domain/edits/exercises';
import { saveWorkoutAsRoutine } from '@/domain/edits/routines';

import { launchApp, restartApp, suspendUntil } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import {
  describeButton,
  describeLogRows,
  getFieldError,
  getHeading,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows, readStoredWorkoutDates } from '../support/storedData';
import {
  getButton,
  launchDrawerItem,
  listTexts,
  logSet,
  pressButton,
  pressLogRow,
  saveField,
  saveName,
  toggleSwitch,
} from '../support/userActions';

const LOGGED_ROW = '100 kg × 5 | 1RM 116.7 kg';
const PLANNED_ROW = '100 kg × 5 | Planned';

async function launchWithCopy(builder = createSquatDiary()) {
  const services = await launchApp(builder);
  await pressButton('Copy previous workout');
  return services;
}

/** Chest on 1 and 4 January, and legs yesterday. */
function createSplitDiary() {
  return createSquatDiary()
    .logSets('2027-01-01', 'Bench Press', [createSet(75, 5)])
    .logSets('2027-01-01', 'Dip', [createSet(0, 10)])
    .logSets('2027-01-04', 'Bench Press', [createSet(80, 5)]);
}

function listExerciseNames() {
  return listTexts(/^(Bench Press|Dip|Squat)$/);
}

describe('Copy previous workout', () => {
  test('it is disabled without an earlier workout', async () => {
    await launchApp(createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]));

    expect(getButton('Copy previous workout')).toBeDisabled();
  });

  test('it names and copies the latest earlier day', async () => {
    await launchWithCopy(createSplitDiary());

    expect(describeButton('Copy previous workout')).toContain('Wed 6 Jan');
    expect(listExerciseNames()).toEqual(['Squat']);
  });

  test('planned sets count nowhere', async () => {
    const services = await launchWithCopy();

    expect(describeButton('Squat')).toContain('Planned');
    expect(listLabels(/^(Legs|Volume), /)).toEqual(['Legs, 1 day']);
    expect(getButton('Share')).toBeDisabled();
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY]);
  });

  test('"Add set" logs each planned set in turn, with its own unit', async () => {
    const sets = [createSet(150, 6, { unit: 'lb' }), createSet(100, 5), createSet(100, 5)];
    await launchWithCopy(createGymDiary().logSets(YESTERDAY, 'Squat', sets));
    await pressButton('Squat', 'Add set', 'Add set');

    expect(describeLogRows()).toEqual(['150 lb × 6 | 1RM 180 lb', LOGGED_ROW, PLANNED_ROW]);
  });

  test('"Log all" logs every planned set and cardio log', async () => {
    await launchWithCopy(createSquatDiary().logCardio(YESTERDAY, 'Running'));
    await pressButton('Log all');

    expect(listLabels(/^(Sets|Cardio), \d/)).toEqual(['Sets, 3', 'Cardio, 10:00']);
    expect(listTexts(/^(Planned|Log all)$/)).toEqual([]);
  });

  test('Undo after "Log all" makes the sets planned again', async () => {
    const services = await launchWithCopy();
    await pressButton('Log all', 'Undo', 'Squat');

    expect(describeLogRows()).toEqual([PLANNED_ROW, PLANNED_ROW, PLANNED_ROW]);
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY]);
  });

  test('a planned set can be removed', async () => {
    await launchWithCopy();
    await pressButton('Squat');
    await pressLogRow(2);
    await pressButton('Delete');

    expect(describeLogRows()).toEqual([PLANNED_ROW, PLANNED_ROW]);
  });

  test('undoing the copy ends the edit of a planned set', async () => {
    await launchWithCopy();
    await pressButton('Squat');
    await pressLogRow(0);
    await pressButton('Undo');

    expect(describeLogRows()).toEqual([]);
    expect(listTexts(/^(Add set|Save|Delete)$/)).toEqual(['Add set']);
  });

  test('logged, edited and untouched planned sets survive a kill', async () => {
    const services = await launchWithCopy();
    await pressButton('Squat', 'Add set');
    await pressLogRow(1);
    await saveField('Weight', '102.5');
    await restartApp(services);
    await pressButton('Squat');

    expect(describeLogRows()).toEqual([LOGGED_ROW, '102.5 kg × 5 | Planned', PLANNED_ROW]);
  });

  test('a logged set is not planned again if the write of the drafts was lost', async () => {
    const services = await launchWithCopy();
    services.storage.shouldFailWrite = key => key === 'drafts';
    await pressButton('Squat', 'Add set');
    await restartApp(services);
    await pressButton('Squat');

    expect(describeLogRows()).toEqual([LOGGED_ROW, PLANNED_ROW, PLANNED_ROW]);
  });

  test('copying twice adds nothing twice and overwrites nothing logged', async () => {
    await launchWithCopy();
    await pressButton('Squat');
    await logSet('90', '5');
    await pressButton('Back', 'Copy previous workout', 'Squat');

    expect(describeLogRows()).toEqual(['90 kg × 5 | 1RM 105 kg', PLANNED_ROW, PLANNED_ROW]);
  });

  test('copying after "Log all" plans nothing', async () => {
    await launchWithCopy();
    await pressButton('Log all', 'Copy previous workout', 'Squat');

    expect(describeLogRows()).toEqual([LOGGED_ROW, LOGGED_ROW, LOGGED_ROW]);
    expect(screen.getByText('Everything is already logged or planned.')).toBeOnTheScreen();
  });

  test('a deleted exercise is skipped with a notice', async () => {
    const builder = createSquatDiary().logSets(YESTERDAY, 'Dip', [createSet(0, 10)]);
    builder.applyEdit(context => deleteExercises(context, [builder.getExercise('Dip')]));
    await launchWithCopy(builder);

    expect(
      screen.getByText('1 exercise planned. Skipped a deleted exercise: Dip'),
    ).toBeOnTheScreen();
    expect(listExerciseNames()).toEqual(['Squat']);
  });
});

test('a plan that is not begun stays in its open logger past midnight', async () => {
  await launchWithCopy();
  await pressButton('Squat');
  await suspendUntil('2027-01-08T00:05:00');

  expect(screen.getAllByText('Planned')).toHaveLength(3);
});

test('a run of bodyweight sets names the bodyweight once', async () => {
  const sets = [createSet(0, 12), createSet(0, 10, { assisted: true }), createSet(5, 6)];
  await launchWithCopy(createGymDiary().logSets(YESTERDAY, 'Dip', sets));

  expect(screen.getByText('Bodyweight × 12 · 10 A · 5 kg × 6')).toBeOnTheScreen();
});

describe('planned sets left from an earlier day', () => {
  test.each([
    ['Log on 7 Jan', [YESTERDAY, TODAY]],
    ['Discard', [YESTERDAY]],
  ])('"%s" resolves them', async (buttonName, expectedDates) => {
    const services = await launchWithCopy();
    await suspendUntil('2027-01-09T10:00:00');
    expect(listTexts(/left from/)).toEqual(['3 planned sets left from 7 Jan']);

    await pressButton(buttonName);
    expect(listTexts(/left from/)).toEqual([]);
    expect(readStoredWorkoutDates(services)).toEqual(expectedDates);
  });
});

describe('Repeat', () => {
  test('it lists distinct workouts by body part, the most overdue first', async () => {
    await launchApp(createSplitDiary());
    await pressButton('Repeat…');

    expect(listTexts(/^(Chest|Legs)$/)).toEqual(['Chest', 'Legs']);
  });

  test('it plans the chosen workout on Today', async () => {
    await launchApp(createSplitDiary());
    await pressButton('Repeat…', 'Chest');

    expect(describeButton('Bench Press')).toBe('Bench Press | 80 × 5 kg | Planned');
  });

  test('"Repeat today" plans any workout from History', async () => {
    await launchDrawerItem('History', createSplitDiary());
    await pressButton('Friday 1 January, training day', 'Repeat today');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(describeButton('Bench Press')).toBe('Bench Press | 75 × 5 kg | Planned');
  });
});

describe('routines', () => {
  async function launchRoutineList() {
    const services = await launchApp(
      createSplitDiary().applyEdit(context => saveWorkoutAsRoutine(context, '2027-01-01', 'Push')),
    );
    await pressButton('Repeat…');
    return services;
  }

  test('a workout can be saved under a name', async () => {
    await launchRoutineList();
    await pressButton('More: Legs', 'Save as routine');
    await saveName('Leg day');

    expect(describeButton('Leg day')).toBe('Leg day | Squat');
  });

  test('a duplicate name is refused', async () => {
    const services = await launchRoutineList();
    await pressButton('More: Legs', 'Save as routine');
    await saveName('push');

    expect(getFieldError('Name')).toMatch(/“Push” already exists/);
    expect(readStoredRows(services).routines).toHaveLength(1);
  });

  test('each exercise is planned with the sets of its latest session', async () => {
    await launchRoutineList();
    await pressButton('Push');

    expect(listTexts(/×/)).toEqual(['80 × 5 kg', 'Bodyweight × 10']);
  });

  test('exercises can be added, reordered and removed', async () => {
    await launchRoutineList();
    await pressButton('Edit Push', 'Add exercise', 'Legs', 'Squat');
    await pressButton('More: Squat', 'Move up', 'More: Bench Press', 'Remove');
    await pressButton('Back', 'Push');

    expect(listExerciseNames()).toEqual(['Squat', 'Dip']);
  });

  test('a routine can be renamed', async () => {
    const services = await launchRoutineList();
    await pressButton('Edit Push', 'More: Push', 'Rename');
    await saveName('Upper');

    expect(readStoredRows(services).routines).toMatchObject([{ name: 'Upper' }]);
  });

  test('Undo restores a deleted routine', async () => {
    const services = await launchRoutineList();
    await pressButton('Edit Push', 'More: Push', 'Delete');
    expect(readStoredRows(services).routines).toEqual([]);

    await pressButton('Undo');
    expect(describeButton('Push')).toBe('Push | Bench Press · Dip');
  });
});

test('an extra warm-up leaves the planned sets as they are', async () => {
  await launchWithCopy();
  await pressButton('Squat', 'Warm-up, RPE');
  await toggleSwitch('Warm-up');
  await pressButton('Add set');

  expect(screen.getAllByText('Planned')).toHaveLength(3);
});
