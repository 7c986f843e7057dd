import { recordedReplies } from "@apps/backend/feature/wind/testing/recordings";
import { hasSamples } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import type { Page } from "@playwright/test";

import { openApp, press } from "../helpers/app";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { risingWind, startWindServer } from "../helpers/wind";
import { expect, test } from "../setup/fixtures";

const LAUNCH = { code: "A1", label: "Launch ridge", lat: 46.51, lon: 7.91 };
const LAKE = { code: "A2", label: "Lake shore", lat: 46.7, lon: 7.7 };
const CROWD = Array.from({ length: 2000 }, (_, n) => ({
  code: `N${n}`,
  label: `Peak ${n}`,
  lat: 45.1 + (n % 40) / 100,
  lon: 10.1 + Math.floor(n / 40) / 100,
}));

// In one worker, so that the server collects only once.
test.describe.configure({ mode: "default" });

let server: Awaited<ReturnType<typeof startWindServer>>;

// MeteoGalicia is left unanswered, to be the provider that is down.
test.beforeAll(async () => {
  const made = risingWind([LAUNCH, LAKE, ...CROWD]);
  server = await startWindServer({ ...(hasSamples && recordedReplies()), ...made });
});
test.afterAll(() => server.stop());

const rows = (page: Page) => page.getByTestId("wind.row");
const mapLabel = (page: Page, name: string) =>
  page.getByTestId("wind.mapLabel").filter({ hasText: name });

async function openWeather(page: Page, at?: { latitude: number; longitude: number }) {
  if (at) {
    await page.context().grantPermissions(["geolocation"]);
    await page.context().setGeolocation(at);
  } else await page.context().clearPermissions();
  await openApp(page, server.url);
  await press(page, "fly.weather");
}

test("the recorded replies of four countries reach the list, without location", async ({
  page,
}) => {
  test.skip(!hasSamples);
  await openWeather(page);
  await press(page, "wind.openSearch");
  for (const [typed, row] of [
    ["gutsch", /^Gütsch, Andermatt2286\smfrom SSE.*stale13gust 17$/],
    ["patscherkofel", /^Patscherkofel2251\smfrom SSW.*stale19gust 26$/],
    ["balaguer", /^Os de Balaguer520\sm · reports hourlyfrom S.*stale14gust 24$/],
    ["urslja", /^Uršlja gora1696\smfrom N.*stale5gust 14$/],
  ] as const) {
    await page.getByTestId("wind.search").fill(typed);
    await expect(rows(page)).toHaveText([row]);
  }
  await expect(page.getByTestId("wind.sources")).toContainText("Source: ARSO");
  await press(page, "wind.scope.AT");
  await expect(page.getByText("No station matches")).toBeVisible();
  await press(page, "wind.showAll");
  await expect(rows(page)).toHaveText([/^Uršlja gora/]);
});

test("2,000 stations scroll with only the rows near the screen drawn", async ({ page }) => {
  await openWeather(page, { latitude: 45.1, longitude: 10.1 });
  await expect(rows(page).first()).toContainText("Peak 0");
  await expect(async () => {
    await page.getByTestId("wind.list").evaluate((list) => list.scrollBy(0, 1500));
    await expect(rows(page).filter({ hasText: /^Peak 400\d/ })).toHaveCount(1, { timeout: 50 });
  }).toPass({ intervals: [50] });
  expect(await rows(page).count()).toBeLessThan(80);
});

