import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

type Name = string | RegExp;

/** Operates the app by touch, through accessible names. A string must match a name exactly. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getOption(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getLabelled(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Taps each button in turn. */
  async tapButton(...names: Name[]): Promise<void> {
    for (const name of names) await this.getButton(name).tap();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getLabelled(label).fill(text);
  }

  async openDrawerItem(name: string): Promise<void> {
    const menu = this.page.getByRole('navigation', { includeHidden: true });
    await this.tapButton('Open menu');
    await menu.getByRole('button', { name }).tap();
    await menu.waitFor({ state: 'hidden' });
  }

  async saveName(name: string): Promise<void> {
    await this.fillField('Name', name);
    await this.tapButton('Save');
  }

  async openLogger(exerciseName: string): Promise<void> {
    await this.tapButton('Add exercise');
    await this.fillField('Search', exerciseName);
    await this.getText(exerciseName).tap();
  }

  async logSet(weightText: string, repsText: string): Promise<void> {
    await this.fillField('Weight', weightText);
    await this.fillField('Reps', repsText);
    await this.tapButton('Add set');
  }

  /** Goes through a real file, because Playwright decodes a buffer on the page's main thread. */
  async pickFile(name: string, text: string): Promise<void> {
    const directory = join('test-results', randomUUID());
    mkdirSync(directory, { recursive: true });
    writeFileSync(join(directory, name), text);
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton('Choose a file');
    await (await fileChooser).setFiles(join(directory, name));
  }

  /** Taps `buttonName` and returns the path of the file that it downloads. */
  async downloadFile(buttonName: Name): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    return (await download).path();
  }

  /** Drags a finger from the centre of `target`. */
  async dragElement(target: Locator, deltaX: number, deltaY: number): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('The drag target is not visible');
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = 12;
    for (let step = 0; step <= stepCount; step += 1) {
      const x = box.x + box.width / 2 + (deltaX * step) / stepCount;
      const y = box.y + box.height / 2 + (deltaY * step) / stepCount;
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
      // The finger rests at both ends: first for the press to register, then to avoid a fling.
      await this.page.waitForTimeout(step === 0 || step === stepCount ? 300 : 20);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
