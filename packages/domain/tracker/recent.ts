import type { GnssAltitude, PressureAltitude } from "../altitude/references";
import { altitudeOn } from "../altitude/sourceHealth";
import type { AltitudeSource } from "../altitude/sourceRules";
import { SECOND_MS } from "../time/durations";

/** Where the pilot was at one moment. */
export type TrackPoint = {
  readonly t: number;
  readonly lat: number;
  readonly lon: number;
  readonly baroAlt: PressureAltitude | null;
  readonly gnssAlt: GnssAltitude | null;
  /** Length of the track so far. */
  readonly odometerM: number;
};

/** About a point a second, oldest first, reaching back at least 30 s once there are that many. */
export type Recent = readonly TrackPoint[];

const DEPTH_MS = 30 * SECOND_MS;
const SPACING_MS = 600;
/** Timestamps jitter, so an interval this much short still counts as whole. */
export const JITTER_MS = 400;
/** What the reading wanders by at rest. */
export const STEADY_RANGE_M = { baro: 5, gnss: 10 };

export function remember(recent: Recent, point: TrackPoint): Recent {
  const newest = recent[recent.length - 1];
  if (newest && point.t - newest.t < SPACING_MS) return recent;
  let from = 0;
  while ((recent[from + 1]?.t ?? point.t) <= point.t - DEPTH_MS) from++;
  // Made at its final length: a push onto a copy would copy it again, at every fix.
  const next = new Array<TrackPoint>(recent.length - from + 1);
  for (let index = 0; index < next.length; index++) next[index] = recent[from + index] ?? point;
  return next;
}

/** The newest point at or before `t`, else the oldest. */
export function pointAt(recent: Recent, t: number): TrackPoint | undefined {
  for (let index = recent.length - 1; index > 0; index--) {
    const point = recent[index];
    if (point && point.t <= t + JITTER_MS) return point;
  }
  return recent[0];
}

/** The mean speed along the track. */
export function speedBetween(from: TrackPoint, to: TrackPoint): number {
  return ((to.odometerM - from.odometerM) * SECOND_MS) / (to.t - from.t);
}

/** The mean climb between two points on one source; null if either lacks it. */
export function climbBetween(
  from: TrackPoint,
  to: TrackPoint,
  source: AltitudeSource | null,
): number | null {
  const fromAlt = altitudeOn(from, source);
  const toAlt = altitudeOn(to, source);
  if (fromAlt === null || toAlt === null || to.t <= from.t) return null;
  return ((toAlt - fromAlt) * SECOND_MS) / (to.t - from.t);
}

/** Within 5 m by pressure or 10 m by GNSS since `sinceT` (30 s back at most). True with no altitude. */
export function isAltitudeSteady(
  recent: Recent,
  source: AltitudeSource | null,
  sinceT: number,
): boolean {
  if (source === null) return true;
  const fromT = pointAt(recent, sinceT)?.t ?? sinceT;
  let lowest = Number.POSITIVE_INFINITY;
  let highest = Number.NEGATIVE_INFINITY;
  for (const point of recent) {
    const alt = point.t >= fromT ? altitudeOn(point, source) : null;
    if (alt === null) continue;
    lowest = Math.min(lowest, alt);
    highest = Math.max(highest, alt);
  }
  return highest - lowest <= STEADY_RANGE_M[source];
}
