import { SECOND_MS } from "../time/durations";
import type { FixMode } from "../track/fix";
import type { TrackPoint } from "./recent";
import type { SegmentMark } from "./samples";
import { addTotals, NO_TOTALS, type Totals } from "./totals";

/** From one detected takeoff to its landing. */
export type Segment = {
  readonly launch: TrackPoint;
  readonly landing: TrackPoint | null;
  /** What the track has shown so far. */
  readonly shown: "nothing" | "flight" | "vehicle";
  readonly mark: SegmentMark["mark"];
  /** Filled in at the landing. */
  readonly totals: Totals;
};

/** Changes only at a takeoff, a landing or a verdict. */
export type Phase = {
  /** "fly" in a segment that is not ground travel. */
  readonly mode: FixMode;
  readonly segments: readonly Segment[];
  /** The last segment while it has not landed, ground travel included. */
  readonly open: Segment | null;
  /** Of the latest flight. */
  readonly launch: TrackPoint | null;
  /** Of the latest flight; null before the first and while flying. */
  readonly landing: TrackPoint | null;
  readonly landedTotals: Totals;
  readonly firstFixT: number | null;
  readonly startedInAir: boolean;
  readonly autoEnded: boolean;
};

export const BEFORE_TAKEOFF: Phase = {
  mode: "walk",
  segments: [],
  open: null,
  launch: null,
  landing: null,
  landedTotals: NO_TOTALS,
  firstFixT: null,
  startedInAir: false,
  autoEnded: false,
};

/** A segment and its landing take 40 s, so this is more than a day holds. The last never lands. */
export const MOST_SEGMENTS = 2200;
/** A replay on cleaned altitudes may date a takeoff a little differently. */
const MARK_SLACK_MS = 20 * SECOND_MS;

export function isGroundTravel({ shown, mark }: Segment): boolean {
  return mark === "auto" ? shown === "vehicle" : mark === "groundTravel";
}

export function withSegments(phase: Phase, segments: readonly Segment[]): Phase {
  const flights = segments.filter((segment) => !isGroundTravel(segment));
  const latest = flights.at(-1);
  const last = segments.at(-1);
  return {
    ...phase,
    mode: latest && !latest.landing ? "fly" : "walk",
    segments,
    open: last && !last.landing ? last : null,
    launch: latest?.launch ?? null,
    landing: latest?.landing ?? null,
    landedTotals: flights.map((flight) => flight.totals).reduce(addTotals, NO_TOTALS),
  };
}

export function changeSegment(phase: Phase, target: Segment, change: Partial<Segment>): Phase {
  const segments = phase.segments.map((each) =>
    each.launch.t === target.launch.t ? { ...each, ...change } : each,
  );
  return withSegments(phase, segments);
}

export function markSegment(phase: Phase, { takeoffT, mark, byTerrain }: SegmentMark): Phase {
  const target = phase.segments.filter(({ launch }) => launch.t <= takeoffT + MARK_SLACK_MS).at(-1);
  // An upload has the mark of a drive but not its fixes, and the flight before is not meant.
  if (!target || takeoffT > (target.landing?.t ?? takeoffT)) return phase;
  return changeSegment(phase, target, byTerrain ? { shown: "flight" } : { mark });
}

export function recordingTotals(phase: Phase, tally: Totals): Totals {
  return phase.mode === "fly" ? addTotals(phase.landedTotals, tally) : phase.landedTotals;
}
