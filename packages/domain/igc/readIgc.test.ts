import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { InputError } from "../errors/inputError";
import { fixLine, igcBytes } from "../testing/igcFiles";
import { MAX_IGC_BYTES, readIgc } from "./readIgc";

const DATE = "HFDTE140726";
const MIDNIGHT = Date.parse("2026-07-14");
const read = (...lines) => readIgc(igcBytes(...lines));
const timesOf = (file) => file.fixes.map((fix) => new Date(fix.t).toISOString().slice(8, 19));
const clock = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 19).replaceAll(":", "");
const run = (from, count) => Array.from({ length: count }, (_, at) => fixLine(clock(from + at)));

describe("times", () => {
  it.each([[[]], [["HFDTE150726"]]])("row 6: midnight is one second long %j", async (between) => {
    const file = await read(DATE, fixLine("235959"), ...between, fixLine("000000"));
    expect(timesOf(file)).toEqual(["14T23:59:59", "15T00:00:00"]);
    expect(file.date).toBe("2026-07-14");
  });

  it("keeps the evening's date for a lone fix before a run after midnight", async () => {
    const file = await read(DATE, fixLine("234000"), ...run(600, 12));
    expect(timesOf(file).slice(0, 2)).toEqual(["14T23:40:00", "15T00:10:00"]);
  });

  it("moves to the next day after a night's pause", async () => {
    const file = await read(DATE, ...run(18 * 3600, 20), ...run(7 * 3600, 20));
    expect(timesOf(file)[20]).toBe("15T07:00:00");
  });

  it("lets no wild timestamp shift another fix", async () => {
    const second = fc.integer({ min: 0, max: 86_399 });
    await fc.assert(
      fc.asyncProperty(second, second, fc.integer({ min: 1, max: 30 }), async (from, wild, at) => {
        const lines = run(from, 30);
        lines.splice(at, 0, fixLine(clock(wild)));
        const { fixes } = await read(DATE, ...lines);
        fixes.splice(at, 1);
        expect(fixes.map((fix) => fix.t)).toEqual(
          fixes.map((_, i) => MIDNIGHT + (from + i) * 1000),
        );
      }),
    );
  });

  it.each(["000000", "235959"])("is not misled by a first fix stamped %s", async (wild) => {
    const file = await read(DATE, fixLine(wild), ...run(14 * 3600, 20));
    expect(timesOf(file)[1]).toBe("14T14:00:00");
  });
});

describe("headers", () => {
  it("row 17: unusual headers do not hide the fixes", async () => {
    const headers = ["AXTT", "HSCCLCOMPETITION CLASS:FAI-3", "HFDTEDATE:010918,01", "I00", "C12"];
    const file = await read(...headers, fixLine("120000"));
    expect(file).toMatchObject({ date: "2018-09-01", skippedLines: 0, fixes: [{ lat: 46.5 }] });
  });

  it.each(["utf8", "latin1"])("reads a name in %s", async (encoding) => {
    const text = [DATE, "HFPLTPILOT:Zoë ", "HFGTYGLIDERTYPE:NKN", fixLine("120000")].join("\n");
    const file = await readIgc(Buffer.from(text, encoding));
    expect(file).toMatchObject({ pilot: "Zoë", glider: null });
  });

  it.each(["\n", "\r", "\r\n\r\n", " \n  "])("reads lines that end in %j", async (ending) => {
    const text = `\uFEFF${[DATE, fixLine("120000"), fixLine("120001")].join(ending)}`;
    expect((await readIgc(Buffer.from(text))).fixes).toHaveLength(2);
  });
});

