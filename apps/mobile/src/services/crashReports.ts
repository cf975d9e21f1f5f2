/** A closed set, so that no user text can be passed as context. */
export type ErrorContext = 'render';

export type Breadcrumb =
  { type: 'screen'; routeName: string } | { type: 'set saved' } | { type: 'timer started' };

/** Neither method throws or blocks. */
export type CrashReportService = {
  reportError: (error: unknown, context: ErrorContext) => void;
  leaveBreadcrumb: (breadcrumb: Breadcrumb) => void;
};
