import type { Sliced } from "../time/slices";
import { bestFreeRoute } from "./freeFlight";
import { POINTS_PER_KM, triangleKind } from "./rules";
import { type Point, pathM, placeInSpace, surfaceM } from "./space";
import { bestTriangle, type Triangle } from "./triangle";
import type { RoutePoint, XcScore } from "./xcScore";

const METRES_PER_KM = 1000;

function routePoint({ fix: { t, lat, lon } }: Point): RoutePoint {
  return { t, lat, lon };
}

function freeScore(route: Point[]): XcScore {
  const distanceKm = pathM(route, surfaceM) / METRES_PER_KM;
  return {
    kind: "free",
    distanceKm,
    points: distanceKm * POINTS_PER_KM.free,
    route: [...new Set(route)].map(routePoint),
    closing: null,
  };
}

function triangleScoreOf({ corners, closing, fai }: Triangle): XcScore {
  const ring = [...corners, ...corners.slice(0, 1)];
  const kind = triangleKind(pathM(ring), closing.gapM, fai) ?? "flat";
  const distanceKm = pathM(ring, surfaceM) / METRES_PER_KM;
  const gapKm = surfaceM(closing.from, closing.to) / METRES_PER_KM;
  return {
    kind,
    distanceKm,
    points: (distanceKm - gapKm) * POINTS_PER_KM[kind],
    route: corners.map(routePoint),
    closing: { gapKm, from: routePoint(closing.from), to: routePoint(closing.to) },
  };
}

/**
 * The XContest score of the best single flight, within 0.1 % of the optimum. Each flight is its
 * kept fixes from takeoff to landing. Null if none of them moves.
 */
export function* scoreFlights(flights: readonly (readonly RoutePoint[])[]): Sliced<XcScore | null> {
  let best: XcScore | null = null;
  const toBeatM = () => (best?.points ?? 0) * METRES_PER_KM;
  for (const fixes of [...flights].sort((a, b) => b.length - a.length)) {
    const points = yield* placeInSpace(fixes);
    const route = yield* bestFreeRoute(points, toBeatM());
    if (route) best = freeScore(route);
    const triangle = yield* bestTriangle(points, toBeatM());
    if (triangle) best = triangleScoreOf(triangle);
  }
  return best;
}
