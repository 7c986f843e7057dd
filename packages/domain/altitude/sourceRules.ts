export type AltitudeSource = "baro" | "gnss";

export const SOURCE_STATUSES = [
  "ok",
  "absent",
  "frozen",
  "spiking",
  "farOff",
  "duplicated",
] as const;
/** "ok", or why a source is not used. */
export type SourceStatus = (typeof SOURCE_STATUSES)[number];

/** A reading older than this is missing. */
export const READING_LIFE_MS = 5000;
/** Weather and temperature part the two references by a few hundred metres at most. */
export const FAR_OFF_M = 1000;
/** A source that stands still while the other moves this far is stuck. */
export const FROZEN_AGAINST_M = 30;

export function isPossibleAltitude(metres: number): boolean {
  return metres > -700 && metres < 13_000;
}

/** Faster than a spiral dive, with room for noise. */
export function isAltitudeJump(changeM: number, elapsedMs: number): boolean {
  return Math.abs(changeM) > 20 + 0.03 * elapsedMs;
}
