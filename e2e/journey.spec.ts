import { expect, test } from './support/fixtures';
import { createGymDiary, createSquatDiary } from '../test/support/diaries';

test('a first workout with a lift, a rest and a run survives a reload', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await app.tapButton('Start with common exercises', /^Chest/, 'Bench Press');
  await app.logSet('80', '5');
  await expect(app.getButton(/^[01]:\d\d rest$/)).toBeVisible();
  await app.tapButton('Back', /^Cardio/, 'Running');
  await app.fillField('Minutes', '20');
  await app.fillField('Distance', '3,2');
  await app.tapButton('Save');

  await page.reload();

  await expect(app.getButton(/^Bench Press/)).toContainText('80 × 5 kg');
  await expect(app.getButton(/^Running/)).toContainText('20:00 · 3.2 km · 6:15 /km');
  await expect(app.getButton(/^[01]:\d\d rest$/)).toBeVisible();
});

test('typing into a focused weight field replaces its text, key by key', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp(createSquatDiary());
  await app.openLogger('Squat');
  await app.getLabelled('Weight').tap();
  await expect(app.getLabelled('Weight')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('82,5');
  await app.tapButton('Add set');

  await expect(app.getButton(/82\.5 kg × 5/)).toContainText('1RM 96.3 kg');
});

test('a set whose write failed is stored by the next write', async ({ launchApp, page }) => {
  const app = await launchApp(createGymDiary(), '?failWrites');
  await app.openLogger('Squat');
  await app.logSet('100', '5');
  await expect(app.getText(/^Couldn’t save/).last()).toBeVisible();
  await page.evaluate(() => history.replaceState(null, '', '/'));
  await app.logSet('100', '4');

  await page.reload();

  await expect(app.getButton(/^Squat/)).toContainText('100 × 5 · 100 × 4 kg');
});

test('a sample diary leaves the stored diary untouched', async ({ launchApp, page }) => {
  const app = await launchApp(undefined, '?sample=10y');
  await app.tapButton(/^Copy previous workout/, 'Log all');
  await expect(app.getLabelled('Sets, 25')).toBeVisible();

  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('the app requests nothing from another origin', async ({ launchApp, page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  const app = await launchApp(createSquatDiary());
  for (const item of ['History', 'Graphs', 'Settings']) await app.openDrawerItem(item);

  expect([...origins]).toEqual([baseURL]);
});
