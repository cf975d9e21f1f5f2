import Bugsnag, { type Event, type NotifiableError } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

import type { CrashReportService } from '@/services/crashReports';

import { buildReport } from './buildReport';
import { sendReport } from './sendReport';

export function startBugsnag(apiKey: string): CrashReportService {
  // Bugsnag subscribes to NetInfo, which would otherwise poll a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // Bugsnag's own delivery sends the whole event, and queues it on disk for retries. The second
    // callback cancels that delivery. Bugsnag awaits the first one and ignores its failure.
    onError: [(event: Event) => sendReport(apiKey, buildReport(event)), () => false],
  });

  return {
    reportError: (error, context) => {
      // A callback passed to `notify` would run too late, after those in `onError`.
      client.setContext(context);
      try {
        client.notify(error as NotifiableError);
      } catch {
        // `notify` throws for an error that it cannot traverse, such as one with a cyclic `cause`.
      }
      client.setContext('');
    },

    leaveBreadcrumb: breadcrumb => {
      if (breadcrumb.type === 'screen') {
        client.leaveBreadcrumb(breadcrumb.routeName, {}, 'navigation');
      } else {
        client.leaveBreadcrumb(breadcrumb.type);
      }
    },
  };
}
