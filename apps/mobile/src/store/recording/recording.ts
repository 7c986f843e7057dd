import { isSpareFix } from "@packages/domain/course/thinning";
import type { Fix } from "@packages/domain/track/fix";
import type { Flight } from "@packages/domain/track/flight";
import type { PressureSample, Sample, StoredSample } from "@packages/domain/tracker/samples";
import {
  initialTracker,
  stepTracker,
  type TrackerEnvironment,
  type TrackerEvent,
} from "@packages/domain/tracker/tracker";
import { EMPTY_TRAIL, extendTrail } from "@packages/domain/tracker/trail";
import type { UnknownAction } from "@reduxjs/toolkit";

import { asStored } from "./asStored";
import { hazardEnvironment } from "./hazardEnvironment";
import { createJournal } from "./journal";
import {
  flightBegan,
  pressureTracked,
  sampleTracked,
  storageChanged,
  type UntimedInput,
} from "./recordingSlice";
import { createTimeline } from "./timeline";

export type Recording = ReturnType<typeof openRecording>;

type Options = {
  flight: Flight;
  /** What a recording that is being continued has stored already. */
  earlier?: { samples: readonly StoredSample[]; nextSeq: number; leadMs: number };
  dispatch: (action: UnknownAction) => void;
  now: () => number;
};

/** One open recording: it tracks each sample, announces it, and queues it for storage. */
export function openRecording({ earlier, dispatch, now, ...options }: Options) {
  let { flight } = options;
  const journal = createJournal(flight, earlier?.nextSeq ?? 0);
  let tracker = initialTracker(flight.kind);
  let trail = EMPTY_TRAIL;
  let storageFailing = false;
  const timeline = createTimeline(now, earlier?.leadMs ?? flight.startedAt - now());

  for (const sample of earlier?.samples ?? []) step(sample);

  function update(change: Partial<Flight>): void {
    flight = { ...flight, ...change };
    journal.update(flight);
  }

  function begin(startedAt: number): void {
    if (flight.state !== "armed") return;
    update({ state: "recording", startedAt });
    dispatch(flightBegan(flight));
  }

  /** A fault in the tracker costs this sample's readings, never its place in storage. */
  function step(sample: Sample, environment?: TrackerEnvironment): TrackerEvent[] {
    try {
      const { state, events } = stepTracker(tracker, sample, environment);
      tracker = state;
      trail = extendTrail(trail, tracker);
      return events;
    } catch (error) {
      console.error(error);
      return [];
    }
  }

  function track(sample: StoredSample): TrackerEvent[] {
    if (sample.kind === "fix" && isSpareFix(tracker, sample)) return [];
    if (sample.kind === "task") update({ taskId: sample.task?.id ?? null });
    const events = step(sample, hazardEnvironment());
    journal.add({ sample, mode: sample.kind === "fix" ? tracker.phase.mode : null });
    if (sample.kind === "fix" && tracker.fix?.t === sample.t) timeline.reached(sample.t);
    const takeoff = events.find(({ type }) => type === "takeoff");
    if (takeoff) begin(takeoff.t);
    dispatch(sampleTracked({ flight, sample, tracker, trail, events }));
    return events;
  }

  return {
    snapshot: () => ({ flight, tracker, trail }),
    update,
    /** How long ago the last fix was, or the arming if there is none. */
    idleMs: () => (tracker.fix ? timeline.now() - tracker.fix.t : now() - flight.startedAt),
    trackFix: (fix: Fix) => timeline.place(asStored(fix), tracker.fix?.t).flatMap(track),
    trackInput: (input: UntimedInput) => track({ ...input, t: timeline.now() }),

    trackPressure(sample: PressureSample): void {
      step(timeline.shifted(sample));
      dispatch(pressureTracked({ tracker }));
    },

    startNow(): void {
      if (flight.state !== "armed") return;
      const t = timeline.now();
      begin(t);
      track({ kind: "startNow", t });
    },

    /** Whether everything so far is stored. */
    async flush(): Promise<boolean> {
      const stored = await journal.flush();
      if (storageFailing === stored) dispatch(storageChanged({ failing: !stored }));
      storageFailing = !stored;
      return stored;
    },
  };
}
