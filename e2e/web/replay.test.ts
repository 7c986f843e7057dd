import { readdirSync } from "node:fs";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { hasSamples, samplePath } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { openApp, pickFiles, press } from "../helpers/app";
import { expect, test } from "../setup/fixtures";

const GLIDE = { sec: 300, kmh: 36, climbMs: -1 };
const THERMAL = { sec: 300, kmh: 36, climbMs: 2, turnDegS: 18 };

async function importFiles(page, files) {
  await openApp(page);
  await press(page, "tab.flights");
  await pickFiles(page, "flights.import", files);
}

async function openReplay(page, legs) {
  const fixes = scriptedTrack(legs, { startT: Date.parse("2026-07-14T18:00:00Z") });
  const igc = writeIgc(fixes, { pilot: null, glider: null, kind: "flight", practice: false });
  await importFiles(page, [{ name: "a.igc", mimeType: "text/plain", buffer: Buffer.from(igc) }]);
  await press(page, "flights.row");
  return (id) => page.getByTestId(`replay.${id}`);
}

async function dragAcross(page, element, from, to) {
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

/** Two fingers about the middle, from `fromDp` apart to `toDp`. One lands and lifts before the other. */
async function pinch(element, fromDp, toDp) {
  const { x, y, width, height } = await element.boundingBox();
  const session = await element.page().context().newCDPSession(element.page());
  const touch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const fingers = (apartDp) =>
    [-0.5, 0.5].map((side, id) => ({ id, x: x + width / 2 + side * apartDp, y: y + height * 0.4 }));
  await touch("touchStart", fingers(fromDp).slice(0, 1));
  await touch("touchStart", fingers(fromDp));
  for (let step = 1; step <= 12; step++) {
    await touch("touchMove", fingers(fromDp + ((toDp - fromDp) * step) / 12));
  }
  await touch("touchEnd", fingers(toDp).slice(1));
  await touch("touchEnd", []);
  await session.detach();
}

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a pinch zooms the chart and the 3D view, and leaves the cursor", async ({ page }) => {
    const part = await openReplay(page, [GLIDE, THERMAL, GLIDE]);
    await press(page, "replay.nextThermal");
    const time = await part("time").textContent();
    const widthOf = async (id) => (await part(id).boundingBox()).width;

    const whole = await part("line.baro").getAttribute("d");
    await pinch(part("chart"), 60, 220);
    await expect(part("line.baro")).not.toHaveAttribute("d", whole);
    await pinch(part("chart"), 300, 30);
    await expect(part("line.baro")).toHaveAttribute("d", whole);
    await expect(part("time")).toHaveText(time);

    await press(page, "replay.view.scene");
    await expect(part("scene.track")).toHaveAttribute("d", /L/);
    const fittedDp = await widthOf("scene.track");
    await pinch(part("scene"), 50, 200);
    await expect.poll(() => widthOf("scene.track")).toBeGreaterThan(fittedDp * 1.15);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  });
});

test("one cursor drives the chart, the map, the 3D view and the cockpit", async ({ page }) => {
  const part = await openReplay(page, [GLIDE, THERMAL, GLIDE]);
  await expect(part("stat.thermals")).toContainText("1");
  await expect(part("stat.route")).toContainText("Free flight");

  await dragAcross(page, part("chart"), 0.1, 0.5);
  await expect(part("time")).toContainText("20:07:");
  await expect(part("motion")).toContainText(/\+[12]\.\d\sm\/s/);
  await expect(part("difference")).toHaveText(/\+100\sm/);
  await press(page, "replay.altitude.gnss");
  await expect(part("line.gnss")).toHaveCount(0);
  await expect(part("line.baro")).toHaveCount(1);

  await press(page, "replay.view.cockpit");
  await expect(page.getByTestId("tile.vario")).toContainText("2.0");
  await expect(page.getByTestId("tile.baroAlt")).toContainText(/QNH 1025\s*1[45]\d\d/);

  await press(page, "replay.view.scene");
  await expect(part("scene.track")).toHaveAttribute("d", /L/);
  const sideOn = await part("scene.track").getAttribute("d");
  await dragAcross(page, part("scene"), 0.3, 0.6);
  await expect(part("scene.track")).not.toHaveAttribute("d", sideOn);

  await press(page, "replay.previousThermal", "replay.previousThermal", "replay.view.map");
  await expect(part("time")).toContainText("20:00:00");
  await part("map").locator("[data-drawn=true]").waitFor();
  // The thermal lies halfway along the track, in the middle of the map's padded area.
  const { width, height } = await part("map").boundingBox();
  await expect(async () => {
    await part("map").click({ position: { x: width / 2 - 18, y: height / 2 - 5 } });
    await expect(part("time")).toContainText(/20:(0[4-9]|10):/, { timeout: 1000 });
  }).toPass();

  const time = await part("time").textContent();
  await page.setViewportSize({ width: 740, height: 360 });
  await expect(part("time")).toHaveText(time);
});

