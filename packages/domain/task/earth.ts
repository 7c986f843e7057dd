import geographiclib from "geographiclib-geodesic";

import { EARTH_RADIUS_M, type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import type { Task } from "./task";

const { Geodesic } = geographiclib;
const EARTHS = { WGS84: Geodesic.WGS84, FAI_SPHERE: new Geodesic.Geodesic(EARTH_RADIUS_M, 0) };

type EarthModel = Task["earthModel"];

/** Metres east and north on a task's flat map. */
export type Point = { readonly x: number; readonly y: number };

/** An azimuthal equidistant map: true to a few metres over 200 km. */
export type FlatMap = { model: EarthModel; centre: LatLon };

export function geodesic(model: EarthModel, from: LatLon, to: LatLon) {
  const { s12 = 0, azi1 = 0 } = EARTHS[model].Inverse(from.lat, from.lon, to.lat, to.lon);
  return { lengthM: s12, azimuthDeg: azi1 };
}

export function along(
  model: EarthModel,
  from: LatLon,
  azimuthDeg: number,
  lengthM: number,
): LatLon {
  const { lat2 = 0, lon2 = 0 } = EARTHS[model].Direct(from.lat, from.lon, azimuthDeg, lengthM);
  return { lat: lat2, lon: lon2 };
}

export function flatten({ model, centre }: FlatMap, place: LatLon): Point {
  const { lengthM, azimuthDeg } = geodesic(model, centre, place);
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE;
  return { x: lengthM * Math.sin(azimuth), y: lengthM * Math.cos(azimuth) };
}

export function unflatten({ model, centre }: FlatMap, point: Point): LatLon {
  const middle = { x: 0, y: 0 };
  return along(model, centre, flatBearingDeg(middle, point), gapM(middle, point));
}

export function gapM(from: Point, to: Point): number {
  const east = to.x - from.x;
  const north = to.y - from.y;
  return Math.sqrt(east * east + north * north);
}

export function flatBearingDeg(from: Point, to: Point): number {
  return Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE;
}
