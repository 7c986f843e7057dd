import type { Analysis } from "../analysis/analyse";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { TrackedRecording } from "../tracker/summary";
import type { TimeSpan } from "./timeline";

export type Travel = "flight" | "walk" | "ground";

/** A recording as it is drawn. */
export type ReplayTrack = {
  readonly fixes: readonly Fix[];
  /** The tracker's odometer at each fix. */
  readonly flownM: ArrayLike<number>;
  /** On the one source that the analysis uses. */
  readonly heightOf: (fix: Fix) => number | null;
  /** In order; each runs from the end of the one before. */
  readonly legs: readonly { readonly end: number; readonly travel: Travel }[];
  /** A longer time without a fix, or without a height, is a gap. */
  readonly gapMs: number;
  readonly whole: TimeSpan;
  /** The flights, without the waiting before them and the way home. */
  readonly main: TimeSpan;
};

const SHORTEST_GAP_MS = 15 * SECOND_MS;
const INTERVALS_IN_A_GAP = 4;
const INTERVALS_SAMPLED = 200;

/** Recorders log every 1 to 30 s, and some slow down at times. */
function gapMsOf(fixes: readonly Fix[]): number {
  const stride = Math.ceil(fixes.length / INTERVALS_SAMPLED);
  const intervals: number[] = [];
  for (let index = 1; index < fixes.length; index += stride) {
    intervals.push((fixes[index]?.t ?? 0) - (fixes[index - 1]?.t ?? 0));
  }
  const usualMs = intervals.sort((a, b) => a - b)[Math.floor((intervals.length - 1) * 0.8)] ?? 0;
  return Math.max(SHORTEST_GAP_MS, INTERVALS_IN_A_GAP * usualMs);
}

export function replayTrack(
  { fixes, summary: { span } }: TrackedRecording,
  { source, segments }: Analysis,
  flownM: ArrayLike<number>,
): ReplayTrack {
  const legs: { end: number; travel: Travel }[] = [];
  for (const { start, end, groundTravel } of segments) {
    legs.push({ end: start, travel: "walk" }, { end, travel: groundTravel ? "ground" : "flight" });
  }
  return {
    fixes,
    flownM,
    heightOf: source === "baro" ? (fix) => fix.baroAlt : (fix) => fix.gnssAlt,
    legs,
    gapMs: gapMsOf(fixes),
    whole: { start: span?.firstFixT ?? 0, end: span?.lastFixT ?? 0 },
    main: { start: span?.startT ?? 0, end: span?.exportEndT ?? 0 },
  };
}
