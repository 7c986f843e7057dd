import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { noticedObstacles, withoutEffect } from "../hazards/noticeEffects";
import { stands } from "../obstacle/obstacle";
import { hasSamples, readSample } from "../testing/samples";
import { applyNotices } from "./applyNotices";
import { scheduleWindows } from "./noticeSchedule";
import { readNotices } from "./readNotices";
import { readOpenAir } from "./readOpenAir";
import { isActive } from "./zone";

const at = (time) => Date.parse(`2026-${time}Z`);
const PLACE = { lat: 46.4, lon: 7 };
const FEBRUARY = { from: at("02-01T00:00"), to: at("03-10T00:00") };

const notice = (
  text,
  { header = "W0001/26 NOTAMN", schedule = "", upper = "FL100", code = "RRCA" } = {},
) =>
  `${header}\nQ) LSAS/Q${code}/V/BO/W/000/100/4624N00702E004\nA) LSAS B) 2602010000 C) 2602282359\n${schedule && `D) ${schedule}\n`}E) ${text}\nF) GND G) ${upper}\n`;
const published = (name, activation = "AA NONE") =>
  readOpenAir(`AC R\nAN ${name}\n${activation}\nAL GND\nAH FL100\nV X=46:24:00 N 007:02:00 E\nDC 2`)
    .zones;
const applied = (zones, text) => applyNotices(zones, readNotices(text).notices);

test.each([
  ["02-06 0830-1400", "02-06T13:59", "02-07T10:00"],
  ["WED-FRI 0700-1600 EXC FEB 11", "02-12T08:00", "02-11T08:00"],
  ["FEB 27-MAR 02 2200-0200", "03-03T01:00", "03-03T23:00"],
  ["FEB 03 0600-0700, 04 MAR 05 1000-1100", "03-05T10:30", "03-04T10:30"],
  ["08 0800-12 2000", "02-10T03:00", "02-12T20:00"],
  ["SR MINUS15-SS", "02-01T06:50", "02-01T06:30"],
  ["DAILY 1500-2359", "02-05T23:59:30", "02-06T00:00"],
  ["SAT SUN H24", "02-08T00:00", "02-09T00:00"],
])("the schedule %s", (schedule, on, off) => {
  const windows = scheduleWindows(schedule, FEBRUARY, PLACE);
  expect([on, off].map((time) => isActive({ windows }, at(time)))).toEqual([true, false]);
});

test("any schedule stays within its notice's validity", () => {
  const words = fc.array(
    fc.constantFrom(..."FEB 03 28 - 0800 2359 SR PLUS 30 EXC MON , H24".split(" ")),
  );
  fc.assert(
    fc.property(words, (chosen) =>
      (scheduleWindows(chosen.join(" "), FEBRUARY, PLACE) ?? []).every(
        ({ from, to }) => from >= FEBRUARY.from && from < to && to <= FEBRUARY.to,
      ),
    ),
  );
});

test("a notice activates the zone that it names, and no longer name", () => {
  const zones = applied(
    [...published("LS-R7 HONGRIN"), ...published("LS-R70")],
    notice("R-AREA LSR7 ACT", { schedule: "0800-1000" }),
  );
  expect(zones.map((zone) => isActive(zone, at("02-03T09:00")))).toEqual([true, false]);
  expect(isActive(zones[0], at("02-03T11:00"))).toBe(false);
});

test("an unreadable schedule counts as active, and an always-active zone stays so", () => {
  const [vague] = applied(published("LS-R7"), notice("LSR7 ACT", { schedule: "AS ANNOUNCED" }));
  expect(isActive(vague, at("02-03T03:00"))).toBe(true);
  const [always] = applied(published("LS-R7", ""), notice("LSR7 ACT", { schedule: "0800-1000" }));
  expect(isActive(always, at("06-03T03:00"))).toBe(true);
});

test("a notice that raises the ceiling adds the higher zone", () => {
  const zones = applied(published("LS-R7"), notice("LSR7 ACT", { upper: "FL150" }));
  expect(zones.map(({ ceiling }) => Math.round(ceiling.metres))).toEqual([3048, 4572]);
});

