export type AlertContent = {
  title: string;
  body: string;
  /** Name of the notification channel in Android's system settings. */
  channelName: string;
  sound: boolean;
  vibrate: boolean;
};

export type ScheduleResult = { id: string } | 'unavailable';

/** Local notifications for the end of a rest. They are shown only in the background. */
export type AlertService = {
  /**
   * Replaces any pending alert, including one from an earlier launch. Requests permission when
   * needed, and resolves to `'unavailable'` if it is denied. `endsAt` is in epoch milliseconds.
   */
  scheduleAlert: (endsAt: number, content: AlertContent) => Promise<ScheduleResult>;
  cancelAlert: (id: string) => Promise<void>;
  /** Defined only where punctual alerts need a system switch: Android 14 and later. */
  openExactAlarmSettings?: () => Promise<void>;
};
