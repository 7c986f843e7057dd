import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { altitudeOfPressure, pressureOfAltitude } from "../altitude/atmosphere";
import { runTracker, SCRIPT_START_T, scriptedTrack } from "../testing/scriptedTrack";
import {
  readAltimeter,
  readFlightLevel,
  readGnssAltitude,
  readHeightAboveLaunch,
  readPressureAltitude,
  readVario,
} from "./readings";
import { trackRecording } from "./summary";

const at = (sec) => SCRIPT_START_T + sec * 1000;
const qnh = (sec, hpa) => ({ kind: "qnh", t: at(sec), hpa, origin: "manual" });
const pressure = (sec, altM, source = "phone") => ({
  kind: "pressure",
  t: at(sec),
  hpa: pressureOfAltitude(altM),
  source,
});
const readings = (fromSec, toSec, altAt, source?) =>
  Array.from({ length: (toSec - fromSec) * 5 }, (_, index) =>
    pressure(fromSec + index / 5, altAt(fromSec + index / 5), source),
  );
const inOrder = (...lists) => lists.flat().sort((a, b) => a.t - b.t);
const climbs = (states) => states.map((state) => readVario(state)?.climbMs ?? 0);
const climbing = (sec = 120) => scriptedTrack([{ sec, kmh: 36, climbMs: 2 }]);

describe("QNH", () => {
  it("row 5: changing it gives no takeoff, no vario spike and no change to the fixes", () => {
    const fixes = scriptedTrack([{ sec: 80 }]);
    const samples = inOrder(fixes, qnh(20, 1013), qnh(40, 1025));
    const { state, states } = runTracker(samples);
    expect(state.phase.segments).toEqual([]);
    expect(new Set(climbs(states))).toEqual(new Set([0]));
    expect(trackRecording(samples, "flight").fixes).toEqual(fixes);
    expect(readAltimeter(state)).toBeCloseTo(1497.4, 0);
  });

  it("row 13: 900 hPa on QNH 1025 shows 1086 m and keeps 988.5 m", () => {
    const fix = { ...scriptedTrack([])[0], baroAlt: altitudeOfPressure(900) };
    const { state } = runTracker([fix, qnh(1, 1025)]);
    expect(Math.round(readAltimeter(state))).toBe(1086);
    expect(state.fix?.baroAlt).toBeCloseTo(988.5, 1);
    expect(readFlightLevel(state)).toBeCloseTo(32.4, 1);
  });

  it("is set once before launch, from settled GNSS", () => {
    const fixes = scriptedTrack([{ sec: 90 }]).map((fix, index) => ({
      ...fix,
      gnssAlt: index < 20 ? 1540 - 2 * index : index > 60 ? 1520 : 1500,
    }));
    const { state, events } = runTracker(fixes);
    expect(events.filter(({ type }) => type === "qnhSet")).toHaveLength(1);
    expect(Math.abs(readAltimeter(state) - 1500)).toBeLessThan(1);
  });

  it("is not set from poor GNSS, nor over the pilot's own", () => {
    const fixes = scriptedTrack([{ sec: 30 }]);
    expect(runTracker(fixes.map((fix) => ({ ...fix, altAccuracyM: 40 }))).state.qnh).toBeNull();
    expect(runTracker([qnh(0, 1001), ...fixes]).state.qnh?.hpa).toBe(1001);
  });

  it("replays as the pilot saw it", () => {
    const samples = inOrder(climbing(), qnh(30, 1000), qnh(60, 1030));
    const replayed = [];
    trackRecording(samples, "flight", { observe: (state) => replayed.push(readAltimeter(state)) });
    expect(replayed).toEqual(runTracker(samples).states.map((state) => readAltimeter(state)));
  });
});

