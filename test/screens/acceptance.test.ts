import { screen } from '@testing-library/react-native';

import { createServices, launchApp, moveToBackground, renderApp } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import {
  fillField,
  getButton,
  logSet,
  openDrawerItem,
  openLogger,
  pressButton,
  saveName,
  selectOption,
  toggleSwitch,
  waitForTask,
} from '../support/userActions';

test('1. Empty start', async () => {
  await launchApp();
  expect(getButton('Add your first body part')).toBeOnTheScreen();
  expect(screen.queryByText('Last trained')).toBeNull();

  await openDrawerItem('History');
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/training day/)).toBeNull();
});

test('2. Create and log a set', async () => {
  await launchApp();
  await pressButton('Add your first body part', 'Add body part');
  await saveName('Chest');
  await pressButton('Chest', 'Add exercise');
  await saveName('Bench Press');
  await pressButton('Back');
  await openDrawerItem('Today');
  await pressButton('Add exercise', 'Bench Press');
  await logSet('80', '5');

  expect(getButton('80 kg × 5')).toHaveTextContent(/1RM 93\.3 kg/);
});

test('3. Unit conversion', async () => {
  await launchApp(createGymDiary());
  await openLogger('Bench Press');
  await pressButton('Unit: kg');
  await logSet('100', '1');
  await pressButton('Exercise History', 'Graphs');
  await selectOption('Top weight');

  expect(screen.getByTestId('point-readout')).toHaveTextContent(/^45\.4 kg/);
});

test('4. Assisted exclusion', async () => {
  await launchApp(createGymDiary());
  await openLogger('Bench Press');
  await toggleSwitch('Assisted');
  await logSet('60', '10');
  await toggleSwitch('Assisted');
  await logSet('50', '10');
  await pressButton('Exercise History');

  expect(screen.getByLabelText('Best 1RM, 66.7 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume, 1,100 kg')).toBeOnTheScreen();
});

test('5. Empty log cleanup', async () => {
  await launchApp(createGymDiary());
  await openLogger('Bench Press');
  await logSet('80', '5');
  await pressButton('80 kg × 5', 'Delete', 'Back');
  await openDrawerItem('History');

  expect(screen.getByText('No workout on this day')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/training day/)).toBeNull();
});

test('6. Copy previous workout', async () => {
  await launchApp(createSquatDiary());
  await pressButton('Copy previous workout');

  expect(getButton('Squat')).toHaveTextContent(/100 × 5 · 100 × 5 · 100 × 5 kg/);
});

test('7. Staleness display', async () => {
  await launchApp(
    createGymDiary()
      .logSets('2027-01-03', 'Squat', [createSet(100, 5)])
      .logSets(TODAY, 'Bench Press', [createSet(80, 5)]),
  );

  const cards = screen.getAllByLabelText(/^(Chest|Legs|Cardio), /);
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Cardio, Never',
    'Legs, 4 days',
    'Chest, Today',
  ]);
});

test('8. RM calculator', async () => {
  await launchApp();
  await openDrawerItem('RM Calculator');
  fillField('Weight', '100');
  fillField('Reps', '10');

  expect(screen.getByText('133.3 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('5RM, 114.3 kg')).toBeOnTheScreen();
});

test('9. Background timer', async () => {
  const { alerts } = await launchApp(createGymDiary());
  await openLogger('Bench Press');
  await pressButton('Rest Timer');
  await selectOption('1:30');
  await moveToBackground();

  expect(alerts.scheduledEndTimes).toEqual([Date.now() + 90_000]);
  expect(alerts.pendingAlert).not.toBeNull();
});

test('10. Image save denied', async () => {
  const services = createServices(createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]));
  services.images.saveImage.mockResolvedValue('denied');
  await renderApp(services);
  await pressButton('Share', 'Save image');
  await waitForTask();
  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to add to your photos/);

  await pressButton('Open settings');
  expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  expect(services.crashReports.reports).toEqual([]);
});

test('11. Soft delete', async () => {
  await launchApp(createGymDiary().logSets(YESTERDAY, 'Bench Press', [createSet(80, 5)]));
  await pressButton('Add exercise', 'Manage body parts', 'Chest', 'More: Bench Press', 'Delete');
  await pressButton('Back', 'Back', 'Chest');
  expect(getButton('Dip')).toBeOnTheScreen();
  expect(screen.queryByText('Bench Press')).toBeNull();

  await pressButton('Back');
  await openDrawerItem('History');
  expect(getButton('Bench Press')).toHaveTextContent(/80 × 5 kg/);
});
