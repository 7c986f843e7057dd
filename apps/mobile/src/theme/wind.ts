import type { Strength } from "@packages/domain/wind/conditions";

/** Fills behind a near-black arrow, the same in both themes. */
export const WIND_COLORS: Record<Strength | "stale", string> = {
  light: "#bbf7d0",
  moderate: "#4ade80",
  fresh: "#fdba74",
  strong: "#f87171",
  severe: "#d884f7",
  stale: "#d6d3d1",
};

export const WIND_ARROW_COLOR = "#1c1917";
