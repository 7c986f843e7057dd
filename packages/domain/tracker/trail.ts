import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { FlightState } from "./flightState";
import { canReach } from "./gate";
import { JITTER_MS } from "./recent";

export type TrailPoint = {
  readonly t: number;
  readonly lat: number;
  readonly lon: number;
  readonly climbMs: number | null;
};

/** The track as the radar and the map draw it, oldest first. */
export type Trail = {
  /** The last five minutes, a point a second. */
  readonly recent: readonly TrailPoint[];
  /** The whole recording, thinned. It ends up to `spacingMs` before the latest fix. */
  readonly whole: readonly TrailPoint[];
  readonly spacingMs: number;
};

export const EMPTY_TRAIL: Trail = { recent: [], whole: [], spacingMs: 4 * SECOND_MS };

const RECENT_MS = 5 * MINUTE_MS;
export const MOST_WHOLE_POINTS = 1500;

export function extendTrail(trail: Trail, { fix, vario }: FlightState): Trail {
  const newest = trail.recent.at(-1);
  if (!fix || (newest && Math.abs(fix.t - newest.t) < SECOND_MS - JITTER_MS)) return trail;
  const point = { t: fix.t, lat: fix.lat, lon: fix.lon, climbMs: vario.climbMs };
  // A receiver's first positions can be far from the launch.
  if (newest && trail.whole.length <= 2 && !canReach(newest, point)) {
    return { recent: [point], whole: [point], spacingMs: trail.spacingMs };
  }
  const from = trail.recent.findIndex(({ t }) => t > point.t - RECENT_MS);
  const recent = from < 0 ? [] : trail.recent.slice(from);
  recent.push(point);

  let { whole, spacingMs } = trail;
  if (point.t - (whole.at(-1)?.t ?? Number.NEGATIVE_INFINITY) >= spacingMs) {
    if (whole.length >= MOST_WHOLE_POINTS) {
      whole = whole.filter((_, index) => index % 2 === 0);
      spacingMs *= 2;
    }
    whole = [...whole, point];
  }
  return { recent, whole, spacingMs };
}
