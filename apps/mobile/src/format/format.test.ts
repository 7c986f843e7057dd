import { METRIC_UNITS } from "@packages/domain/units/units";
import fc from "fast-check";
import { expect, test } from "vitest";

import { DASHES, formatFor } from "./format";

const metric = formatFor(METRIC_UNITS, "en");

test("a missing value is dashes, never 0", () => {
  expect(metric.altitude(null)).toEqual({ value: DASHES, unit: "m", text: DASHES });
  expect(metric.vario(Number.NaN).value).toBe(DASHES);
  expect(metric.altitude(0).value).toBe("0");
});

test("figures follow the pilot's units, or a tile's own", () => {
  const imperial = formatFor({ ...METRIC_UNITS, altitude: "ft", vario: "fpm" }, "en");
  expect(imperial.altitude(1000).text).toBe("3281\u00a0ft");
  expect(imperial.vario(2).value).toBe("+394");
  expect(imperial.altitude(1000, { unit: "m" }).value).toBe("1000");
});

test("a climb that rounds to nothing has no sign", () => {
  expect([-0.04, -0.26, 0.26].map((ms) => metric.vario(ms).value)).toEqual(["0.0", "−0.3", "+0.3"]);
});

test("the decimal mark is the language's, and either can be typed", () => {
  expect(formatFor(METRIC_UNITS, "de").distance(18_400).value).toBe("18,4");
  expect(["1,5", " 1.5 ", "", "1.2.3"].map((typed) => metric.parse(typed, "km"))).toEqual([
    1500,
    1500,
    null,
    null,
  ]);
});

test("whatever is typed gives a finite number or none, and a shown number reads back", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."019.,-−+e x"), maxLength: 8 });
  fc.assert(
    fc.property(typed, (text) => Number.isFinite(metric.parse(text) ?? 0)),
    { examples: [["9".repeat(400)]] },
  );
  const german = formatFor(METRIC_UNITS, "de");
  fc.assert(
    fc.property(
      fc.integer(),
      (tenths) => german.parse(german.number(tenths / 10, 1, true)) === tenths / 10,
    ),
  );
});

test("durations and ages round down", () => {
  expect(metric.duration(6_127_900, true)).toBe("1:42:07");
  expect([59_999, 47 * 60_000, 3 * 3_600_000].map(metric.age)).toEqual(["59 s", "47 min", "3 h"]);
});
