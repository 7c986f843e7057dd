import { describe, expect, it } from "vitest";

import { turnDeg } from "../geo/sphere";
import { practiceFlight } from "../practice/practiceFlight";
import { runTracker, SCRIPT_START_T, scriptedTrack } from "../testing/scriptedTrack";
import { trackRecording } from "./summary";
import { summarySchema } from "./summarySchema";
import { stepTracker } from "./tracker";
import { EMPTY_TRAIL, extendTrail } from "./trail";

const startT = SCRIPT_START_T;
const GLIDE = { sec: 60, kmh: 36, climbMs: -1.25 };

describe.each([true, false])("with reported speed: %s", (reportsSpeed) => {
  it.each([18, -18])("finds circling at %d°/s and the wind in it", (turnDegS) => {
    const thermal = { sec: 120, kmh: 36, climbMs: 2, turnDegS };
    const wind = { fromDeg: 290, speedMs: 4 };
    const { state, events } = runTracker(
      scriptedTrack([GLIDE, thermal, GLIDE], { reportsSpeed, wind }),
    );
    const [start, end] = events.filter(({ type }) => type.startsWith("circling"));
    expect(Math.abs(start.t - startT - 60_000)).toBeLessThan(3000);
    expect(Math.abs(end.t - startT - 180_000)).toBeLessThan(8000);
    expect(state.wind?.speedMs).toBeCloseTo(4, 1);
    expect(Math.abs(turnDeg(290, state.wind?.fromDeg))).toBeLessThan(2);
  });

  it("gives speed, track and glide ratio across the date line", () => {
    const start = { lat: -17, lon: 179.997 };
    const { state } = runTracker(scriptedTrack([GLIDE], { reportsSpeed, start }));
    expect(state.motion).toMatchObject({
      speedMs: expect.closeTo(10, 2),
      trackDeg: expect.closeTo(90, 1),
    });
    expect(state.vario.glideRatio).toBeCloseTo(8, 1);
    expect(state.wind).toBeNull();
  });
});

it.each([1, 2, 3])("the practice pilot of seed %d launches, thermals in wind and lands", (seed) => {
  const fixes = practiceFlight({ startT, seed });
  const { summary, state } = trackRecording(fixes, "flight");
  expect(fixes).toEqual(practiceFlight({ startT, seed }));
  expect(summarySchema.parse(summary)).toMatchObject({
    fixCount: 720,
    segments: [{ landed: true, groundTravel: false }],
    sources: { baro: "ok", gnss: "ok" },
  });
  expect(state.wind?.speedMs).toBeCloseTo(3, 1);
  expect(state.qnh?.origin).toBe("auto");
});

it("continues from a state that went through JSON, and never changes an earlier one", () => {
  const fixes = practiceFlight({ startT });
  const checkpoint = runTracker(fixes.slice(0, 150)).state;
  const json = JSON.stringify(checkpoint);
  const finish = (from) =>
    fixes.slice(150).reduce((state, fix) => stepTracker(state, fix).state, from);
  expect(finish(JSON.parse(json))).toEqual(finish(checkpoint));
  expect(JSON.stringify(checkpoint)).toBe(json);
});

it("keeps the state and the trail small through 12 hours", () => {
  let trail = EMPTY_TRAIL;
  const fixes = practiceFlight({ startT, durationSec: 43_200 });
  const { state, summary } = trackRecording(fixes, "flight", {
    observe: (each) => {
      trail = extendTrail(trail, each);
    },
  });
  expect(summary.segments).toHaveLength(1);
  expect(JSON.stringify(state).length).toBeLessThan(15_000);
  expect(trail.recent).toHaveLength(300);
  expect(trail.whole.length).toBeLessThanOrEqual(1500);
  expect(trail.whole[0].t).toBe(startT);
});

it("sums up a recording with no fix", () => {
  expect(trackRecording([], "flight").summary).toMatchObject({
    span: null,
    stats: { maxAlt: null, airtime: 0 },
  });
});
