export type LatLon = { readonly lat: number; readonly lon: number };

/** The FAI sphere. */
export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** An angle brought into [0, 360). */
export function compassDeg(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** The shortest turn from one direction to another, in [-180, 180); clockwise is positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  return compassDeg(toDeg - fromDeg + 180) - 180;
}

export function distanceM(from: LatLon, to: LatLon): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonSpan = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonSpan) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonSpan);
  return compassDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function destination(from: LatLon, towardDeg: number, lengthM: number): LatLon {
  const arc = lengthM / EARTH_RADIUS_M;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const bearing = towardDeg * RADIANS_PER_DEGREE;
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const lonSpan = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lon: turnDeg(0, from.lon + lonSpan / RADIANS_PER_DEGREE),
  };
}

/** Where `point` lies on a flat map centred on `origin`; good for some tens of kilometres. */
export function offsetM(origin: LatLon, point: LatLon): { east: number; north: number } {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    east: turnDeg(origin.lon, point.lon) * metresPerLon,
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** A closed ring of points around a centre. */
export function circleRing(centre: LatLon, radiusM: number, sides = 64): LatLon[] {
  return Array.from({ length: sides + 1 }, (_, side) =>
    destination(centre, (360 * (side % sides)) / sides, radiusM),
  );
}
