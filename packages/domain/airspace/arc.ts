import { bearingDeg, compassDeg, destination, distanceM, type LatLon } from "../geo/sphere";
import type { Ring } from "./zone";

const CHORD_ERROR_M = 5;
const MIN_STEP_DEG = 1;
const MAX_STEP_DEG = 15;

export type Spoke = { deg: number; radiusM: number };

export function spokeTo(centre: LatLon, point: LatLon): Spoke {
  return { deg: bearingDeg(centre, point), radiusM: distanceM(centre, point) };
}

/** Both ends included. Equal directions make a whole circle. */
export function arc(centre: LatLon, from: Spoke, to: Spoke, clockwise: boolean): Ring {
  const turn = clockwise ? 1 : -1;
  const sweepDeg = compassDeg(turn * (to.deg - from.deg)) || 360;
  const radiusM = Math.max(from.radiusM, to.radiusM, CHORD_ERROR_M);
  const stepDeg = (360 / Math.PI) * Math.acos(1 - CHORD_ERROR_M / radiusM);
  const steps = Math.ceil(sweepDeg / Math.max(MIN_STEP_DEG, Math.min(MAX_STEP_DEG, stepDeg)));
  const points: number[] = [];
  for (let step = 0; step <= steps; step++) {
    const share = step / steps;
    const lengthM = from.radiusM + (to.radiusM - from.radiusM) * share;
    const { lat, lon } = destination(centre, from.deg + turn * sweepDeg * share, lengthM);
    points.push(lon, lat);
  }
  return points;
}

export function circle(centre: LatLon, radiusM: number): Ring {
  const north = { deg: 0, radiusM };
  return closed(arc(centre, north, north, true).slice(0, -2));
}

export function closed(points: Ring): Ring {
  const isClosed = points[0] === points.at(-2) && points[1] === points.at(-1);
  return isClosed ? points : points.concat(points.slice(0, 2));
}
