import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { destination } from "../geo/sphere";
import { type Leg, runTracker, SCRIPT_START_T, scriptedTrack } from "../testing/scriptedTrack";
import { liveHoldPoint } from "./readings";
import { sharedFixes, trackRecording } from "./summary";

const STAND = { sec: 60 };
const GLIDE = { sec: 120, kmh: 36, climbMs: -1 };
const THERMAL = { sec: 90, kmh: 34, climbMs: 2, turnDegS: 18 };
const DRIVE = [{ sec: 60, kmh: 60 }, { sec: 15 }, { sec: 60, kmh: 55 }];

const at = (sec) => SCRIPT_START_T + sec * 1000;
const happenings = (fixes, kind?) =>
  runTracker(fixes, kind)
    .events.filter(({ type }) => ["takeoff", "landing", "autoEnd", "groundTravel"].includes(type))
    .map(({ type, t }) => [type, Math.round((t - SCRIPT_START_T) / 1000)]);
const types = (fixes, kind?) => happenings(fixes, kind).map(([type]) => type);

describe.each([true, false])("with reported speed: %s", (reportsSpeed) => {
  const track = (legs: Leg[]) => scriptedTrack(legs, { reportsSpeed });

  it("takes off after 10 s at 20 km/h, however the timestamps jitter", () => {
    const jitters = fc.array(fc.integer({ min: 0, max: 250 }), { minLength: 20, maxLength: 20 });
    fc.assert(
      fc.property(jitters, (lateMs) => {
        const run = { sec: 10, kmh: 20 };
        const fixes = track(reportsSpeed ? [run] : [{ sec: 5 }, run]);
        const jittered = fixes.map((fix, index) => ({ ...fix, t: fix.t + lateMs[index] }));
        expect(types(jittered)).toEqual(["takeoff"]);
      }),
    );
  });

  it("does not take off after 8 s, or at 14 km/h", () => {
    expect(types(track([STAND, { sec: 8, kmh: 20 }, STAND]))).toEqual([]);
    expect(types(track([STAND, { sec: 300, kmh: 14 }]))).toEqual([]);
  });

  it("lands after 30 s below 3 km/h and not after 28 s", () => {
    expect(types(track([GLIDE, { sec: 28 }, GLIDE]))).toEqual(["takeoff"]);
    expect(types(track([GLIDE, { sec: 31 }]))).toEqual(["takeoff", "landing"]);
  });

  it("row 1: slow soaring is one flight", () => {
    const hover = { sec: 60, kmh: 1, climbMs: 0.5 };
    expect(types(track([GLIDE, hover, GLIDE]))).toEqual(["takeoff"]);
  });

  it("row 2: a position frozen while sinking is no landing", () => {
    expect(types(track([GLIDE, { sec: 60, climbMs: -1.5 }, GLIDE]))).toEqual(["takeoff"]);
  });

  it("row 3: a slow tow starts on the ground", () => {
    const { state } = runTracker(track([STAND, { sec: 90, kmh: 9, climbMs: 2 }, GLIDE]));
    expect(state.phase.segments).toHaveLength(1);
    expect(state.phase.launch?.gnssAlt).toBeLessThan(1510);
  });

  it("row 4: both parts around a top landing are recorded", () => {
    const { summary } = trackRecording(track([STAND, GLIDE, { sec: 90 }, GLIDE]), "flight");
    expect(summary.segments.map(({ landed }) => landed)).toEqual([true, false]);
    expect(Math.abs(summary.stats.airtime - 240)).toBeLessThan(3);
    expect(summary.stats.distance).toBeCloseTo(2.4, 1);
  });

  it("row 22: a gap, then a batch, is no landing and loses no fix", () => {
    const gap = { ...THERMAL, sec: 60, climbMs: 0, silent: true };
    const fixes = track([GLIDE, gap, { ...GLIDE, sec: 30 }]);
    expect(types(fixes)).toEqual(["takeoff"]);
    expect(trackRecording(fixes, "flight").fixes).toEqual(fixes);
  });
});

