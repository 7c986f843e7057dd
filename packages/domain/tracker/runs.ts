import type { AltitudeSource } from "../altitude/sourceRules";
import { SECOND_MS } from "../time/durations";
import { type Motion, SPEED_BASELINE_MS } from "./motion";
import {
  climbBetween,
  isAltitudeSteady,
  JITTER_MS,
  pointAt,
  type Recent,
  speedBetween,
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
const FAST_STEP_MS = 0.9 * FAST_MS;
/** One long step could be a glitch. */
const LONGEST_STEP_MS = 3 * SECOND_MS;
const TAKEOFF_RUN_MS = 10 * SECOND_MS;
const SLOW_TAKEOFF_RUN_MS = 20 * SECOND_MS;
const SLOW_TAKEOFF_CLIMB_MS = { min: 0.75, max: 10 };
export const LANDING_RUN_MS = 30 * SECOND_MS;

export function stepRuns(runs: Runs, speedMs: number | null, point: TrackPoint): Runs {
  if (speedMs === null) return NO_RUNS;
  const fast = speedMs > FAST_MS ? (runs.fast ?? point) : null;
  const moving = speedMs > MOVING_MS ? (runs.moving ?? point) : null;
  const still = speedMs < STILL_MS ? (runs.still ?? point) : null;
  const same = fast === runs.fast && moving === runs.moving && still === runs.still;
  return same ? runs : { fast, moving, still };
}

/** What the takeoff and landing rules look at; a `FlightState` has it all. */
export type RunEvidence = {
  readonly runs: Runs;
  readonly motion: Motion;
  readonly recent: Recent;
  readonly point: TrackPoint | null;
  readonly sources: { readonly leading: AltitudeSource | null };
};

/** The takeoff rule: the first point of the run that passes it now, else null. */
export function takeoffPoint(evidence: RunEvidence): TrackPoint | null {
  const { runs, recent, point, sources } = evidence;
  if (!point) return null;
  if (runs.fast && lasted(runs.fast, point, TAKEOFF_RUN_MS - SPEED_BASELINE_MS)) {
    if (lasted(runs.fast, point, TAKEOFF_RUN_MS)) return runs.fast;
    const start = spellOfSteps(evidence, point, TAKEOFF_RUN_MS, (ms) => ms > FAST_STEP_MS);
    if (start && speedBetween(start, point) > FAST_MS) return start;
  }
  if (!runs.moving || !lasted(runs.moving, point, SLOW_TAKEOFF_RUN_MS)) return null;
  const start = pointAt(recent, point.t - SLOW_TAKEOFF_RUN_MS) ?? runs.moving;
  const climbMs = Math.abs(climbBetween(start, point, sources.leading) ?? 0);
  const airborne = climbMs >= SLOW_TAKEOFF_CLIMB_MS.min && climbMs <= SLOW_TAKEOFF_CLIMB_MS.max;
  return airborne ? start : null;
}

/** The landing rule: the first point of the standstill that passes it now, else null. */
export function landingPoint(evidence: RunEvidence): TrackPoint | null {
  const { runs, recent, point, sources } = evidence;
  if (!point || !runs.still) return null;
  const stood =
    lasted(runs.still, point, LANDING_RUN_MS) ||
    spellOfSteps(evidence, point, LANDING_RUN_MS, (ms) => ms < STILL_MS) !== null;
  const sinceT = point.t - LANDING_RUN_MS;
  if (!stood || !isAltitudeSteady(recent, sources.leading, sinceT)) return null;
  return pointAt(recent, sinceT) ?? runs.still;
}

/**
 * A derived speed lags by some seconds. This finds a whole spell that much sooner, when each of
 * its single steps agrees, and gives its first point.
 */
function spellOfSteps(
  { motion, recent }: RunEvidence,
  point: TrackPoint,
  durationMs: number,
  agrees: (speedMs: number) => boolean,
): TrackPoint | null {
  if (!motion.speedIsDerived) return null;
  let later = point;
  for (let index = recent.length - 1; index >= 0; index--) {
    const earlier = recent[index];
    if (!earlier || earlier.t === later.t) continue;
    if (later.t - earlier.t > LONGEST_STEP_MS || !agrees(speedBetween(earlier, later))) return null;
    if (lasted(earlier, point, durationMs)) return earlier;
    later = earlier;
  }
  return null;
}

function lasted(from: TrackPoint, to: TrackPoint, durationMs: number): boolean {
  return to.t - from.t >= durationMs - JITTER_MS;
}
