import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { openApp, press } from "../helpers/app";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

test("without a barometer the baro tile shows dashes, and GNSS expires when fixes stop", async ({
  page,
}) => {
  await page.clock.install();
  await installReceiver(page);
  await openApp(page);
  await press(page, "fly.flight");
  await sendFixes(page, scriptedTrack([{ sec: 5 }], { startT: Date.now() - 5000 }));
  await expect(page.getByTestId("tile.gnssAlt")).toContainText(/1[45]\d\d/);
  await expect(page.getByTestId("tile.baroAlt")).not.toContainText(/\d/);

  await press(page, "tile.baroAlt");
  await expect(page.getByTestId("altimeter.sheet")).toContainText("No barometer");
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId("altimeter.gnss")).toContainText("No data");
  await expect(page.getByTestId("tile.gnssAlt")).not.toContainText(/\d/);
});

test("the altimeter is set by hand, from a height and from GNSS", async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await press(page, "fly.practice", "practice.speed.1", "practice.start");
  const tile = page.getByTestId("tile.baroAlt");
  await expect(tile).toContainText(/\d{4}/);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await press(page, "tile.baroAlt");
  const set = async (method, typed) => {
    await press(page, `altimeter.method.${method}`);
    await page.getByTestId("altimeter.value").fill(typed);
    await press(page, "altimeter.set");
  };

  await set("hPa", "1030");
  await expect(tile).toContainText("QNH 1030");
  await press(page, "altimeter.lower");
  await expect(tile).toContainText("QNH 1029");
  await set("inHg", "29,92");
  await expect(tile).toContainText("QNH 1013");
  await set("hPa", "103");
  await expect(page.getByTestId("altimeter.sheet")).toContainText("Enter a QNH");
  await expect(tile).toContainText("QNH 1013");
  await set("height", "1400");
  await expect(page.getByTestId("altimeter.baro")).toContainText("1400");
  await press(page, "altimeter.method.gnss", "altimeter.set");
  await expect(page.getByTestId("altimeter.difference")).toHaveText(/^0\sm$/);
});

test("the test slider sounds a tone that rises with the climb", async ({ page }) => {
  await page.addInitScript(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      if (this.type === "triangle") globalThis.voice = this;
      start.call(this);
    };
  });
  await openApp(page);
  await page.goto("/app/vario-sound");
  const slider = page.getByTestId("varioSound.test");
  const { width } = await slider.boundingBox();
  const pitchHz = () => page.evaluate(() => globalThis.voice?.frequency.value ?? 0);
  await slider.click({ position: { x: width * 0.9, y: 24 } });
  await expect.poll(pitchHz).toBeGreaterThan(1000);
  await slider.click({ position: { x: width * 0.1, y: 24 } });
  await expect.poll(pitchHz).toBeLessThan(400);
});