describe("doubtful fixes", () => {
  it("row 8: only the fix stamped far ahead is dropped", () => {
    const fixes = scriptedTrack([{ ...GLIDE, sec: 3 }]);
    const stamped = fixes.with(1, { ...fixes[1], t: fixes[1].t + 81 * 60_000 });
    expect(trackRecording(stamped, "flight").fixes).toEqual(fixes.toSpliced(1, 1));
    expect(runTracker(stamped).state.fix).toEqual(fixes[3]);
  });

  it("row 20: a first fix 3000 km away gives no takeoff and no distance", () => {
    const [first, ...rest] = scriptedTrack([STAND], { reportsSpeed: false });
    const fixes = [{ ...first, ...destination(first, 90, 3_000_000) }, ...rest];
    expect(types(fixes)).toEqual([]);
    expect(runTracker(fixes).state.motion.odometerM).toBe(0);
    expect(trackRecording(fixes, "flight").fixes).toEqual(rest);
  });

  it("goes on after a first fix stamped far ahead", () => {
    const [first, ...rest] = scriptedTrack([STAND, GLIDE]);
    const fixes = [{ ...first, t: at(86_400) }, ...rest];
    expect(happenings(fixes)).toEqual([["takeoff", 61]]);
    expect(trackRecording(fixes, "flight").fixes).toEqual(rest);
  });

  it("keeps rising times and finite figures whatever is corrupted", () => {
    const flight = scriptedTrack([STAND, GLIDE, STAND], { reportsSpeed: false });
    const glitch = fc.record({
      index: fc.nat(flight.length - 1),
      length: fc.integer({ min: 1, max: 14 }),
      ms: fc.constantFrom(0, -3_600_000, -15_000, -1000, 20_000, 3_600_000),
      deg: fc.constantFrom(0, 0.01, 30, Number.NaN),
    });
    fc.assert(
      fc.property(fc.array(glitch, { maxLength: 5 }), (glitches) => {
        const fixes = flight.map((fix, position) => {
          const hit = glitches.find(
            ({ index, length }) => position >= index && position < index + length,
          );
          return hit ? { ...fix, t: fix.t + hit.ms, lat: fix.lat + hit.deg } : fix;
        });
        const tracked = trackRecording(fixes, "flight");
        expect(
          tracked.fixes.every((fix, index) => !index || fix.t > tracked.fixes[index - 1].t),
        ).toBe(true);
        expect(tracked.summary.stats.airtime).toBeGreaterThanOrEqual(0);
        const { state } = runTracker(fixes);
        expect(
          JSON.stringify(state, (_, value) => (Number.isNaN(value) ? "NaN" : value)),
        ).not.toContain("NaN");
      }),
    );
  });

  it("does not land on a receiver's false zero speed", () => {
    const level = scriptedTrack([{ sec: 120, kmh: 36 }]);
    const fixes = level.map((fix, index) => (index > 30 ? { ...fix, speed: 0 } : fix));
    expect(types(fixes)).toEqual(["takeoff"]);
  });
});

describe("after the landing", () => {
  const flown = [STAND, GLIDE, STAND];

  it("ends an ordinary flight after 2 h on the ground, which a drive does not reset", () => {
    const fixes = scriptedTrack([...flown, ...DRIVE, { sec: 7200 }]);
    expect(types(fixes)).toEqual([
      "takeoff",
      "landing",
      "takeoff",
      "groundTravel",
      "landing",
      "autoEnd",
    ]);
    expect(happenings(fixes).at(-1)).toEqual(["autoEnd", 181 + 7200]);
    expect(types(fixes, "hikefly")).not.toContain("autoEnd");
  });

  it("waits on the launch for as long as it takes", () => {
    expect(types(scriptedTrack([{ sec: 7300 }]))).toEqual([]);
  });

  it("leaves the drive home out of the figures and the export", () => {
    const tracked = trackRecording(scriptedTrack([{ sec: 200 }, ...flown, ...DRIVE]), "flight");
    expect(tracked.summary.stats.airtime).toBe(120);
    expect(tracked.summary.span).toMatchObject({
      startT: at(201),
      endT: at(381),
      exportEndT: at(411),
    });
    expect(sharedFixes(tracked)).toHaveLength(211);
  });

  it("lets the pilot change the mark, and undo that", () => {
    const fixes = scriptedTrack([...flown, ...DRIVE, STAND]);
    const mark = (to) => ({ kind: "segmentMark", t: at(999), takeoffT: at(241), mark: to });
    const airtime = (...marks) =>
      trackRecording([...fixes, ...marks], "flight").summary.stats.airtime;
    expect(airtime(mark("flight"))).toBe(255);
    expect(airtime(mark("flight"), mark("auto"))).toBe(120);
  });

  it("holds the live track until a relaunch shows flight", () => {
    const holdAfter = (legs) => liveHoldPoint(runTracker(scriptedTrack(legs)).state);
    expect(holdAfter([STAND, GLIDE])).toBeNull();
    expect(holdAfter([...flown, ...DRIVE, STAND])).toMatchObject({ t: at(181) });
    expect(holdAfter([...flown, GLIDE])).toMatchObject({ t: at(181) });
    expect(holdAfter([...flown, GLIDE, THERMAL])).toBeNull();
  });

  it("keeps a hike live on foot, but not after a drive", () => {
    const holdAfter = (legs) => liveHoldPoint(runTracker(scriptedTrack(legs), "hikefly").state);
    const walk = { sec: 100, kmh: 4 };
    expect(holdAfter([...flown, walk])).toBeNull();
    expect(holdAfter([...flown, ...DRIVE, STAND, ...DRIVE, STAND, walk])).toMatchObject({
      t: at(241),
    });
  });

  it("does not take a fast glide or ridge soaring for a drive", () => {
    const beat = [
      { sec: 40, kmh: 48, headingDeg: 0 },
      { sec: 40, kmh: 25, headingDeg: 180 },
    ];
    expect(types(scriptedTrack([...flown, ...beat, ...beat]))).not.toContain("groundTravel");
    expect(types(scriptedTrack([...flown, { sec: 400, kmh: 90, climbMs: -2 }]))).not.toContain(
      "groundTravel",
    );
  });
});

describe("the start of a recording", () => {
  it("notices a start in mid-air, but not a launch or a level run", () => {
    const startedInAir = (legs) => runTracker(scriptedTrack(legs)).state.phase.startedInAir;
    expect([[GLIDE], [STAND, GLIDE], [{ sec: 20, kmh: 20 }]].map(startedInAir)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("starts where the pilot started it by hand", () => {
    const samples = [{ kind: "startNow", t: at(10) }, ...scriptedTrack([{ sec: 300 }, GLIDE])];
    expect(trackRecording(samples, "flight").summary.span?.startT).toBe(at(10));
  });
});
