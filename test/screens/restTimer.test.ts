import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  restartApp,
  setLocalTime,
  suspendUntil,
} from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, NOW, TODAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { describeElement, describeRestBar, getHeading } from '../support/screenQueries';
import { readStoredRows } from '../support/storedData';
import {
  getButton,
  launchDrawerItem,
  launchLogger,
  listTexts,
  logSet,
  openLogger,
  pressButton,
  pressElement,
  pressLogRow,
  saveField,
  selectOption,
} from '../support/userActions';

const START_TIME = new Date(NOW).getTime();

/** Logs a set, which starts the rest unless `settings` prevent it. */
async function launchResting(settings = {}) {
  const services = await launchLogger('Squat', createGymDiary().setSettings(settings));
  await logSet('100', '5');
  return services;
}

function openOverlay() {
  return pressElement(screen.getByHintText('Rest Timer'));
}

/** The time of the pending alert in seconds after `NOW`, or null if there is none. */
function getAlertOffsetSec({ pendingAlert }) {
  return pendingAlert && (pendingAlert.endsAt - START_TIME) / 1000;
}

describe('auto-start', () => {
  test('a logged set shows the bar and leaves the inputs usable', async () => {
    await launchResting();
    await advanceTime(1000);

    expect(describeRestBar()).toBe('1:29 rest');
    expect(getButton('Add set')).toBeEnabled();
  });

  test('the bar is also on Today and in the cardio logger', async () => {
    await launchResting();
    await pressButton('Back');
    expect(describeRestBar()).toBe('1:30 rest');

    await openLogger('Running');
    expect(describeRestBar()).toBe('1:30 rest');
  });

  test('it uses the first preset if 90 s is not one', async () => {
    await launchResting({ timerPresetsSec: [45, 120] });

    expect(describeRestBar()).toBe('0:45 rest');
  });

  test('it uses the preset last chosen for that exercise only', async () => {
    const services = await launchResting();
    await openOverlay();
    await selectOption('3:00');
    await pressButton('Stop');
    await restartApp(services);
    await pressButton('Squat', 'Add set');
    expect(describeRestBar()).toBe('3:00 rest');

    await pressButton('Back');
    await openLogger('Dip');
    await pressButton('Add set');
    expect(describeRestBar()).toBe('1:30 rest');
  });

  test('when it is off, neither a new nor a planned set starts the timer', async () => {
    const builder = createSquatDiary().setSettings({ autoStartTimer: false });
    const services = await launchLogger('Dip', builder);
    await pressButton('Add set', 'Back', 'Copy previous workout', 'Squat', 'Add set');

    expect(readStoredRows(services).sets).toHaveLength(5);
    expect(describeRestBar()).toBeNull();
    expect(services.alerts.scheduledEndTimes).toEqual([]);
  });

  test('editing a set of today starts no timer', async () => {
    await launchLogger('Squat', createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]));
    await pressLogRow(0);
    await saveField('Reps', '6');

    expect(describeRestBar()).toBeNull();
  });

  test('"Log all" starts no timer', async () => {
    await launchApp(createSquatDiary());
    await pressButton('Copy previous workout', 'Log all');

    expect(describeRestBar()).toBeNull();
  });

  test('changing and adding sets in last week’s workout starts no timer', async () => {
    const builder = createGymDiary().logSets('2027-01-01', 'Squat', [createSet(100, 5)]);
    const services = await launchDrawerItem('History', builder);
    await pressButton('Squat', '100 kg × 5');
    await saveField('Reps', '6');
    await logSet('90', '8');

    expect(readStoredRows(services).sets).toMatchObject([{ reps: 6 }, { reps: 8 }]);
    expect(describeRestBar()).toBeNull();
    expect(services.alerts.scheduledEndTimes).toEqual([]);
  });
});

