import type { Encounter } from "@packages/domain/airspace/encounter";
import { FLIGHT_LEVEL_M, type Limit } from "@packages/domain/airspace/limit";
import { i18n } from "@packages/i18n/i18n";

import type { Format, Measure } from "./format";

const KILOMETRE_M = 1000;

/** In aviation's own abbreviations, which are the same in every language. */
export function limitText({ reference, metres }: Limit, format: Format): string {
  if (reference === "surface") return "GND";
  if (reference === "unlimited") return "UNL";
  if (reference === "standard") return `FL${Math.round(metres / FLIGHT_LEVEL_M)}`;
  return `${format.altitude(metres).text}${reference === "ground" ? " AGL" : ""}`;
}

export function gapMeasure(metres: number, format: Format): Measure {
  return metres < KILOMETRE_M
    ? format.altitude(Math.round(metres / 10) * 10)
    : format.distance(metres);
}

/** How far the zone is, and from which limit. No measure means that the pilot is inside, or may be. */
export function encounterWords(
  met: Encounter,
  format: Format,
): { measure: Measure | null; words: string } {
  const t = i18n.getFixedT(null, "airspace");
  if (met.lies === "around") {
    return { measure: null, words: t(met.approximate ? "maybeInside" : "inside") };
  }
  if (met.lies === "beside" || !met.limit) {
    return { measure: gapMeasure(met.horizontalM, format), words: "" };
  }
  return {
    measure: format.altitude(met.verticalM),
    words: t("to", { limit: limitText(met.limit, format) }),
  };
}
