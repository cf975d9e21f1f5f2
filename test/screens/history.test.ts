import { screen } from '@testing-library/react-native';

import { setWorkoutNote } from '@/domain/edits/workouts';

import { createServices, renderApp, suspendUntil } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import {
  describeButton,
  describeElement,
  describeLogRows,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows, readStoredWorkoutDates } from '../support/storedData';
import {
  getButton,
  launchDrawerItem,
  launchLogger,
  listTexts,
  openDrawerItem,
  openLogger,
  pressButton,
  saveField,
} from '../support/userActions';

const MONDAY = '2027-01-04';

function createTwoWorkoutDiary() {
  return createGymDiary()
    .logSets(MONDAY, 'Squat', [createSet(90, 5)])
    .logSets(YESTERDAY, 'Squat', [createSet(60, 10, { warmUp: true }), createSet(80, 3)])
    .logCardio(YESTERDAY, 'Running')
    .applyEdit(context => setWorkoutNote(context, YESTERDAY, 'Sore knee'));
}

function launchHistory() {
  return launchDrawerItem('History', createTwoWorkoutDiary());
}

function listTrainingDays() {
  return listLabels(/, training day$/).map(label => label.replace(', training day', ''));
}

describe('calendar', () => {
  test('only training days have a dot', async () => {
    await launchHistory();

    expect(listTrainingDays()).toEqual(['Monday 4 January', 'Wednesday 6 January']);
  });

  test('pressing a day lists its workout', async () => {
    await launchHistory();
    await pressButton('Monday 4 January, training day');

    expect(describeButton('Squat')).toBe('Squat | 90 × 5 kg');
    expect(screen.getByText('1 set · 450 kg')).toBeOnTheScreen();
  });

  test('future days and months cannot be selected', async () => {
    await launchHistory();
    expect(getButton('Thursday 7 January')).toBeEnabled();
    expect(getButton('Friday 8 January')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();

    await pressButton('January 2027');
    expect(getButton(/^February/)).toBeDisabled();
    expect(getButton('Next year')).toBeDisabled();
  });

  test('a workout dated tomorrow can be selected', async () => {
    await launchDrawerItem('History', createGymDiary().logCardio('2027-01-08', 'Running'));

    expect(getButton('Friday 8 January, training day')).toBeEnabled();
  });

  test('the month chooser reaches a month years back', async () => {
    await launchDrawerItem('History', createSquatDiary().logCardio('2025-03-14', 'Running'));
    await pressButton('January 2027', 'Previous year', 'Previous year', /^March/);

    expect(describeButton('Running')).toBe('Running | 10:00');
  });

  test.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
  ])('with first weekday %i the week reads %s', async (firstWeekday, expectedInitials) => {
    const services = createServices();
    services.system.getLocale = () => ({ languageTags: ['en-US'], firstWeekday });
    await renderApp(services);
    await openDrawerItem('History');
    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

    expect(initials.map(describeElement).join('')).toBe(expectedInitials);
  });
});

