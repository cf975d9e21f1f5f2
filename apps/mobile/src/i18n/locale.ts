const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the phone's languages that the app has, else English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Month and weekday names follow the app's language; their order follows the phone's region. */
export function createLocaleTag(language: Language, languageTags: readonly string[]): string {
  const region = languageTags[0]?.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
  return region ? `${language}-${region}` : language;
}
