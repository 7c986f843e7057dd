import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Profiler } from "react";
import { AppState, Linking } from "react-native";

import { flightRepository } from "@/repositories/flightRepository";
import { listenForFixes } from "@/store/recording/phoneRecorder";
import { startStore, store } from "@/store/store";
import { layOut } from "@/testing/layOut";
import { App } from "./App";

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

/** React Native's own handler, which closes the app if told that an error is fatal. */
jest.mock("@/platform/system", () => {
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) throw error;
  });
  return jest.requireActual("@/platform/system");
});
const throwUncaught = () => ErrorUtils.getGlobalHandler()(new Error("uncaught"), true);

const PATIENT = { timeout: 20_000 };

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => {
    for (const listener of [...appStateListeners]) listener(state);
  });
}

function deliver(fixes) {
  const locations = fixes.map(({ t, lat, lon, gnssAlt, speed, heading }) => ({
    timestamp: t,
    coords: {
      latitude: lat,
      longitude: lon,
      altitude: gnssAlt,
      accuracy: 4,
      altitudeAccuracy: 6,
      speed,
      heading,
    },
  }));
  return act(() => defineTask.mock.lastCall[1]({ data: { locations }, error: null }));
}

async function press(testId) {
  const element = await screen.findByTestId(testId, {}, PATIENT);
  await act(async () => fireEvent.press(element));
}

test("the whole app starts, blocks Fly without location, and records with the screen off", async () => {
  const onRender = jest.fn();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  listenForFixes(startStore);
  render(
    <Profiler id="app" onRender={onRender}>
      <App />
    </Profiler>,
  );
  await press("onboarding.skip");
  fireEvent.press(await screen.findByText("Open settings", {}, PATIENT));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByTestId("fly.flight")).toBeDisabled();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await setAppState("active");
  await press("fly.flight");
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled(), PATIENT);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await screen.findByTestId("cockpit.page", {}, PATIENT);
  await layOut();
  await layOut();
  await screen.findByTestId("tile.vario", {}, PATIENT);

  await setAppState("background");
  onRender.mockClear();
  const fixes = scriptedTrack([{ sec: 60, kmh: 35 }], { startT: Date.now() - 60_000 });
  await deliver(fixes);
  const { id } = store.getState().recording.flight;
  expect((await flightRepository.find(id)).state).toBe("recording");
  expect(await flightRepository.samplesOf(id)).toHaveLength(fixes.length);
  expect(onRender).not.toHaveBeenCalled();
  expect(throwUncaught).not.toThrow();

  await setAppState("active");
  await screen.findByTestId("cockpit.recording", {}, PATIENT);
  Location.stopLocationUpdatesAsync.mockClear();
  await press("cockpit.menu");
  await press("menu.end");
  await screen.findByTestId("upload.sheet", {}, PATIENT);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(throwUncaught).toThrow("uncaught");
}, 240_000);
