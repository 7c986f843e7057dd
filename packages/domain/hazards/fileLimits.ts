import { InputError } from "../errors/inputError";
import type { PlacesFormat } from "../map/readPlaces";

/** Zones, rows, features or placemarks. All of Europe has about 30,000 zones. */
export const MAX_ENTRIES = 100_000;
/** Lines, words, cells or tags, which each take far more memory than their bytes. */
export const MAX_PARTS = 2_000_000;

export const MAX_KML_TEXT_LENGTH = 2_000_000;

const LINES = /\r\n?|\n/g;

/** What to count in each format, and how many may be found. */
const COUNTS: Record<"zones" | "notices" | PlacesFormat, [RegExp, number][]> = {
  zones: [
    [LINES, MAX_PARTS],
    [/^[ \t]*AC/gim, MAX_ENTRIES],
    [/^[ \t]*AN/gim, MAX_ENTRIES],
  ],
  notices: [[/\w+|\r\n?|\n/g, MAX_PARTS]],
  table: [
    [LINES, MAX_ENTRIES],
    [/[,;\t|]/g, MAX_PARTS],
  ],
  geoJson: [
    // A feature, its geometry and its properties, and the collection around them.
    [/\{/g, 3 * MAX_ENTRIES + 1],
    [/[,[]/g, MAX_PARTS],
  ],
  kml: [
    [/<(?:\w{1,20}:)?(?:Placemark|coordinates)/g, 2 * MAX_ENTRIES],
    // The XML parser takes dozens of bytes for each character of one element's text.
    [new RegExp(`<[^<]{${MAX_KML_TEXT_LENGTH}}`, "g"), 0],
    [/[<,]|[^>\s]\s/g, MAX_PARTS],
  ],
};

/** Refuses, before anything is built from it, a text that would fill a phone's memory. */
export function checkHazardText(format: keyof typeof COUNTS, text: string): void {
  for (const [pattern, most] of COUNTS[format]) {
    let count = 0;
    pattern.lastIndex = 0;
    while (count <= most && pattern.test(text)) count++;
    if (count > most) {
      throw new InputError("tooManyPoints", "The file has too many entries. Split it by region.");
    }
  }
}