describe('past workouts', () => {
  test('an empty past day can get a workout', async () => {
    const services = await launchDrawerItem('History');
    await pressButton('Saturday 2 January', 'Add a workout');
    await openLogger('Dip');
    await suspendUntil(`${TODAY}T18:05:00`);
    await pressButton('Add set', 'Back', 'Back');

    expect(listTrainingDays()).toEqual(['Saturday 2 January']);
    expect(readStoredWorkoutDates(services)).toEqual(['2027-01-02']);
  });

  test('a change in the editor shows on return', async () => {
    await launchHistory();
    await pressButton('Edit', 'Squat', '80 kg × 3');
    await saveField('Reps', '4');
    await pressButton('Back', 'Back');

    expect(describeButton('Squat')).toBe('Squat | 60 × 10 · 80 × 4 kg');
  });

  test('the note is edited in the editor', async () => {
    await launchHistory();
    await pressButton('Edit', 'Sore knee');
    await saveField('Note', 'Knee is fine');
    await pressButton('Back');

    expect(listTexts(/knee/i)).toEqual(['Knee is fine']);
  });

  test('a note alone keeps no workout', async () => {
    const services = await launchHistory();
    await pressButton('Edit', 'More: Squat', 'Remove', 'More: Running', 'Remove');

    expect(readStoredRows(services).workouts).toMatchObject([{ date: MONDAY }]);
  });

  test('Undo restores a deleted workout whole', async () => {
    const services = await launchHistory();
    const originalRows = readStoredRows(services);
    await pressButton(/^More: /, 'Delete');
    expect(listTrainingDays()).toEqual(['Monday 4 January']);

    await pressButton('Undo');
    expect(screen.getByText('Sore knee')).toBeOnTheScreen();
    expect(readStoredRows(services)).toEqual(originalRows);
  });

  test('a workout moves to an empty day, but not to a future one', async () => {
    await launchHistory();
    await pressButton(/^More: /, 'Move to another day');
    expect(getButton('Friday 8 January')).toBeDisabled();

    await pressButton('Saturday 2 January');
    expect(listTrainingDays()).toEqual(['Saturday 2 January', 'Monday 4 January']);
    expect(screen.getByText('Sore knee')).toBeOnTheScreen();
  });

  test('a move onto a training day asks, then merges', async () => {
    const { storage } = await launchHistory();
    await pressButton(/^More: /, 'Move to another day', 'Monday 4 January, training day');
    expect(storage.writes).toEqual([]);

    await pressButton('Merge');
    expect(listTrainingDays()).toEqual(['Monday 4 January']);
    expect(listTexts(/×|^10:00|knee/)).toEqual([
      '90 × 5 · 60 × 10 · 80 × 3 kg',
      '10:00',
      'Sore knee',
    ]);
  });

  test('Undo separates merged workouts', async () => {
    const services = await launchHistory();
    const originalRows = readStoredRows(services);
    await pressButton(/^More: /, 'Move to another day', /^Monday 4 January/, 'Merge', 'Undo');

    expect(readStoredRows(services)).toEqual(originalRows);
  });
});

describe('Exercise History', () => {
  test('sessions are listed newest first, with warm-ups in their figures', async () => {
    await launchDrawerItem('Body Parts', createTwoWorkoutDiary());
    await pressButton('Legs', 'Squat');

    expect(listTexts(/January|×/)).toEqual([
      'Wednesday 6 January',
      '60 kg × 10',
      '80 kg × 3',
      'Monday 4 January',
      '90 kg × 5',
    ]);
    expect(listLabels(/ kg$/).slice(0, 3)).toEqual([
      'Top weight, 80 kg',
      'Volume, 840 kg',
      'Best 1RM, 88 kg',
    ]);
  });

  test('a cardio session sums its logs, and its pace ignores those without a distance', async () => {
    const run = { durationSec: 1500, distance: 5, distanceUnit: 'km', calories: 300 };
    const builder = createGymDiary()
      .logCardio(MONDAY, 'Running', run)
      .logCardio(MONDAY, 'Running', { calories: 50 });
    await launchLogger('Running', builder);
    await pressButton('Exercise History');

    expect(listLabels(/^\w+, \d/)).toEqual([
      'Duration, 35:00',
      'Distance, 5 km',
      'Pace, 5:00 /km',
      'Calories, 350 kcal',
    ]);
  });

  test('without a session, it leads to the logger', async () => {
    await launchDrawerItem('Body Parts');
    await pressButton('Chest', 'Dip', 'Log the first one', 'Add set', 'Back');

    expect(listTexts(/January|×/)).toEqual(['Thursday 7 January', 'Bodyweight × 8']);
  });

  test('it links to the graph of the same exercise', async () => {
    await launchLogger('Squat', createTwoWorkoutDiary());
    await pressButton('Exercise History', 'Graphs');

    expect(describeButton('Squat')).toBe('Squat | Legs · 2 sessions');
  });
});

test('a session in Exercise History opens for editing', async () => {
  await launchLogger('Squat', createSquatDiary());
  await pressButton('Exercise History', /^Edit Wednesday/);

  expect(describeLogRows()).toHaveLength(3);
});
