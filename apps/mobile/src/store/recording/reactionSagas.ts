import { MINUTE_MS } from "@packages/domain/time/durations";
import { i18n } from "@packages/i18n/i18n";
import { call, delay, put, select, takeEvery, takeLatest } from "typed-redux-saga";

import { system } from "@/platform/system";
import { isAppVisible } from "@/platform/visibility";
import { flightRepository } from "@/repositories/flightRepository";
import { type Alert, alertDismissed, alertRaised, noticeShown } from "../alerts/alertsSlice";
import { holdAwake } from "./holdAwake";
import { recorder } from "./phoneRecorder";
import {
  justEndedPreference,
  receiverLeadPreference,
  screenOnPreference,
} from "./recordingPreferences";
import {
  locationChanged,
  recordingClosed,
  recordingOpened,
  sampleTracked,
  storageChanged,
} from "./recordingSlice";

const STORAGE_RETRY_MS = 3000;

function raise(name: "storage" | "sensors" | "autoEnded", tone: Alert["tone"]) {
  const title = i18n.t(`fly:alert.${name}`);
  return alertRaised({
    id: name,
    title,
    body: i18n.t(`fly:alert.${name}Hint`),
    tone,
    sound: "warning",
  });
}

export function* warnOfFullDisk() {
  yield* takeLatest(storageChanged, function* ({ payload }) {
    yield* put(payload.failing ? raise("storage", "danger") : alertDismissed("storage"));
    // Each fix tries again too. This is for after End, when none arrives.
    while (yield* select((state: RootState) => state.recording.storageFailing)) {
      yield* delay(STORAGE_RETRY_MS);
      yield* call(recorder.retryStorage);
    }
  });
  yield* takeEvery(recordingClosed, function* () {
    yield* put(alertDismissed("storage"));
  });
}

export function* warnOfLostLocation() {
  let warned = false;
  yield* takeEvery([locationChanged, sampleTracked, recordingClosed], function* (action) {
    if (sampleTracked.match(action) && action.payload.sample.kind !== "fix") return;
    const lost = locationChanged.match(action) && !action.payload.working;
    if (lost === warned) return;
    warned = lost;
    yield* put(lost ? raise("sensors", "danger") : alertDismissed("sensors"));
  });
}

/** Without it, a phone whose clock is hours ahead would take a killed recording for an old one. */
export function* rememberReceiverLead() {
  yield* takeEvery(sampleTracked, function* ({ payload: { flight, sample, tracker } }) {
    // In the background a fix may be minutes old when it arrives.
    if (flight.origin !== "recorded" || tracker.fix?.t !== sample.t || !isAppVisible()) return;
    const leadMs = sample.t - Date.now();
    const knownMs = yield* select(receiverLeadPreference.select);
    if (Math.abs(leadMs - knownMs) > MINUTE_MS) yield* put(receiverLeadPreference.set(leadMs));
  });
}

export function* surviveErrors() {
  yield* takeEvery([recordingOpened, recordingClosed], (action) =>
    system.surviveErrors(recordingOpened.match(action)),
  );
}

export function* keepScreenOn() {
  yield* takeEvery(
    [recordingOpened.match, recordingClosed.match, screenOnPreference.changed],
    function* () {
      const on = yield* select(
        (state: RootState) => state.recording.flight !== null && screenOnPreference.select(state),
      );
      // A browser may refuse, which costs only the light.
      yield* call(() => system.keepScreenOn(on).catch(() => {}));
    },
  );
}

export function* followEnd() {
  yield* takeEvery(recordingOpened, function* () {
    if (yield* select(justEndedPreference.select)) yield* put(justEndedPreference.set(null));
  });
  yield* takeEvery(recordingClosed, function* ({ payload: { flight, cause } }) {
    if (cause === "discarded") return;
    if (cause === "empty") {
      yield* put(noticeShown({ text: i18n.t("fly:nothingRecorded") }));
      return;
    }
    if (cause === "autoEnded") yield* put(raise("autoEnded", "info"));
    if (cause === "abandoned") yield* put(noticeShown({ text: i18n.t("fly:closedAtLastFix") }));
    else yield* put(justEndedPreference.set(flight.id));
    yield* call(() => holdAwake(flightRepository.summarise(flight)));
  });
}

/** A kill or a full disk just after End leaves a flight without its figures. */
export function* summariseLeftovers() {
  for (const flight of yield* call(flightRepository.unsummarised)) {
    yield* call(() => flightRepository.summarise(flight).catch(console.error));
  }
}
