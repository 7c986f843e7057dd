import { expect, test } from "vitest";

import { fromUnit, toUnit } from "./units";

test.each([
  [1000, "ft", 3280.84],
  [10, "kmh", 36],
  [10, "kt", 19.44],
  [10, "mph", 22.37],
  [1, "fpm", 196.85],
  [1852, "nm", 1],
  [1013.25, "inHg", 29.92],
])("%d stored is, in %s, %d", (stored, unit, shown) => {
  expect(toUnit(stored, unit)).toBeCloseTo(shown, 2);
  expect(fromUnit(toUnit(stored, unit), unit)).toBeCloseTo(stored, 9);
});
