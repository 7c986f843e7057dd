import { expect, test } from "vitest";

import { scriptedTrack } from "../testing/scriptedTrack";
import { keptFixes } from "./keptFixes";

const flight = scriptedTrack([{ sec: 2000, kmh: 35 }]);
const displaced = (from, to) =>
  flight.map((fix, index) => (index >= from && index < to ? { ...fix, lat: fix.lat - 20 } : fix));

test.each([
  ["a minute at the start", 0, 60],
  ["ten minutes of jamming", 500, 1100],
  ["a minute at the end", 1940, 2001],
])("%s, far from the pilot, is dropped", (_what, from, to) => {
  expect(keptFixes(displaced(from, to))).toEqual([...flight.slice(0, from), ...flight.slice(to)]);
});

test("a long stretch after a leap is kept, since it may be a flight", () => {
  expect(keptFixes(displaced(1200, 2001))).toHaveLength(flight.length);
});

test("the wandering that leads up to a leap goes with it", () => {
  const fixes = scriptedTrack([
    { sec: 100, kmh: 35 },
    { sec: 20, kmh: 250 },
    { sec: 30, kmh: 35 },
  ]);
  const leaping = fixes.map((fix, index) => (index > 120 ? { ...fix, lat: 0 } : fix));
  expect(keptFixes(leaping)).toEqual(fixes.slice(0, 101));
});