describe("fixes", () => {
  it("takes finer digits and accuracy, in the south and west too", async () => {
    const line = "B1200003330000S07030000WA-00240004055007";
    const [fix] = (await read(DATE, "I033636LAD3737LOD3840FXA", line)).fixes;
    expect(fix.lat).toBeCloseTo(-(33 + 30.0005 / 60), 9);
    expect(fix.lon).toBeCloseTo(-(70 + 30.0005 / 60), 9);
    expect(fix).toMatchObject({ baroAlt: -24, gnssAlt: 40, accuracyM: 7 });
  });

  it("counts malformed lines, and passes over those without a position", async () => {
    const noPosition = "B1200020000000N00000000EV0145700000";
    const bad = [fixLine("250000"), fixLine("120001", "00-12"), noPosition, "B12000346"];
    const file = await read(DATE, fixLine("120000"), ...bad);
    expect([file.fixes.length, file.skippedLines]).toEqual([1, 3]);
  });

  it.each([
    ["an empty column", ["00000", "00000", "00000"], [null, null, null]],
    ["a dropout", ["01200", "00000", "01201"], [1200, null, 1201]],
    ["a pass through 0 m", ["00002", "00000", "-0001"], [2, 0, -1]],
  ])("reads 00000 in %s", async (_, column, expected) => {
    const { fixes } = await read(DATE, ...column.map((baro, at) => fixLine(clock(at), baro)));
    expect(fixes.map((fix) => fix.baroAlt)).toEqual(expected);
  });

  it.each(["HFALGALTGPS:ELL", "HFALGELL"])("converts heights under %s once", async (header) => {
    const lines = [fixLine("120000", "00990", "01051"), fixLine("120001", "00990", "00000")];
    const { fixes } = await read(DATE, header, ...lines);
    expect(fixes[0].gnssAlt).toBeCloseTo(1000.4, 0);
    expect([fixes[0].baroAlt, fixes[1].gnssAlt]).toEqual([990, null]);
  });
});

describe("refusals", () => {
  it.each([
    ["notIgc", igcBytes("<gpx>", "Bring the harness", "</gpx>")],
    ["notIgc", new Uint8Array()],
    ["noFixes", igcBytes("AXXXABC", DATE)],
    ["noDate", igcBytes("AXXXABC", fixLine("120000"))],
    ["noDate", igcBytes("HFDTE310626", fixLine("120000"))],
    ["tooLarge", new Uint8Array(MAX_IGC_BYTES + 1)],
  ])("names the cause: %s", async (code, bytes) => {
    await expect(readIgc(bytes)).rejects.toMatchObject({ code });
  });

  it("gives an InputError or a dated file, whatever the lines", async () => {
    const start = fc.constantFrom(
      "",
      "B",
      "B1200004630000N",
      "I",
      "I013636",
      "HFDTE",
      "HFALG",
      "L",
    );
    const line = fc.tuple(start, fc.string({ unit: "binary" })).map((parts) => parts.join(""));
    const lines = fc.array(fc.oneof(line, fc.constantFrom(DATE, ...run(100, 3))));
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.uint8Array(),
          lines.map((all) => igcBytes(...all)),
        ),
        async (bytes) => {
          const result = await readIgc(bytes).catch((error) => error);
          if (!(result instanceof InputError)) expect(result.date).toMatch(/^\d{4}-\d\d-\d\d$/);
        },
      ),
    );
  });

  it("gives sound fixes or an InputError, whatever is done to a file", async () => {
    const clean = igcBytes(
      DATE,
      "I023636LAD3737LOD",
      ...run(86_390, 20).map((line) => `${line}12`),
    );
    const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(255)), { maxLength: 80 });
    await fc.assert(
      fc.asyncProperty(damage, fc.nat(clean.length), async (changes, cut) => {
        const bytes = clean.slice(0, clean.length - cut);
        for (const [at, byte] of changes) bytes[at] = byte;
        const result = await readIgc(bytes).catch((error) => error);
        if (result instanceof InputError) return;
        for (const { t, lat, lon } of result.fixes) {
          expect(Number.isInteger(t) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
        }
      }),
      { numRuns: 400 },
    );
  });
});
