import { screen } from '@testing-library/react-native';

import { createGymDiary } from '../support/diaries';
import { getFieldError, getFieldText, listLabels } from '../support/screenQueries';
import { fillField, launchDrawerItem, pressButton } from '../support/userActions';

async function launchCalculator(weightText, repsText, builder = createGymDiary()) {
  await launchDrawerItem('RM Calculator', builder);
  fillField('Weight', weightText);
  fillField('Reps', repsText);
}

test('the table runs from 2RM to 12RM', async () => {
  await launchCalculator('100', '10');
  const rows = listLabels(/^\d+RM, /);

  expect(rows).toHaveLength(11);
  expect([rows[0], rows[8], rows[10]]).toEqual(['2RM, 125 kg', '10RM, 100 kg', '12RM, 95.2 kg']);
});

test('a single rep is its own 1RM', async () => {
  await launchCalculator('82,5', '1');

  expect(screen.getByText('82.5 kg')).toBeOnTheScreen();
});

test('the unit starts as the default, and a change keeps the number', async () => {
  await launchCalculator('225', '5', createGymDiary().setSettings({ defaultUnit: 'lb' }));
  expect(screen.getByText('262.5 lb')).toBeOnTheScreen();

  await pressButton('Unit: lb');
  expect(screen.getByText('262.5 kg')).toBeOnTheScreen();
});

test('more than 30 reps gives a message and no estimate', async () => {
  await launchCalculator('100', '31');

  expect(getFieldError('Reps')).toBe('Enter a whole number from 1 to 30. The nearest is 30.');
  expect(getFieldText('Reps')).toBe('31');
  expect(listLabels(/^5RM/)).toEqual(['5RM, —']);
});

test('a valid weight typed key by key shows no error on the way', async () => {
  await launchCalculator('', '5');

  for (const key of '62.25') {
    fillField('Weight', getFieldText('Weight') + key);
    expect(getFieldError('Weight')).toBeNull();
  }
});
