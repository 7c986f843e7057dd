import type { AltitudeSource } from "../altitude/sourceRules";
import { SECOND_MS } from "../time/durations";
import { type Motion, SPEED_BASELINE_MS } from "./motion";
import {
  climbBetween,
  isAltitudeSteady,
  JITTER_MS,
  pointAt,
  type Recent,
  type TrackPoint,
} from "./recent";

/** Where each unbroken spell of speed began. Kept up in the air too, so touches can use it. */
export type Runs = {
  /** Above 15 km/h. */
  readonly fast: TrackPoint | null;
  /** Above 5 km/h. */
  readonly moving: TrackPoint | null;
  /** Below 3 km/h. */
  readonly still: TrackPoint | null;
};

export const NO_RUNS: Runs = { fast: null, moving: null, still: null };

const KMH = 1 / 3.6;
const FAST_MS = 15 * KMH;
const MOVING_MS = 5 * KMH;
const STILL_MS = 3 * KMH;
/** One step's speed is rough, as its timestamps jitter. */
const FAST_STEP_MS = 0.75 * FAST_MS;
const TAKEOFF_RUN_MS = 10 * SECOND_MS;
const SLOW_TAKEOFF_RUN_MS = 20 * SECOND_MS;
const SLOW_TAKEOFF_CLIMB_MS = { min: 0.75, max: 10 };
const LANDING_RUN_MS = 30 * SECOND_MS;

export function stepRuns(runs: Runs, motion: Motion, recent: Recent, point: TrackPoint): Runs {
  const { speedMs, speedIsDerived } = motion;
  if (speedMs === null) return NO_RUNS;
  let fast: TrackPoint | null = null;
  if (speedMs > FAST_MS)
    fast = runs.fast ?? (speedIsDerived ? firstFastStep(recent, point) : point);
  const moving = speedMs > MOVING_MS ? (runs.moving ?? point) : null;
  const still = speedMs < STILL_MS ? (runs.still ?? point) : null;
  const same = fast === runs.fast && moving === runs.moving && still === runs.still;
  return same ? runs : { fast, moving, still };
}

/** A derived speed lags by its baseline, so the run began with the first fast step within it. */
function firstFastStep(recent: Recent, point: TrackPoint): TrackPoint {
  let start = point;
  for (const earlier of [...recent].reverse()) {
    if (earlier === point) continue;
    if (point.t - earlier.t > SPEED_BASELINE_MS + SECOND_MS) break;
    const stepMs = ((start.odometerM - earlier.odometerM) * SECOND_MS) / (start.t - earlier.t);
    if (stepMs < FAST_STEP_MS) break;
    start = earlier;
  }
  return start;
}

/** What the takeoff and landing rules look at; a `FlightState` has it all. */
export type RunEvidence = {
  readonly runs: Runs;
  readonly recent: Recent;
  readonly point: TrackPoint | null;
  readonly sources: { readonly leading: AltitudeSource | null };
};

/** The takeoff rule: the first point of the run that passes it now, else null. */
export function takeoffPoint({ runs, recent, point, sources }: RunEvidence): TrackPoint | null {
  if (!point) return null;
  if (runs.fast && lasted(runs.fast, point, TAKEOFF_RUN_MS)) return runs.fast;
  if (!runs.moving || !lasted(runs.moving, point, SLOW_TAKEOFF_RUN_MS)) return null;
  const start = pointAt(recent, point.t - SLOW_TAKEOFF_RUN_MS) ?? runs.moving;
  const climbMs = Math.abs(climbBetween(start, point, sources.leading) ?? 0);
  const airborne = climbMs >= SLOW_TAKEOFF_CLIMB_MS.min && climbMs <= SLOW_TAKEOFF_CLIMB_MS.max;
  return airborne ? start : null;
}

/** The landing rule: the first point of the standstill that passes it now, else null. */
export function landingPoint({ runs, recent, point, sources }: RunEvidence): TrackPoint | null {
  if (!point || !runs.still || !lasted(runs.still, point, LANDING_RUN_MS)) return null;
  const sinceT = point.t - LANDING_RUN_MS;
  if (!isAltitudeSteady(recent, sources.leading, sinceT)) return null;
  return pointAt(recent, sinceT) ?? runs.still;
}

function lasted(from: TrackPoint, to: TrackPoint, durationMs: number): boolean {
  return to.t - from.t >= durationMs - JITTER_MS;
}
