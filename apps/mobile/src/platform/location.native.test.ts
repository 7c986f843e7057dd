import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { createSensors } from "@/store/recording/sensors";
import { location } from "./location";

const ios = Platform.OS === "ios";
const T = Date.UTC(2026, 6, 14, 10);
const GOOD = {
  latitude: 46.5,
  longitude: 7.9,
  altitude: 1050.6,
  accuracy: 4,
  altitudeAccuracy: 6,
  speed: 9,
  heading: 270,
};
/** What each system sends in place of a value that it lacks. */
const MISSING = ios
  ? { altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 }
  : { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 };

/** Runs the background task as the system does, and gives the fixes that reach the recorder. */
async function deliver(coords, { adapter = location, pressures = [] } = {}) {
  const sensors = createSensors({ location: adapter, isPrompt: () => false, onPressure() {} });
  for (const pressure of pressures) sensors.addPressure(pressure);
  let fixes = [];
  location.listen({
    async onReadings(readings) {
      fixes = await sensors.fixesOf(readings);
    },
  });
  const locations = coords.map((each, second) => ({
    timestamp: T + second * 1000,
    coords: { ...GOOD, ...each },
  }));
  await defineTask.mock.lastCall[1]({ data: { locations }, error: null });
  return fixes;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

test("rows 11 and 12: ellipsoid 1050.6 m and sea level 1000 m are both stored as 1000 m", async () => {
  const [fromPhone] = await deliver([{}]);
  const [fromSeaLevel] = await deliver([{ altitude: 1000 }], {
    adapter: { altitudeReference: "geoid" },
  });
  expect(fromPhone.gnssAlt).toBeCloseTo(1000, 0);
  expect(fromSeaLevel.gnssAlt).toBe(1000);
});

test("the system's stand-ins for missing values become null", async () => {
  expect(await deliver([MISSING])).toMatchObject([
    { lat: 46.5, gnssAlt: null, baroAlt: null, speed: null, heading: null, altAccuracyM: null },
  ]);
});

test(
  ios ? "a position that iOS calls invalid is dropped" : "old Android's altitude needs no accuracy",
  async () => {
    const fixes = await deliver([ios ? { accuracy: -1 } : { altitudeAccuracy: null }]);
    expect(fixes.map(({ gnssAlt }) => Math.round(gnssAlt))).toEqual(ios ? [] : [1000]);
  },
);

test("each fix of a late batch gets its own time and the pressure of that moment", async () => {
  const pressures = [900, 899, 898, 890].map((hpa, second) => ({
    kind: "pressure",
    source: "phone",
    t: T + second * 1000,
    hpa,
  }));
  const fixes = await deliver([{}, {}, {}], { pressures });
  expect(fixes.map(({ t, baroAlt }) => [t - T, Math.floor(baroAlt)])).toEqual([
    [0, 988],
    [1000, 997],
    [2000, 1006],
  ]);
});

test("it records through the background task, a fix a second, without pausing", async () => {
  await location.start();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: "Glider is recording" }),
    }),
  );
  await location.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test("woken in the background, it leaves the running task alone", async () => {
  AppState.currentState = "background";
  await location.start();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  [
    {
      granted: true,
      ...(ios ? { ios: { accuracy: "reduced" } } : { android: { accuracy: "coarse" } }),
    },
    "approximate",
  ],
  [{ granted: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "unasked"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j is %s", async (response, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.access()).toBe(access);
});
