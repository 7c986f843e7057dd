import dayjs from "dayjs";
import localizedFormat from "dayjs/plugin/localizedFormat";
import utc from "dayjs/plugin/utc";
import { createInstance } from "i18next";

import english from "./locales/en";

dayjs.extend(localizedFormat);
dayjs.extend(utc);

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

export async function switchLanguage(language: string): Promise<void> {
  await i18n.changeLanguage(language);
}
