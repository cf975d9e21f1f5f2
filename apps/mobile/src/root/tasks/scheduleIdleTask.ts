const DEBOUNCE_DELAY_MS = 3000;

/**
 * Runs `task` unless the returned function is called within the debounce delay. As the cleanup of an
 * effect that depends on the diary, that makes the task wait for a pause between changes.
 */
export function scheduleIdleTask(task: () => void): () => void {
  const timeout = setTimeout(task, DEBOUNCE_DELAY_MS);
  return () => clearTimeout(timeout);
}
