import type { Event } from '@bugsnag/expo';

type EventError = Event['errors'][number];
type Exception = Pick<EventError, 'errorClass' | 'stacktrace' | 'type'>;

/** An event of Bugsnag's Error Reporting API, payload version 4. */
export type Report = Pick<Event, 'app' | 'context' | 'device' | 'severity' | 'unhandled'> & {
  exceptions: Exception[];
  breadcrumbs: { name: string; type: string; timestamp: Date }[];
};

const BUNDLE_NAME_PATTERN = /index\.android\.bundle|main\.jsbundle/;
/** Bugsnag takes the class from the `name` of any thrown object, so other values are not trusted. */
const BUILT_IN_ERROR_CLASSES = ['RangeError', 'ReferenceError', 'SyntaxError', 'TypeError'];

function buildStacktrace(error: EventError): Exception['stacktrace'] {
  // Bugsnag also parses lines of the message as frames. Only the bundle name tells them apart.
  if (BUNDLE_NAME_PATTERN.test(error.errorClass + error.errorMessage)) return [];

  return error.stacktrace.flatMap(({ file = '', method, lineNumber, columnNumber }) => {
    // The name only: on iOS the bundle's path holds an identifier of the installation.
    const bundleName = BUNDLE_NAME_PATTERN.exec(file)?.[0];
    return bundleName ? [{ file: bundleName, method, lineNumber, columnNumber }] : [];
  });
}

function buildException(error: EventError): Exception {
  return {
    errorClass: BUILT_IN_ERROR_CLASSES.includes(error.errorClass) ? error.errorClass : 'Error',
    stacktrace: buildStacktrace(error),
    type: error.type,
  };
}

/** Copies an allowlist of fields. Messages, metadata and identifiers are not among them. */
export function buildReport(event: Event): Report {
  const { version, versionCode, bundleVersion, releaseStage, inForeground } = event.app;
  const { manufacturer, model, osName, osVersion } = event.device;
  return {
    exceptions: event.errors.map(buildException),
    breadcrumbs: event.breadcrumbs.map(({ message, type, timestamp }) => ({
      name: message,
      type,
      timestamp,
    })),
    context: event.context || undefined,
    severity: event.severity,
    unhandled: event.unhandled,
    app: { type: osName, version, versionCode, bundleVersion, releaseStage, inForeground },
    device: { manufacturer, model, osName, osVersion },
  };
}
