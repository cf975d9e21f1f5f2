import type { Timestamp } from '@/domain/model';
import type { AlertContent, AlertService } from '@/services/alerts';

type AlertRequest = { endsAt: Timestamp; content: AlertContent };
export type AlertOutcome = 'scheduled' | 'unavailable' | 'none';

/** Keeps the pending alert equal to the latest request, however slowly the system responds. */
export class AlertScheduler {
  private readonly alerts: AlertService;
  private queue: Promise<AlertOutcome> = Promise.resolve('none');
  private latestRequest: AlertRequest | null = null;
  private pendingAlertId: string | null = null;

  constructor(alerts: AlertService) {
    this.alerts = alerts;
  }

  /** Null cancels the alert. A request that a later one overtakes in the queue is skipped. */
  updateAlert(request: AlertRequest | null): Promise<AlertOutcome> {
    this.latestRequest = request;
    this.queue = this.queue
      .then(() => (request === this.latestRequest ? this.applyRequest(request) : 'none'))
      // The timer still works in the foreground, and the next request tries again.
      .catch(() => 'none');
    return this.queue;
  }

  private async applyRequest(request: AlertRequest | null): Promise<AlertOutcome> {
    if (request === null || request.endsAt <= Date.now()) {
      if (this.pendingAlertId !== null) await this.alerts.cancelAlert(this.pendingAlertId);
      this.pendingAlertId = null;
      return 'none';
    }
    const result = await this.alerts.scheduleAlert(request.endsAt, request.content);
    if (result === 'unavailable') return result;
    this.pendingAlertId = result.id;
    return 'scheduled';
  }
}
