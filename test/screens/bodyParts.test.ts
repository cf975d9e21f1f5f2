import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary } from '../support/diaries';
import {
  describeButton,
  getFieldError,
  getFieldText,
  getHeading,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows } from '../support/storedData';
import {
  fillField,
  getButton,
  launchDrawerItem,
  listTexts,
  openDrawerItem,
  openLogger,
  pressButton,
  saveField,
  saveName,
  selectOption,
} from '../support/userActions';

function listBodyPartNames() {
  return listLabels(/^More: /).map(label => label.replace('More: ', ''));
}

function listStoredExerciseNames(services) {
  return readStoredRows(services).exercises.map(exercise => exercise.name);
}

describe('body parts', () => {
  test('a new one is trimmed and listed last, with its exercise count', async () => {
    await launchDrawerItem('Body Parts');
    await pressButton('Add body part');
    await saveName('  Neck ');

    expect(listBodyPartNames()).toEqual(['Chest', 'Legs', 'Cardio', 'Neck']);
    expect(describeButton('Chest')).toBe('Chest | 2 exercises');
    expect(describeButton('Neck')).toBe('Neck | 0 exercises');
  });

  test.each([
    ['a blank name', '   ', /Enter a name/],
    ['31 characters', 'x'.repeat(31), /at most 30 characters/],
    ['a duplicate in another case', ' CHEST ', /“Chest” already exists/],
    ['a duplicate in another Unicode form', 'Ru\u0308cken', /“Rücken” already exists/],
  ])('%s is refused beside the field', async (_description, name, expectedMessage) => {
    const { storage } = await launchDrawerItem(
      'Body Parts',
      createGymDiary().addBodyPart('Rücken'),
    );
    await pressButton('Add body part');
    await saveName(name);

    expect(getFieldError('Name')).toMatch(expectedMessage);
    expect(getFieldText('Name')).toBe(name);
    expect(storage.writes).toEqual([]);
  });

  test('a rename may change only the case', async () => {
    await launchDrawerItem('Body Parts');
    await pressButton('More: Legs', 'Rename');
    await saveName('LEGS');

    expect(listBodyPartNames()).toEqual(['Chest', 'LEGS', 'Cardio']);
  });

  test('a drag reorders them', async () => {
    await launchDrawerItem('Body Parts');
    fireEvent(getButton('Chest'), 'reorder', { from: 0, to: 2 });

    expect(listBodyPartNames()).toEqual(['Legs', 'Cardio', 'Chest']);
  });

  test('an empty one is deleted without a question', async () => {
    const services = await launchDrawerItem('Body Parts', createGymDiary().addBodyPart('Neck'));
    await pressButton('More: Neck', 'Delete');

    expect(readStoredRows(services).bodyParts).toHaveLength(3);
  });

  test('one with exercises is deleted only after confirmation', async () => {
    const services = await launchDrawerItem('Body Parts');
    await pressButton('More: Chest', 'Delete');
    expect(getHeading('Delete Chest and its 2 exercises?')).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(services.storage.writes).toEqual([]);

    await pressButton('More: Chest', 'Delete', 'Delete');
    expect(listStoredExerciseNames(services)).toEqual(['Squat', 'Running']);
  });

  test('a deleted one keeps its workouts in History', async () => {
    await launchDrawerItem('Body Parts', createSquatDiary());
    await pressButton('More: Legs', 'Delete', 'Delete');
    expect(listBodyPartNames()).toEqual(['Chest', 'Cardio']);

    await openDrawerItem('History');
    expect(describeButton('Squat')).toContain('100 × 5');
  });

  test('adding a deleted name brings it back with its history', async () => {
    await launchDrawerItem('Body Parts', createSquatDiary());
    await pressButton('More: Legs', 'Delete', 'Delete', 'Add body part');
    await saveName('Legs');
    expect(screen.getByText('Legs is back, with its history.')).toBeOnTheScreen();

    await openDrawerItem('Today');
    expect(listLabels(/^Legs, /)).toEqual(['Legs, 1 day']);
  });
});

