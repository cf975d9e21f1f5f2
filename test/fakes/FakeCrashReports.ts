import type { Breadcrumb, CrashReportService, ErrorContext } from '@/services/crashReports';

export class FakeCrashReports implements CrashReportService {
  readonly reports: { error: unknown; context: ErrorContext }[] = [];
  readonly breadcrumbs: Breadcrumb[] = [];

  reportError(error: unknown, context: ErrorContext) {
    this.reports.push({ error, context });
  }

  leaveBreadcrumb(breadcrumb: Breadcrumb) {
    this.breadcrumbs.push(breadcrumb);
  }
}
