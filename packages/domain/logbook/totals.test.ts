import { expect, it } from "vitest";

import { searchIn } from "./search";
import { thumbnailPath } from "./thumbnail";
import { byYear, personalBests } from "./totals";

function entry(year, airtimeMs, distanceM, fields = {}) {
  const heights = { maxGnssAltM: distanceM / 10, maxBaroAltM: null };
  return {
    startedAt: Date.UTC(year, 5),
    practice: false,
    figures: { flights: 1, airtimeMs, longestFlightMs: airtimeMs, ...heights },
    score: { distanceM, points: distanceM / 1000 },
    ...fields,
  };
}

const entries = [
  entry(2026, 9000, 90_000, { practice: true }),
  entry(2026, 0, 0, { figures: null, score: null }),
  entry(2026, 300, 10_000),
  entry(2026, 100, 20_000),
  entry(2025, 200, 5000),
];

it("sums each year without its practice flights", () => {
  expect(byYear(entries).map(({ year, totals }) => [year, totals])).toEqual([
    [2026, { flights: 2, airtimeMs: 400, xcDistanceM: 30_000 }],
    [2025, { flights: 1, airtimeMs: 200, xcDistanceM: 5000 }],
  ]);
});

it("finds the bests without practice, and none for an altitude that was never measured", () => {
  expect(personalBests(entries).map(({ what, value }) => [what, value])).toEqual([
    ["airtime", 300],
    ["distance", 20_000],
    ["points", 20],
    ["gnssAlt", 2000],
  ]);
});

it("searches for every word, whatever the case and accents", () => {
  const search = searchIn(["Kössen, strong wind", "Bassano (calm)"], String);
  expect(search(" WIND kossen")).toEqual(["Kössen, strong wind"]);
  expect(search("(")).toEqual(["Bassano (calm)"]);
  expect(search("calm wind")).toEqual([]);
});

it("draws a thumbnail north up, in one piece over the date line", () => {
  const track = [
    { lat: 0, lon: 179.9 },
    { lat: 0, lon: -179.9 },
    { lat: 0.1, lon: -179.9 },
  ];
  expect(thumbnailPath(track)).toBe("M0 75L0 75 100 75 100 25");
});
