import { writeIgc } from "@packages/domain/igc/writeIgc";
import { hasSamples, readSample, samplePath } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import IGCParser from "igc-parser";

import { download, openApp, pickFiles, press } from "../helpers/app";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

const GLIDE = [{ sec: 600, kmh: 36, climbMs: -1 }];
const fileOf = (name, content) => ({ name, mimeType: "text/plain", buffer: Buffer.from(content) });

function flightFile(start, details = {}) {
  const fixes = scriptedTrack(GLIDE, { startT: Date.parse(start) });
  return fileOf(
    "a.igc",
    writeIgc(fixes, { pilot: null, glider: null, kind: "flight", ...details }),
  );
}

async function openFlights(page, files) {
  await openApp(page);
  await press(page, "tab.flights");
  await expect(page.getByText("No flights yet. Tap Fly.")).toBeVisible();
  await pickFiles(page, "flights.import", files);
}

test("check 3: Export IGC gives a file with a valid HFDTE header and B-records", async ({
  page,
}) => {
  const fixes = scriptedTrack([{ sec: 40, kmh: 36 }], { startT: Date.now() - 40_000 });
  await installReceiver(page);
  await openApp(page);
  await press(page, "fly.flight");
  await sendFixes(page, fixes);
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await press(page, "cockpit.menu", "menu.end", "upload.skip", "tab.flights", "flights.row");

  await expect(page.getByText("The IGC file is unsigned")).toBeVisible();
  const { name, bytes } = await download(page, "replay.export");
  const igc = IGCParser.parse(String(bytes));
  expect(String(bytes)).toMatch(/^HFDTEDATE:\d{6},01\r$/m);
  expect(name).toBe(`${igc.date}-XXX-GLD-01.IGC`);
  expect(igc.fixes).toHaveLength(fixes.length);
  expect(Math.abs(igc.fixes[0].timestamp - fixes[0].t)).toBeLessThanOrEqual(500);
});

test("a real file imports once, is scored, and exports as the same bytes", async ({ page }) => {
  test.skip(!hasSamples);
  const name = "igc/g06-xctrack-top-landing.igc";
  await openFlights(page, [samplePath(name)]);
  await expect(page.getByTestId("flights.row")).toContainText(/Coll de la Creueta.*pts/);

  await pickFiles(page, "flights.import", [samplePath(name)]);
  await expect(page.getByTestId("flights.transfer")).toContainText("Already in your logbook: 1");
  await expect(page.getByTestId("flights.row")).toHaveCount(1);

  await press(page, "flights.row");
  expect((await download(page, "replay.export")).bytes.equals(readSample(name))).toBe(true);
  await press(page, "replay.details", "details.delete", "details.delete");
  await expect(page.getByTestId("flights.empty")).toBeVisible();
});

test.describe("seven hours behind UTC", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("row 7: a flight shows its own day, and bad files their causes", async ({ page }) => {
    const bad = [fileOf("notes.txt", "Hello"), fileOf("empty.igc", "AXXX\nHFDTE140726\n")];
    await openFlights(page, [...bad, flightFile("2026-07-14T18:00:00Z")]);
    await expect(page.getByTestId("flights.row")).toContainText(/Flight, 11:00.*(Jul 14|14 Jul)/);
    const report = page.getByTestId("flights.transfer");
    await expect(report).toContainText("notes.txt: This is not an IGC file.");
    await expect(report).toContainText("empty.igc: The file has no positions.");
  });
});

test("notes are searched, totals skip practice, and an archive restores all", async ({ page }) => {
  const rows = page.getByTestId("flights.row");
  const practice = flightFile("2025-05-01T10:00:00Z", { practice: true });
  await openFlights(page, [practice, flightFile("2026-07-14T10:00:00Z")]);
  await expect(rows).toHaveText([/2026/, /Practice.*2025/]);

  await press(page, "flights.details");
  await page.getByTestId("details.title").fill("Evening <glide>");
  await page.getByTestId("details.notes").fill("Föhn at the ridge");
  expect(String((await download(page, "details.export.gpx")).bytes)).toContain("<trkpt");
  expect(String((await download(page, "details.export.kml")).bytes)).toContain("<gx:coord>");
  await press(page, "details.save", "flights.totals");
  await expect(page.getByTestId("totals.allYears")).toHaveText(
    /Flights1Airtime0:10hXC distance6km/,
  );
  const archive = await download(page, "totals.exportArchive");

  await press(page, "page.back");
  for (const left of [1, 0]) {
    await press(page, "flights.details", "details.delete", "details.delete");
    await expect(rows).toHaveCount(left);
  }
  await pickFiles(page, "flights.import", [fileOf(archive.name, archive.bytes)]);
  await expect(rows).toHaveCount(2);
  await press(page, "flights.search");
  await page.getByTestId("flights.searchText").fill("fohn");
  await expect(rows).toHaveText([/Evening <glide>/]);
});
