import { SECOND_MS } from "@packages/domain/time/durations";
import { readAltimeter, readGnssAltitude, readVario } from "@packages/domain/tracker/readings";
import { i18n } from "@packages/i18n/i18n";
import type { LockScreenView } from "@packages/platform/lockScreen";
import { select, takeEvery } from "typed-redux-saga";

import { formatFor } from "@/format/format";
import { lockScreen } from "@/platform/lockScreen";
import { unitsPreference } from "../preferences/appPreferences";
import { holdAwake } from "../recording/holdAwake";
import {
  recordingClosed,
  recordingOpened,
  recoveryEnded,
  sampleTracked,
} from "../recording/recordingSlice";

const UPDATE_EVERY_MS = 5 * SECOND_MS;

function selectView(state: RootState): LockScreenView | null {
  const { flight, tracker } = state.recording;
  if (!flight || flight.origin === "practice") return null;
  const t = i18n.getFixedT(null, "live");
  const format = formatFor(unitsPreference.select(state), i18n.language);
  const baroAlt = readAltimeter(tracker);
  const phase = t(flight.state === "armed" ? "lock.armed" : "lock.recording");
  return {
    // With the fix's time, since a notification can outlive a killed app.
    title: tracker.fix ? `${phase} · ${format.time(tracker.fix.t)}` : phase,
    figures: [
      {
        label: t(baroAlt === null ? "lock.gnss" : "lock.baro"),
        value: format.altitude(baroAlt ?? readGnssAltitude(tracker)).text,
      },
      { label: t("lock.vario"), value: format.vario(readVario(tracker)?.climbMs ?? null).text },
      { label: t("lock.airtime"), value: format.duration(tracker.totals.airtimeSec * SECOND_MS) },
    ],
  };
}

export function* showOnLockScreen() {
  let shownT = 0;
  let lastChange: Promise<unknown> = Promise.resolve();

  yield* takeEvery(
    [recordingOpened, sampleTracked, recordingClosed, recoveryEnded],
    function* (action) {
      if (sampleTracked.match(action)) {
        const { sample, flight } = action.payload;
        if (flight.origin === "practice" || Math.abs(sample.t - shownT) < UPDATE_EVERY_MS) return;
        shownT = sample.t;
      }
      const view = yield* select(selectView);
      // In order, so that no update lands after the removal. A pilot may have turned it off.
      lastChange = lastChange
        .then(() => (view ? lockScreen.show(view) : lockScreen.hide()))
        .catch(() => {});
      holdAwake(lastChange);
    },
  );
}
