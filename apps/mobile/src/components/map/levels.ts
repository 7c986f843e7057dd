import type { StyleSpecification } from "@maplibre/maplibre-react-native";

const LEVELS = ["base", "areas", "lines", "points", "top"] as const;

/** Layers are stacked by level, and within a level in the order in which they mounted. */
export type MapLevel = (typeof LEVELS)[number];

export const ceilingOf = (level: MapLevel) => `ceiling-${level}`;

export const layerId = (sourceId: string, index: number) => `${sourceId}-${index}`;

/**
 * The only style that a map ever loads: an invisible layer above each level. The background and
 * the tiles are added like any other layer, so changing them leaves the rest in place.
 */
export const SKELETON_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  transition: { duration: 0, delay: 0 },
  layers: ["ground", ...LEVELS].map((level) => ({
    id: `ceiling-${level}`,
    type: "background",
    layout: { visibility: "none" },
  })),
};

export const GROUND_CEILING = "ceiling-ground";
