import type { LatLon } from "@packages/domain/geo/sphere";

export type Point = { x: number; y: number };

/** What a drawing inside the flight radar's `<Svg>` needs. */
export type RadarView = {
  centre: LatLon;
  width: number;
  height: number;
  metresPerDp: number;
  /** The direction at the top of the radar, in degrees from true north. */
  upDeg: number;
  project: (place: LatLon) => Point;
};
