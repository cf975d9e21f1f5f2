import { expect, test } from './support/fixtures';
import { LARGE_TEXT_CSS } from './support/largeText';
import { createGymDiary } from '../test/support/diaries';

test.describe('320 wide with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('an assisted set and the main action are wholly in view', async ({ launchApp, page }) => {
    const app = await launchApp(createGymDiary());
    await page.addStyleTag({ content: LARGE_TEXT_CSS });
    await app.openLogger('Squat');
    await page.getByRole('switch', { name: 'Assisted' }).tap();
    await app.logSet('102.5', '12');

    await expect(app.getText('102.5 kg × 12')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('img', { name: 'Assisted' })).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Add set')).toBeInViewport({ ratio: 1 });
  });
});

test('the main action does not move when a set is logged and the rest bar appears', async ({
  launchApp,
}) => {
  const app = await launchApp(createGymDiary());
  await app.openLogger('Squat');
  const initialBox = await app.getButton('Add set').boundingBox();
  await app.logSet('100', '5');
  await expect(app.getButton('Pause')).toBeVisible();

  await expect.poll(() => app.getButton('Add set').boundingBox()).toEqual(initialBox);
});

test('the newest of many sets is scrolled into view', async ({ launchApp }) => {
  const app = await launchApp(createGymDiary());
  await app.openLogger('Squat');
  for (let reps = 1; reps <= 12; reps += 1) await app.logSet('60', String(reps));

  await expect(app.getText('60 kg × 12')).toBeInViewport({ ratio: 1 });
});
