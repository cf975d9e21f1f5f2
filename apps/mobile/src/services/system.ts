export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: readonly string[];
  /** 0 is Sunday, 6 is Saturday. */
  firstWeekday: number;
};

export type SystemService = {
  getLocale: () => DeviceLocale;
  openAppSettings: () => Promise<void>;
  /** Keeps the screen on until the returned function is called. Ignores failures. */
  acquireWakeLock: () => () => void;
};
