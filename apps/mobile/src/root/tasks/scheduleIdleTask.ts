const QUIET_PERIOD_MS = 3000;

/**
 * Runs `task` unless the returned function is called within the quiet period. As the cleanup of an
 * effect that depends on the diary, that makes the task wait for a pause between changes.
 */
export function scheduleIdleTask(task: () => void): () => void {
  const timeout = setTimeout(task, QUIET_PERIOD_MS);
  return () => clearTimeout(timeout);
}
