import {
  type AirspaceClass,
  type Section,
  sectionOf,
  type Zone,
} from "@packages/domain/airspace/zone";

export const ZONE_COLORINGS = ["class", "section"] as const;
export type ZoneColoring = (typeof ZONE_COLORINGS)[number];

const BY_CLASS: Record<AirspaceClass, string> = {
  A: "#be123c",
  B: "#c026d3",
  C: "#7c3aed",
  D: "#2563eb",
  E: "#16a34a",
  F: "#0d9488",
  G: "#78716c",
};

const BY_SECTION: Record<Section, string> = {
  prohibited: "#dc2626",
  restricted: "#ea580c",
  danger: "#ca8a04",
  control: "#db2777",
  terminal: "#2563eb",
  radio: "#0891b2",
  sport: "#16a34a",
  information: "#78716c",
  other: "#7c3aed",
};

export const OBSTACLE_COLOR = "#dc2626";
export const HOTSPOT_COLOR = "#f97316";
export const TERRAIN_COLOR = "#a08c6c";

/** A zone without a class takes its section's colour. */
export function zoneColor(zone: Zone, coloring: ZoneColoring): string {
  return coloring === "class" && zone.class ? BY_CLASS[zone.class] : BY_SECTION[sectionOf(zone)];
}
