import { SECOND_MS } from "../time/durations";
import { angleSpan, type Motion } from "./motion";

export type Circling = {
  readonly active: boolean;
  /** When the present circling or straight flight began. */
  readonly sinceT: number;
  /** Smoothed; clockwise is positive. */
  readonly turnRateDegS: number;
  /** Since when the turn rate has contradicted `active`. */
  readonly changingT: number | null;
};

export const NOT_CIRCLING: Circling = {
  active: false,
  sinceT: 0,
  turnRateDegS: 0,
  changingT: null,
};

const TURNING_DEG_S = 4;
const SHARPEST_DEG_S = 50;
const SMOOTHING_SEC = 2.3;
const ENTER_MS = 15 * SECOND_MS;
const LEAVE_MS = 10 * SECOND_MS;

/** The change of track between two fixes, clockwise positive. */
export function turnBetween(before: Motion, now: Motion): number {
  if (before.trackDeg === null || now.trackDeg === null || now.stepSec === 0) return 0;
  return angleSpan(before.trackDeg, now.trackDeg);
}

export function stepCircling(
  circling: Circling,
  turnedDeg: number,
  stepSec: number,
  t: number,
): Circling {
  if (stepSec === 0) return circling;
  const rate = Math.max(-SHARPEST_DEG_S, Math.min(SHARPEST_DEG_S, turnedDeg / stepSec));
  const weight = stepSec / (stepSec + SMOOTHING_SEC);
  const turnRateDegS = circling.turnRateDegS + weight * (rate - circling.turnRateDegS);
  const { active, sinceT } = circling;
  const turning = Math.abs(turnRateDegS) >= TURNING_DEG_S;
  if (turning === active) return { active, sinceT, turnRateDegS, changingT: null };
  const changingT = circling.changingT ?? t;
  return t - changingT >= (active ? LEAVE_MS : ENTER_MS)
    ? { active: turning, sinceT: changingT, turnRateDegS, changingT: null }
    : { active, sinceT, turnRateDegS, changingT };
}
