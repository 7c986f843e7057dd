import fc from "fast-check";
import { expect, test } from "vitest";

import { placeBlips, placeLabels } from "./blips";

const FACE = { width: 350, height: 320, hiddenFrom: { x: 111, y: 34 } };
const at = (x, y, level = 0) => ({ x, y, target: { level } });

test("distant aircraft in one direction share a blip; near ones and alarms keep their own", () => {
  const sightings = [
    at(0, -900, 1),
    at(0, -950, 1),
    at(40, 40),
    at(42, 40),
    at(-900, 0),
    at(-2000, 90),
  ];
  expect(placeBlips(sightings, FACE)).toMatchObject([
    { y: -144, count: 1 },
    { y: -144, count: 1 },
    { x: 40, beyond: false },
    { x: 42, beyond: false },
    { x: -159, y: 0, beyond: true, count: 2 },
  ]);
});

test("every aircraft is counted, in sight and in its true direction", () => {
  const metres = fc.integer({ min: -3000, max: 3000 });
  const low = { width: 730, height: 150, hiddenFrom: { x: 301, y: -51 } };
  fc.assert(
    fc.property(fc.array(fc.tuple(metres, metres)), fc.constantFrom(FACE, low), (spots, face) => {
      const sightings = spots.map(([x, y]) => ({ x, y, target: { level: 0, x, y } }));
      const blips = placeBlips(sightings, face);
      expect(blips.reduce((sum, { count }) => sum + count, 0)).toBe(spots.length);
      for (const { x, y, target } of blips) {
        expect(Math.abs(x) < face.width / 2 && Math.abs(y) < face.height / 2).toBe(true);
        expect(x > face.hiddenFrom.x && y > face.hiddenFrom.y).toBe(false);
        expect(Math.atan2(y, x)).toBeCloseTo(Math.atan2(target.y, target.x));
      }
    }),
  );
});

test("a label takes its second place when the first is taken, and is left out when both are", () => {
  const [left, right] = [-40, 40].map((x) => ({ x, y: 0, width: 70, height: 14 }));
  const both = [left, right];
  expect(placeLabels([both, both, both], [])).toEqual([left, right, undefined]);
  expect(placeLabels([both], [{ ...left, width: 10 }])).toEqual([right]);
});
