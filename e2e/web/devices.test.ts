import { activeLook, FLOW } from "@packages/domain/device/activeLook";
import { GLASSES, PROFILES } from "@packages/domain/device/profiles";
import { readIgc } from "@packages/domain/igc/readIgc";
import { hasSamples, readSample } from "@packages/domain/testing/samples";

import { download, openApp, press } from "../helpers/app";
import { installBluetooth, transmit } from "../helpers/fakeBluetooth";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

const [SERIAL] = PROFILES;
const NEAR_THE_RECEIVER = { lat: 48.9647, lon: 7.0973, gnssAlt: 1452, speed: 0 };

async function pair(page, devices) {
  await installReceiver(page);
  await installBluetooth(page, devices);
  await openApp(page);
  await press(page, "tab.settings", "settings.devices");
  for (const _ of Object.keys(devices)) await press(page, "devices.scan", "devices.found");
  await expect(page.getByText("Connected")).toHaveCount(Object.keys(devices).length);
}

const fixNow = (page) => sendFixes(page, [{ ...NEAR_THE_RECEIVER, t: Date.now() }]);

async function fly(page) {
  await press(page, "page.back", "tab.fly", "fly.flight", "cockpit.menu", "menu.startNow");
  await fixNow(page);
}

test("a browser without Bluetooth says so on the Devices screen", async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "bluetooth", { value: undefined }),
  );
  await openApp(page);
  await press(page, "tab.settings", "settings.devices");
  await expect(page.getByTestId("devices.bluetooth.unavailable")).toBeVisible();
});

test("the preferred vario drives the baro tile and the recording, then drops out cleanly", async ({
  page,
}) => {
  await pair(page, { BlueFly: [SERIAL], "XC-Tracer": [SERIAL] });
  const bothSpeak = async () => {
    await transmit(page, "XC-Tracer", SERIAL, "$LK8EX1,93459,676,13,20,999,*2f\r\n");
    await transmit(page, "BlueFly", SERIAL, "BAT 1068\nnoise\nPRS 17CBA\n");
  };
  await bothSpeak();
  await expect(page.getByTestId("devices.paired").first()).toContainText(
    /Vario.*Damaged lines: 1.*974\.66.*4\.20/,
  );
  await press(page, "devices.prefer");
  await fly(page);

  const baro = page.getByTestId("tile.baroAlt");
  await expect(async () => {
    await bothSpeak();
    await fixNow(page);
    await expect(baro).toContainText("676", { timeout: 500 });
  }).toPass();
  await expect(page.getByTestId("tile.gnssAlt")).toContainText("1452");
  await page.waitForTimeout(1000);
  await bothSpeak();
  await fixNow(page);

  await expect(async () => {
    await fixNow(page);
    await expect(page.getByTestId("notice")).toContainText("is silent", { timeout: 1000 });
  }).toPass();
  await expect(baro).toContainText("– –");
  await expect(page.getByTestId("tile.vario")).not.toContainText(/[1-9]\.\d/);

  await press(page, "cockpit.menu", "menu.end", "upload.skip", "flights.row");
  const { fixes } = await readIgc((await download(page, "replay.export")).bytes);
  expect(new Set(fixes.map(({ baroAlt }) => baroAlt))).toEqual(new Set([null, 676]));
  expect(new Set(fixes.map(({ gnssAlt }) => gnssAlt))).toEqual(new Set([1452]));
});

test("a recorded FLARM flight shows its traffic, and a head-on course raises each alarm level", async ({
  page,
}) => {
  test.skip(!hasSamples, "needs the sample files");
  await pair(page, { FLARM: [SERIAL] });
  await fly(page);
  await page.evaluate(() => fakeDevices.FLARM.drop());
  await transmit(
    page,
    "FLARM",
    SERIAL,
    String(readSample("devices/flarm-rl-traffic.nmea")).slice(0, 3000),
  );
  await expect(page.getByTestId("traffic.radar").first()).toContainText(/−11\d\d\sm ▲4\.\d/);
  await press(page, "cockpit.pageName");
  await expect(page.getByTestId("traffic.map").filter({ hasText: "FJLKN" })).toBeAttached();

  const lines = String(readSample("devices/flarm-pflaf01.nmea")).split("\n");
  for (const level of [1, 2, 3, 0]) {
    const until = lines.findIndex(
      (line) => line.startsWith("$PFLAU") && line.split(",")[5] === String(level),
    );
    await transmit(page, "FLARM", SERIAL, `\n${lines.splice(0, until + 1).join("\n")}\n`);
    if (level === 0) break;
    const card = page.getByTestId("alert.card");
    await expect(card).toContainText(`Traffic! Level ${level}12 o'clock`);
    const { y, height } = await card.boundingBox();
    expect((await page.getByTestId("cockpit.page").boundingBox()).y).toBeGreaterThanOrEqual(
      y + height,
    );
  }
  await expect(page.getByTestId("alert.card")).toHaveCount(0);
});

test("the glasses get whole frames with the chosen values, and none while they say stop", async ({
  page,
}) => {
  await pair(page, { Glasses: Object.values(GLASSES) });
  await press(page, "devices.glasses.speed", "devices.glasses.clock");
  await transmit(page, "Glasses", GLASSES.replies, [0xff, 0x05, 0x01, 0x07, 0x01, 64, 0xaa]);
  await expect(page.getByTestId("devices.paired")).toContainText(/Battery64/);
  await page.getByTestId("devices.brightness").click({ position: { x: 2, y: 24 } });
  await fly(page);
  const written = async () => Buffer.from(await page.evaluate(() => fakeDevices.Glasses.written));
  await expect(async () => {
    await fixNow(page);
    expect((await written()).includes(Buffer.from(activeLook.text(273, 210, 3, "1452 m")))).toBe(
      true,
    );
  }).toPass();

  await transmit(page, "Glasses", GLASSES.flowControl, [FLOW.stop]);
  const stoppedAt = (await written()).length;
  await page.waitForTimeout(2000);
  expect(await written()).toHaveLength(stoppedAt);
  await transmit(page, "Glasses", GLASSES.flowControl, [FLOW.go]);
  await expect.poll(async () => (await written()).length).toBeGreaterThan(stoppedAt);

  const bytes = await written();
  expect(bytes.includes(Buffer.from(activeLook.askBattery(1)))).toBe(true);
  expect(bytes.includes(Buffer.from(activeLook.brightness(0)))).toBe(true);
  expect(bytes.toString("latin1")).toContain("Time");
  for (let at = 0; at < stoppedAt; at += bytes[at + 3]) {
    expect([bytes[at], bytes[at + bytes[at + 3] - 1]]).toEqual([0xff, 0xaa]);
  }
});
