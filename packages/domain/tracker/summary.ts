import { cleanAltitudes } from "../altitude/columns";
import type { TimeSpan } from "../replay/timeline";
import { runToEnd } from "../time/slices";
import type { Fix } from "../track/fix";
import type { RecordingKind } from "../track/recordingKind";
import { keptFixes } from "./keptFixes";
import type { StoredSample } from "./samples";
import { BEFORE_TAKEOFF_MS, summarise } from "./summarise";
import type { Summary } from "./summarySchema";
import {
  concludeTracker,
  initialTracker,
  stepTracker,
  type TrackerEnvironment,
  type TrackerEvent,
  type TrackerState,
} from "./tracker";

export type TrackedRecording = {
  /** Rising in time. Broken sources and single spikes are null. */
  readonly fixes: Fix[];
  /** Those fixes with the pilot's inputs among them: what a replay feeds to the tracker. */
  readonly samples: StoredSample[];
  readonly state: TrackerState;
  readonly summary: Summary;
};

export type TrackOptions = {
  readonly env?: TrackerEnvironment;
  /** Called after each of the cleaned `samples`. */
  readonly observe?: (
    state: TrackerState,
    sample: StoredSample,
    index: number,
    events: readonly TrackerEvent[],
  ) => void;
};

const SLICE = 1000;

/** Judges a whole recording, runs the tracker over it and sums it up. */
export function trackRecording(
  recorded: readonly StoredSample[],
  kind: RecordingKind,
  options: TrackOptions = {},
): TrackedRecording {
  return runToEnd(trackInSlices(recorded, kind, options));
}

/** `trackRecording`, pausing every thousand samples with the share done, so a screen can draw. */
export function* trackInSlices(
  recorded: readonly StoredSample[],
  kind: RecordingKind,
  options: TrackOptions = {},
): Generator<number, TrackedRecording, void> {
  const kept = keptFixes(recorded.filter((sample) => sample.kind === "fix"));
  yield 0;
  const { fixes, sources } = cleanAltitudes(kept);
  const samples = withInputs(recorded, kept, fixes);
  let state = initialTracker(kind);
  for (let from = 0; from < samples.length; from += SLICE) {
    yield from / samples.length;
    state = trackSlice(state, samples, from, options);
  }
  state = concludeTracker(state);
  const startedT = samples.find((sample) => sample.kind === "startNow")?.t;
  return { fixes, samples, state, summary: summarise(state, fixes, sources, startedT) };
}

function trackSlice(
  start: TrackerState,
  samples: readonly StoredSample[],
  from: number,
  { env, observe }: TrackOptions,
): TrackerState {
  let state = start;
  for (let index = from; index < from + SLICE; index++) {
    const sample = samples[index];
    if (!sample) break;
    const step = stepTracker(state, sample, env);
    state = step.state;
    observe?.(state, sample, index, step.events);
  }
  return state;
}

/** Inputs keep their recorded place among the fixes, as the live tracker met them. */
function withInputs(
  recorded: readonly StoredSample[],
  kept: Fix[],
  cleaned: Fix[],
): StoredSample[] {
  if (recorded.length === kept.length) return cleaned;
  const samples: StoredSample[] = [];
  let next = 0;
  for (const sample of recorded) {
    if (sample.kind !== "fix") samples.push(sample);
    else if (sample === kept[next]) samples.push(cleaned[next++] ?? sample);
  }
  return samples;
}

/** Each journey by road between two flights, with its halts: one of them may be at home. */
function journeysOf(segments: Summary["segments"], onFoot: boolean): TimeSpan[] {
  const journeys: TimeSpan[] = [];
  let start: number | null = null;
  let parkedT = 0;
  for (const { groundTravel, takeoffT, landingT } of segments) {
    if (groundTravel) {
      start ??= takeoffT;
      parkedT = landingT;
    } else if (start !== null) {
      const leadInT = onFoot ? parkedT : takeoffT - BEFORE_TAKEOFF_MS - 1;
      journeys.push({ start, end: Math.max(parkedT, leadInT) });
      start = null;
    }
  }
  return start === null ? journeys : [...journeys, { start, end: Number.POSITIVE_INFINITY }];
}

/** The fixes that leave the phone in an export or upload: no waiting, no ground travel. */
export function sharedFixes({ fixes, summary, state }: TrackedRecording): Fix[] {
  const { span, segments } = summary;
  if (!span) return [];
  const journeys = journeysOf(segments, state.kind === "hikefly");
  return fixes.filter(
    ({ t }) =>
      t >= span.startT &&
      t <= span.exportEndT &&
      !journeys.some(({ start, end }) => t > start && t <= end),
  );
}
