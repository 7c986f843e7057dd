import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { startStandIn } from "@apps/backend/feature/wind/testing/standIn";
import { glideUpload, photoBytes } from "@apps/backend/testing/testApi";
import { createCompetition, textDraft } from "@apps/backend/testing/testCompetition";
import { practiceFlight } from "@packages/domain/practice/practiceFlight";
import { makeTask } from "@packages/domain/task/testing/tasks";
import { chromium, type Page } from "@playwright/test";

import { version } from "../package.json";
import { signInAsNew } from "./helpers/account";
import { openApp, pickFiles, press } from "./helpers/app";
import { EVERY_SCREEN, flyWithLayout } from "./helpers/cockpit";
import { installReceiver, sendFixes } from "./helpers/receiver";
import { risingWind } from "./helpers/wind";
import { CHROMIUM } from "./setup/chromium";
import { startGlider } from "./setup/glider";

/** Uses this release as a pilot would, and keeps both databases for later releases to open. */

const AIRSPACE = "AC D\nAN Test zone\nAL 3000m AMSL\nAH FL195\nV X=46:30:00 N 008:30:00 E\nDC 3\n";
const TASK = {
  taskType: "CLASSIC",
  version: 1,
  turnpoints: [46.7, 46.72, 46.74].map((lat, index) => ({
    radius: 400,
    waypoint: { name: `Point ${index}`, lat, lon: 7.82, altSmoothed: 1000 },
  })),
};
/** The browser's SQLite keeps the database in a file of its pool, after a header of this size. */
const POOL_HEADER_BYTES = 4096;

const file = (name: string, buffer: Buffer) => [{ name, mimeType: "text/plain", buffer }];

async function flyADay(page: Page): Promise<void> {
  await openApp(page);
  const pilot = await signInAsNew(page, "public");
  const { path } = await createCompetition(pilot);
  await pilot.call("POST", `${path}/tasks`, makeTask());
  await pilot.call("POST", `${path}/messages`, textDraft("Briefing at noon"));
  await pilot.call("POST", "/guide/routes", makeTask());

  await press(page, "tab.settings", "settings.unit.altitude.ft", "tab.flights");
  await pickFiles(
    page,
    "flights.import",
    file("glide.igc", Buffer.from(glideUpload(120).igcBase64, "base64")),
  );
  await press(page, "tab.tasks", "tasks.import");
  await pickFiles(page, "import.file", file("task.xctsk", Buffer.from(JSON.stringify(TASK))));
  await press(page, "task.save", "tasks.lists.competition", "tab.maps", "maps.airspace");
  await pickFiles(page, "airspace.import.zones", file("zones.txt", Buffer.from(AIRSPACE)));
  await press(page, "page.back", "tab.fly", "fly.weather", "page.back", "fly.flight");

  await flyWithLayout(page, EVERY_SCREEN);
  await sendFixes(page, practiceFlight({ startT: Date.now() - 600_000, durationSec: 490 }));
  await page.waitForTimeout(5000);
  await press(page, "cockpit.menu", "menu.end", "upload.submit");
  await page.waitForTimeout(8000);
  const [{ id }] = (await pilot.call("GET", "/flights")).json;
  await pilot.call("PUT", `/live/${id}/media/${randomUUID()}`, photoBytes());
}

async function phoneDatabase(page: Page): Promise<Buffer> {
  await page.goto("/health");
  const bytes = await page.evaluate(async (headerBytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of pool.values()) {
      const stored = await handle.getFile();
      if (!(await stored.slice(0, 100).text()).includes("glider.db\0")) continue;
      return [...new Uint8Array(await stored.slice(headerBytes).arrayBuffer())];
    }
    throw new Error("The browser holds no database.");
  }, POOL_HEADER_BYTES);
  return Buffer.from(bytes);
}

const DATABASE_URL = process.env.TEST_DATABASE_URL ?? "";
const feeds = await startStandIn(
  risingWind([{ code: "TST1", label: "Test ridge", lat: 46.7, lon: 7.8 }]),
);
const glider = await startGlider({
  DATABASE_URL,
  WIND_FEEDS: "slf",
  WIND_FEED_ORIGIN: feeds.origin,
});
const browser = await chromium.launch(CHROMIUM);
try {
  const page = await browser.newPage({ baseURL: glider.url, permissions: ["geolocation"] });
  await page.context().setGeolocation({ latitude: 46.7, longitude: 7.8 });
  await installReceiver(page);
  await flyADay(page);

  const folder = new URL(`../fixtures/${version}/`, import.meta.url);
  const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", DATABASE_URL], {
    encoding: "utf8",
  });
  await mkdir(folder, { recursive: true });
  await writeFile(new URL("phone.sqlite.gz", folder), gzipSync(await phoneDatabase(page)));
  // Lines that start with a backslash are for psql alone.
  await writeFile(new URL("server.sql.gz", folder), gzipSync(dump.replace(/^\\.*\n/gm, "")));
} finally {
  await Promise.all([browser.close(), glider.stop(), feeds.close()]);
}
