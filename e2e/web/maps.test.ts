import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { DAY_MS } from "@packages/domain/time/durations";
import type { Page } from "@playwright/test";

import { openApp, pickFiles, press } from "../helpers/app";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { GROUND_M, startTileServer, TILE_COLOR } from "../helpers/tileServer";
import { expect, test } from "../setup/fixtures";
import { startGlider } from "../setup/glider";

const ZONES = `AC D
AY TMA
AN Test TMA
AL 2000m AMSL
AH FL195
V X=46:30:00 N 008:30:00 E
DC 3
AC R
AN Broken
AL GND
AH high
DP 46:00:00 N 008:00:00 E
`;
const START = { lat: 46.5, lon: 8.5 };
const textFile = (name: string, text: string) => [
  { name, mimeType: "text/plain", buffer: Buffer.from(text) },
];
const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function flyAndOpenSideView(page: Page, legs: Parameters<typeof scriptedTrack>[0]) {
  const fixes = scriptedTrack(legs, { start: START, altM: 1800, startT: Date.now() });
  await press(page, "tab.fly", "fly.flight");
  await sendFixes(page, fixes.slice(0, 20));
  await page.getByTestId("cockpit.recording").waitFor();
  await expect(async () => {
    await press(page, "cockpit.pageName");
    await expect(visible(page, "tile.sideView")).toBeInViewport({ ratio: 0.9, timeout: 1000 });
  }).toPass();
  return fixes.slice(20);
}

async function mapColor(page: Page) {
  const box = await page.getByTestId("maps.map").boundingBox();
  const clip = { x: box.x + box.width / 2, y: box.y + box.height / 2 - 30, width: 1, height: 1 };
  return page.evaluate(
    async (png) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const context = new OffscreenCanvas(1, 1).getContext("2d");
      context.drawImage(picture, 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...(await page.screenshot({ clip }))],
  );
}

test.beforeEach(({ page }) => installReceiver(page));

test("check 9: with no terrain pack, the side view says so", async ({ page }) => {
  await openApp(page);
  await flyAndOpenSideView(page, [{ sec: 20, kmh: 35 }]);
  await expect(visible(page, "tile.sideView")).toContainText("No terrain data");
  await expect(visible(page, "tile.nextAirspace")).toContainText("No airspace loaded here");
});

test("an imported zone warns of its floor after a restart, until it is silenced", async ({
  page,
}) => {
  await openApp(page);
  await press(page, "tab.maps", "maps.airspace");
  await pickFiles(page, "airspace.import.zones", textFile("club.txt", ZONES));
  await expect(page.getByTestId("airspace.report")).toContainText("Line 11 · Broken");
  await page.goto("/");

  const rest = await flyAndOpenSideView(page, [
    { sec: 25, kmh: 35 },
    { sec: 110, kmh: 35, climbMs: 2, turnDegS: 15 },
  ]);
  await sendFixes(page, rest.slice(0, 60));
  await expect(page.getByTestId("alert.card")).toContainText("Airspace above");
  await expect(visible(page, "tile.nextAirspace")).toContainText("Test TMA");

  await press(page, "alert.offer");
  await sendFixes(page, rest.slice(60));
  await expect(visible(page, "tile.nextAirspace")).toContainText("Clear");
  await expect(page.getByTestId("alert.card")).toBeHidden();
});

test("a notice is imported, and an imported cable warns of itself ahead", async ({ page }) => {
  const notice = `A0001/27 NOTAMN
Q) LSAS/QRTCA/IV/BO/W/000/100/4700N00800E003
A) LSAS B) 2701010000 C) PERM
E) TEMPO RESTRICTED AREA
F) GND G) FL100
A0002/27 NOTAMN
Q) LSAS/QRRCD/IV/BO/W/000/100/4700N00800E003
A) LSAS B) 2701010000 C) PERM
E) LS-R7 NOT ACTIVE
A0003/25 NOTAMN
Q) LSAS/QRRCD/IV/BO/W/000/100/4700N00800E003
A) LSAS B) 2501010000 C) 2501020000
E) LS-R8 NOT ACTIVE`;
  const cable = "lat,lon,lat2,lon2,type,top\n46.49,8.506,46.51,8.506,cable,1900\n";
  await openApp(page);
  await press(page, "tab.maps", "maps.airspace", "airspace.paste");
  await page.getByTestId("airspace.pasteText").fill(notice);
  await press(page, "airspace.pasteSave");
  await expect(page.getByTestId("airspace.file")).toHaveCount(1);
  await press(page, "page.back", "maps.airspace", "airspace.withoutEffect");
  await expect(page.getByText("LS-R7 NOT ACTIVE")).toBeVisible();
  await expect(page.getByText("LS-R8 NOT ACTIVE")).toBeHidden();
  await press(page, "sheet.close");
  await pickFiles(page, "airspace.import.obstacles", textFile("cables.csv", cable));
  await expect(page.getByTestId("airspace.file")).toHaveCount(2);

  await press(page, "page.back");
  await sendFixes(page, await flyAndOpenSideView(page, [{ sec: 40, kmh: 35 }]));
  await expect(page.getByTestId("alert.card")).toContainText(/cable/i);
});

