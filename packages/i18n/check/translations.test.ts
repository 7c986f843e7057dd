import { expect, test } from "vitest";

import { LANGUAGE_NAMES } from "../languageNames";
import englishTexts from "../locales/en";
import englishManual from "../manuals/en";
import { findFaults } from "./findFaults";

const read = async (language, file) =>
  (await import(`../locales/${language}/${file}.json`)).default;

test.each(Object.keys(LANGUAGE_NAMES).filter((language) => language !== "en"))(
  "language %s is complete",
  async (language) => {
    const texts = await read(language, "texts");
    const faults = findFaults({
      language,
      english: { ...englishTexts, chapter: englishManual },
      translated: { ...texts, chapter: await read(language, "manual") },
      sameAsEnglish: await read(language, "sameAsEnglish"),
    });

    expect(faults).toEqual([]);
    expect(texts.common.compassPoints.split(" ")).toHaveLength(16);
  },
);
