import { expect, test } from './support/fixtures';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../test/support/diaries';
import { createSet } from '../test/support/DiaryBuilder';

test('1. Empty start', async ({ launchApp, page }) => {
  const app = await launchApp();
  await expect(app.getButton('Add your first body part')).toBeVisible();

  await app.openDrawerItem('History');
  await expect(app.getButton('January 2027')).toBeVisible();
  await expect(app.getButton(/training day/)).toHaveCount(0);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('2. Create and log a set', async ({ launchApp }) => {
  const app = await launchApp();
  await app.tapButton('Add your first body part', 'Add body part');
  await app.saveName('Chest');
  await app.tapButton(/^Chest/, 'Add exercise');
  await app.saveName('Bench Press');
  await app.tapButton('Back');
  await app.openDrawerItem('Today');
  await app.tapButton('Add exercise', 'Bench Press');
  await app.logSet('80', '5');

  await expect(app.getButton(/80 kg × 5/)).toContainText('1RM 93.3 kg');
});

test('3. Unit conversion', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary());
  await app.openLogger('Bench Press');
  await app.tapButton('Unit: kg');
  await app.logSet('100', '1');
  await app.tapButton('Exercise History', 'Graphs');
  await app.getOption('Top weight').tap();
  await page.getByTestId('chart').tap();

  await expect(page.getByTestId('point-readout')).toContainText('45.4 kg');
});

test('4. Assisted exclusion', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary());
  await app.openLogger('Bench Press');
  await page.getByRole('switch', { name: 'Assisted' }).tap();
  await app.logSet('60', '10');
  await page.getByRole('switch', { name: 'Assisted' }).tap();
  await app.logSet('50', '10');
  await app.tapButton('Exercise History');

  await expect(app.getLabelled('Best 1RM, 66.7 kg')).toBeVisible();
  await expect(app.getLabelled('Volume, 1,100 kg')).toBeVisible();
});

test('5. Empty log cleanup', async ({ launchApp }) => {
  const app = await launchApp(createGymDiary());
  await app.openLogger('Bench Press');
  await app.logSet('80', '5');
  await app.dragElement(app.getButton(/80 kg × 5/), -140, 0);
  await app.tapButton('Delete', 'Back');
  await app.openDrawerItem('History');

  await expect(app.getText('No workout on this day')).toBeVisible();
  await expect(app.getButton(/training day/)).toHaveCount(0);
});

test('6. Copy previous workout', async ({ launchApp }) => {
  const app = await launchApp(createSquatDiary());
  await app.tapButton(/^Copy previous workout/);

  await expect(app.getButton(/^Squat/)).toContainText('100 × 5 · 100 × 5 · 100 × 5 kg');
});

test('7. Staleness display', async ({ launchApp }) => {
  const app = await launchApp(
    createGymDiary()
      .logSets('2027-01-03', 'Squat', [createSet(100, 5)])
      .logSets(TODAY, 'Bench Press', [createSet(80, 5)]),
  );

  await expect(app.getButton(/^(Chest|Legs), /)).toHaveText([/Legs\s*4 days/, /Chest\s*Today/]);
});

test('8. RM calculator', async ({ launchApp }) => {
  const app = await launchApp();
  await app.openDrawerItem('RM Calculator');
  await app.fillField('Weight', '100');
  await app.fillField('Reps', '10');

  await expect(app.getText('133.3 kg')).toBeVisible();
  await expect(app.getLabelled('5RM, 114.3 kg')).toBeVisible();
});

test('9. Background timer', async ({ launchApp, page }) => {
  // Headless Chromium neither hides a page nor shows a notification, so both are intercepted.
  await page.addInitScript(() => {
    window.notificationTitles = [];
    window.Notification = class {
      static requestPermission = async () => 'granted';
      constructor(title) {
        window.notificationTitles.push(title);
      }
    };
  });
  const app = await launchApp(createGymDiary());
  await app.openLogger('Bench Press');
  await app.tapButton('Rest Timer');
  await page.clock.pauseAt(`${TODAY}T19:00:00Z`);
  await app.getOption('1:30').tap();
  await expect(app.getButton('Pause')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: 'hidden' },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await page.clock.runFor(89_000);
  expect(await page.evaluate(() => window.notificationTitles)).toEqual([]);
  await page.clock.runFor(2000);
  expect(await page.evaluate(() => window.notificationTitles)).toEqual(['Rest done']);
});

test('10. Image save denied', async ({ launchApp, page }) => {
  const app = await launchApp(
    createGymDiary().logSets(TODAY, 'Squat', [createSet(100, 5)]),
    '?denyPhotos',
  );
  await app.tapButton('Share', 'Save image');

  await expect(page.getByRole('alert')).toContainText('isn’t allowed to add to your photos');
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('11. Soft delete', async ({ launchApp }) => {
  const app = await launchApp(
    createGymDiary().logSets(YESTERDAY, 'Bench Press', [createSet(80, 5)]),
  );
  await app.tapButton(
    /^Chest/,
    'Manage body parts',
    /^Chest/,
    'More: Bench Press',
    'Delete',
    'Back',
    'Back',
  );
  await expect(app.getButton('Dip')).toBeVisible();
  await expect(app.getButton(/Bench Press/)).toHaveCount(0);

  await app.tapButton('Back');
  await app.openDrawerItem('History');
  await expect(app.getButton(/^Bench Press/)).toContainText('80 × 5 kg');
});
