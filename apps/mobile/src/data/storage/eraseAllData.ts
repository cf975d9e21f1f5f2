import type { Services } from '@/services';

/** The store goes last: until then its erase mark makes the next launch repeat these steps. */
export async function eraseAllData(services: Services): Promise<void> {
  await services.backupFiles.deleteAllFiles();
  await services.files.deleteCachedFiles();
  services.eraseStorage();
}
