import { distanceM, METRES_PER_DEGREE } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";

/** Holds back a fix that jumps in time or place until the next ones confirm it. */
export type Gate = {
  readonly last: Fix | null;
  readonly intervalMs: number;
  /** Fixes passed since the last jump. */
  readonly runLength: number;
  /** The time of the last fix before that jump. */
  readonly beforeRunT: number;
  readonly held: readonly Fix[];
  /** The held fixes that the latest one confirmed; they pass before it. */
  readonly released: readonly Fix[];
};

const NONE: readonly Fix[] = [];
const TOP_SPEED_MS = 100;
const POSITION_NOISE_M = 50;
const USUAL_GAP_MS = 10 * SECOND_MS;
const CONFIRMATIONS_OF_A_LEAP = 2;
/** A run this short may still turn out to be the glitch itself. */
export const SHORT_RUN = 10;

export const OPEN_GATE: Gate = {
  last: null,
  intervalMs: 15 * SECOND_MS,
  runLength: 0,
  beforeRunT: 0,
  held: NONE,
  released: NONE,
};

/** The fix has passed if it is the `last` of a changed gate. */
export function stepGate(gate: Gate, fix: Fix): Gate {
  if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && Number.isFinite(fix.t))) return gate;
  const { last, held } = gate;
  if (last === null) return passed(fix, gate.intervalMs, 1, 0, NONE);
  const elapsedMs = fix.t - last.t;
  const reachable = canReach(last, fix);
  if (reachable && elapsedMs <= Math.max(USUAL_GAP_MS, 4 * gate.intervalMs)) {
    return passed(fix, elapsedMs, gate.runLength + 1, gate.beforeRunT, NONE);
  }
  const undoesRun = elapsedMs < -USUAL_GAP_MS && gate.runLength < SHORT_RUN;
  if (elapsedMs <= 0 && !(undoesRun && fix.t > gate.beforeRunT)) return gate;

  const first = held[0];
  const newest = held.at(-1);
  if (newest?.t === fix.t) return gate;
  if (!first || !newest || !canReach(newest, fix)) return { ...gate, held: [fix], released: NONE };
  if (!canReach(last, first) && held.length < CONFIRMATIONS_OF_A_LEAP) {
    return { ...gate, held: [...held, fix], released: NONE };
  }
  const beforeRunT = first.t > last.t ? last.t : gate.beforeRunT;
  return passed(fix, fix.t - newest.t, held.length + 1, beforeRunT, held);
}

function passed(
  last: Fix,
  intervalMs: number,
  runLength: number,
  beforeRunT: number,
  released: readonly Fix[],
): Gate {
  return { last, intervalMs, runLength, beforeRunT, held: NONE, released };
}

type Place = Pick<Fix, "t" | "lat" | "lon">;

/** Whether a pilot at `from` could be at `to` by its time. */
export function canReach(from: Place, to: Place): boolean {
  if (to.t <= from.t) return false;
  const reachM = POSITION_NOISE_M + (TOP_SPEED_MS * (to.t - from.t)) / SECOND_MS;
  // Nearly every fix is settled by this bound, which needs no trigonometry.
  const atMostM = (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon)) * METRES_PER_DEGREE;
  return atMostM <= reachM || distanceM(from, to) <= reachM;
}
