import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, turnDeg } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type { ReplayTrack, Travel } from "./replayTrack";
import { indexAt, type TimeSpan } from "./timeline";

/** A fix that is drawn, with the climb and speed of the step that led to it. */
export type Knot = {
  readonly t: number;
  readonly lat: number;
  /** Runs on past 180°, so that a line can cross the date line. */
  readonly lon: number;
  readonly heightM: number | null;
  readonly climbMs: number | null;
  readonly speedMs: number | null;
};

/** A part of the track that is drawn one way. Each begins where the one before ends. */
export type Strand = { readonly kind: Travel | "gap"; readonly knots: Knot[] };

/** Logged heights are whole metres, so a single second's climb is mostly rounding. */
const SMOOTHING_FIXES = 2;
const SMOOTHED_UNDER_MS = 4 * SECOND_MS;

function knotAt(track: ReplayTrack, previous: number, index: number): Knot | null {
  const { fixes, flownM, heightOf } = track;
  const fix = fixes[index];
  if (!fix) return null;
  const margin = fix.t - (fixes[previous]?.t ?? 0) < SMOOTHED_UNDER_MS ? SMOOTHING_FIXES : 0;
  const from = Math.max(previous - margin, 0);
  const to = Math.min(index + margin, fixes.length - 1);
  const before = fixes[from] ?? fix;
  const after = fixes[to] ?? fix;
  const seconds = (after.t - before.t) / SECOND_MS;
  const low = heightOf(before);
  const high = heightOf(after);
  const firstLon = fixes[0]?.lon ?? 0;
  return {
    t: fix.t,
    lat: fix.lat,
    lon: firstLon + turnDeg(firstLon, fix.lon),
    heightM: heightOf(fix),
    climbMs: low === null || high === null || seconds === 0 ? null : (high - low) / seconds,
    speedMs: seconds === 0 ? null : ((flownM[to] ?? 0) - (flownM[from] ?? 0)) / seconds,
  };
}

/**
 * The track within `window`, thinned to steps of at least `stepM`, so that drawing costs what the
 * screen can show, however long the flight. A metre of height counts as `heightWeight` metres.
 */
export function strandsOf(
  track: ReplayTrack,
  window: TimeSpan,
  stepM: number,
  heightWeight = 0,
): Strand[] {
  const { fixes, legs, gapMs, heightOf } = track;
  const first = Math.max(indexAt(fixes, window.start), 0);
  const last = indexAt(fixes, window.end);
  const origin = fixes[first];
  if (!origin) return [];
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const strands: Strand[] = [];
  let drawn = origin;
  let drawnIndex = first;
  let leg = 0;

  function draw(index: number): void {
    const knot = index > drawnIndex ? knotAt(track, drawnIndex, index) : null;
    if (!knot) return;
    strands[strands.length - 1]?.knots.push(knot);
    drawn = fixes[index] ?? drawn;
    drawnIndex = index;
  }

  for (let index = first + 1; index <= last; index++) {
    const previous = fixes[index - 1] ?? origin;
    const fix = fixes[index] ?? origin;
    while (fix.t > (legs[leg]?.end ?? fix.t)) leg++;
    const kind = fix.t - previous.t > gapMs ? "gap" : (legs[leg]?.travel ?? "walk");
    if (kind !== strands[strands.length - 1]?.kind) {
      draw(index - 1);
      const start = knotAt(track, index - 1, index - 1);
      strands.push({ kind, knots: start ? [start] : [] });
    }
    const east = (fix.lon - drawn.lon) * metresPerLon;
    const north = (fix.lat - drawn.lat) * METRES_PER_DEGREE;
    const height = heightOf(fix);
    const up = height === null ? 0 : (height - (heightOf(drawn) ?? height)) * heightWeight;
    if (east * east + north * north + up * up >= stepM * stepM) draw(index);
  }
  draw(last);
  return strands;
}

/** Cuts a strand into runs whose steps share a value, such as a colour. Runs share their ends. */
export function runsOf<Item, Value>(
  items: readonly Item[],
  valueFor: (item: Item) => Value,
): { value: Value; items: Item[] }[] {
  const runs: { value: Value; items: Item[] }[] = [];
  let previous: Item | undefined;
  for (const item of items) {
    const value = valueFor(item);
    const run = runs[runs.length - 1];
    if (run && run.value === value) run.items.push(item);
    else if (previous !== undefined) runs.push({ value, items: [previous, item] });
    previous = item;
  }
  return runs;
}
