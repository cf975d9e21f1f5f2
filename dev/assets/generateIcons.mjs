// Renders the tally mark to the icon and splash images in apps/mobile/assets.
import { chromium } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets/images');
const CHARCOAL = '#23221F';
const CHALK = '#F4F2EF';
const ORANGE = '#F0703F';

// The mark is 44.5 units wide; `viewBoxSize` sets the margin around it.
const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, viewBoxSize: 62, isOpaque: true },
  // Android's masks keep only a circle of 61% of the width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, viewBoxSize: 96 },
  { fileName: 'splash-icon.png', sizePx: 1024, viewBoxSize: 56 },
  // Android requires white on transparent.
  { fileName: 'notification-icon.png', sizePx: 96, viewBoxSize: 48, isMonochrome: true },
];

function buildSvg({ sizePx, viewBoxSize, isOpaque, isMonochrome }) {
  const origin = 32 - viewBoxSize / 2;
  return `
    <svg width="${sizePx}" height="${sizePx}" stroke-width="4.5" stroke-linecap="round"
      viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}"
      style="background: ${isOpaque ? CHARCOAL : 'none'}">
      <path d="M20 19v26M28 19v26M36 19v26M44 19v26" stroke="${isMonochrome ? 'white' : CHALK}" />
      <path d="M12 40l40-16" stroke="${isMonochrome ? 'white' : ORANGE}" />
    </svg>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
  ],
});
const page = await browser.newPage();
for (const image of IMAGES) {
  await page.setContent(buildSvg(image));
  await page
    .locator('svg')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, image.fileName), omitBackground: true });
}
await browser.close();
