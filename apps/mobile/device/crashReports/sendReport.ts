import { version as notifierVersion } from '@bugsnag/expo/package.json';

import type { Report } from './buildReport';

/** After a fatal error, the app cannot exit until the request has settled. */
const REQUEST_TIMEOUT_MS = 2000;
const PAYLOAD_VERSION = '4';
const NOTIFIER = {
  name: 'Bugsnag Expo',
  version: notifierVersion,
  url: 'https://github.com/bugsnag/bugsnag-expo',
};

/** Bugsnag has two hosts, and its client selects one by the key's prefix in the same way. */
function getEndpoint(apiKey: string): string {
  return apiKey.startsWith('00000')
    ? 'https://notify.bugsnag.smartbear.com'
    : 'https://notify.bugsnag.com';
}

/** Makes one attempt. Rejects on a network error or timeout, and ignores the response status. */
export async function sendReport(apiKey: string, report: Report): Promise<void> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    await fetch(getEndpoint(apiKey), {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': PAYLOAD_VERSION,
        'Bugsnag-Sent-At': new Date().toISOString(),
      },
      body: JSON.stringify({
        apiKey,
        notifier: NOTIFIER,
        events: [{ payloadVersion: PAYLOAD_VERSION, ...report }],
      }),
      // A stored cookie would identify the device across reports.
      credentials: 'omit',
      signal: abortController.signal,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
