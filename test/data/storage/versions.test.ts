import { openDatabase } from '@/data/storage/openDatabase';

import { createFrozenStorage, STORAGE_KEYS } from './frozenStore';
import { createStorage, openApp } from './storageHelpers';

test('the keys are a fixed list, and every value carries its format version', () => {
  const storage = createStorage();
  const app = openApp(storage);
  app.logSquat(80);
  app.installStateStore.setState({ hasShownNotificationHint: true });
  const versions = [...storage.values].map(([key, text]) => [key, JSON.parse(text).version]);
  expect(new Map(versions)).toEqual(new Map(STORAGE_KEYS.map(key => [key, 1])));
});

test.each(STORAGE_KEYS)('a newer version of %s stops the launch before any write', key => {
  const storage = createFrozenStorage();
  storage.values.set(key, '{"version":2,"payload":"unknown"}');
  expect(openDatabase(storage)).toEqual({ status: 'newerFormat' });
  expect(storage.writes).toEqual([]);
});
