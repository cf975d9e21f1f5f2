import { shiftDate } from '@/domain/dates';

import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createGymDiary, createSquatDiary, TODAY } from '../test/support/diaries';
import { createSet } from '../test/support/DiaryBuilder';

/** 500 daily sessions from 26 August 2025, one kilogram heavier each day. */
function createDailySquatDiary() {
  const builder = createGymDiary();
  for (let weight = 1; weight <= 500; weight += 1) {
    builder.logSets(shiftDate(TODAY, weight - 500, 'day'), 'Squat', [createSet(weight, 1)]);
  }
  return builder;
}

test('dragging a body part by its handle reorders the list', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary());
  await app.openDrawerItem('Body Parts');
  await app.dragElement(page.getByTestId('drag-handle').first(), 0, 130);

  await expect(app.getButton(/exercises?$/).filter({ hasText: /\d/ })).toHaveText([
    /^Legs/,
    /^Cardio/,
    /^Chest/,
  ]);
});

test('swiping a set with a mouse does not open it for editing', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary());
  await app.openLogger('Squat');
  await app.tapButton('Add set');
  const row = app.getButton(/^1 100 kg × 5/);
  await row.hover();
  const box = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + 20, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(app.getButton('Delete')).toBeVisible();
  await expect(app.getButton('Add set')).toBeVisible();
});

test('holding a step button repeats it', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary());
  await app.openLogger('Squat');
  await app.getButton('Decrease Reps').hover();
  await page.mouse.down();

  await expect(app.getLabelled('Reps')).toHaveValue('1');
});

test('Escape closes a dialog', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary());
  await app.tapButton('Add body weight');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Escape keeps a typed note', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]));
  await app.tapButton('Add a note');
  await app.fillField('Note', 'Felt strong');
  await page.keyboard.press('Escape');

  await expect(app.getButton('Felt strong')).toBeVisible();
});

test.describe('a graph of 500 points', () => {
  test.beforeEach(async ({ launchApp }) => {
    const app = await launchApp(createDailySquatDiary());
    await app.openDrawerItem('Graphs');
    await app.getOption('All').tap();
  });

  test('a tap selects the nearest point', async ({ page }) => {
    await page.getByTestId('chart').tap();

    await expect(page.getByTestId('point-readout')).toContainText(/^2(49|50|51|52)\skg/);
  });

  test('a drag selects the point under the finger', async ({ page }) => {
    await new AppDriver(page).dragElement(page.getByTestId('chart'), -160, 0);

    await expect(page.getByTestId('point-readout')).toContainText(/^1\skg.*26 Aug 2025/);
  });
});
