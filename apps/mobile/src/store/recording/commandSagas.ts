import { call, put, select, takeEvery } from "typed-redux-saga";

import { watchVisibility } from "@/platform/visibility";
import { recorder, recorderActions, sensors } from "./phoneRecorder";
import { playFixes } from "./practiceFeed";
import { practiceSpeedPreference, receiverLeadPreference } from "./recordingPreferences";
import {
  armRequested,
  endRequested,
  inputGiven,
  keepTrackAnswered,
  practiceRequested,
  pressureReceived,
  resumeRequested,
  startNowRequested,
} from "./recordingSlice";

export function* announceRecorder() {
  yield* takeEvery(recorderActions, function* (action) {
    yield* put(action);
  });
}

export function* obeyCommands() {
  yield* takeEvery(armRequested, ({ payload }) => recorder.arm(payload));
  yield* takeEvery(inputGiven, ({ payload }) => recorder.give(payload));
  yield* takeEvery(pressureReceived, ({ payload }) => sensors.addPressure(payload));
  yield* takeEvery(startNowRequested, recorder.startNow);
  yield* takeEvery(endRequested, recorder.end);
  yield* takeEvery(resumeRequested, function* ({ payload }) {
    yield* call(recorder.resume, payload.flightId, yield* select(receiverLeadPreference.select));
  });
  yield* takeEvery(
    keepTrackAnswered,
    ({ payload }) => payload !== "cancel" && recorder.endArmed(payload === "keep"),
  );
}

export function* runPractice() {
  let speed = yield* select(practiceSpeedPreference.select);
  yield* takeEvery(practiceSpeedPreference.changed, function* () {
    speed = yield* select(practiceSpeedPreference.select);
  });
  yield* takeEvery(practiceRequested, ({ payload: { fixes } }) => {
    let stopPlaying = () => {};
    return recorder.arm(
      { kind: "flight" },
      {
        startT: fixes[0]?.t ?? Date.now(),
        async start() {
          stopPlaying = playFixes({
            fixes,
            speed: () => speed,
            onFixes: recorder.receive,
            onEnd: recorder.end,
          });
        },
        stop: async () => stopPlaying(),
      },
    );
  });
}

export function* recoverRecording() {
  yield* call(recorder.recover, yield* select(receiverLeadPreference.select));
  watchVisibility((visible) => visible && void recorder.restartSensors());
}