test("without a known zone a notice draws its vertices, its circle, or the Q circle", () => {
  const [triangle] = applied(
    [],
    notice("WI 462000N 0070000E - 463000N 0070000E - 463000N 0071000E"),
  );
  expect(triangle.polygon).toHaveLength(8);
  expect(applied([], notice("RADIUS: 300M CENTRE 462400N 0070200E"))[0].roughOutline).toBe(false);
  expect(applied([], notice("LSR9 ACT"))[0].roughOutline).toBe(true);
});

test("a cancelled notice has no effect", () => {
  const cancel = notice("CNL", { header: "W0002/26 NOTAMC W0001/26" });
  expect(applied([], notice("LSR9 ACT") + cancel)).toEqual([]);
});

test("a deactivation switches nothing off, shows at its zone and is named as without effect", () => {
  const text = notice("LSR7 NOT ACT", { code: "RRCD" });
  const [zone] = applied(published("LS-R7", ""), text);
  expect(isActive(zone, at("02-03T09:00"))).toBe(true);
  expect(zone.remarks).toEqual(["W0001/26\nLSR7 NOT ACT"]);
  expect(withoutEffect(readNotices(text).notices)).toMatchObject([{ id: "W0001/26" }]);
});

test("an obstacle notice puts up a cable or masts for as long as it holds", () => {
  const read = (text) => readNotices(notice(text, { code: "OBCE", upper: "UNL" })).notices;
  const ends = "462400N 0070200E - 462430N 0070230E";
  const [cable] = noticedObstacles(read(`CABLEWAY ${ends} ELEV: 1300M/4265FT AMSL MAX HGT: 50M`));
  expect(cable).toMatchObject({ points: { length: 2 }, topM: 1350, heightM: 50 });
  expect(["02-10T12:00", "03-10T12:00"].map((time) => stands(cable, at(time)))).toEqual([
    true,
    false,
  ]);
  expect(noticedObstacles(read(`CRANES 100FT AGL ${ends}`))).toMatchObject([
    { topM: null, heightM: 30.48 },
    { topM: null, heightM: 30.48 },
  ]);
  expect(withoutEffect(read(`CRANE ${ends}`))).toEqual([]);
  expect(withoutEffect(read("CRANE NEAR THE CHURCH"))).toHaveLength(1);
});

test("a longitude without its leading zero places an obstacle only inside the Q circle", () => {
  const placed = (position: string) =>
    noticedObstacles(readNotices(notice(`CRANE PSN ${position}`, { code: "OBCE" })).notices);
  expect(placed("462400N 070300E")).toMatchObject([{ points: [{ lat: 46.4, lon: 7.05 }] }]);
  expect(placed("462400.50N 070300.50E")).toEqual(placed("462400.50N 0070300.50E"));
  expect(placed("462400N 007030E")).toEqual([]);
});

describe.skipIf(!hasSamples)("real briefings", () => {
  test("every notice and every schedule is read", () => {
    const { about: _, ...files } = JSON.parse(readSample("notam/expected.json").toString());
    for (const [name, expected] of Object.entries(files)) {
      const { notices, skipped } = readNotices(readSample(`notam/${name}`).toString());
      expect(skipped).toEqual([]);
      expect(notices).toHaveLength(expected.notams);
      for (const [fir, count] of Object.entries(expected.byFir)) {
        expect(notices.filter((read) => read.fir === fir)).toHaveLength(count);
      }
      const scheduled = notices.filter(({ schedule }) => schedule);
      // The expected count comes from a text search, which also finds a "D)" in free text.
      const inFreeText = notices.filter(({ text }) => text.includes("\nD) "));
      expect(scheduled).toHaveLength(expected.withSchedule - inFreeText.length);
      const unread = scheduled.filter(({ schedule, windows, centre }) => {
        const validity = { from: windows[0].from, to: Math.max(...windows.map(({ to }) => to)) };
        return scheduleWindows(schedule, validity, centre) === null;
      });
      expect(unread.map(({ schedule }) => schedule)).toEqual([]);
    }
  });

  test("the wire format is read", () => {
    const [wire] = readNotices(readSample("notam/icao-wire-format.txt").toString()).notices;
    expect(wire.text).toBe("R-AREA LS-R7 HONGRIN ACT DUE TO FRNG.");
    expect(isActive(wire, Date.parse("2022-05-04T06:00Z"))).toBe(true);
    expect(isActive(wire, Date.parse("2022-04-12T12:00Z"))).toBe(false);
  });
});
