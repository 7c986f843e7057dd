import fc from "fast-check";
import { expect, test } from "vitest";

import { sentence } from "../testing/sentence";
import { MAX_CALL_SIGN_LENGTH } from "./fields";
import { PROFILES } from "./profiles";
import { readSerial } from "./serialReader";
import { hearTraffic, NO_TRAFFIC, targetsAt } from "./traffic";

const VALID = [
  "XCTRC,2015,8,11,10,56,23,80,48.62825,8.104885,129.4,0.01,322.76,-0.05,,,,997.79,77",
  "LXWP0,Y,222.3,1665.5,1.71,,,,,,239,174,10.1",
  "LK8EX1,999999,1500,-50,99,999",
  "BFX,101325,-50,18.5,40,12,3.84",
  "PFLAU,2,1,2,1,3,89,2,4,329,04C002",
  "PFLAA,0,-1540,-1020,-1126,1,39103C!FJLKN,93,0,33,4.9,8",
  "PGRMZ,4395,f,3",
  "GPRMC,134749.60,A,4857.88170,N,00705.83929,E,35.9,270.6,281224,,,D",
  "GPGGA,134749.60,4857.88170,N,00705.83929,E,2,25,1.00,1452.0,M,47.2,M,,",
  "FNNGB,11,1FE3,Pilot A,1,46.68312,7.85210,2450,2.3,36.5,270",
];
const field = fc.oneof(
  fc.constantFrom("", "A", "-", "1e999", "8999.99", "9".repeat(400), `1!${"n".repeat(300)}`),
  fc.integer().map(String),
  fc.string({ unit: "binary" }),
);

/** A map throws on a place that is not on Earth, and a drawing on a number that is none. */
function expectSane(decoded) {
  const messages = decoded.filter((each) => typeof each !== "string");
  const traffic = messages
    .filter(({ kind }) => kind !== "vario" && kind !== "receiverPressure")
    .reduce((known, each) => hearTraffic(known, each, 0, { lat: 46, lon: 8, altM: 0 }), NO_TRAFFIC);
  for (const each of [...messages, ...targetsAt(traffic, 0)]) {
    const { lat = 0, lon = 0 } = each.position ?? each;
    expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    expect([...(each.name ?? "")].length).toBeLessThanOrEqual(MAX_CALL_SIGN_LENGTH);
    const numbers = Object.values(each).filter((value) => typeof value === "number");
    expect(numbers.every(Number.isFinite)).toBe(true);
  }
}

test("a sentence with wrong fields under a right checksum gives only sane values", () => {
  const changes = fc.array(fc.tuple(fc.nat(), field), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...VALID), changes, fc.nat(60), (valid, changed, kept) => {
      const fields = valid.split(",");
      for (const [at, text] of changed) fields[1 + (at % (fields.length - 1))] = text;
      const line = `${sentence(fields.slice(0, kept).join())}\n`;
      expectSane(readSerial([], Buffer.from(line)).decoded);
    }),
    { numRuns: 1500 },
  );
});

test("a damaged line that has no checksum gives only sane values", () => {
  const valid = ["PRS 17CBA", "BAT 1068", "TMP 231", "#FNF 20,C9E,1,0,1,B,601A43330F06B91100008C"];
  fc.assert(
    fc.property(fc.constantFrom(...valid), fc.nat(42), fc.nat(6), field, (line, at, cut, text) => {
      const damaged = `${line.slice(0, at)}${text}${line.slice(at + cut)}\n`;
      expectSane(readSerial([], Buffer.from(damaged)).decoded);
    }),
    { numRuns: 500 },
  );
});

test("any bytes on any channel give only sane values", () => {
  const atThePole = [1, 17, 1, 0, 0xff, 0xff, 0x7f, 0xff, 0xff, 0x7f, 0, 0, 0, 0, 0];
  fc.assert(
    fc.property(
      fc.constantFrom(1, 2, 7, 0x81, 0xff),
      fc.uint8Array({ maxLength: 60, size: "max" }),
      (first, rest) =>
        expectSane(PROFILES.flatMap(({ open }) => open()(Uint8Array.of(first, ...rest)))),
    ),
    { numRuns: 500, examples: [[1, Uint8Array.from(atThePole.slice(1))]] },
  );
});
