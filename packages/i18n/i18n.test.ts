import { readdirSync } from "node:fs";

import dayjs from "dayjs";
import { afterEach, expect, test, vi } from "vitest";

import { i18n, readyForCapitals, switchLanguage } from "./i18n";
import { loadManual } from "./loadManual";
import { TRANSLATIONS } from "./translations";

// As on Hermes.
vi.hoisted(() => delete Intl.PluralRules);

afterEach(() => switchLanguage("en"));

test("a language brings its texts and dates, and no other language", async () => {
  await switchLanguage("de");

  expect(i18n.t("save")).toBe("Speichern");
  expect(dayjs("2026-03-01").format("dddd, LL")).toBe("Sonntag, 1. März 2026");
  expect(i18n.hasResourceBundle("fr", "common")).toBe(false);
});

test("plurals work without the engine's own rules", async () => {
  await switchLanguage("sl");
  i18n.addResources("sl", "example", { n_one: "let", n_two: "leta", n_few: "leti" });

  expect([1, 102, 3].map((count) => i18n.t("example:n", { count }))).toEqual([
    "let",
    "leta",
    "leti",
  ]);
});

test("the latest choice wins over a slower one", async () => {
  await Promise.all([switchLanguage("pl"), switchLanguage("en")]);

  expect([i18n.language, dayjs("2027-01-07").format("ll")]).toEqual(["en", "7 Jan 2027"]);
});

test("a language that cannot be fetched changes nothing", async () => {
  vi.spyOn(TRANSLATIONS.nl, "texts").mockRejectedValueOnce(new Error("offline"));

  expect(await switchLanguage("nl")).toBe(false);
  expect(i18n.language).toBe("en");
});

test("Turkish capitals keep their dots", async () => {
  expect(readyForCapitals("Time").toUpperCase()).toBe("TIME");
  await switchLanguage("tr");
  expect(readyForCapitals("irtifa hızı").toUpperCase()).toBe("İRTİFA HIZI");
});

test("the manual has every chapter, the first flight first", async () => {
  const chapters = await loadManual("de");
  const files = readdirSync(new URL("manuals/en", import.meta.url));

  expect(chapters[0].title).toBe("Dein erster Flug");
  expect([...chapters.map(({ id }) => `${id}.json`), "index.ts"].sort()).toEqual(files.sort());
});
