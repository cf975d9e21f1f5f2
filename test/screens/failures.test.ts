import { screen } from '@testing-library/react-native';

import { launchApp, moveToBackground, restartApp } from '../support/appLifecycle';
import { takeConsoleMessages } from '../support/consoleGuard';
import { createGymDiary, createSquatDiary } from '../support/diaries';
import { describeButton, describeLogRows, listLabels } from '../support/screenQueries';
import { readStoredRows, readStoredSettings } from '../support/storedData';
import {
  launchDrawerItem,
  launchLogger,
  logSet,
  openDrawerItem,
  openLogger,
  pressButton,
  selectOption,
} from '../support/userActions';

const SAVE_FAILURE_PATTERN = /^Couldn’t save/;

test('three sets survive an immediate kill', async () => {
  const services = await launchLogger('Squat');
  for (const weightText of ['60', '80', '100']) await logSet(weightText, '5');
  await restartApp(services);

  expect(describeButton('Squat')).toBe('Squat | 60 × 5 · 80 × 5 · 100 × 5 kg');
});

describe('a failed write', () => {
  /** Logs 100 kg × 5 while every write fails, then lets writes succeed again. */
  async function logUnstoredSet() {
    const services = await launchLogger('Squat');
    services.storage.shouldFailWrite = () => true;
    await logSet('100', '5');
    services.storage.shouldFailWrite = () => false;
    return services;
  }

  test('it shows a toast and keeps the set on screen', async () => {
    const services = await logUnstoredSet();

    expect(screen.getByText(SAVE_FAILURE_PATTERN)).toBeOnTheScreen();
    expect(describeLogRows()).toEqual(['100 kg × 5 | 1RM 116.7 kg']);
    expect(readStoredRows(services).sets).toEqual([]);
  });

  test('the next write carries the set', async () => {
    const services = await logUnstoredSet();
    await logSet('90', '8');
    await restartApp(services);

    expect(describeButton('Squat')).toBe('Squat | 100 × 5 · 90 × 8 kg');
  });

  test('it is retried when the app moves to the background', async () => {
    const services = await logUnstoredSet();
    await moveToBackground();

    expect(readStoredRows(services).sets).toHaveLength(1);
  });

  test('a setting stays changed, and the next write carries it', async () => {
    const services = await launchDrawerItem('Settings');
    services.storage.shouldFailWrite = () => true;
    await selectOption('lb');
    expect(screen.getByText(SAVE_FAILURE_PATTERN)).toBeOnTheScreen();

    services.storage.shouldFailWrite = () => false;
    await openDrawerItem('Today');
    await openLogger('Squat');
    expect(readStoredSettings(services).defaultUnit).toBe('lb');
  });

  test('its toast is not replaced by that of the action', async () => {
    const { storage } = await launchDrawerItem('History', createSquatDiary());
    storage.shouldFailWrite = () => true;
    await pressButton(/^More: /, 'Delete');

    expect(screen.getByText(SAVE_FAILURE_PATTERN)).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  const SIMULATED_ERROR = new Error('Simulated screen failure');

  async function crashLogger({ system }) {
    jest.spyOn(system, 'acquireWakeLock').mockImplementationOnce(() => {
      throw SIMULATED_ERROR;
    });
    await openLogger('Dip');
    expect(takeConsoleMessages()).toEqual([expect.stringContaining(SIMULATED_ERROR.message)]);
  }

  test('it reports the error once', async () => {
    const services = await launchApp(createGymDiary());
    await crashLogger(services);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.crashReports.reports).toEqual([{ error: SIMULATED_ERROR, context: 'render' }]);
  });

  test('"Carry on" returns to Today with the sets that were not stored yet', async () => {
    const services = await launchApp(createSquatDiary());
    services.storage.shouldFailWrite = () => true;
    await pressButton('Copy previous workout', 'Log all');
    await crashLogger(services);
    await pressButton('Carry on');

    expect(listLabels(/^Sets, /)).toEqual(['Sets, 3']);
  });
});

test('breadcrumbs hold screen names and events, and nothing from the diary', async () => {
  const { crashReports } = await launchLogger('Squat');
  await logSet('100', '5');
  await pressButton('Back');

  expect(crashReports.breadcrumbs).toEqual([
    { type: 'screen', routeName: 'Today' },
    { type: 'screen', routeName: 'ExercisePicker' },
    { type: 'screen', routeName: 'Logger' },
    { type: 'set saved' },
    { type: 'timer started' },
    { type: 'screen', routeName: 'Today' },
  ]);
});
