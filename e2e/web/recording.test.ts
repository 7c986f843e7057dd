import { destination } from "@packages/domain/geo/sphere";
import { hasSamples, samplePath } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { openApp, pickFiles, press } from "../helpers/app";
import { isReceiverOn, sendFixes } from "../helpers/receiver";
import { arm, flying } from "../helpers/recording";
import { expect, test } from "../setup/fixtures";

test("check 1: ten seconds at 20 km/h by the browser's own location create a recording Flight", async ({
  page,
  context,
}) => {
  const browser = await context.newCDPSession(page);
  const moveTo = (metres, speed) => {
    const { lat, lon } = destination({ lat: 46.5, lon: 7.9 }, 90, metres);
    return browser.send("Emulation.setGeolocationOverride", {
      latitude: lat,
      longitude: lon,
      accuracy: 4,
      speed,
    });
  };
  await moveTo(0, 0);
  await openApp(page);
  await press(page, "fly.flight");
  await expect(page.getByTestId("cockpit.menu")).toBeVisible();
  await expect(page.getByTestId("cockpit.recording")).toHaveCount(0);

  for (let second = 0; second <= 10; second++) {
    await moveTo(2 * second, 20 / 3.6);
    await page.waitForTimeout(1000);
  }
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
});

test("check 2: End stops the sensors and opens the upload sheet, which survives rotation", async ({
  page,
}) => {
  await arm(page);
  await sendFixes(page, flying(30));
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();

  await press(page, "cockpit.menu", "menu.end");
  await expect(page.getByTestId("upload.sheet")).toBeVisible();
  await expect(page.getByTestId("cockpit.recording")).toHaveCount(0);
  expect(await isReceiverOn(page)).toBe(false);

  await page.setViewportSize({ width: 740, height: 360 });
  await expect(page.getByTestId("upload.skip")).toBeInViewport();
  await press(page, "upload.skip");
  await expect(page.getByTestId("flights.row")).toHaveCount(1);
});

test("recording needs no network, and a track with no takeoff can be kept", async ({
  page,
  context,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await arm(page);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await sendFixes(page, scriptedTrack([{ sec: 40, kmh: 4 }], { startT: Date.now() }));
  await press(page, "cockpit.menu", "menu.end", "end.keep", "upload.skip");
  await expect(page.getByTestId("flights.row")).toHaveCount(1);
});

test("location denied blocks Fly and says how to mend it", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await expect(page.getByTestId("fly.check.denied")).toContainText("settings");
  await expect(page.getByTestId("fly.flight")).toBeDisabled();
  await expect(page.getByTestId("fly.practice")).toBeEnabled();
});

test("location withdrawn in flight raises an alert and keeps the flight", async ({
  page,
  context,
}) => {
  await context.setGeolocation({ latitude: 46.5, longitude: 7.9, accuracy: 17 });
  await openApp(page);
  await press(page, "fly.flight");
  await page.getByText("17 m").waitFor();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(page.getByTestId("alert.card")).toContainText("No position");

  await press(page, "alert.dismiss", "cockpit.menu", "menu.end", "end.keep", "upload.skip");
  await expect(page.getByTestId("flights.row")).toHaveCount(1);
});

test("a newcomer sees a practice flight recorded, then replayed", async ({ page }) => {
  await openApp(page);
  await press(page, "fly.practice", "practice.speed.60", "practice.start");
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await expect(page.getByText("Practice").filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByTestId("upload.sheet")).toBeVisible({ timeout: 90_000 });
  await press(page, "upload.skip");
  await expect(page.getByTestId("replay.export")).toBeVisible();
});

test("any IGC file can drive a practice flight", async ({ page }) => {
  test.skip(!hasSamples, "needs the sample files");
  await openApp(page);
  await press(page, "fly.practice", "practice.speed.60");
  await pickFiles(page, "practice.file", [samplePath("igc/g19-xctrack-short.igc")]);
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await expect(page.getByTestId("tile.gnssAlt")).toContainText(/\d{3}/);
});