describe('exercises', () => {
  async function launchLegExercises(builder = createSquatDiary()) {
    const services = await launchDrawerItem('Body Parts', builder);
    await pressButton('Legs');
    return services;
  }

  test.each([
    ['an empty name', '', /Enter a name/],
    ['41 characters', 'x'.repeat(41), /at most 40 characters/],
    ['a duplicate', 'squat', /“Squat” already exists/],
  ])('%s is refused beside the field', async (_description, name, expectedMessage) => {
    const { storage } = await launchLegExercises();
    await pressButton('Add exercise');
    await saveName(name);

    expect(getFieldError('Name')).toMatch(expectedMessage);
    expect(getFieldText('Name')).toBe(name);
    expect(storage.writes).toEqual([]);
  });

  test('a name may be repeated in another body part', async () => {
    await launchLegExercises();
    await pressButton('Add exercise');
    await saveName('Dip');

    expect(getButton('Dip')).toBeOnTheScreen();
  });

  test('one without history is really deleted, until Undo', async () => {
    const services = await launchLegExercises(createGymDiary());
    await pressButton('More: Squat', 'Delete');
    expect(listStoredExerciseNames(services)).not.toContain('Squat');

    await pressButton('Undo');
    expect(listStoredExerciseNames(services)).toContain('Squat');
  });

  test('one that is renamed and deleted stays in History and Graphs under the new name', async () => {
    await launchLegExercises();
    await pressButton('More: Squat', 'Rename');
    await saveName('Box Squat');
    await pressButton('More: Box Squat', 'Delete', 'Back');

    await openDrawerItem('History');
    expect(describeButton('Box Squat')).toContain('100 × 5');

    await openDrawerItem('Graphs');
    expect(describeButton('Box Squat')).toContain('1 session');

    await openDrawerItem('Today');
    await pressButton('Add exercise', 'Legs');
    expect(listTexts(/Squat$/)).toEqual([]);
  });

  test.each([
    ['Strength', ['Squat is back, with its history.'], 'Squat | 100 kg × 5 · 1 day'],
    ['Cardio', [], 'Squat'],
  ])('adding a deleted strength name as %s says %j', async (type, expectedNotices, expectedRow) => {
    await launchLegExercises();
    await pressButton('More: Squat', 'Delete', 'Add exercise');
    await selectOption(type);
    await saveName('Squat');

    expect(listTexts(/is back/)).toEqual(expectedNotices);
    expect(describeButton('Squat')).toBe(expectedRow);
  });

  test('one that moves to another body part takes its history along', async () => {
    await launchLegExercises();
    await pressButton('More: Squat', 'Move to another body part', 'Chest', 'Back');
    await openDrawerItem('Today');

    expect(listLabels(/^(Chest|Legs), /)).toEqual(['Legs, Never', 'Chest, 1 day']);
  });

  test('a move that would duplicate a name is refused', async () => {
    const { storage } = await launchLegExercises(createGymDiary().addExercise('Legs', 'Dip'));
    await pressButton('More: Dip', 'Move to another body part', 'Chest');

    expect(screen.getByText(/“Dip” already exists/)).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });

  test('one that is marked as a barbell lift shows plates', async () => {
    await launchLegExercises();
    await pressButton('More: Squat', 'Mark as barbell lift', 'Back');
    await openDrawerItem('Today');
    await openLogger('Squat');

    expect(listTexts(/^Per side/)).toEqual(['Per side: 25 + 15']);
  });
});

describe('common exercises', () => {
  test('one press on the empty Today adds about 60, with cardio', async () => {
    const services = await launchApp();
    await pressButton('Start with common exercises');

    expect(listLabels(/^(Chest|Cardio), /)).toEqual(['Chest, Never', 'Cardio, Never']);
    expect(listStoredExerciseNames(services).length).toBeGreaterThanOrEqual(55);
  });

  test('Body Parts adds only what is missing', async () => {
    const services = await launchDrawerItem('Body Parts');
    await pressButton('Add common exercises', 'Add common exercises');
    const names = listStoredExerciseNames(services);

    expect(names).toContain('Deadlift');
    expect(names).toEqual([...new Set(names)]);
    expect(screen.getByText('You already have all the common exercises.')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function launchSearch(query) {
    const services = await launchApp(createGymDiary().addExercise('Chest', 'Développé couché'));
    await pressButton('Add exercise');
    fillField('Search', query);
    await advanceTime(0);
    return services;
  }

  test('it ignores case and accents', async () => {
    await launchSearch('DEVELOPPE');

    expect(listTexts(/couché|Bench Press/)).toEqual(['Développé couché']);
  });

  test('without a match, it creates the exercise and opens its logger', async () => {
    await launchSearch('Hack Squat');
    await pressButton('Create “Hack Squat”', 'Legs', 'Save', 'Add set', 'Back');

    expect(describeButton('Hack Squat')).toBe('Hack Squat | Bodyweight × 8');
    expect(listLabels(/^Legs, /)).toEqual(['Legs, Today']);
  });

  test('it can create a cardio exercise in a new body part', async () => {
    await launchSearch('Swimming');
    await pressButton('Create “Swimming”', 'New body part…');
    await saveName('Pool');
    await selectOption('Cardio');
    await pressButton('Save');
    await saveField('Minutes', '30');

    expect(describeButton('Swimming')).toBe('Swimming | 30:00');
    expect(listLabels(/^Pool, /)).toEqual(['Pool, Today']);
  });
});
