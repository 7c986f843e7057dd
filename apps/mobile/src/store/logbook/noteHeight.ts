import { put, takeEvery } from "typed-redux-saga";

import { inputGiven, sampleTracked } from "@/store/recording/recordingSlice";

/** Stored, what the terrain showed counts alike in recovery, replay, export and on the server. */
export function* noteHeight() {
  yield* takeEvery(sampleTracked, function* ({ payload }) {
    const aloft = payload.events.find(({ type }) => type === "aloft");
    if (!aloft) return;
    yield* put(
      inputGiven({ kind: "segmentMark", takeoffT: aloft.t, mark: "flight", byTerrain: true }),
    );
  });
}
