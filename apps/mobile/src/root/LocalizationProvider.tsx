import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import type { Settings } from '@/domain/settings';
import { createFormatters, FormattersContext } from '@/formatting/FormattersContext';
import { createI18n } from '@/i18n/createI18n';
import { createLocaleTag, selectLanguage } from '@/i18n/locale';
import type { DeviceLocale, SystemService } from '@/services/system';

type LocalizationProviderProps = PropsWithChildren<{
  system: SystemService;
  languageSetting: Settings['language'];
}>;

/** Android keeps an app running while the phone's language changes. */
function useDeviceLocale(system: SystemService): DeviceLocale {
  const [locale, setLocale] = useState(() => system.getLocale());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const currentLocale = system.getLocale();
      if (JSON.stringify(currentLocale) !== JSON.stringify(locale)) setLocale(currentLocale);
    });
    return () => subscription.remove();
  }, [system, locale]);
  return locale;
}

export function LocalizationProvider({
  system,
  languageSetting,
  children,
}: LocalizationProviderProps): ReactNode {
  const { languageTags, firstWeekday } = useDeviceLocale(system);
  const language = languageSetting === 'system' ? selectLanguage(languageTags) : languageSetting;
  const localeTag = createLocaleTag(language, languageTags);
  const i18n = createI18n(language, localeTag);
  const formatters = createFormatters(i18n.t, { language, localeTag, firstWeekday });
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
