import type { FlightState } from "@packages/domain/tracker/flightState";
import { latestT } from "@packages/domain/tracker/readings";
import { takeEvery } from "typed-redux-saga";

import { pressureTracked, recordingOpened, sampleTracked } from "../recording/recordingSlice";

/** The newest sample's own time, and when it arrived by the phone's clock. */
let heard = { t: 0, at: 0 };

/** The present on the samples' own clock, which in a practice flight is not the phone's. */
export function trackerNow(tracker: FlightState): number {
  const t = latestT(tracker);
  return t === heard.t ? t + Math.max(0, Date.now() - heard.at) : t;
}

function hear({ payload }: { type: string; payload: { tracker: FlightState } }): void {
  const t = latestT(payload.tracker);
  if (t !== heard.t) heard = { t, at: Date.now() };
}

export function* followTrackerClock() {
  yield* takeEvery(sampleTracked, hear);
  yield* takeEvery(pressureTracked, hear);
  // What a recovered recording remembers is as old as its own time says.
  yield* takeEvery(recordingOpened, ({ payload }) => {
    const t = latestT(payload.tracker);
    heard = { t, at: t };
  });
}
