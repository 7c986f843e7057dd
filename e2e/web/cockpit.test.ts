import { builtInPage } from "@packages/domain/layout/builtIns";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { download, openApp, press } from "../helpers/app";
import { flyWithLayout, stroke } from "../helpers/cockpit";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

test.beforeEach(async ({ page }) => {
  await installReceiver(page);
  await openApp(page);
  await press(page, "fly.flight");
});

const puckDeg = (page) =>
  page
    .getByTestId("cockpit.puck")
    .evaluate((puck) => Number.parseFloat(puck.style.transform.slice("rotate(".length)));

test("tiles show the flight, turn to dashes without fixes, and offer End after landing", async ({
  page,
}) => {
  await expect(page.getByTestId("cockpit.armed")).toBeVisible();
  await expect(page.getByTestId("cockpit.signal")).toHaveText("No fix");
  await expect(page.getByTestId("cockpit.recording")).toHaveCount(0);

  // The page's clock stands still, so that no value expires while a slow machine looks at it.
  const now = Date.now();
  await page.clock.setFixedTime(now);
  const fixes = scriptedTrack([{ sec: 60, kmh: 36, climbMs: -1.25, headingDeg: 90 }, { sec: 60 }]);
  await sendFixes(page, fixes.slice(0, 61));
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await expect(page.getByTestId("value.speed")).toHaveText("36");
  await expect(page.getByTestId("value.glide")).toHaveText("8.0");
  await expect(page.getByTestId("value.vario")).toHaveText(/^1\.[23]$/);

  expect(await puckDeg(page)).toBe(90);
  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", { alpha: 240 })),
  );
  await expect.poll(() => puckDeg(page)).toBe(120);

  await page.clock.setFixedTime(now + 20_000);
  await expect(page.getByTestId("cockpit.signal")).toHaveText("Lost 20 s");
  await expect(page.getByTestId("value.speed")).toHaveText("– –");

  await sendFixes(page, fixes.slice(61));
  await press(page, "cockpit.landedEnd");
  await expect(page.getByTestId("upload.sheet")).toBeVisible();
});

test("pages are swiped, the menu is always there, and buttons guard against stray touches", async ({
  page,
}) => {
  const bare = {
    tiles: [
      { type: "measuredWind", x: 0, y: 0, w: 4, h: 2 },
      { type: "nextPage", x: 0, y: 2, w: 1, h: 1 },
    ],
  };
  await flyWithLayout(page, { pages: [builtInPage("learner"), bare] });
  const circling = [
    { sec: 20, kmh: 36 },
    { sec: 70, kmh: 36, climbMs: 2, turnDegS: 18 },
  ];
  await sendFixes(page, scriptedTrack(circling, { wind: { fromDeg: 270, speedMs: 5 } }));

  await stroke(page.getByTestId("tile.vario"), -170, 0);
  await expect(page.getByTestId("value.measuredWind")).toHaveText("18");
  await expect(page.getByTestId("tile.vario")).toHaveCount(0);
  await press(page, "tile.measuredWind");
  const csv = await download(page, "cockpit.exportWind");
  expect(csv.bytes.toString()).toMatch(/^time_utc,.*\r\n2026-.*,(4\.9|5\.0)\d,270,/);

  await press(page, "sheet.close", "cockpit.menu", "menu.lock");
  await page.getByTestId("tile.nextPage").click({ force: true });
  await page.getByTestId("cockpit.unlock").hover();
  await page.mouse.down();
  await expect(page.getByTestId("cockpit.unlock")).toHaveCount(0);
  await page.mouse.up();
  await expect(page.getByTestId("cockpit.pageName")).toHaveText("My page");

  await press(page, "tile.nextPage", "tile.end");
  await expect(page.getByTestId("notice")).toContainText("Hold the button");
  await page.mouse.down();
  await expect(page.getByTestId("upload.sheet")).toBeVisible();
});

test("the puck's design shows at once in the preview", async ({ page }) => {
  await page.goto("/app/appearance");
  await press(page, "appearance.tipColor.blue");
  await expect(page.getByTestId("cockpit.puck").locator("[fill='#3b82f6']")).toHaveCount(2);
  await press(page, "appearance.puck.arrow", "appearance.wingColor.green");
  await expect(page.getByTestId("cockpit.puck").locator("path")).toHaveAttribute("fill", "#22c55e");
});
