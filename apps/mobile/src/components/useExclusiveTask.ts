import { showToast } from '@chalkmark/ui';
import { useState } from 'react';

import { waitForPaint } from './waitForPaint';

type ExclusiveTask = {
  /** Disable the task's buttons while this is true: Android rejects overlapping share sheets. */
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>) => void;
};

/** Runs an asynchronous task, and shows `failureMessage` if it rejects. */
export function useExclusiveTask(failureMessage: string): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<unknown>): void {
    if (isRunning) return;
    setIsRunning(true);
    // The busy state is painted first, because a task may begin with long synchronous work.
    waitForPaint()
      .then(task)
      .catch(() => showToast(failureMessage))
      .finally(() => setIsRunning(false));
  }

  return { isRunning, runTask };
}
