import fc from "fast-check";
import IGCParser from "igc-parser";
import { expect, it } from "vitest";

import { fixAt, igcBytes } from "../testing/igcFiles";
import { readIgc } from "./readIgc";
import { igcFileName, writeIgc } from "./writeIgc";

const DETAILS = { pilot: "Pilot A", glider: null, kind: "flight", practice: false };
const NOON = "2026-07-14T12:00:00Z";
const linesOf = (fixes, details = {}) => writeIgc(fixes, { ...DETAILS, ...details }).split("\r\n");
const fixLines = (fixes) => linesOf(fixes).filter((line) => line.startsWith("B"));

it("row 9: the date line comes from the first fix", () => {
  const fix = fixAt("2026-07-14T23:59:59.700Z");
  expect(linesOf([fix], { numberOfDay: 2 })).toContain("HFDTEDATE:150726,02");
  expect(igcFileName(fix.t, 2)).toBe("2026-07-15-XXX-GLD-02.IGC");
});

it("row 10: a negative altitude is written with its minus first and reads back", async () => {
  const fixes = [
    fixAt(NOON, { baroAlt: -56.04 }),
    fixAt("2026-07-14T12:00:01Z", { baroAlt: -0.3 }),
  ];
  expect(fixLines(fixes).map((line) => line.slice(25, 30))).toEqual(["-0056", "00000"]);
  expect((await readIgc(igcBytes(...linesOf(fixes)))).fixes[0].baroAlt).toBe(-56);
});

it("row 18: coordinates are rounded before they are split, and the datum is named", () => {
  const fixes = [
    fixAt(NOON, { lat: 46.9999999, lon: -0.0000001, speed: 9.123456, accuracyM: 4.4 }),
    fixAt("2026-07-14T12:00:01Z", { lat: 46.123456789, baroAlt: 1234.567 }),
  ];
  const [first, second] = fixLines(fixes);
  expect(first.slice(7, 24)).toBe("4700000N00000000E");
  expect(second).toHaveLength(first.length);
  expect(linesOf(fixes)).toContain("HFDTMGPSDATUM:WGS84");
});

it("row 19: the maker is XXX and there is no signature", () => {
  const lines = linesOf([fixAt(NOON)]);
  expect(lines[0]).toMatch(/^AXXX/);
  expect(lines.filter((line) => /^[GI]/.test(line))).toEqual([]);
});

it("names both references, and never fills one column from the other", () => {
  expect(linesOf([fixAt(NOON, { gnssAlt: null })])).toEqual(
    expect.arrayContaining([
      "HFALGALTGPS:NIL",
      "HFALPALTPRESSURE:ISA",
      "B1200004630000N00754000EV0145700000",
    ]),
  );
  expect(linesOf([fixAt(NOON, { baroAlt: null })])).toEqual(
    expect.arrayContaining([
      "HFALGALTGPS:GEO",
      "HFALPALTPRESSURE:NIL",
      "B1200004630000N00754000EA0000001502",
    ]),
  );
});

it("writes one line a second from a faster receiver", () => {
  const fixes = Array.from({ length: 13 }, (_, at) =>
    fixAt(NOON, { t: Date.parse(NOON) + at * 200 }),
  );
  expect(fixLines(fixes).map((line) => line.slice(1, 7))).toEqual(["120000", "120001", "120002"]);
});

it("keeps the kind of recording and the practice mark for a re-import", async () => {
  const details = { kind: "hikefly", practice: true, pilot: "Pilot A" };
  expect(await readIgc(igcBytes(...linesOf([fixAt(NOON)], details)))).toMatchObject(details);
});

it("transliterates names and lets none start a line of its own", () => {
  expect(linesOf([fixAt(NOON)], { pilot: "Žluťoučký Łoś\r\nGroß" })).toContain(
    "HFPLTPILOTINCHARGE:Zlutoucky Los Gross",
  );
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (name) => {
      const lines = linesOf([fixAt(NOON)], { pilot: name, glider: name });
      expect(lines).toHaveLength(linesOf([fixAt(NOON)]).length);
      for (const line of lines) expect(line).toMatch(/^[ -~]{0,76}$/);
    }),
  );
});

it("writes what igc-parser accepts in strict mode and what reads back the same", async () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const height = fc.option(fc.oneof(between(-500, -1), between(1, 9000)));
  const step = fc.record({
    afterSec: fc.integer({ min: 1, max: 300 }),
    lat: between(0.001, 90).chain((lat) => fc.constantFrom(lat, -lat)),
    lon: between(-180, 180),
    baroAlt: height.filter((metres) => metres === null || Math.abs(metres) > 6),
    gnssAlt: height,
    speed: fc.option(between(0, 100)),
    heading: fc.option(between(0, 359)),
  });
  const near = (value, within) =>
    value === null
      ? null
      : expect.toSatisfy((read) => read !== null && Math.abs(read - value) <= within);
  await fc.assert(
    fc.asyncProperty(fc.nat(900), fc.array(step, { minLength: 1 }), async (lead, steps) => {
      let t = Date.parse("2026-12-31T23:45:00Z") + lead * 1000;
      const fixes = steps.map(({ afterSec, ...fields }) => {
        t += afterSec * 1000;
        return fixAt(NOON, { ...fields, t });
      });
      const text = writeIgc(fixes, DETAILS);
      expect(IGCParser.parse(text).fixes).toMatchObject(
        fixes.map((fix) => ({ timestamp: fix.t, latitude: near(fix.lat, 1e-6) })),
      );
      expect((await readIgc(Buffer.from(text))).fixes).toMatchObject(
        fixes.map((fix) => ({
          t: fix.t,
          lat: near(fix.lat, 1e-6),
          lon: near(fix.lon, 1e-6),
          baroAlt: near(fix.baroAlt, 0.5),
          gnssAlt: near(fix.gnssAlt, 0.5),
          speed: near(fix.speed, 0.002),
          heading: near(fix.heading, 0.5),
        })),
      );
    }),
  );
});
