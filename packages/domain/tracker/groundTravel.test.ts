import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readIgc } from "../igc/readIgc";
import { writeIgc } from "../igc/writeIgc";
import { seededRandom } from "../practice/seededRandom";
import { hasSamples, readSample } from "../testing/samples";
import { runTracker, scriptedTrack } from "../testing/scriptedTrack";
import { liveHoldPoint } from "./readings";
import { sharedFixes, trackRecording } from "./summary";

const GLIDE = { sec: 120, kmh: 36, climbMs: -1 };
const THERMAL = { sec: 90, kmh: 34, climbMs: 2, turnDegS: 18 };
const PACKING = { sec: 600 };
const FLOWN = [{ sec: 60 }, GLIDE, PACKING];
const FAST_DRIVE = [{ sec: 60, kmh: 60 }, { sec: 15 }, { sec: 60, kmh: 55 }];

const drives = (samples, kind = "flight") =>
  trackRecording(samples, kind).summary.segments.map(({ groundTravel }) => groundTravel);
const repeated = (times, legs) => Array.from({ length: times }, (_, at) => legs(at)).flat();

/** A road with a slow bend after each straight, which flattens out before the door. */
function road({ kmh, grade, straightSec, bendDeg }) {
  const leg = (sec, speed, turnDegS = 0) => ({
    sec,
    kmh: speed,
    climbMs: (grade * speed) / 3.6,
    turnDegS,
  });
  const bends = repeated(24, (at) => [
    leg(straightSec, kmh),
    leg(10, 11, ((at % 2 ? 1 : -1) * bendDeg) / 10),
  ]);
  return [...bends, { sec: 70, kmh: 25 }];
}

function withNoisyHeights(fixes, metres) {
  const random = seededRandom(1);
  let error = 0;
  return fixes.map((fix) => {
    error = error * 0.95 + (random() - 0.5) * metres;
    return {
      ...fix,
      gnssAlt: fix.gnssAlt + error,
      baroAlt: fix.baroAlt && fix.baroAlt + error / 4,
    };
  });
}

describe("a drive under 45 km/h", () => {
  const roads = fc
    .record({
      kmh: fc.integer({ min: 25, max: 44 }),
      grade: fc.constantFrom(-0.1, -0.06, 0, 0.05, 0.1),
      straightSec: fc.integer({ min: 30, max: 60 }),
      bendDeg: fc.constantFrom(70, 110, 150),
    })
    // Hairpins on level ground are the beats of a pilot who soars a dune.
    .filter(({ grade, bendDeg }) => grade !== 0 || bendDeg < 150);
  const phones = fc.record({ baro: fc.boolean(), reportsSpeed: fc.boolean() });

  it("stays out of the export, whether the pilot ends it parked or on arrival", () => {
    fc.assert(
      fc.property(roads, phones, fc.constantFrom(0, 90), (shape, phone, parkedSec) => {
        const legs = [...FLOWN, ...road(shape), { sec: parkedSec }];
        const fixes = withNoisyHeights(scriptedTrack(legs, { ...phone, altM: 2500 }), 2);
        expect(sharedFixes(trackRecording(fixes, "flight")).length).toBeLessThan(220);
      }),
      { numRuns: 40 },
    );
  });

  it("that cannot be told from soaring is kept as a flight, but does not go live", () => {
    const beats = road({ kmh: 25, grade: 0, straightSec: 30, bendDeg: 150 });
    const fixes = withNoisyHeights(scriptedTrack([...FLOWN, ...beats], { baro: false }), 2);
    expect(drives(fixes)).toEqual([false, false]);
    expect(liveHoldPoint(runTracker(fixes).state)).not.toBeNull();
  });

  const town = (hops) =>
    repeated(hops, (at) => [{ sec: 70, kmh: 30, headingDeg: at % 2 ? 0 : 90 }, { sec: 50 }]);

  it("is known across red lights that pass for landings", () => {
    expect(drives(scriptedTrack([...FLOWN, ...town(6)]))).toEqual([false, ...Array(6).fill(true)]);
  });

  it("is known on a straight, level road, and for the last streets after the shop", () => {
    const straight = repeated(2, () => [{ sec: 150, kmh: 35 }, { sec: 15 }]);
    const fixes = scriptedTrack([...FLOWN, ...straight, PACKING, ...town(1)]);
    expect(drives(fixes)).toEqual([false, true, true]);
  });
});

