import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { hasSamples, readSample, samplePath } from "@packages/domain/testing/samples";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const scratch = mkdtempSync(join(tmpdir(), "glider-flight-"));
afterAll(() => rmSync(scratch, { recursive: true }));

const glider = (...args) =>
  spawnSync(process.execPath, ["dist/glider.mjs", ...args], { encoding: "utf8" });
const reportsOf = ({ stdout }) =>
  stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

function saved(name, content) {
  writeFileSync(join(scratch, name), content);
  return join(scratch, name);
}

const day = scriptedTrack([{ sec: 300 }, { sec: 600, kmh: 36, climbMs: -1 }, { sec: 300 }]);
const flight = saved(
  "flight.igc",
  writeIgc(day, { pilot: "Pilot A", glider: null, kind: "flight" }),
);

it("reports each file in order, names each refusal's cause and ends with status 1", () => {
  const huge = saved("huge.igc", "");
  truncateSync(huge, 50_000_001);
  const files = [saved("a.gpx", "<gpx/>"), flight, saved("b.igc", "HFDTE140726"), huge, "none.igc"];
  const run = glider("flight", "--json", ...files);
  expect(run.status).toBe(1);
  expect(reportsOf(run)).toMatchObject([
    { file: files[0], error: expect.stringContaining("not an IGC file") },
    {
      file: flight,
      date: "2026-07-14",
      pilot: "Pilot A",
      fixes: 1201,
      skippedLines: 0,
      firstFix: "2026-07-14T10:00:00Z",
      baroAlt: { min: 800, max: 1400 },
      gnssAlt: { min: 900, max: 1500 },
      flights: [{ takeoff: "2026-07-14T10:05:01Z", landing: "2026-07-14T10:15:01Z" }],
      airtimeSec: 600,
      thermals: 0,
      xc: { kind: "free", distanceKm: expect.closeTo(6, 1), points: expect.closeTo(6, 1) },
    },
    { error: expect.stringContaining("no fixes") },
    { error: expect.stringContaining("over 50 MB") },
    { error: expect.stringContaining("no such file") },
  ]);
  expect(reportsOf(run)[1]).not.toHaveProperty("timingMs");
});

it("leaves out the score and adds timings on request", () => {
  expect(reportsOf(glider("flight", flight, "--json", "--no-score", "--timing"))).toMatchObject([
    { xc: null, timingMs: { read: expect.any(Number), track: expect.any(Number), score: 0 } },
  ]);
});

it("prints a table without --json", () => {
  const { stdout, status } = glider("flight", flight);
  expect(stdout).toMatch(/Flight 1 +10:05:01 to 10:15:01 UTC\n +Airtime +0 h 10 min/);
  expect(status).toBe(0);
});

it("exports from a minute before takeoff until the landing is certain", () => {
  const times = glider("export", flight).stdout.match(/^B\d{6}/gm);
  expect([times[0], times.at(-1)]).toEqual(["B100401", "B101531"]);
  expect(glider("export", saved("c.igc", "x"))).toMatchObject({ status: 1, stdout: "" });
});

it("starts without zod, the server or the geoid's grid", () => {
  const bundle = readFileSync("dist/flight.cjs", "utf8");
  expect(bundle).not.toContain("ZodError");
  expect(bundle.length).toBeLessThan(500_000);
});

describe.skipIf(!hasSamples)("real files", () => {
  const expected = hasSamples ? JSON.parse(String(readSample("igc/expected.json"))).files : {};
  const names = Object.keys(expected);
  const CORRECTED = {
    // Two fixes read 2,760 m above their neighbours.
    g02: { gnssAlt: { min: 186, max: 2875 } },
    g08: { pilot: "Žofie Příkladová" },
    // Only the first seconds are sound.
    g12: {
      baroAlt: { min: 1912, max: 1934 },
      gnssAlt: { min: 2070, max: 2096 },
      skippedLines: 60,
      lastFix: "2024-08-31T08:56:21Z",
    },
    g20: { baroAlt: null },
    // The last line steps back in time.
    g22: { lastFix: "2025-04-08T11:12:33Z" },
    g23: { gnssAlt: { min: 1076, max: 3802 } },
  };
  let reports;
  beforeAll(() => {
    const paths = names.map((name) => samplePath(`igc/${name}`));
    reports = reportsOf(glider("flight", "--json", "--no-score", ...paths));
  });

  it.each(names)("%s", (name) => {
    const { date, firstFix, lastFix, baroAlt, gnssAlt, fixCount } = expected[name];
    const report = reports[names.indexOf(name)];
    const raw = { date, firstFix, lastFix, baroAlt, gnssAlt, skippedLines: 0 };
    expect(report).toMatchObject({ ...raw, ...CORRECTED[name.slice(0, 3)] });
    expect(report.fixes).toBeLessThanOrEqual(fixCount);
    if (!name.startsWith("g12")) expect(report.fixes).toBeGreaterThan(fixCount * 0.97);
  });
});
