import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

import { languageSchema } from "@packages/types/language";
import { beforeAll, expect, test } from "vitest";

let infoPlist;
let manifest;
let locales;

beforeAll(() => {
  const config = execFileSync(
    "node_modules/.bin/expo",
    ["config", "--type", "introspect", "--json"],
    {
      cwd: fileURLToPath(new URL(".", import.meta.url)),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const resolved = JSON.parse(String(config));
  const { ios, android } = resolved._internal.modResults;
  locales = resolved.locales;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function androidPermissions() {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

test("iOS may record, sound and hear Bluetooth with the screen off", () => {
  expect(infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(["location", "audio", "bluetooth-central"]),
  );
  expect(infoPlist.NSSupportsLiveActivities).toBe(true);
});

test.each([
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSBluetoothAlwaysUsageDescription",
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
])("iOS tells the pilot why it asks: %s", (key) => {
  expect(infoPlist[key]).toMatch(/^Glider /);
});

test("Android may record from a foreground service", () => {
  expect(androidPermissions()).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "RECEIVE_BOOT_COMPLETED",
      "BLUETOOTH_SCAN",
      "BLUETOOTH_CONNECT",
    ]),
  );
});

test("Android is asked for neither location at all times nor drawing over other apps", () => {
  expect(androidPermissions()).not.toContain("ACCESS_BACKGROUND_LOCATION");
  expect(androidPermissions()).not.toContain("SYSTEM_ALERT_WINDOW");
});

test("both phones know the app's languages", () => {
  expect(infoPlist.CFBundleLocalizations).toEqual([...languageSchema.options].sort());
  expect(manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
});

test("iOS gives each of its reasons in the phone's language", () => {
  const keys = Object.keys(infoPlist).filter((key) => locales.en.ios[key] === infoPlist[key]);
  expect(keys).toEqual(Object.keys(infoPlist).filter((key) => /^Glider /.test(infoPlist[key])));
  expect(locales.de.ios.NSMotionUsageDescription).toMatch(/^Glider liest/);
  for (const language of languageSchema.options) {
    // Expo writes them between double quotes, unescaped.
    for (const key of keys) expect(locales[language].ios[key]).toMatch(/^[^"\\]+$/);
  }
});