describe("a second flight without a circle is no drive", () => {
  const flights = {
    "a long glide with turns into wind": repeated(6, () => [
      { sec: 60, kmh: 40, climbMs: -1.1, headingDeg: 90 },
      { sec: 10, kmh: 15, climbMs: -1.1, headingDeg: 0 },
    ]),
    "a run along a dune": repeated(10, () => [
      { sec: 15, kmh: 32, climbMs: 0.4 },
      { sec: 15, kmh: 32, climbMs: -0.4 },
      { sec: 8, kmh: 2 },
    ]),
    "beats above a top landing": repeated(20, (at) => [
      { sec: 40, kmh: 30, headingDeg: at % 2 ? 0 : 180 },
      { sec: 6, kmh: 8, headingDeg: 270 },
    ]),
  };

  it.each(Object.entries(flights))("%s", (_, legs) => {
    expect(drives(scriptedTrack([...FLOWN, ...legs, PACKING]))).toEqual([false, false]);
  });

  const names = hasSamples ? JSON.parse(String(readSample("igc/expected.json"))).files : {};
  it.skipIf(!hasSamples)("the start and the end of each real flight, as a relaunch", async () => {
    for (const name of Object.keys(names)) {
      const { fixes, summary } = trackRecording(
        (await readIgc(readSample(`igc/${name}`))).fixes,
        "flight",
      );
      const starts = summary.segments.flatMap(({ takeoffT, landingT }) => [
        takeoffT - 10_000,
        landingT - 600_000,
      ]);
      for (const startT of starts) {
        const part = fixes.filter(({ t }) => t >= startT && t < startT + 900_000);
        if (part.length === 0) continue;
        const before = scriptedTrack(FLOWN, { start: part[0], startT: startT - 2_000_000 });
        const live = runTracker([...before, ...part]).events;
        expect(
          live.filter(({ type }) => type === "groundTravel"),
          name,
        ).toEqual([]);
      }
    }
  });
});

describe("one answer wherever it is asked", () => {
  it("counts terrain only as a stored mark", () => {
    const fixes = scriptedTrack([...FLOWN, ...FAST_DRIVE]);
    const { state, events } = runTracker(fixes, "flight", { groundAltM: () => 600 });
    expect(state.phase).toEqual(runTracker(fixes).state.phase);

    const { t } = events.find(({ type }) => type === "aloft");
    const mark = { kind: "segmentMark", t, takeoffT: t, mark: "flight", byTerrain: true };
    const marked = runTracker([...fixes, mark]).state;
    expect(marked.phase.open).toMatchObject({ shown: "flight", mark: "auto" });
    expect(liveHoldPoint(marked)).toBeNull();
  });

  it("keeps the flight of an upload whose marked drive was cut out", async () => {
    const fixes = scriptedTrack([...FLOWN, GLIDE]);
    const takeoffT = trackRecording(fixes, "flight").summary.segments[1].takeoffT;
    const mark = { kind: "segmentMark", t: fixes.at(-1).t, takeoffT, mark: "groundTravel" };
    const igc = writeIgc(sharedFixes(trackRecording([...fixes, mark], "flight")), {
      kind: "flight",
    });
    const uploaded = await readIgc(new TextEncoder().encode(igc));
    expect(drives([...uploaded.fixes, mark])).toEqual([false]);
  });

  it("leaves out lunch at home between two flights", () => {
    const legs = [...FLOWN, ...FAST_DRIVE, PACKING, ...FAST_DRIVE, PACKING, GLIDE, THERMAL];
    const tracked = trackRecording(scriptedTrack(legs), "flight");
    const [, there, , second] = tracked.summary.segments;
    const between = sharedFixes(tracked).filter(
      ({ t }) => t > there.takeoffT && t < second.takeoffT,
    );
    expect(between).toHaveLength(60);
  });
});
