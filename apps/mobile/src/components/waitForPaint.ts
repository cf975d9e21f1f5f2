/** Resolves after the next frame, so that a state set before the call is on screen. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