test.describe("in California", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a flight keeps its date, and plays on while the clock passes midnight", async ({
    page,
  }) => {
    const part = await openReplay(page, [GLIDE, THERMAL, { ...GLIDE, sec: 1200, climbMs: -0.5 }]);
    await expect(part("page")).toContainText("14 Jul 2026");
    await expect(part("time")).toHaveText("11:00:00Local");
    await press(page, "replay.time", "replay.nextThermal");
    await expect(part("time")).toHaveText(/18:05:0\dUTC/);

    await page.clock.setSystemTime("2026-07-20T23:59:59Z");
    await press(page, "replay.play");
    await page.waitForFunction(() => new Date().getUTCDate() === 21);
    await expect(part("time")).not.toHaveText(await part("time").textContent());
    await expect(part("time")).toContainText("18:");
  });
});

test("a segment marked as ground travel counts for nothing until the mark is undone", async ({
  page,
}) => {
  const part = await openReplay(page, [GLIDE, { sec: 120, kmh: 0 }, GLIDE, THERMAL, GLIDE]);
  await expect(part("segment")).toHaveCount(2);
  await expect(part("stat.route")).toContainText("6.");

  await part("mark").last().click();
  await expect(part("segment").last()).toContainText("Ground travel ·");
  await expect(part("stat.route")).toContainText("3.0");
  await expect(part("stat.thermals")).toContainText("0");

  await part("mark").last().click();
  await expect(part("segment").last()).toContainText("Flight ·");
  await expect(part("stat.route")).toContainText("6.");
});

test("every sample file replays, and names its altitude sources", async ({ page }) => {
  test.skip(!hasSamples);
  const names = readdirSync(samplePath("igc")).filter((name) => name.endsWith(".igc"));
  await importFiles(
    page,
    names.map((name) => samplePath(`igc/${name}`)),
  );
  const rows = page.getByTestId("flights.row");
  // Tall enough for the list to hold every row.
  await page.setViewportSize({ width: 360, height: 3000 });
  await expect(rows).toHaveCount(names.length, { timeout: 60_000 });

  const seen = [];
  for (const row of await rows.all()) {
    await row.dispatchEvent("click");
    const lines = page.getByTestId(/^replay\.line\./);
    await expect(lines.first()).toHaveAttribute("d", /\dL/);
    seen.push({
      text: await page.getByTestId("replay.page").innerText(),
      lines: await lines.evaluateAll((paths) => paths.map((path) => path.dataset.testid)),
    });
    await page.getByTestId("page.back").dispatchEvent("click");
    await expect(page.getByTestId("replay.page")).toHaveCount(0);
  }

  const showing = (text) =>
    seen.filter((each) => each.text.includes(text)).map(({ lines }) => lines);
  expect(showing("NaN")).toEqual([]);
  expect(showing("Baro: only a copy of GNSS")).toEqual([["replay.line.gnss"]]);
  expect(showing("GNSS: not recorded. Climbs, glides and 3D use Baro")).toEqual([
    ["replay.line.baro"],
  ]);
  const withoutBaro = showing("Baro: not recorded. Climbs, glides and 3D use GNSS");
  expect(withoutBaro).toEqual(Array(7).fill(["replay.line.gnss"]));
  expect(seen.filter(({ lines }) => lines.length === 2)).toHaveLength(names.length - 9);
});
