import type { AlertService } from '@/services/alerts';

import { isFaultEnabled } from '../faults';

export function createBrowserAlerts(): AlertService {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    async scheduleAlert(endsAt, { title, body, sound }) {
      clearTimeout(timeout);
      if (isFaultEnabled('denyNotifications')) return 'unavailable';
      if ((await Notification.requestPermission()) !== 'granted') return 'unavailable';
      timeout = setTimeout(() => {
        if (document.hidden) new Notification(title, { body, silent: !sound });
      }, endsAt - Date.now());
      return { id: 'rest' };
    },
    cancelAlert: async () => clearTimeout(timeout),
  };
}
