import fc from "fast-check";
import { expect, test } from "vitest";

import { DAY_MS, MINUTE_MS } from "../time/durations";
import { JOIN_CODE_LETTERS, joinCodeSchema, joinLink } from "./joinCode";
import { nextTimeOfDay } from "./taskWindow";

test("a code is read from its link and however it is typed", () => {
  const unit = fc.constantFrom(...JOIN_CODE_LETTERS);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 8, maxLength: 8 }), (code) => {
      const link = joinLink("https://example.org", code);
      const spaced = `\ufeff${code.slice(0, 4).toLowerCase()}\u00a0${code.slice(4)}\r\n`;
      for (const typed of [link, `Join us: ${link} today`, link.toUpperCase(), spaced]) {
        expect(joinCodeSchema.parse(typed)).toBe(code);
      }
    }),
  );
});

test("any text is a well-formed code or is refused", () => {
  const link = joinLink("https://example.org", "23456789");
  const damaged = fc
    .tuple(fc.nat(link.length), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(([at, cut, insert]) => link.slice(0, at) + insert + link.slice(at + cut));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), damaged), (text) => {
      expect(joinCodeSchema.safeParse(text).data ?? "REFUSED2").toMatch(/^[A-Z2-9]{8}$/);
    }),
  );
});

test("a typed deadline is the next time that the local clock shows it", () => {
  const [fromT, offsetMin] = [
    fc.integer({ min: 0, max: 4e12 }),
    fc.integer({ min: -720, max: 840 }),
  ];
  fc.assert(
    fc.property(fromT, offsetMin, (from, offset) => {
      const t = nextTimeOfDay("18:30", from, offset);
      expect(t).toBeGreaterThan(from);
      expect(t).toBeLessThanOrEqual(from + DAY_MS);
      expect(new Date(t + offset * MINUTE_MS).toISOString()).toContain("T18:30:00");
    }),
  );
  expect(nextTimeOfDay("25:00", 0, 0)).toBeNull();
});