describe('controls', () => {
  test('sets at 0 s and 40 s, then +15 s, leave one alert at 145 s', async () => {
    const { alerts } = await launchResting();
    await advanceTime(40_000);
    await pressButton('Add set', '+15 s');

    expect(getAlertOffsetSec(alerts)).toBe(145);
    expect(describeRestBar()).toBe('1:45 rest');
  });

  test('−15 s moves the alert earlier', async () => {
    const { alerts } = await launchResting();
    await pressButton('−15 s');

    expect(getAlertOffsetSec(alerts)).toBe(75);
  });

  test('−15 s with 10 s left ends the rest', async () => {
    const { alerts } = await launchResting({ timerPresetsSec: [10] });
    await pressButton('−15 s');

    expect(describeRestBar()).toBe('Rest done');
    expect(alerts.pendingAlert).toBeNull();
  });

  test('Pause cancels the alert, and Resume continues with the remaining time', async () => {
    const { alerts } = await launchResting();
    await advanceTime(10_000);
    await pressButton('Pause');
    await advanceTime(20_000);
    expect(describeRestBar()).toBe('1:20 paused');
    expect(alerts.pendingAlert).toBeNull();

    await pressButton('Resume');
    expect(getAlertOffsetSec(alerts)).toBe(110);
  });

  test('Reset returns to the full preset', async () => {
    const { alerts } = await launchResting();
    await advanceTime(10_000);
    await openOverlay();
    await pressButton('+15 s', 'Reset');

    expect(describeElement(screen.getByRole('timer'))).toBe('1:30 | of 1:30');
    expect(getAlertOffsetSec(alerts)).toBe(100);
  });

  test('Stop removes the bar and the alert', async () => {
    const { alerts } = await launchResting();
    await openOverlay();
    await pressButton('Stop');

    expect(getHeading('Squat')).toBeOnTheScreen();
    expect(describeRestBar()).toBeNull();
    expect(alerts.pendingAlert).toBeNull();
  });

  test('the timer survives a restart, and its alert can still be cancelled', async () => {
    const services = await launchResting();
    setLocalTime(`${TODAY}T18:00:30`);
    const { alerts } = await restartApp(services);
    expect(describeRestBar()).toBe('1:00 rest');

    await pressButton('Pause');
    expect(alerts.pendingAlert).toBeNull();
  });
});

describe('at zero', () => {
  test.each([
    [{}, 1, 1],
    [{ sound: false }, 0, 1],
    [{ vibrate: false }, 1, 0],
  ])('settings %j give %i sound and %i vibration', async (settings, soundCount, vibrationCount) => {
    const { feedback } = await launchResting({ ...settings, timerPresetsSec: [10] });
    await advanceTime(10_000);
    await pressButton('Back');
    await suspendUntil(`${TODAY}T18:01:00`);

    expect(describeRestBar()).toBe('Rest done');
    expect(feedback.playRestEndSound).toHaveBeenCalledTimes(soundCount);
    expect(feedback.playRestEndVibration).toHaveBeenCalledTimes(vibrationCount);
  });

  test('the alert follows the sound and vibration settings', async () => {
    const { alerts } = await launchResting({ sound: false });

    expect(alerts.pendingAlert.content).toMatchObject({ sound: false, vibrate: true });
  });

  test('a rest that ends while the phone is locked gives one alert and a silent return', async () => {
    setLocalTime(`${TODAY}T22:00:00`);
    const { alerts, feedback } = await launchResting();
    await suspendUntil(`${TODAY}T22:03:15`);
    expect(describeRestBar()).toBe('Rest done');

    await advanceTime(90_000);
    expect(alerts.scheduledEndTimes).toEqual([new Date(`${TODAY}T22:01:30`).getTime()]);
    expect(feedback.playRestEndSound).not.toHaveBeenCalled();
    expect(feedback.playRestEndVibration).not.toHaveBeenCalled();
  });

  test('after a return before zero, it rings at the original time', async () => {
    const { feedback } = await launchResting();
    await suspendUntil(`${TODAY}T18:01:25`);
    expect(describeRestBar()).toBe('0:05 rest');

    await advanceTime(5000);
    expect(feedback.playRestEndSound).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  test('without notifications, it still rings in the foreground', async () => {
    const { alerts, feedback } = await launchLogger('Dip');
    alerts.isPermissionGranted = false;
    await pressButton('Add set');
    await advanceTime(90_000);

    expect(feedback.playRestEndSound).toHaveBeenCalledTimes(1);
  });

  test.each([
    [/^Notifications are off/, { isPermissionGranted: false }],
    [/^Allow “Alarms & reminders”/, { openExactAlarmSettings: jest.fn() }],
  ])('the hint %s shows once', async (hintPattern, alertOverrides) => {
    const services = await launchLogger('Dip');
    Object.assign(services.alerts, alertOverrides);
    await pressButton('Add set');
    expect(listTexts(hintPattern)).toHaveLength(1);

    await advanceTime(20_000);
    await pressButton('Add set');
    expect(listTexts(hintPattern)).toEqual([]);

    await restartApp(services);
    await pressButton('Dip', 'Add set');
    expect(listTexts(hintPattern)).toEqual([]);
  });
});
