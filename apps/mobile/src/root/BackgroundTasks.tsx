import { useClockUpdates } from './tasks/useClockUpdates';
import { useFailedWriteToast } from './tasks/useFailedWriteToast';
import { useRestAlert } from './tasks/useRestAlert';
import { useRestCompletion } from './tasks/useRestCompletion';
import { useStorageMaintenance } from './tasks/useStorageMaintenance';

/** Work that continues on every screen. It has no children, so its updates render nothing else. */
export function BackgroundTasks(): null {
  useClockUpdates();
  useRestCompletion();
  useRestAlert();
  useFailedWriteToast();
  useStorageMaintenance();
  return null;
}
