import { pressureOfAltitude } from "@packages/domain/altitude/atmosphere";
import { DEFAULT_VARIO_SOUND } from "@packages/domain/altitude/varioTone";
import { runTracker, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { initialTracker, stepTracker } from "@packages/domain/tracker/tracker";
import { EMPTY_TRAIL } from "@packages/domain/tracker/trail";
import { configureStore } from "@reduxjs/toolkit";
import { AudioManager, GainNode } from "react-native-audio-api";
import createSagaMiddleware from "redux-saga";

import { speaker } from "@/platform/speaker";
import { createToneGraph } from "@/platform/toneGraph";
import { alertsSlice, noticeHidden } from "../alerts/alertsSlice";
import { applyLanguage, preferencesReducers } from "../preferences";
import {
  barometerStarted,
  pressureTracked,
  recordingReducer,
  sampleTracked,
} from "../recording/recordingSlice";
import { altitudeSagas } from ".";
import { varioSoundPreference } from "./varioSound";

jest.mock("@/platform/speaker", () => ({ speaker: { play: jest.fn(), rest: jest.fn() } }));

const CLIMB = { sec: 30, kmh: 36, climbMs: 2 };

const sagas = createSagaMiddleware();
const store = configureStore({
  reducer: { ...preferencesReducers, alerts: alertsSlice.reducer, recording: recordingReducer },
  middleware: () => [sagas],
});
for (const saga of altitudeSagas) sagas.run(saga);

function track(fixes) {
  let tracker = initialTracker("flight");
  for (const sample of fixes) {
    const { state, events } = stepTracker(tracker, sample);
    tracker = state;
    store.dispatch(
      sampleTracked({
        flight: { id: "a", kind: "flight" },
        tracker,
        trail: EMPTY_TRAIL,
        sample,
        events,
      }),
    );
  }
}

beforeAll(() => applyLanguage("en"));
beforeEach(() => {
  store.dispatch(varioSoundPreference.set(DEFAULT_VARIO_SOUND));
  store.dispatch(noticeHidden());
  track(scriptedTrack([]));
  jest.clearAllMocks();
});

test("the vario is silent on the ground, beeps in lift and rests after the landing", () => {
  track(scriptedTrack([{ sec: 30, kmh: 3, climbMs: 0.5 }]));
  expect(speaker.play).not.toHaveBeenCalled();
  track(scriptedTrack([CLIMB, { sec: 40 }]));
  expect(speaker.play).toHaveBeenCalledWith(
    expect.objectContaining({ pitchHz: expect.closeTo(860, -1) }),
  );
  expect(speaker.rest).toHaveBeenCalledTimes(1);
});

test("the barometer drives the tone between fixes, until the sound is switched off", () => {
  const { state } = runTracker(scriptedTrack([CLIMB]));
  const reading = {
    kind: "pressure",
    t: state.fix.t + 200,
    hpa: pressureOfAltitude(1460),
    source: "phone",
  };
  store.dispatch(pressureTracked({ tracker: stepTracker(state, reading).state }));
  expect(speaker.play).toHaveBeenCalledTimes(1);
  store.dispatch(varioSoundPreference.set({ ...DEFAULT_VARIO_SOUND, on: false }));
  expect(speaker.rest).toHaveBeenCalledTimes(1);
});

test("the pilot is told of a missing and of a lost barometer", () => {
  store.dispatch(barometerStarted("denied"));
  expect(store.getState().alerts.notice.text).toContain("Motion permission");
  track(scriptedTrack([CLIMB]).map((fix, index) => (index > 15 ? { ...fix, baroAlt: null } : fix)));
  expect(store.getState().alerts.notice.text).toBe("Baro altitude lost. The vario uses GNSS.");
});

test("a tone shares the speaker and is scheduled to end by itself", async () => {
  AudioManager.setAudioSessionOptions = jest.fn();
  const connect = jest.spyOn(GainNode.prototype, "connect");
  const graph = createToneGraph();
  const schedule = jest.spyOn(connect.mock.contexts.at(-1).gain, "setValueAtTime");
  await graph.play({ pitchHz: 800, beepsPerSec: 3, volume: 0.5 });
  expect(schedule).toHaveBeenLastCalledWith(0, 2.5);
  expect(AudioManager.setAudioSessionOptions.mock.calls[0][0].iosOptions).toContain(
    "mixWithOthers",
  );
});
