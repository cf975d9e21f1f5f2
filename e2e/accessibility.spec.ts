import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { visitEmptyScreens, visitReviewScreens, visitWorkoutScreens } from './support/visitScreens';
import { createSquatDiary } from '../test/support/diaries';

async function listSeriousViolations(page: Page) {
  // Text that is fading in, or still pressed, has less contrast than at rest.
  await page.waitForFunction(
    () => document.getAnimations().length === 0 && !document.querySelector(':active'),
  );
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test.beforeEach(({ page }) => page.addInitScript(axe.source));

    for (const [title, visitScreens, query] of [
      ['empty', visitEmptyScreens, ''],
      ['workout', visitWorkoutScreens, '?sample=1y'],
      ['review', visitReviewScreens, '?sample=1y'],
    ] as const) {
      test(`the ${title} screens have no serious axe finding`, async ({ launchApp, page }) => {
        const app = await launchApp(undefined, query);
        await visitScreens(app, async (screenName, ...buttonNames) => {
          await app.tapButton(...buttonNames);
          expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
        });
      });
    }

    for (const [storedSets, title] of [
      ['{', 'Part of your diary can’t be read'],
      ['{"version":2}', 'Update Chalkmark'],
    ]) {
      test(`"${title}" has no serious axe finding`, async ({ launchApp, page }) => {
        const app = await launchApp(createSquatDiary());
        await page.evaluate(text => localStorage.setItem('chalkmark.sets', text), storedSets);
        await page.reload();
        await expect(app.getText(title)).toBeVisible();

        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
