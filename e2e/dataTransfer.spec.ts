import { readFileSync } from 'node:fs';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { generateCsv } from './support/generateCsv';
import { createSquatDiary, TODAY, YESTERDAY } from '../test/support/diaries';
import { createSet } from '../test/support/DiaryBuilder';

async function exportBackup(app: AppDriver) {
  await app.openDrawerItem('Settings');
  await app.tapButton(/^Export/);
  return readFileSync(await app.downloadFile(/^Backup/), 'utf8');
}

test('20,000 imported sets survive a reload, an export, deleting all and a restore', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await app.tapButton('Import from another app');
  await app.pickFile('log.csv', generateCsv(20_000, YESTERDAY));
  await expect(app.getLabelled('Sets, 20,000')).toBeVisible();
  await app.tapButton('Import', 'Done');

  await app.openDrawerItem('History');
  await expect(app.getButton(/training day/)).toHaveCount(6);
  await app.openDrawerItem('Graphs');
  await expect(app.getButton(/^Deadlift/)).toContainText('800 sessions');

  await app.openDrawerItem('Today');
  await app.openLogger('Squat');
  await app.logSet('62.25', '8');
  await page.reload();
  const backupText = await exportBackup(app);
  expect(JSON.parse(backupText).sets).toHaveLength(20_001);

  await app.tapButton('Delete all data', 'Delete', 'Import from another app');
  await app.pickFile('backup.json', backupText);
  await app.tapButton('Restore');
  await expect(app.getButton(/^Squat/)).toContainText('62.25 × 8 kg');
  await page.reload();
  const restoredBackup = JSON.parse(await exportBackup(app));
  expect(restoredBackup).toEqual({ ...JSON.parse(backupText), exportedAt: expect.any(Number) });
});

// The first does not fit into localStorage at all. The second fits once, but not while folding.
for (const setCount of [100_000, 40_000]) {
  test(`an import of ${setCount} sets is refused, and logging still works`, async ({
    launchApp,
    page,
  }) => {
    const app = await launchApp(createSquatDiary());
    const readLocalStorage = () => page.evaluate(() => ({ ...localStorage }));
    const storageBeforeImport = await readLocalStorage();
    await app.openDrawerItem('Settings');
    await app.tapButton('Import or restore');
    await app.pickFile('log.csv', generateCsv(setCount, YESTERDAY));
    await app.tapButton('Import');
    await expect(page.getByRole('alert')).toContainText('There isn’t enough storage');
    expect(await readLocalStorage()).toEqual(storageBeforeImport);

    await app.tapButton('Back');
    await app.openDrawerItem('Today');
    await app.openLogger('Squat');
    await app.logSet('105', '3');
    await page.reload();
    await expect(app.getButton(/^Squat/)).toContainText('105 × 3 kg');
  });
}

test('a corrupt store is recovered from the automatic backup in IndexedDB', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp(createSquatDiary());
  await app.openDrawerItem('Settings');
  await page.clock.runFor(5000);
  await app.tapButton('Automatic backups');
  await expect(app.getButton(/Training day/)).toBeVisible();
  await page.evaluate(() => localStorage.setItem('chalkmark.sets', '{"version":1,"da'));

  await page.reload();
  await app.tapButton('Restore the newest backup', 'Restore');

  await expect(app.getButton('Legs, 1 day')).toBeVisible();
});

test('saving the share card downloads a PNG of the whole card', async ({ launchApp, page }) => {
  const app = await launchApp(createSquatDiary().logSets(TODAY, 'Squat', [createSet(105, 5)]));
  await app.tapButton('Share');
  const card = await page.getByTestId('share-card').boundingBox();
  const png = readFileSync(await app.downloadFile('Save image'));

  expect(png.subarray(1, 4).toString()).toBe('PNG');
  expect(png.readUInt32BE(20) / png.readUInt32BE(16)).toBeCloseTo(card.height / card.width, 1);
});
