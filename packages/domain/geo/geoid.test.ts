import { expect, it } from "vitest";

import { loadGeoid } from "./geoid";

it.each([
  [46.5, 7.9, 50.6],
  [37, -3.5, 49.7],
  [37.7, -122.5, -32.4],
  [32, 76.7, -39.5],
])("at %d, %d the geoid lies %d m above the ellipsoid", async (lat, lon, geoidM) => {
  expect((await loadGeoid())(lat, lon, 1000 + geoidM)).toBeCloseTo(1000, 1);
});

it("gives null for a missing height or an impossible place", async () => {
  const convert = await loadGeoid();
  expect([convert(46, 8, null), convert(91, 8, 100), convert(46, NaN, 100)]).toEqual([
    null,
    null,
    null,
  ]);
});
