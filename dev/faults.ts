export const FAULT_LABELS = {
  denyNotifications: 'Deny notifications',
  denyPhotos: 'Deny photos',
  failWrites: 'Fail writes',
};

export type Fault = keyof typeof FAULT_LABELS;

// Faults are query parameters, so that they survive a reload and a link can switch them on.

export function isFaultEnabled(fault: Fault): boolean {
  return new URLSearchParams(location.search).has(fault);
}

export function setFaultEnabled(fault: Fault, isEnabled: boolean): void {
  const url = new URL(location.href);
  if (isEnabled) url.searchParams.set(fault, '1');
  else url.searchParams.delete(fault);
  history.replaceState(null, '', url);
}