test("a cell that failed is retried, and then works with the tile server stopped", async ({
  page,
  guard,
}) => {
  test.slow();
  guard.allow(/Failed to load resource/);
  const folder = await mkdtemp(join(tmpdir(), "airspace-"));
  await mkdir(join(folder, "zones"));
  await writeFile(join(folder, "zones", "club.txt"), ZONES);
  const tiles = await startTileServer("pk.test");
  const glider = await startGlider({
    MAPBOX_TOKEN: "pk.test",
    MAP_TILE_ORIGIN: tiles.origin,
    AIRSPACE_DIR: folder,
  });
  try {
    await openApp(page, glider.url);
    await press(page, "tab.maps");
    await page.getByText("N46E008").waitFor();
    await page.getByTestId("maps.style.dark").waitFor();
    tiles.control.refuses = (path) => path.includes("/512/12/2144/");
    await press(page, "maps.map");
    await expect(page.getByTestId("maps.download")).toContainText(/about \d+ MB/);
    await press(page, "maps.download");
    await expect(page.getByTestId("maps.retry")).toBeVisible({ timeout: 30_000 });

    const asked: string[] = [];
    tiles.control.refuses = (path) => asked.push(path) < 0;
    // The download runs from east to west, and stopped at that column.
    const askedForEast = () => asked.some((path) => path.includes("/512/12/2149/"));
    await press(page, "maps.retry");
    await expect(page.getByTestId("maps.cell")).toContainText("Ready", { timeout: 30_000 });
    expect(askedForEast()).toBe(false);
    await expect(page.getByTestId("maps.credits").locator("img")).toHaveJSProperty(
      "naturalWidth",
      88,
    );

    await expect(page.getByTestId("maps.readyMark")).toHaveCount(1);
    await press(page, "maps.style.dark");
    await expect(page.getByTestId("maps.cell")).toContainText("Dark · Not downloaded");
    await expect(page.getByTestId("maps.readyMark")).toHaveCount(0);
    await press(page, "maps.addStyle");
    await expect(page.getByTestId("maps.readyMark")).toHaveCount(1, { timeout: 30_000 });

    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await page.reload();
    await press(page, "maps.refresh");
    await expect.poll(askedForEast, { timeout: 30_000 }).toBe(true);
    await expect(page.getByTestId("maps.cell")).toContainText("Ready", { timeout: 30_000 });
    await expect(page.getByTestId("maps.refresh")).toBeHidden();
    await page.clock.setSystemTime(Date.now());
    await press(page, "maps.airspace", "airspace.fromServer");
    await expect(page.getByTestId("airspace.file")).toContainText("club.txt");

    tiles.stop();
    await page.goto(`${glider.url}/app/maps`);
    // The cell's green tint lies over the tile, so only the tile's hue is looked for.
    const greenness = ([red, green]: readonly number[]) => green - red;
    await expect
      .poll(async () => greenness(await mapColor(page)))
      .toBeGreaterThan(0.8 * greenness(TILE_COLOR));

    const rest = await flyAndOpenSideView(page, [{ sec: 30, kmh: 35, climbMs: -1 }]);
    await expect(visible(page, "airspace.sideView").locator("polygon")).toHaveCount(1);
    await sendFixes(page, rest);
    await expect(visible(page, "tile.heightAboveGround")).toContainText(String(1770 - GROUND_M));

    await press(page, "cockpit.menu", "menu.home", "tab.maps", "maps.delete", "maps.delete");
    await expect(page.getByTestId("maps.cell")).toHaveCount(0);
  } finally {
    tiles.stop();
    await page.close();
    await glider.stop();
    await rm(folder, { recursive: true });
  }
});
