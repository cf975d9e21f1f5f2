import type { ProgressListener } from './types';

export const ROWS_PER_BATCH = 1000;
/** For work per exercise or per workout, which costs about as much as 20 rows. */
export const GROUPS_PER_BATCH = 50;

/** Uses a timer, because a resolved promise would not let the app render or handle a touch. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Maps the progress of one phase to the range from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start * (1 - fraction) + end * fraction);
}

export async function forEachInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  onProgress: ProgressListener | undefined,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToEventLoop();
    }
    items.slice(startIndex, startIndex + batchSize).forEach(visitItem);
  }
  onProgress?.(1);
}
