import type { Page } from '@playwright/test';

import { saveWorkoutAsRoutine } from '@/domain/edits/routines';

import { expect, test } from './support/fixtures';
import { createSquatDiary, YESTERDAY } from '../test/support/diaries';
import { createSet } from '../test/support/DiaryBuilder';

/** The number of touches that the page receives while `performJob` runs. */
async function countTaps(page: Page, performJob: () => Promise<void>) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('touchstart', () => (window.tapCount += 1), true);
  });
  await performJob();
  return page.evaluate(() => window.tapCount);
}

function createSplitDiary() {
  return createSquatDiary().logSets('2027-01-04', 'Bench Press', [createSet(80, 5)]);
}

test('first launch to first logged set takes 5 taps', async ({ launchApp, page }) => {
  const app = await launchApp();
  const tapCount = await countTaps(page, async () => {
    await app.tapButton('Start with common exercises', /^Chest/, 'Bench Press');
    await app.getLabelled('Weight').tap();
    await page.keyboard.type('60');
    await app.tapButton('Add set');
  });

  await expect(app.getButton(/60 kg × 8/)).toBeVisible();
  expect(tapCount).toBe(5);
});

test('the same set again takes 1 tap', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary());
  await app.openLogger('Squat');
  await app.logSet('90', '6');
  const tapCount = await countTaps(page, () => app.tapButton('Add set'));

  await expect(app.getButton(/90 kg × 6/)).toHaveCount(2);
  expect(tapCount).toBe(1);
});

test('the next planned set takes 1 tap', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary());
  await app.tapButton(/^Copy previous workout/, /^Squat/);
  const tapCount = await countTaps(page, () => app.tapButton('Add set'));

  await expect(app.getButton(/^\d 100 kg × 5/)).toHaveText([/1RM/, /Planned/, /Planned/]);
  expect(tapCount).toBe(1);
});

test('a set 2.5 kg heavier takes 2 taps', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary());
  await app.openLogger('Squat');
  const tapCount = await countTaps(page, () => app.tapButton('Increase Weight', 'Add set'));

  await expect(app.getButton(/102\.5 kg × 5/)).toBeVisible();
  expect(tapCount).toBe(2);
});

test('yesterday’s workout again takes 1 tap', async ({ launchApp, page }) => {
  const app = await launchApp(createSplitDiary());
  const tapCount = await countTaps(page, () => app.tapButton(/^Copy previous workout/));

  await expect(app.getButton(/^Squat/)).toContainText('Planned');
  expect(tapCount).toBe(1);
});

test('any recent workout takes 2 taps', async ({ launchApp, page }) => {
  const app = await launchApp(createSplitDiary());
  const tapCount = await countTaps(page, () => app.tapButton('Repeat…', /^Chest/));

  await expect(app.getButton(/^Bench Press/)).toContainText('Planned');
  expect(tapCount).toBe(2);
});

test('a routine takes 2 taps', async ({ launchApp, page }) => {
  const app = await launchApp(
    createSplitDiary().applyEdit(context => saveWorkoutAsRoutine(context, YESTERDAY, 'Lower')),
  );
  const tapCount = await countTaps(page, () => app.tapButton('Repeat…', /^Lower/));

  await expect(app.getButton(/^Squat/)).toContainText('Planned');
  expect(tapCount).toBe(2);
});

test('on to the next exercise takes 1 tap, and the rest runs on', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary().logSets(YESTERDAY, 'Dip', [createSet(0, 12)]));
  await app.tapButton(/^Copy previous workout/, /^Squat/, 'Add set');
  const tapCount = await countTaps(page, () => page.getByRole('tab', { name: 'Dip' }).tap());

  await expect(page.getByRole('heading', { name: 'Dip' })).toBeVisible();
  await expect(app.getButton(/^[01]:\d\d rest$/)).toBeVisible();
  expect(tapCount).toBe(1);
});
