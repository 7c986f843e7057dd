import type { AltitudeSource } from "@packages/domain/altitude/sourceRules";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { i18n } from "@packages/i18n/i18n";
import { put, takeEvery } from "typed-redux-saga";

import { noticeShown } from "../alerts/alertsSlice";
import { barometerStarted, recordingOpened, sampleTracked } from "../recording/recordingSlice";

/** A source that comes and goes is mentioned no more often than this. */
const REPEAT_AFTER_MS = 5 * MINUTE_MS;

/** Says when an altitude source is lost and which one is left. */
export function* noticeLostSources() {
  let toldT: Partial<Record<AltitudeSource, number>> = {};
  yield* takeEvery(recordingOpened, () => {
    toldT = {};
  });
  yield* takeEvery(barometerStarted, function* ({ payload }) {
    if (payload !== "granted")
      yield* put(noticeShown({ text: i18n.t(`altitude:access.${payload}`) }));
  });
  yield* takeEvery(sampleTracked, function* ({ payload: { events, tracker } }) {
    for (const event of events) {
      if (event.type !== "sourceChanged" || event.status === "ok") continue;
      if (event.t - (toldT[event.source] ?? 0) < REPEAT_AFTER_MS) continue;
      toldT[event.source] = event.t;
      const left = tracker.sources.leading ?? "none";
      const text = `${i18n.t(`altitude:lost.${event.source}`)} ${i18n.t(`altitude:left.${left}`)}`;
      yield* put(noticeShown({ text }));
    }
  });
}
