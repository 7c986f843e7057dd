import { type Analysis, analyse } from "../analysis/analyse";
import { eventLog } from "../analysis/eventLog";
import type { Sliced } from "../time/slices";
import type { RecordingKind } from "../track/recordingKind";
import type { StoredSample } from "../tracker/samples";
import { type TrackedRecording, type TrackOptions, trackInSlices } from "../tracker/summary";
import { initialTracker, stepTracker, type TrackerState } from "../tracker/tracker";
import { EMPTY_TRAIL, extendTrail, type Trail } from "../tracker/trail";
import { type ReplayTrack, replayTrack } from "./replayTrack";
import { indexAt } from "./timeline";

/** The instruments after `count` samples. */
export type Moment = {
  readonly count: number;
  readonly tracker: TrackerState;
  readonly trail: Trail;
};

export type Replay = {
  readonly recording: TrackedRecording;
  readonly analysis: Analysis;
  readonly track: ReplayTrack;
  /** What playing up to `t` would show, at a cost that does not grow with the flight. */
  readonly momentAt: (t: number) => Moment;
};

/** The tracker's states are immutable, so a checkpoint is only a reference to one. */
const SAMPLES_PER_CHECKPOINT = 64;
/** Each keeps a trail alive, so a recording of more than a day has them further apart. */
const MOST_CHECKPOINTS = 1500;

export function* openReplay(
  samples: readonly StoredSample[],
  kind: RecordingKind,
  options: Omit<TrackOptions, "observe"> = {},
): Sliced<Replay> {
  const log = eventLog();
  const start: Moment = { count: 0, tracker: initialTracker(kind), trail: EMPTY_TRAIL };
  const checkpoints = [start];
  const spacing = Math.max(SAMPLES_PER_CHECKPOINT, Math.ceil(samples.length / MOST_CHECKPOINTS));
  const flownM: number[] = [];
  /** For each fix, how many samples come before it. */
  const samplesBefore: number[] = [];
  let trail = EMPTY_TRAIL;

  const tracking = trackInSlices(samples, kind, {
    ...options,
    observe(tracker, sample, index, events) {
      log.observe(tracker, sample, index, events);
      trail = extendTrail(trail, tracker);
      if (sample.kind === "fix") {
        flownM.push(tracker.motion.odometerM);
        samplesBefore.push(index);
      }
      const count = index + 1;
      if (count % spacing === 0) checkpoints.push({ count, tracker, trail });
    },
  });
  let step = tracking.next();
  for (; !step.done; step = tracking.next()) yield;
  const recording = step.value;
  const analysis = analyse({ ...recording, events: log.events });

  /** An input takes effect with the fix before it, since its own time is by another clock. */
  const countAt = (t: number) =>
    samplesBefore[indexAt(recording.fixes, t) + 1] ?? recording.samples.length;

  let latest = start;
  function momentAt(t: number): Moment {
    const count = countAt(t);
    if (count === latest.count) return latest;
    const checkpoint = checkpoints[Math.floor(count / spacing)] ?? start;
    const from = latest.count < count && latest.count > checkpoint.count ? latest : checkpoint;
    let { tracker, trail } = from;
    for (const sample of recording.samples.slice(from.count, count)) {
      tracker = stepTracker(tracker, sample, options.env).state;
      trail = extendTrail(trail, tracker);
    }
    latest = { count, tracker, trail };
    return latest;
  }

  return { recording, analysis, track: replayTrack(recording, analysis, flownM), momentAt };
}
