import { runTracker, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { EMPTY_TRAIL } from "@packages/domain/tracker/trail";
import * as Notifications from "expo-notifications";
import * as Keychain from "expo-secure-store";
import { createLiveActivity } from "expo-widgets";
import { Platform } from "react-native";

import { api } from "@/api/client";
import { preferenceRepository } from "@/repositories/preferenceRepository";
import { serverPreference, unitsPreference } from "../preferences/appPreferences";
import { heldWork } from "../recording/holdAwake";
import { recordingClosed, recordingOpened, sampleTracked } from "../recording/recordingSlice";
import { startStore, store } from "../store";
import { accountPreference, selectAccount } from "./account";
import { tokenVault } from "./tokenVault";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-widgets", () => {
  const activity = { update: jest.fn(), end: jest.fn() };
  const factory = {
    activity,
    start: jest.fn(),
    getInstances: () => factory.start.mock.calls.map(() => activity),
  };
  return { createLiveActivity: () => factory };
});

const server = "http://127.0.0.1:1";
const userId = "7b0e4b0c-5c1f-4f0a-9d57-0a1b2c3d4e5f";
const flight = {
  id: "1c9f1f0e-2b7d-4c55-8a3e-5f4e3d2c1b0a",
  kind: "flight",
  origin: "recorded",
  state: "recording",
  startedAt: 0,
  endedAt: null,
  taskId: null,
  title: "",
};

it("flies live with timers frozen and the keychain locked at first, and shows it on the lock screen", async () => {
  const received = [];
  api.defaults.adapter = async (config) => {
    const { points = [] } = JSON.parse(config.data ?? "{}");
    received.push(...points.map(({ seq }) => [seq, config.headers.Authorization]));
    const data = { token: "link", accepted: points.map(({ seq }) => seq), duplicates: [] };
    return { status: 200, data, config, headers: {} };
  };
  Keychain.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed."));
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  await startStore();
  const units = unitsPreference.select(store.getState());
  const user = {
    id: userId,
    email: "a@example.org",
    displayName: "Pilot A",
    units,
    language: "en",
    liveDefault: "private",
    privateToken: "link",
  };
  store.dispatch(serverPreference.set(server));
  store.dispatch(accountPreference.set({ server, user }));
  await preferenceRepository.readAll();

  const fixes = scriptedTrack([{ sec: 30, kmh: 36, climbMs: -1 }]).slice(0, 21);
  const { states } = runTracker(fixes);
  store.dispatch(
    recordingOpened({ flight, tracker: states[0], trail: EMPTY_TRAIL, cause: "armed" }),
  );
  for (const [index, sample] of fixes.entries()) {
    if (index === 12) {
      expect([received, selectAccount(store.getState())?.user.id]).toEqual([[], userId]);
      Keychain.getItemAsync.mockResolvedValue(JSON.stringify({ server, userId, token: "secret" }));
    }
    store.dispatch(
      sampleTracked({ flight, sample, tracker: states[index], trail: EMPTY_TRAIL, events: [] }),
    );
    await heldWork();
  }
  expect(received).toEqual(fixes.map((_, index) => [index + 1, "Bearer secret"]));

  store.dispatch(recordingClosed({ flight, cause: "discarded" }));
  await heldWork();
  if (Platform.OS === "ios") {
    const { start, activity } = createLiveActivity();
    expect([start.mock.calls.length, activity.update.mock.calls.length]).toEqual([1, 5]);
    const [view, staleAt] = activity.update.mock.lastCall;
    expect(view.figures[1]).toEqual({ label: "Vario", value: "−1.0\u00a0m/s" });
    expect(staleAt.getTime()).toBe(Date.now() + 60_000);
    expect(activity.end).toHaveBeenCalledWith("immediate");
  } else {
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(6);
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: "flight",
      content: { sticky: true, body: expect.stringContaining("Vario −1.0") },
    });
    expect(Notifications.dismissNotificationAsync).toHaveBeenLastCalledWith("flight");
  }
});

it("keeps the token where a locked phone can read it", async () => {
  await tokenVault.write({ server, userId, token: "secret" });
  expect(Keychain.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: "afterFirstUnlock",
  });
});
