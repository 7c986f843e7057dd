import type { Bounds } from "../geo/bounds";
import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../geo/sphere";
import { metresPerLon } from "../map/boxIndex";
import type { Ring } from "./zone";

const VALUES_PER_STRETCH = 2 * 24;

/** A ring cut into stretches, so that a fix skips those that are far away. */
export type Outline = { ring: Ring; bounds: Bounds; stretches: Bounds[] };

function boundsBetween(ring: Ring, start: number, end: number): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = start; at <= end && at < ring.length; at += 2) {
    const lon = ring[at] ?? 0;
    const lat = ring[at + 1] ?? 0;
    if (lon < bounds[0]) bounds[0] = lon;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lon > bounds[2]) bounds[2] = lon;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}

export function outlineOf(ring: Ring): Outline {
  const stretches: Bounds[] = [];
  for (let start = 0; start < ring.length - 2; start += VALUES_PER_STRETCH) {
    stretches.push(boundsBetween(ring, start, start + VALUES_PER_STRETCH));
  }
  return { ring, bounds: boundsBetween(ring, 0, ring.length), stretches };
}

export type Sighting = {
  inside: boolean;
  /** To the nearest edge; infinite if that is out of reach. */
  edgeM: number;
  /** Where a straight line ahead crosses the edge, nearest first, as far as the reach. */
  crossingsM: number[];
};

/** From the origin to a segment on a flat map. */
export function distanceToSegment(ax: number, ay: number, bx: number, by: number): number {
  const dx = bx - ax;
  const dy = by - ay;
  const along = Math.max(0, Math.min(1, -(ax * dx + ay * dy) / (dx * dx + dy * dy) || 0));
  return Math.sqrt((ax + along * dx) ** 2 + (ay + along * dy) ** 2);
}

export function sight(outline: Outline, from: LatLon, trackDeg: number, reachM: number): Sighting {
  const { ring, stretches } = outline;
  const lonM = metresPerLon(from.lat);
  const latReach = reachM / METRES_PER_DEGREE;
  const lonReach = reachM / lonM;
  const aheadX = Math.sin(trackDeg * RADIANS_PER_DEGREE);
  const aheadY = Math.cos(trackDeg * RADIANS_PER_DEGREE);
  const crossingsM: number[] = [];
  let inside = false;
  let edgeM = Infinity;

  stretches.forEach(([west, south, east, north], index) => {
    if (from.lat < south - latReach || from.lat > north + latReach) return;
    const near = from.lon >= west - lonReach && from.lon <= east + lonReach;
    if (!near && (from.lat < south || from.lat > north || from.lon > east)) return;

    const start = index * VALUES_PER_STRETCH;
    const end = Math.min(start + VALUES_PER_STRETCH, ring.length - 2);
    for (let at = start; at < end; at += 2) {
      const ax = ((ring[at] ?? 0) - from.lon) * lonM;
      const ay = ((ring[at + 1] ?? 0) - from.lat) * METRES_PER_DEGREE;
      const bx = ((ring[at + 2] ?? 0) - from.lon) * lonM;
      const by = ((ring[at + 3] ?? 0) - from.lat) * METRES_PER_DEGREE;
      if (ay > 0 !== by > 0 && ax - (ay * (bx - ax)) / (by - ay) > 0) inside = !inside;
      if (!near) continue;

      edgeM = Math.min(edgeM, distanceToSegment(ax, ay, bx, by));
      const aSide = ax * aheadY - ay * aheadX;
      const bSide = bx * aheadY - by * aheadX;
      if (aSide > 0 === bSide > 0) continue;
      const share = aSide / (aSide - bSide);
      const aheadM = (ax + share * (bx - ax)) * aheadX + (ay + share * (by - ay)) * aheadY;
      if (aheadM >= 0 && aheadM <= reachM) crossingsM.push(aheadM);
    }
  });
  crossingsM.sort((a, b) => a - b);
  return { inside, edgeM: edgeM <= reachM ? edgeM : Infinity, crossingsM };
}
