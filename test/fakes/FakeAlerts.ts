import type { AlertContent, AlertService } from '@/services/alerts';

export class FakeAlerts implements AlertService {
  readonly scheduledEndTimes: number[] = [];
  isPermissionGranted = true;
  pendingAlert: { endsAt: number; content: AlertContent } | null = null;
  openExactAlarmSettings?: () => Promise<void>;

  async scheduleAlert(endsAt: number, content: AlertContent) {
    if (!this.isPermissionGranted) return 'unavailable' as const;
    this.scheduledEndTimes.push(endsAt);
    this.pendingAlert = { endsAt, content };
    return { id: 'rest' };
  }

  async cancelAlert() {
    this.pendingAlert = null;
  }
}
