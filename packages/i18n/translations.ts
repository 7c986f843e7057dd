import type { Manual } from "./manual";

type Lazy<Content> = () => Promise<{ default: Content }>;

type Translation = { texts: Lazy<object>; dates: Lazy<ILocale>; manual: Lazy<Manual> };

/** The bundler follows only paths that are written out. On the web, each is a file of its own. */
export const TRANSLATIONS: Partial<Record<string, Translation>> = {
  de: {
    texts: () => import("./locales/de/texts.json"),
    dates: () => import("dayjs/locale/de"),
    manual: () => import("./locales/de/manual.json"),
  },
  fr: {
    texts: () => import("./locales/fr/texts.json"),
    dates: () => import("dayjs/locale/fr"),
    manual: () => import("./locales/fr/manual.json"),
  },
  it: {
    texts: () => import("./locales/it/texts.json"),
    dates: () => import("dayjs/locale/it"),
    manual: () => import("./locales/it/manual.json"),
  },
  es: {
    texts: () => import("./locales/es/texts.json"),
    dates: () => import("dayjs/locale/es"),
    manual: () => import("./locales/es/manual.json"),
  },
  sl: {
    texts: () => import("./locales/sl/texts.json"),
    dates: () => import("dayjs/locale/sl"),
    manual: () => import("./locales/sl/manual.json"),
  },
  pt: {
    texts: () => import("./locales/pt/texts.json"),
    dates: () => import("dayjs/locale/pt"),
    manual: () => import("./locales/pt/manual.json"),
  },
  pl: {
    texts: () => import("./locales/pl/texts.json"),
    dates: () => import("dayjs/locale/pl"),
    manual: () => import("./locales/pl/manual.json"),
  },
  cs: {
    texts: () => import("./locales/cs/texts.json"),
    dates: () => import("dayjs/locale/cs"),
    manual: () => import("./locales/cs/manual.json"),
  },
  nl: {
    texts: () => import("./locales/nl/texts.json"),
    dates: () => import("dayjs/locale/nl"),
    manual: () => import("./locales/nl/manual.json"),
  },
  tr: {
    texts: () => import("./locales/tr/texts.json"),
    dates: () => import("dayjs/locale/tr"),
    manual: () => import("./locales/tr/manual.json"),
  },
  ja: {
    texts: () => import("./locales/ja/texts.json"),
    dates: () => import("dayjs/locale/ja"),
    manual: () => import("./locales/ja/manual.json"),
  },
  ko: {
    texts: () => import("./locales/ko/texts.json"),
    dates: () => import("dayjs/locale/ko"),
    manual: () => import("./locales/ko/manual.json"),
  },
};
