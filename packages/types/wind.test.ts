import fc from "fast-check";
import { expect, test } from "vitest";

import { windQuerySchema } from "./wind";

test("any bbox is refused, or is four numbers that make a box on the Earth", () => {
  const part = fc.oneof(
    { arbitrary: fc.integer({ min: -100, max: 100 }).map(String), weight: 8 },
    fc.double().map(String),
    fc.string({ unit: fc.constantFrom(..."019.,e+- x") }),
  );
  const text = fc.array(part, { minLength: 3, maxLength: 5 }).map(String);
  fc.assert(
    fc.property(text, (bbox) => {
      const box = windQuerySchema.safeParse({ bbox }).data?.bbox;
      if (!box) return;
      const [west, south, east, north] = box;
      expect(box).toEqual(bbox.split(",").map(Number));
      expect(-180 <= west && west <= east && east <= 180).toBe(true);
      expect(-90 <= south && south <= north && north <= 90).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
