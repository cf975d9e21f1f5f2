import { createStoredValues } from '@chalkmark/dev/samples/createStoredValues';
import { getLocalStorageKey } from '@chalkmark/dev/services/storage';
import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { NOW } from '../../test/support/diaries';
import type { DiaryBuilder } from '../../test/support/DiaryBuilder';

type Fixtures = {
  /** Opens the app at `NOW`, with `builder`'s diary in localStorage. */
  launchApp: (builder?: DiaryBuilder, query?: string) => Promise<AppDriver>;
};

export const test = base.extend<Fixtures>({
  launchApp: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(String(error)));

    await provideFixture(async (builder, query = '') => {
      await page.clock.install({ time: `${NOW}Z` });
      if (builder) {
        const values = [...createStoredValues(builder.diary, builder.settings)];
        // Any document of the origin can write its localStorage, and this one runs no script.
        await page.goto('/metadata.json');
        await page.evaluate(
          entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
          values.map(([key, value]) => [getLocalStorageKey(key), value]),
        );
      }
      await page.goto(`/${query}`);
      return new AppDriver(page);
    });

    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
