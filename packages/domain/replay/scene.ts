import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE, turnDeg } from "../geo/sphere";
import type { ScenePoint } from "./perspective";
import type { ReplayTrack } from "./replayTrack";
import { clamp, itemsWithin, type TimeSpan } from "./timeline";

/** The box that a part of a track is shown in, standing on its lowest height. */
export type Scene = {
  readonly radiusM: number;
  /** How many times heights are stretched. */
  readonly stretch: number;
  readonly groundUp: number;
  /** A heading from which the track is seen side-on. */
  readonly sideOnDeg: number;
  /** An unknown height is put on the ground. */
  readonly place: (position: LatLon, heightM: number | null) => ScenePoint;
};

const SMALLEST_RADIUS_M = 100;
/** Heights are stretched to this share of the radius, or a long flight would look flat. */
const HEIGHT_SHARE = 0.75;

export function sceneOf(track: ReplayTrack, window: TimeSpan): Scene {
  const fixes = itemsWithin(track.fixes, window);
  const origin = fixes[0] ?? { lat: 0, lon: 0 };
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const eastOf = ({ lon }: LatLon) => turnDeg(origin.lon, lon) * metresPerLon;
  const northOf = ({ lat }: LatLon) => (lat - origin.lat) * METRES_PER_DEGREE;
  let [west, east, south, north] = [0, 0, 0, 0];
  let [low, high] = [Infinity, -Infinity];
  let farthest = { east: 0, north: 0, squared: 0 };
  for (const fix of fixes) {
    const x = eastOf(fix);
    const y = northOf(fix);
    const height = track.heightOf(fix);
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
    if (height !== null && height < low) low = height;
    if (height !== null && height > high) high = height;
    if (x * x + y * y > farthest.squared) farthest = { east: x, north: y, squared: x * x + y * y };
  }
  if (low > high) [low, high] = [0, 0];

  const rangeM = high - low;
  const radiusM = Math.max(Math.hypot(east - west, north - south) / 2, rangeM, SMALLEST_RADIUS_M);
  const stretch = clamp(Math.round((HEIGHT_SHARE * radiusM) / Math.max(rangeM, 50)), 1, 100);
  const upOf = (heightM: number) => ((heightM - (low + high) / 2) * stretch) / radiusM;
  return {
    radiusM,
    stretch,
    groundUp: upOf(low),
    sideOnDeg: Math.atan2(farthest.east, farthest.north) / RADIANS_PER_DEGREE - 90,
    place: (position, heightM) => ({
      east: (eastOf(position) - (west + east) / 2) / radiusM,
      north: (northOf(position) - (south + north) / 2) / radiusM,
      up: upOf(heightM ?? low),
    }),
  };
}
