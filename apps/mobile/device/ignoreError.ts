/** Rejection handler for the calls whose failure a service's contract says to ignore. */
export function ignoreError(): void {}
