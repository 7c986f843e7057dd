import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { Barometer, Pedometer } from "expo-sensors";
import { Platform } from "react-native";

import { barometer } from "./barometer";

const NOW = Date.UTC(2026, 6, 14, 10);
let listeners;

beforeEach(() => {
  listeners = new Set();
  jest.spyOn(Date, "now").mockReturnValue(NOW);
  jest.spyOn(Barometer, "isAvailableAsync").mockResolvedValue(true);
  jest.spyOn(Barometer, "setUpdateInterval").mockReturnValue();
  jest.spyOn(Barometer, "addListener").mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  jest.spyOn(Pedometer, "requestPermissionsAsync").mockResolvedValue({ granted: true });
});

afterEach(() => {
  barometer.stop();
  jest.restoreAllMocks();
});

test("dates readings on the epoch clock, also those that arrive late, until stopped", async () => {
  const onSample = jest.fn();
  expect(await barometer.start(onSample)).toBe("granted");
  const [listener] = listeners;
  listener({ pressure: 900, relativeAltitude: 12, timestamp: 5000 });
  Date.now.mockReturnValue(NOW + 8000);
  listener({ pressure: 899.9, timestamp: 5001.5 });
  expect(onSample.mock.calls.flat()).toEqual([
    { kind: "pressure", t: NOW, hpa: 900, source: "phone" },
    { kind: "pressure", t: NOW + 1500, hpa: 899.9, source: "phone" },
  ]);
  barometer.stop();
  expect(listeners.size).toBe(0);
});

test("row 21: only iOS needs the motion permission, and a refusal is reported", async () => {
  Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const ios = Platform.OS === "ios";
  expect(await barometer.start(jest.fn())).toBe(ios ? "denied" : "granted");
  expect(listeners.size).toBe(ios ? 0 : 1);
});

test("reports a phone without a barometer", async () => {
  Barometer.isAvailableAsync.mockResolvedValue(false);
  expect(await barometer.start(jest.fn())).toBe("unavailable");
});

test("stays off when the flight ends before the permission is answered", async () => {
  const starting = barometer.start(jest.fn());
  barometer.stop();
  await starting;
  expect(listeners.size).toBe(0);
});

describe("the installed expo-sensors", () => {
  const root = dirname(require.resolve("expo-sensors/package.json"));
  const read = (file) => readFileSync(join(root, file), "utf8");

  test("does not stop Android's barometer in the background", () => {
    const source = read("android/src/main/java/expo/modules/sensors/SensorProxy.kt");
    const forOtherSensors = /if \(sensorType != Sensor\.TYPE_PRESSURE\) \{[\s\S]*?\n {2}\}/;
    expect(source).toMatch(forOtherSensors);
    expect(source.replace(forOtherSensors, "")).not.toMatch(
      /OnActivity(EntersBackground|Destroys)/,
    );
  });

  test("is built from that source, not taken prebuilt", () => {
    expect(JSON.parse(read("expo-module.config.json")).android).not.toHaveProperty("publication");
  });
});
