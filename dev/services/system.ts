import type { SystemService } from '@/services/system';

/** TypeScript's library lacks this method, and so does Firefox. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const MONDAY = 1;

function acquireWakeLock(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser releases the lock whenever the page is hidden.
  const requestLock = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request().catch(() => undefined);
  };
  requestLock();
  document.addEventListener('visibilitychange', requestLock);
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    void lock?.then(sentinel => sentinel?.release());
  };
}

export const BROWSER_SYSTEM: SystemService = {
  getLocale() {
    // Chromium on Linux can report a POSIX modifier, as in "en-US@posix", which Intl rejects.
    const languageTags = navigator.languages.map(tag => tag.replace(/@.*/, ''));
    const locale: LocaleWithWeekInfo = new Intl.Locale(languageTags[0] ?? 'en');
    return { languageTags, firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7 };
  },
  // A page cannot open the browser's settings.
  openAppSettings: async () =>
    alert(
      'On a phone this opens the system settings. Here, use the developer panel or the site settings.',
    ),
  acquireWakeLock,
};
