import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { pointAt, type Recent, type TrackPoint } from "./recent";

export type Motion = {
  /** Ground speed: the receiver's, else from positions. */
  readonly speedMs: number | null;
  readonly speedIsDerived: boolean;
  /** Direction of travel; the last one is kept while standing. */
  readonly trackDeg: number | null;
  /** The latest ground velocity, unsmoothed. */
  readonly eastMs: number;
  readonly northMs: number;
  /** Time since the fix before; 0 when there is none to compare with. */
  readonly stepSec: number;
  readonly odometerM: number;
};

export const NO_MOTION: Motion = {
  speedMs: null,
  speedIsDerived: false,
  trackDeg: null,
  eastMs: 0,
  northMs: 0,
  stepSec: 0,
  odometerM: 0,
};

/** IGC positions are too coarse to give a speed from one second to the next. */
export const SPEED_BASELINE_MS = 4 * SECOND_MS;
const TRACK_NEEDS_MS = 1;
/** Some receivers report 0 when they have no speed. */
const PLAINLY_MOVING_MS = 3;

/** `previous` is null at the start and after a leap, which adds no distance. */
export function stepMotion(
  motion: Motion,
  previous: TrackPoint | null,
  recent: Recent,
  fix: Fix,
): Motion {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE);
  let { odometerM, trackDeg } = motion;
  let eastMs = 0;
  let northMs = 0;
  let stepSec = 0;
  let stepMs = 0;
  let derivedMs: number | null = null;
  if (previous) {
    stepSec = (fix.t - previous.t) / SECOND_MS;
    eastMs = (angleSpan(previous.lon, fix.lon) * metresPerLon) / stepSec;
    northMs = ((fix.lat - previous.lat) * METRES_PER_DEGREE) / stepSec;
    stepMs = Math.sqrt(eastMs * eastMs + northMs * northMs);
    odometerM += stepMs * stepSec;
    const base = pointAt(recent, fix.t - SPEED_BASELINE_MS) ?? previous;
    const eastM = angleSpan(base.lon, fix.lon) * metresPerLon;
    const northM = (fix.lat - base.lat) * METRES_PER_DEGREE;
    derivedMs = (Math.sqrt(eastM * eastM + northM * northM) * SECOND_MS) / (fix.t - base.t);
  }

  const falseZero = fix.speed === 0 && Math.min(stepMs, derivedMs ?? 0) > PLAINLY_MOVING_MS;
  const reportedMs = falseZero ? null : fix.speed;
  const speedMs = reportedMs ?? derivedMs;
  if (reportedMs !== null && fix.heading !== null) {
    eastMs = reportedMs * Math.sin(fix.heading * RADIANS_PER_DEGREE);
    northMs = reportedMs * Math.cos(fix.heading * RADIANS_PER_DEGREE);
    if (reportedMs >= TRACK_NEEDS_MS) trackDeg = fix.heading;
  } else if (Math.min(stepMs, speedMs ?? 0) >= TRACK_NEEDS_MS) {
    const deg = Math.atan2(eastMs, northMs) / RADIANS_PER_DEGREE;
    trackDeg = deg < 0 ? deg + 360 : deg;
  }
  const speedIsDerived = reportedMs === null;
  return { speedMs, speedIsDerived, trackDeg, eastMs, northMs, stepSec, odometerM };
}

/** The shorter way from one angle to another. Cheaper than `turnDeg`, for angles already in range. */
export function angleSpan(fromDeg: number, toDeg: number): number {
  const span = toDeg - fromDeg;
  return span > 180 ? span - 360 : span < -180 ? span + 360 : span;
}
