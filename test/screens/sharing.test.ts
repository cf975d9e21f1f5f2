import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/appLifecycle';
import { pressTaskButton } from '../support/dataTransferActions';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet, DiaryBuilder } from '../support/DiaryBuilder';
import {
  getButton,
  launchDrawerItem,
  listTexts,
  pressButton,
  waitForTask,
} from '../support/userActions';

async function launchSharePreview() {
  const services = await launchApp(
    createGymDiary()
      .logSets(TODAY, 'Dip', [createSet(60, 10, { assisted: true }), createSet(50, 10)])
      .logCardio(TODAY, 'Running'),
  );
  await pressButton('Share');
  return services;
}

test('the card has the date, the total volume, and the exercises with their sets', async () => {
  await launchSharePreview();

  expect(screen.getByText(/Thursday,? 7 January 2027/)).toBeOnTheScreen();
  expect(screen.getByText('1,100 kg')).toBeOnTheScreen();
  expect(listTexts(/×|^(Dip|A|Running|10:00)$/)).toEqual([
    'Dip',
    '60 kg × 10',
    'A',
    '50 kg × 10',
    'Running',
    '10:00',
  ]);
});

test('the card lists all 15 exercises of a long workout', async () => {
  const names = Array.from({ length: 15 }, (_, index) => `Lift ${index + 1}`);
  const builder = new DiaryBuilder();
  for (const name of names)
    builder.addExercise('Arms', name).logSets(TODAY, name, [createSet(20, 10)]);
  await launchApp(builder);
  await pressButton('Share');

  expect(listTexts(/^Lift/)).toEqual(names);
});

test('planned sets are not on the card', async () => {
  await launchApp(createSquatDiary().logSets(TODAY, 'Dip', [createSet(0, 10)]));
  await pressButton('Copy previous workout', 'Share');

  expect(listTexts(/×/)).toEqual(['Bodyweight × 10']);
});

test('History shares a past workout', async () => {
  const { images } = await launchDrawerItem('History', createSquatDiary());
  await pressButton(/^More: /, 'Share');
  await pressTaskButton('Share');

  expect(images.shareImage.mock.calls.map(([request]) => request.fileName)).toEqual([
    `chalkmark-${YESTERDAY}.png`,
  ]);
});

test('"Save image" confirms the save', async () => {
  const { images } = await launchSharePreview();
  await pressTaskButton('Save image');

  expect(images.saveImage).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Image saved to your photos')).toBeOnTheScreen();
});

test('sharing still works after the photo permission is denied', async () => {
  const { images } = await launchSharePreview();
  images.saveImage.mockResolvedValue('denied');
  await pressTaskButton('Save image', 'Share');

  expect(images.shareImage).toHaveBeenCalledTimes(1);
});

test('a double press opens one share sheet', async () => {
  const { images } = await launchSharePreview();
  await pressButton('Share', 'Share');
  await waitForTask();

  expect(images.shareImage).toHaveBeenCalledTimes(1);
});

test('a failed capture shows a message and can be retried', async () => {
  const { images } = await launchSharePreview();
  images.shareImage.mockRejectedValueOnce(new Error('Simulated capture failure'));
  await pressTaskButton('Share');

  expect(screen.getByText('The image couldn’t be made. Try again.')).toBeOnTheScreen();
  expect(getButton('Share')).toBeEnabled();
});
