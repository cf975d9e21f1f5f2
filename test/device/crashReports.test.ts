// Runs the real Bugsnag client. Only `fetch` and the libraries with native code are mocked.

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_TEXT = 'MarkedUserText';
const IOS_BUNDLE_PATH = '/var/containers/Bundle/Application/1A2B-3C4D/Chalkmark.app/main.jsbundle';

const defaultErrorHandler = jest.fn();

function startService(apiKey) {
  return jest
    .requireActual('../../apps/mobile/device/crashReports')
    .createCrashReportService(apiKey);
}

/** An error with the stack format of a Hermes release build. */
function createHermesError(message, bundlePath = 'index.android.bundle') {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveSet (address at ${bundlePath}:1:4711)`;
  return error;
}

/** Advances the clock past any timeout or retry, then returns every event that was sent. */
async function collectSentEvents() {
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  return fetch.mock.calls.flatMap(([, request]) => JSON.parse(request.body).events);
}

beforeEach(() => {
  // Bugsnag starts only once per module instance.
  jest.resetModules();
  jest.useFakeTimers();
  // Loading `expo` replaces the global `fetch`, so it must precede the mock.
  jest.requireActual('expo');
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 202 }));
  defaultErrorHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

describe('start-up', () => {
  test.each([undefined, ''])('does not start Bugsnag when apiKey is %j', async apiKey => {
    startService(apiKey).reportError(new Error('Failure'), 'render');
    expect(await collectSentEvents()).toEqual([]);
    expect(jest.requireActual('@bugsnag/expo').isStarted()).toBe(false);
  });

  test('makes no request without an error', async () => {
    startService(API_KEY).leaveBreadcrumb({ type: 'set saved' });
    await collectSentEvents();
    expect(fetch).not.toHaveBeenCalled();
  });

  test("disables NetInfo's reachability requests before Bugsnag subscribes", () => {
    startService(API_KEY);
    const netInfo = jest.requireMock('@react-native-community/netinfo');
    expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    expect(netInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      netInfo.fetch.mock.invocationCallOrder[0],
    );
  });

  test('disables reports when the keychain is unreadable', async () => {
    jest.requireMock('expo-secure-store').getItem.mockImplementation(() => {
      throw new Error('Keychain is locked');
    });
    startService(API_KEY).reportError(new Error('Failure'), 'render');
    expect(await collectSentEvents()).toEqual([]);
  });
});

describe('report contents', () => {
  test.each([
    ['index.android.bundle', 'index.android.bundle'],
    ['main.jsbundle', IOS_BUNDLE_PATH],
  ])('has the error class and the frames of %s, without its directory', async (file, path) => {
    startService(API_KEY).reportError(createHermesError('Failure', path), 'render');
    const [{ exceptions }] = await collectSentEvents();
    expect(exceptions).toEqual([
      {
        errorClass: 'TypeError',
        type: 'expojs',
        stacktrace: [{ file, method: 'saveSet', lineNumber: 1, columnNumber: 4711 }],
      },
    ]);
  });

  test('has the context of its own reportError call only', async () => {
    startService(API_KEY).reportError(new Error('Handled'), 'render');
    ErrorUtils.reportFatalError(new Error('Unhandled'));
    const events = await collectSentEvents();
    expect(events.map(({ context, unhandled }) => ({ context, unhandled }))).toEqual([
      { context: 'render', unhandled: false },
      { context: undefined, unhandled: true },
    ]);
  });

  test("has the app's breadcrumbs and no console output", async () => {
    jest.spyOn(console, 'info').mockImplementation(() => {});
    const crashReports = startService(API_KEY);
    crashReports.leaveBreadcrumb({ type: 'screen', routeName: 'SetLogger' });
    console.info(USER_TEXT);
    crashReports.leaveBreadcrumb({ type: 'set saved' });
    crashReports.leaveBreadcrumb({ type: 'timer started' });
    crashReports.reportError(new Error('Failure'), 'render');
    const [{ breadcrumbs }] = await collectSentEvents();
    const timestamp = expect.any(String);
    expect(breadcrumbs).toEqual([
      { name: 'SetLogger', type: 'navigation', timestamp },
      { name: 'set saved', type: 'manual', timestamp },
      { name: 'timer started', type: 'manual', timestamp },
    ]);
  });

  test('omits the device identifier that Bugsnag generates', async () => {
    startService(API_KEY).reportError(new Error('Failure'), 'render');
    const [, deviceId] = jest.requireMock('expo-secure-store').setItem.mock.lastCall;
    expect(await collectSentEvents()).toHaveLength(1);
    expect(JSON.stringify(fetch.mock.calls)).not.toContain(deviceId);
  });

  test.each([
    ['a message', createHermesError(USER_TEXT)],
    ['a message line that parses as a frame', createHermesError(`Note\nat ${USER_TEXT} 18:30`)],
    [
      'a message line naming the bundle',
      createHermesError(`\nat ${USER_TEXT} (main.jsbundle:1:2)`),
    ],
    ['an error name', Object.assign(new Error('Failure'), { name: USER_TEXT })],
    ['an error property', Object.assign(new Error('Failure'), { params: { name: USER_TEXT } })],
    ['an error cause', new Error('Failure', { cause: createHermesError(USER_TEXT) })],
    ['an object cause', new Error('Failure', { cause: { note: USER_TEXT } })],
    ['a thrown string', USER_TEXT],
    ['a thrown object', { [USER_TEXT]: USER_TEXT }],
    ['a thrown error-like object', { name: USER_TEXT, message: USER_TEXT }],
  ])('omits user text in %s', async (_description, thrownValue) => {
    startService(API_KEY).reportError(thrownValue, 'render');
    ErrorUtils.reportFatalError(thrownValue);
    expect(await collectSentEvents()).toHaveLength(2);
    expect(JSON.stringify(fetch.mock.calls)).not.toContain(USER_TEXT);
  });

  test('omits user text in an unhandled promise rejection', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const enablePromiseRejectionTracker = jest.fn();
    globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker };
    startService(API_KEY);
    delete globalThis.HermesInternal;
    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, { note: USER_TEXT });
    expect(await collectSentEvents()).toMatchObject([{ unhandled: true }]);
    expect(JSON.stringify(fetch.mock.calls)).not.toContain(USER_TEXT);
  });
});

describe('delivery', () => {
  test.each([
    [API_KEY, 'https://notify.bugsnag.com'],
    [`00000${API_KEY.slice(5)}`, 'https://notify.bugsnag.smartbear.com'],
  ])('posts a report for the key %s to %s', async (apiKey, expectedUrl) => {
    startService(apiKey).reportError(new Error('Failure'), 'render');
    await collectSentEvents();
    const headers = { 'Bugsnag-Api-Key': apiKey, 'Bugsnag-Payload-Version': '4' };
    expect(fetch.mock.calls).toMatchObject([[expectedUrl, { method: 'POST', headers }]]);
  });

  test.each([
    ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
    ['a server error', () => Promise.resolve({ ok: false, status: 503 })],
  ])('neither retries nor stores a report after %s', async (_description, respond) => {
    fetch.mockImplementation(respond);
    startService(API_KEY);
    ErrorUtils.reportFatalError(new Error('Failure'));
    expect(await collectSentEvents()).toHaveLength(1);
    const { listFilesRecursively } = jest.requireActual('./support/fileSystem');
    expect(listFilesRecursively(jest.requireActual('expo-file-system').Paths.cache)).toEqual([]);
  });

  test('passes a fatal error to the default handler once the request times out', async () => {
    fetch.mockImplementation(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    const error = new Error('Failure');
    startService(API_KEY);
    ErrorUtils.reportFatalError(error);
    expect(defaultErrorHandler).not.toHaveBeenCalled();
    await collectSentEvents();
    expect(defaultErrorHandler.mock.calls).toEqual([[error, true]]);
  });

  test('reportError does not throw for a cyclic cause', () => {
    const error = new Error('Failure');
    error.cause = error;
    expect(() => startService(API_KEY).reportError(error, 'render')).not.toThrow();
  });
});
