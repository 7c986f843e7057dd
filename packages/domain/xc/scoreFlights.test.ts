import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { destination } from "../geo/sphere";
import { runInSlices, runToEnd } from "../time/slices";
import { scoreFlights } from "./scoreFlights";
import { placeInSpace, surfaceM } from "./space";

const ALPS = { lat: 46.5, lon: 7.9 };

function track(kilometres, origin = ALPS) {
  return kilometres.map(([east, north], t) => ({
    t,
    ...destination(destination(origin, 0, north * 1000), 90, east * 1000),
  }));
}

const score = (...flights) => runToEnd(scoreFlights(flights));

/** The rules, spelled out over every choice of fixes. */
function bruteForce(fixes) {
  const points = runToEnd(placeInSpace(fixes));
  const km = points.map((from) => points.map((to) => surfaceM(from, to) / 1000));
  let longest = points.map(() => 0);
  for (let leg = 0; leg < 4; leg++) {
    const before = longest;
    longest = km.map((row, to) => Math.max(...row.slice(0, to + 1).map((d, i) => before[i] + d)));
  }
  let best = Math.max(...longest);
  for (let a = 0; a < km.length; a++) {
    for (let c = a + 2; c < km.length; c++) {
      const gap = Math.min(...km.slice(0, a + 1).flatMap((row) => row.slice(c)));
      for (let b = a + 1; b < c; b++) {
        const perimeter = km[a][b] + km[b][c] + km[c][a];
        if (gap > 0.2 * perimeter) continue;
        const fai = Math.min(km[a][b], km[b][c], km[c][a]) >= 0.28 * perimeter;
        const factor = 1.2 + (fai ? 0.2 : 0) + (gap <= 0.05 * perimeter ? 0.2 : 0);
        best = Math.max(best, (perimeter - gap) * factor);
      }
    }
  }
  return best;
}

const coordinate = fc.integer({ min: -5000, max: 5000 }).map((metres) => metres / 1000);
const scattered = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 14 });
/** A noisy part of a circle, which brings every kind of triangle close to its limits. */
const circuit = fc
  .tuple(
    fc.array(fc.tuple(coordinate, coordinate), { minLength: 8, maxLength: 45, size: "max" }),
    fc.integer({ min: 200, max: 500 }),
    fc.integer({ min: 5, max: 40 }),
  )
  .map(([noise, sweepDeg, widthKm]) =>
    noise.map(([east, north], index) => {
      const angle = ((sweepDeg * index) / noise.length) * (Math.PI / 180);
      return [widthKm * Math.sin(angle) + east / 3, 30 * Math.cos(angle) + north / 3];
    }),
  );

describe("scoreFlights", () => {
  it("matches brute force on small tracks", () => {
    const kinds = new Set();
    fc.assert(
      fc.property(fc.oneof(scattered, circuit, circuit), (kilometres) => {
        const fixes = track(kilometres);
        const found = score(fixes);
        const exact = bruteForce(fixes);
        kinds.add(found?.kind ?? "free");
        expect(found?.points ?? 0).toBeGreaterThanOrEqual(exact / 1.00101);
        expect(found?.points ?? 0).toBeLessThanOrEqual(exact + 1e-9);
      }),
      { numRuns: 600 },
    );
    expect(kinds.size).toBe(5);
  });

  it.each([
    ["free", 1, "0,0 10,1 20,0 30,1 40,0"],
    ["flat", 1.2, "8,0 0,0 20,4 40,0 16,0"],
    ["closedFlat", 1.4, "0,0 20,4 40,0 1,0"],
    ["fai", 1.4, "3,0 0,0 10,17 20,0 8,0"],
    ["closedFai", 1.6, "0,0 10,17 20,0 1,0"],
  ])("scores a %s route at %d a kilometre", (kind, factor, corners) => {
    const found = score(track(corners.split(" ").map((corner) => corner.split(",").map(Number))));
    expect(found.kind).toBe(kind);
    expect(found.points).toBeCloseTo((found.distanceKm - (found.closing?.gapKm ?? 0)) * factor, 9);
  });

  it("measures on the WGS84 ellipsoid, across the date line too", () => {
    const between = (from, to) =>
      score([
        { t: 0, ...from },
        { t: 1, ...to },
      ]).distanceKm;
    expect(between({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(110.574, 2);
    expect(between({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.319, 2);
  });

  it("takes the best single flight, and nothing from one that never moves", () => {
    const east = (km) => track([0, km].map((east) => [east, 0]));
    expect(score(east(5), east(12), east(7))).toEqual(score(east(12)));
    expect(score([], east(0))).toBeNull();
  });

  it("gives way between slices of a long flight", async () => {
    const fixes = track(Array.from({ length: 20_000 }, (_, i) => [i / 100, Math.sin(i / 500)]));
    let pauses = 0;
    const found = await runInSlices(scoreFlights([fixes]), async () => pauses++);
    expect(found).toEqual(score(fixes));
    expect(pauses).toBeGreaterThan(5);
  });
});
