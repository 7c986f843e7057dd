/** Each language in its own words, so that a pilot finds theirs from any other. */
export const LANGUAGE_NAMES = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  it: "Italiano",
  es: "Español",
  sl: "Slovenščina",
  pt: "Português",
  pl: "Polski",
  cs: "Čeština",
  nl: "Nederlands",
  tr: "Türkçe",
  ja: "日本語",
  ko: "한국어",
};