describe("faulty sources", () => {
  const faults = {
    absent: () => null,
    farOff: (fix) => fix.baroAlt + 2000,
    frozen: () => 1400,
    duplicated: (fix) => fix.gnssAlt,
    spiking: (fix, index) => fix.baroAlt + (index % 7 === 3 ? 900 : 0),
  };

  it.each(Object.entries(faults))("row 14: a %s barometer gives way to GNSS", (status, baroAt) => {
    const fixes = climbing().map((fix, index) => ({ ...fix, baroAlt: baroAt(fix, index) }));
    const tracked = trackRecording(fixes, "flight");
    expect(tracked.summary).toMatchObject({
      sources: { baro: status, gnss: "ok" },
      baroAlt: null,
      gnssAlt: { min: 1500, max: 1740, gain: 240 },
    });
    expect(tracked.fixes.every(({ baroAlt }) => baroAlt === null)).toBe(true);

    const { state } = runTracker(fixes);
    expect(state.sources.baro.status).toBe(status);
    expect(readAltimeter(state)).toBeNull();
    expect(readVario(state)).toMatchObject({ source: "gnss", climbMs: expect.closeTo(2, 1) });
  });

  it("blames GNSS when it is GNSS that jumped away", () => {
    const fixes = climbing().map((fix, index) => ({
      ...fix,
      gnssAlt: fix.gnssAlt + (index > 60 ? 3000 : 0),
    }));
    expect(trackRecording(fixes, "flight").summary.sources).toEqual({ baro: "ok", gnss: "farOff" });
  });

  it("drops a single spike and keeps the source", () => {
    const clean = climbing();
    const fixes = clean.with(60, { ...clean[60], baroAlt: 4000 });
    const tracked = trackRecording(fixes, "flight");
    expect(tracked.fixes).toEqual(clean.with(60, { ...clean[60], baroAlt: null }));
    expect(Math.max(...climbs(runTracker(fixes).states))).toBeLessThan(2.3);
  });

  it("row 21: a silent barometer leaves baroAlt null, and recording goes on", () => {
    const { state } = runTracker(
      scriptedTrack([{ sec: 60, kmh: 36, climbMs: -1 }], { baro: false }),
    );
    expect(readPressureAltitude(state)).toBeNull();
    expect(state.totals).toMatchObject({ airtimeSec: 60, maxBaroAlt: null, maxGnssAlt: 1500 });
    expect(readHeightAboveLaunch(state)).toEqual({ heightM: -60, source: "gnss" });
  });

  it("lets every reading expire", () => {
    const { state } = runTracker(
      inOrder(
        climbing(20),
        readings(0, 20, () => 1400),
      ),
    );
    const all = (nowT) =>
      [readAltimeter, readGnssAltitude, readVario].map((read) => read(state, nowT));
    expect(all(at(22))).not.toContain(null);
    expect(all(at(30))).toEqual([null, null, null]);
  });

  it("never moves a value between references or invents a 0, whatever drops out", () => {
    const step = fc.record({
      sec: fc.integer({ min: 1, max: 15 }),
      baro: fc.boolean(),
      gnss: fc.boolean(),
      hpa: fc.option(fc.integer({ min: 950, max: 1050 })),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 1, maxLength: 10 }), (steps) => {
        const plan = steps.flatMap((each) => Array(each.sec).fill(each));
        const track = scriptedTrack([{ sec: plan.length - 1, kmh: 30, climbMs: 0.2 }]);
        const samples = track.flatMap((fix, index) => [
          {
            ...fix,
            baroAlt: plan[index].baro ? fix.baroAlt : null,
            gnssAlt: plan[index].gnss ? fix.gnssAlt : null,
          },
          ...(plan[index].hpa ? [qnh(index, plan[index].hpa)] : []),
        ]);
        const baroLike = (alt) => alt === null || (alt >= 1399.9 && alt <= 1431);
        const gnssLike = (alt) => alt === null || (alt >= 1499.9 && alt <= 1531);
        for (const state of runTracker(samples).states) {
          expect([readPressureAltitude(state), state.totals.maxBaroAlt].every(baroLike)).toBe(true);
          expect([readGnssAltitude(state), state.totals.maxGnssAlt].every(gnssLike)).toBe(true);
          expect(readAltimeter(state) === null).toBe(readPressureAltitude(state) === null);
          expect(Math.abs(readVario(state)?.climbMs ?? 0)).toBeLessThan(0.4);
        }
        const given = samples.filter(({ kind }) => kind === "fix");
        expect(trackRecording(samples, "flight").fixes).toEqual(given);
      }),
    );
  });
});

describe("the vario", () => {
  it("row 15: a replay follows the file, and statistics never follow the live barometer", () => {
    const { state } = trackRecording(climbing(), "flight");
    expect(readVario(state)).toMatchObject({ climbMs: expect.closeTo(2, 2), averageMs: 2 });
    expect(readPressureAltitude(state)).toBe(1640);

    const withBarometer = runTracker(
      inOrder(
        climbing(),
        readings(0, 120, () => 300),
      ),
    ).state;
    expect({ ...withBarometer, barometer: null }).toEqual(state);
  });

  it("does not spike when the barometer fails and returns", () => {
    const fixes = climbing(180).map((fix, index) =>
      index > 60 && index < 120 ? { ...fix, baroAlt: null } : fix,
    );
    const { states } = runTracker(fixes);
    expect([50, 100, 170].map((index) => readVario(states[index])?.source)).toEqual([
      "baro",
      "gnss",
      "baro",
    ]);
    for (const climbMs of climbs(states.slice(30))) expect(climbMs).toBeCloseTo(2, 1);
  });

  it("prefers an instrument to the phone and changes between them without a spike", () => {
    const phone = readings(0, 60, (sec) => 1000 + sec);
    const instrument = readings(20, 40, (sec) => 1004 + sec, "vario").map((each) => ({
      ...each,
      t: each.t + 1,
    }));
    const { states } = runTracker(inOrder(phone, instrument));
    const used = states.map(({ barometer }) => barometer?.sample.source);
    expect(used.filter((source, index) => source !== used[index - 1])).toEqual([
      "phone",
      "vario",
      "phone",
    ]);
    for (const climbMs of climbs(states.slice(75))) expect(climbMs).toBeCloseTo(1, 1);
  });

  it("ignores one wild pressure reading", () => {
    const samples = readings(0, 20, (sec) => (sec === 10 ? 1100 : 1000));
    expect(Math.max(...climbs(runTracker(samples).states).map(Math.abs))).toBeLessThan(0.01);
  });

  it("reaches 63 % of a step within 1.4 s at 5 Hz", () => {
    const { states } = runTracker(readings(0, 30, (sec) => 1000 + Math.max(0, sec - 20)));
    expect(climbs(states).findIndex((climbMs) => climbMs >= 0.63) / 5 - 20).toBeLessThan(1.41);
  });

  it("follows a spiral dive in and out", () => {
    const legs = [-5, -10, -15, -22, -22, -22, -22, -22].map((climbMs) => ({
      sec: 2,
      kmh: 60,
      climbMs,
    }));
    const { states } = runTracker(scriptedTrack([...legs, { sec: 20, kmh: 36, climbMs: -1 }]));
    expect(Math.min(...climbs(states))).toBeLessThan(-20);
    expect(climbs(states).at(-1)).toBeCloseTo(-1, 1);
  });
});
