import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "../geo/sphere";
import type { Sliced } from "../time/slices";
import type { RoutePoint } from "./xcScore";

export type Place = { readonly x: number; readonly y: number; readonly z: number };

/**
 * A fix on the WGS84 ellipsoid, in metres east, north and up of the first fix. Straight lines
 * between such points rank routes as geodesics do, and need no trigonometry.
 */
export type Point = Place & { readonly index: number; readonly fix: RoutePoint };

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const FIXES_PER_SLICE = 4096;

export function* placeInSpace(fixes: readonly RoutePoint[]): Sliced<Point[]> {
  const points: Point[] = [];
  const [origin] = fixes;
  if (!origin) return points;
  const sinOrigin = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOrigin = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let previous: RoutePoint | undefined;
  for (const fix of fixes) {
    if (fix.lat === previous?.lat && fix.lon === previous.lon) continue;
    previous = fix;
    const sinLat = Math.sin(fix.lat * RADIANS_PER_DEGREE);
    const lon = (fix.lon - origin.lon) * RADIANS_PER_DEGREE;
    const normal = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
    const fromAxis = normal * Math.cos(fix.lat * RADIANS_PER_DEGREE);
    const outward = fromAxis * Math.cos(lon);
    const polar = normal * (1 - ECCENTRICITY_SQUARED) * sinLat;
    points.push({
      x: fromAxis * Math.sin(lon),
      y: polar * cosOrigin - outward * sinOrigin,
      z: polar * sinOrigin + outward * cosOrigin,
      index: points.length,
      fix,
    });
    if (points.length % FIXES_PER_SLICE === 0) yield;
  }
  return points;
}

export function chordM(from: Place, to: Place): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Along the ellipsoid's surface; within a metre of the geodesic up to 500 km. */
export function surfaceM(from: Place, to: Place): number {
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chordM(from, to) / (2 * EARTH_RADIUS_M)));
}

export function pathM(points: readonly Place[], legM = chordM): number {
  return points.reduce((sum, point, index) => sum + legM(points[index - 1] ?? point, point), 0);
}
