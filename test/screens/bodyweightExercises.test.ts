import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/appLifecycle';
import { createGymDiary, TODAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { launchDrawerItem, pressButton } from '../support/userActions';

const ASSISTED_SET = createSet(20, 8, { assisted: true });

function createDipDiary(sets = [createSet(0, 12), createSet(0, 10)]) {
  return createGymDiary().logSets(TODAY, 'Dip', sets);
}

test('Today totals a workout without volume by its reps', async () => {
  await launchApp(createDipDiary());

  expect(screen.getByLabelText('Reps, 22')).toBeOnTheScreen();
});

test('the share card of a workout without volume leads with its reps', async () => {
  await launchApp(createDipDiary());
  await pressButton('Share');

  expect(screen.getByText('22 reps')).toBeOnTheScreen();
});

test('an assisted set with a weight leaves Reps as the default graph', async () => {
  await launchDrawerItem('Graphs', createDipDiary([createSet(0, 12), ASSISTED_SET]));

  expect(screen.getByTestId('point-readout')).toHaveTextContent(/^12 reps/);
});

test('an exercise with only assisted sets opens on its volume', async () => {
  await launchDrawerItem('Graphs', createDipDiary([ASSISTED_SET]));

  expect(screen.getByTestId('point-readout')).toHaveTextContent(/^160 kg/);
});

test('the picker shows the bodyweight set with the most reps', async () => {
  await launchApp(createDipDiary([createSet(0, 5), createSet(0, 12)]));
  await pressButton('Chest');

  expect(screen.getByText('Bodyweight × 12 · Today')).toBeOnTheScreen();
});
