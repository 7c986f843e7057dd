import type { Chapter } from "./manual";
import { TRANSLATIONS } from "./translations";

/** The chapters in reading order. */
export async function loadManual(language: string): Promise<(Chapter & { id: string })[]> {
  const [english, translated] = await Promise.all([
    import("./manuals/en"),
    TRANSLATIONS[language]?.manual(),
  ]);
  return Object.entries(english.default).map(([id, chapter]) => ({
    id,
    ...(translated?.default[id] ?? chapter),
  }));
}
