import type { GnssAltitude, PressureAltitude } from "../altitude/references";
import { SECOND_MS } from "../time/durations";
import type { TrackPoint } from "./recent";

/** Figures of time spent in the air. */
export type Totals = {
  readonly airtimeSec: number;
  /** Along the track. */
  readonly distanceM: number;
  readonly maxBaroAlt: PressureAltitude | null;
  readonly maxGnssAlt: GnssAltitude | null;
  readonly maxClimbMs: number | null;
  /** Negative. */
  readonly maxSinkMs: number | null;
  readonly maxSpeedMs: number | null;
};

export const NO_TOTALS: Totals = {
  airtimeSec: 0,
  distanceM: 0,
  maxBaroAlt: null,
  maxGnssAlt: null,
  maxClimbMs: null,
  maxSinkMs: null,
  maxSpeedMs: null,
};

/** One segment's totals, carried on to `point`. */
export function tallyTo(
  tally: Totals,
  launch: TrackPoint,
  point: TrackPoint,
  climbMs: number | null,
  speedMs: number | null,
): Totals {
  return {
    airtimeSec: Math.max(0, point.t - launch.t) / SECOND_MS,
    distanceM: point.odometerM - launch.odometerM,
    maxBaroAlt: higher(tally.maxBaroAlt, point.baroAlt),
    maxGnssAlt: higher(tally.maxGnssAlt, point.gnssAlt),
    maxClimbMs: higher(tally.maxClimbMs, climbMs),
    maxSinkMs: lower(tally.maxSinkMs, climbMs),
    maxSpeedMs: higher(tally.maxSpeedMs, speedMs),
  };
}

export function addTotals(a: Totals, b: Totals): Totals {
  if (a === NO_TOTALS) return b;
  return {
    airtimeSec: a.airtimeSec + b.airtimeSec,
    distanceM: a.distanceM + b.distanceM,
    maxBaroAlt: higher(a.maxBaroAlt, b.maxBaroAlt),
    maxGnssAlt: higher(a.maxGnssAlt, b.maxGnssAlt),
    maxClimbMs: higher(a.maxClimbMs, b.maxClimbMs),
    maxSinkMs: lower(a.maxSinkMs, b.maxSinkMs),
    maxSpeedMs: higher(a.maxSpeedMs, b.maxSpeedMs),
  };
}

function higher<Value extends number>(a: Value | null, b: Value | null): Value | null {
  return a === null || (b !== null && b > a) ? b : a;
}

function lower(a: number | null, b: number | null): number | null {
  return a === null || (b !== null && b < a) ? b : a;
}