test("a favourite stays on top, and offline its reading ages to stale", async ({ page, guard }) => {
  const boxes: (string | null)[] = [];
  await page.route("**/wind?*", (route) => {
    boxes.push(new URL(route.request().url()).searchParams.get("bbox"));
    return route.continue();
  });
  await openWeather(page, { latitude: 46.5123, longitude: 7.9123 });
  await expect(rows(page).first()).toHaveText(
    /^Launch ridge0\.3\skm · 1950\smfrom W.*rising22gust 36$/,
  );
  expect(boxes).toEqual(["6,45,9,48"]);

  await rows(page).filter({ hasText: "Lake shore" }).click();
  await press(page, "wind.span.48", "wind.favourite");
  for (const part of ["speedChart", "directionChart", "rose"]) {
    await expect(page.getByTestId(`wind.${part}`).locator("path").last()).toHaveAttribute(
      "d",
      /^M\d/,
    );
  }
  await expect(page.getByText("WSL Institute for Snow and Avalanche Research SLF")).toBeVisible();
  await press(page, "page.back", "weather.tab.map");
  await expect(page.getByTestId("wind.mapLabel").filter({ hasText: "22/36" })).toHaveCount(2);
  await page.getByTestId("wind.map").locator("[data-drawn=true]").waitFor();
  await expect(async () => {
    await page.getByTestId("wind.map").click({ timeout: 1000 });
    await expect(page.getByTestId("wind.station")).toContainText("Launch ridge", { timeout: 1000 });
  }).toPass();

  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.route(/\/wind[/?]/, (route) => route.abort("internetdisconnected"));
  await page.clock.setSystemTime(Date.now() + 40 * 60_000);
  await page.goto(`${server.url}/app/weather`);
  await expect(page.getByTestId("wind.status")).toContainText("You are offline");
  await expect(rows(page).first()).toHaveText(/^Lake shore.*(4[5-9]|5\d) minstale22gust 36$/);
  await press(page, "weather.tab.map");
  await expect(mapLabel(page, "Launch ridge")).toHaveText("22/36staleLaunch ridge");
});

test("the wind map names its stations, zooms by buttons and finds its way back", async ({
  page,
}) => {
  await openWeather(page, { latitude: LAUNCH.lat, longitude: LAUNCH.lon });
  await press(page, "weather.tab.map");
  await expect(mapLabel(page, "Lake shore")).toHaveText("22/36Lake shore");
  await press(page, "maps.zoomIn", "maps.zoomIn");
  await expect(mapLabel(page, "Lake shore")).toHaveCount(0);
  await expect(mapLabel(page, "Launch ridge")).toBeInViewport();
  await press(page, "maps.home");
  await expect(mapLabel(page, "Lake shore")).toBeInViewport();
});

test("an empty region and a provider that is down are told apart", async ({ page, context }) => {
  await openWeather(page, { latitude: -33, longitude: 150 });
  await expect(page.getByTestId("wind.status")).toContainText("No stations here");
  await press(page, "wind.showAll");
  await expect(rows(page).first()).toBeVisible();

  await context.setGeolocation({ latitude: 42.9, longitude: -8.5 });
  await page.reload();
  await expect(page.getByTestId("wind.status")).toContainText("MeteoGalicia is down");
  await expect(rows(page)).toHaveCount(0);
});

test("a gust past the limit warns in flight", async ({ page }) => {
  await installReceiver(page);
  await openWeather(page, { latitude: 46.5, longitude: 7.9 });
  await expect(rows(page).first()).toContainText("Launch ridge");
  await press(page, "wind.openWarning", "wind.warning", "page.back", "page.back", "fly.flight");
  await sendFixes(page, scriptedTrack([{ sec: 30, kmh: 35 }], { startT: Date.now() }));
  await expect(page.getByTestId("alert.card")).toContainText(
    /Gusts of 36\skm\/hLaunch ridge · from W/,
  );
});

test("the cockpit's tile shows the nearest station, or a chosen one", async ({ page }) => {
  await installReceiver(page);
  await openApp(page, server.url);
  await press(page, "fly.flight");
  await sendFixes(page, scriptedTrack([{ sec: 15, kmh: 35 }], { startT: Date.now() }));
  await press(page, "cockpit.menu", "menu.edit", "layout.add", "layout.gallery.windStation");
  const tile = page.getByTestId("tile.windStation").filter({ visible: true });
  await expect(tile).toContainText(/Launch ridge.*22\/36.*Source: WSL\/SLF/);

  await press(page, "layout.options");
  await page.getByTestId("wind.search").fill("lake shore");
  await press(page, "wind.tileChoice", "sheet.close", "layout.save");
  await expect(tile).toContainText("Lake shore");
  await press(page, "cockpit.pageName");
  await expect(page.getByTestId("maps.credits").first()).toHaveText("Source: WSL/SLF");
});
