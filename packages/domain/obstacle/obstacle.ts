import type { Pilot, WarningLevel } from "../airspace/encounter";
import { trueAltM } from "../airspace/heights";
import { distanceToSegment } from "../airspace/outline";
import { type ActiveWindow, ALWAYS, isActive } from "../airspace/zone";
import { type LatLon, offsetM, RADIANS_PER_DEGREE } from "../geo/sphere";
import { type BoxSearch, boxAround, boxIndex } from "../map/boxIndex";
import type { Terrain } from "../tracker/flightState";

/** One point, or the supports of a cable. */
export type Obstacle = {
  readonly name: string;
  readonly points: readonly LatLon[];
  /** Above sea level. */
  readonly topM: number | null;
  /** Above the ground. */
  readonly heightM: number | null;
  /** When it stands, if not always. */
  readonly windows?: readonly ActiveWindow[];
};

export const stands = ({ windows = ALWAYS }: Obstacle, t: number) => isActive({ windows }, t);

/** A mast's two ends are the same point. */
export type Span = { id: string; obstacle: Obstacle; from: LatLon; to: LatLon };

export type ObstacleAhead = {
  readonly id: string;
  readonly name: string;
  readonly distanceM: number;
  readonly level: WarningLevel;
  /** The obstacle's top or the pilot's altitude is not known. */
  readonly approximate: boolean;
};

const WARN_SEC = 30;
const SIDE_CLEARANCE_M = 100;
const TOP_CLEARANCE_M = 75;
/** Cables across a valley hang this high. */
const ASSUMED_HEIGHT_M = 300;

export function indexObstacles(obstacles: readonly Obstacle[]): BoxSearch<Span> {
  const spans = obstacles.flatMap((obstacle, index) => {
    const { points } = obstacle;
    return points
      .slice(points.length > 1 ? 1 : 0)
      .map((to, at) => ({ id: `obstacle-${index}`, obstacle, from: points[at] ?? to, to }));
  });
  return boxIndex(spans, ({ from, to }) => [
    Math.min(from.lon, to.lon),
    Math.min(from.lat, to.lat),
    Math.max(from.lon, to.lon),
    Math.max(from.lat, to.lat),
  ]);
}

/** How far ahead the path passes the span, or null if it stays clear. */
function metresUntil(span: Span, pilot: Pilot, pathM: number): number | null {
  const track = (pilot.trackDeg ?? 0) * RADIANS_PER_DEGREE;
  const seen = (point: LatLon) => {
    const { east, north } = offsetM(pilot, point);
    return {
      ahead: east * Math.sin(track) + north * Math.cos(track),
      aside: east * Math.cos(track) - north * Math.sin(track),
    };
  };
  const a = seen(span.from);
  const b = seen(span.to);
  const passes = [a, b]
    .filter(({ aside }) => Math.abs(aside) < SIDE_CLEARANCE_M)
    .map((end) => end.ahead);
  if (a.aside > 0 !== b.aside > 0) {
    passes.push(a.ahead + ((b.ahead - a.ahead) * a.aside) / (a.aside - b.aside));
  }
  const nearM = distanceToSegment(a.ahead, a.aside, b.ahead, b.aside);
  if (nearM < SIDE_CLEARANCE_M) return nearM;
  const aheadM = Math.min(...passes.filter((metres) => metres >= 0));
  return aheadM <= pathM ? aheadM : null;
}

function topOf({ obstacle, from, to }: Span, { groundAltM }: Terrain): number | null {
  if (obstacle.topM !== null) return obstacle.topM;
  const fromM = groundAltM?.(from.lat, from.lon) ?? null;
  const toM = groundAltM?.(to.lat, to.lon) ?? null;
  if (fromM === null || toM === null) return null;
  return Math.max(fromM, toM) + (obstacle.heightM ?? ASSUMED_HEIGHT_M);
}

/** The nearest obstacle in the next 30 seconds' path that the pilot will not clear. */
export function obstacleAhead(
  spansIn: BoxSearch<Span>,
  pilot: Pilot,
  terrain: Terrain,
): ObstacleAhead | null {
  const pathM = pilot.trackDeg === null ? 0 : pilot.speedMs * WARN_SEC;
  const altM = trueAltM(pilot);
  let nearest: ObstacleAhead | null = null;
  for (const span of spansIn(boxAround(pilot, pathM + SIDE_CLEARANCE_M))) {
    const distanceM = metresUntil(span, pilot, pathM);
    if (distanceM === null || (nearest && nearest.distanceM <= distanceM)) continue;
    if (!stands(span.obstacle, pilot.t)) continue;
    const seconds = Math.min(WARN_SEC, distanceM / pilot.speedMs || 0);
    const topM = topOf(span, terrain);
    const overM = altM === null || topM === null ? null : altM - topM;
    if (overM !== null && overM + Math.min(0, pilot.climbMs) * seconds > TOP_CLEARANCE_M) continue;
    const { name, topM: stated, heightM } = span.obstacle;
    const approximate = overM === null || (stated ?? heightM) === null;
    nearest = { id: span.id, name, distanceM, level: seconds < WARN_SEC / 2 ? 3 : 2, approximate };
  }
  return nearest;
}
