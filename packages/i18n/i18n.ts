// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import dayjs from "dayjs";
import englishDates from "dayjs/locale/en-gb";
import localizedFormat from "dayjs/plugin/localizedFormat";
import utc from "dayjs/plugin/utc";
import { createInstance } from "i18next";

import english from "./locales/en";
import { TRANSLATIONS } from "./translations";

dayjs.extend(localizedFormat);
dayjs.extend(utc);
dayjs.locale(englishDates);

export const i18n = createInstance({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources: { en: english },
  initAsync: false,
  // Text is only ever drawn as text, so escaping would show its entities.
  interpolation: { escapeValue: false },
});
void i18n.init();

let wanted = "en";

async function loadLanguage(language: string): Promise<void> {
  const translation = TRANSLATIONS[language];
  if (!translation) return;
  const [texts, dates] = await Promise.all([translation.texts(), translation.dates()]);
  dayjs.locale(dates.default, undefined, true);
  for (const [namespace, bundle] of Object.entries(texts.default)) {
    i18n.addResourceBundle(language, namespace, bundle);
  }
}

/** False if a browser could not fetch the language; the present one then stays. */
export async function switchLanguage(language: string): Promise<boolean> {
  wanted = language;
  try {
    await loadLanguage(language);
  } catch {
    return false;
  }
  // A slow download must not undo a later choice.
  if (language === wanted) {
    dayjs.locale(language === "en" ? englishDates : language);
    globalThis.document?.documentElement.setAttribute("lang", language);
    await i18n.changeLanguage(language);
  }
  return true;
}

/** Turkish has a dotted capital İ, which a phone's `text-transform` does not know of. */
export function readyForCapitals(text: string): string {
  return i18n.language === "tr" ? text.replaceAll("i", "İ") : text;
}
