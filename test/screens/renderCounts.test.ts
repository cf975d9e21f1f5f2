import { createSampleValues, findSample } from '@chalkmark/dev/samples/samples';
import { Text } from 'react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import {
  advanceTime,
  launchApp,
  moveToBackground,
  renderApp,
  waitForIdleTasks,
} from '../support/appLifecycle';
import { createSquatDiary, TODAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { getFieldText } from '../support/screenQueries';
import {
  fillField,
  launchLogger,
  logSet,
  openLogger,
  pressButton,
  pressLogRow,
  saveField,
} from '../support/userActions';

const MAX_WRITE_BYTE_COUNT = 16 * 1024;
const NON_DIARY_KEYS = ['timer', 'drafts', 'installState'];

/** The content of every Text that renders during `action`, on covered screens too. */
async function recordTextRenders(action) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await action();
  const texts = renderSpy.mock.results.map(({ value: element }) =>
    [element.props.children]
      .flat()
      .filter(child => typeof child === 'string' || typeof child === 'number')
      .join('')
      .replaceAll('\u00a0', ' '),
  );
  renderSpy.mockRestore();
  return texts;
}

async function recordSetRowRenders(action) {
  const texts = await recordTextRenders(action);
  return texts.filter(text => /^\d+ kg × \d+$/.test(text));
}

async function launchWithFourSets() {
  const sets = [60, 70, 80, 90].map(weight => createSet(weight, 5));
  await launchLogger('Squat', createSquatDiary().logSets(TODAY, 'Squat', sets));
  await waitForIdleTasks();
}

describe('writes', () => {
  test.each(['1y', '10y'])('a set is one diary write within 16 KB in the %s sample', async name => {
    const storage = new MemoryStorage(Object.fromEntries(createSampleValues(findSample(name))));
    await renderApp(createFakeServices(storage));
    await openLogger('Bench Press');
    const earlierWriteCount = storage.writes.length;
    await logSet('80', '5');
    const writes = storage.writes.slice(earlierWriteCount);

    expect(writes.filter(({ key }) => !NON_DIARY_KEYS.includes(key))).toHaveLength(1);
    expect(countBytes(writes)).toBeLessThanOrEqual(MAX_WRITE_BYTE_COUNT);
  });

  test('the first set after adding the common exercises stays within 16 KB', async () => {
    const { storage } = await launchApp();
    await pressButton('Start with common exercises');
    await openLogger('Bench Press');
    await waitForIdleTasks();
    const earlierWriteCount = storage.writes.length;
    await logSet('80', '5');

    expect(countBytes(storage.writes.slice(earlierWriteCount))).toBeLessThanOrEqual(
      MAX_WRITE_BYTE_COUNT,
    );
  });

  test('typing, stepping and timer ticks write nothing', async () => {
    const { storage } = await launchLogger('Squat');
    await logSet('80', '5');
    const earlierWriteCount = storage.writes.length;
    fillField('Weight', '85');
    await pressButton('Increase Reps');
    await advanceTime(10_000);

    expect(storage.writes.slice(earlierWriteCount)).toEqual([]);
  });
});

function countBytes(writes) {
  return Buffer.byteLength(writes.map(({ value }) => value).join(''));
}

describe('renders per press', () => {
  test('logging a fifth set renders only its row', async () => {
    await launchWithFourSets();

    expect(await recordSetRowRenders(() => logSet('95', '5'))).toEqual(['95 kg × 5']);
  });

  test('logging a set does not render the covered Today', async () => {
    await launchWithFourSets();
    const texts = await recordTextRenders(() => logSet('95', '5'));

    expect(texts.filter(text => text.includes('60 × 5'))).toEqual([]);
  });

  test('a stepper renders no text outside its field', async () => {
    await launchWithFourSets();

    expect(await recordTextRenders(() => pressButton('Decrease Weight'))).toEqual([]);
    expect(getFieldText('Weight')).toBe('87.5');
  });

  test('editing a set renders only its row', async () => {
    await launchWithFourSets();
    await pressLogRow(1);

    expect(await recordSetRowRenders(() => saveField('Reps', '6'))).toEqual(['70 kg × 6']);
  });
});

describe('renders per timer tick', () => {
  test.each([
    ['the logger', [], ['1:24']],
    ['Today', ['Back'], ['1:24']],
    ['the overlay', ['Rest Timer'], ['1:24']],
    ['a screen without a clock', ['Exercise History'], []],
  ])('on %s, nothing but the clock renders', async (_screenName, buttonNames, expectedTexts) => {
    await launchWithFourSets();
    await pressButton('Add set', ...buttonNames);
    await advanceTime(5000);

    expect(await recordTextRenders(() => advanceTime(1000))).toEqual(expectedTexts);
  });

  test('nothing renders in the background', async () => {
    await launchWithFourSets();
    await pressButton('Add set');
    await waitForIdleTasks();
    await moveToBackground();

    expect(await recordTextRenders(() => advanceTime(3000))).toEqual([]);
  });

  test('a new minute renders nothing', async () => {
    await launchWithFourSets();

    expect(await recordTextRenders(() => advanceTime(60_000))).toEqual([]);
  });
});
