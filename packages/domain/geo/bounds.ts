import type { LatLon } from "./sphere";

/** In the order of GeoJSON and the API. */
export type Bounds = [west: number, south: number, east: number, north: number];

export function boundsOf(points: Iterable<LatLon>): Bounds | null {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < bounds[0]) bounds[0] = lon;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lon > bounds[2]) bounds[2] = lon;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds[0] === Infinity ? null : bounds;
}

export function boundsContain([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
