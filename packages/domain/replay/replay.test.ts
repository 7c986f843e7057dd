import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readIgc } from "../igc/readIgc";
import { hasSamples, readSample } from "../testing/samples";
import { runTracker, SCRIPT_START_T, scriptedTrack } from "../testing/scriptedTrack";
import { runToEnd } from "../time/slices";
import { readPressureAltitude, readVario } from "../tracker/readings";
import { EMPTY_TRAIL, extendTrail } from "../tracker/trail";
import { altitudeLine } from "./altitudeLine";
import { openReplay } from "./openReplay";
import { projection } from "./perspective";
import { advance, frame, openPlayback, seek, togglePlaying, zoom } from "./player";
import { strandsOf } from "./strands";

const at = (sec) => SCRIPT_START_T + sec * 1000;
const open = (samples) => runToEnd(openReplay(samples, "flight"));
const GLIDE = { sec: 300, kmh: 36, climbMs: -1 };
const DAY = scriptedTrack(
  [
    { sec: 100, kmh: 0 },
    GLIDE,
    { sec: 200, kmh: 36, climbMs: 2, turnDegS: -18 },
    GLIDE,
    { ...GLIDE, sec: 60, silent: true },
    { ...GLIDE, sec: 100 },
    { sec: 100, kmh: 0 },
  ],
  { reportsSpeed: true },
);
const replay = open(DAY);
const { track } = replay;

describe("analysis", () => {
  const wind = { fromDeg: 270, speedMs: 3 };
  const circle = (turnDegS, climbMs) => ({ sec: 200, kmh: 36, climbMs, turnDegS });
  const { analysis } = open(
    scriptedTrack([GLIDE, circle(18, 2), GLIDE, circle(-18, 1), GLIDE, circle(18, -1), GLIDE], {
      wind,
    }),
  );

  it("gives each thermal's gain, climb, turn and drift, and leaves out circling in sink", () => {
    expect(analysis.thermals.map(({ turn }) => turn)).toEqual(["right", "left"]);
    const [first] = analysis.thermals;
    expect(Math.abs(first.gainM - 400)).toBeLessThan(15);
    expect(Math.abs(first.climbMs - 2)).toBeLessThan(0.15);
    expect(first.drift.speedMs).toBeCloseTo(3, 1);
    expect(Math.abs(first.drift.towardDeg - 90)).toBeLessThan(2);
    expect(Math.abs(analysis.circlingMs - 600_000)).toBeLessThan(30_000);
  });

  it("gives each glide's distance, ratio and speed", () => {
    expect(analysis.glides).toHaveLength(4);
    const [downwind] = analysis.glides;
    expect(Math.abs(downwind.distanceM - 3900)).toBeLessThan(50);
    expect(downwind.ratio).toBeCloseTo(13, 0);
    expect(downwind.speedMs).toBeCloseTo(13, 1);
  });

  it("gives the wind by height, highest first", () => {
    const heights = analysis.windProfile.map(({ heightM }) => heightM);
    expect(heights.length).toBeGreaterThan(3);
    expect(heights).toEqual([...heights].sort((a, b) => b - a));
    for (const layer of analysis.windProfile) expect(layer.speedMs).toBeCloseTo(3, 0);
  });

  it("uses GNSS throughout when the barometer stops halfway", () => {
    const halved = open(DAY.map((fix) => (fix.t > at(500) ? { ...fix, baroAlt: null } : fix)));
    expect(halved.analysis.source).toBe("gnss");
    expect(Math.abs(halved.analysis.thermals[0].gainM - 400)).toBeLessThan(15);
  });

  it("counts nothing in a segment marked as ground travel, until the mark is undone", () => {
    const mark = (mark) => ({ kind: "segmentMark", t: at(2000), takeoffT: at(100), mark });
    const marked = open([...DAY, mark("groundTravel")]).analysis;
    expect(marked).toMatchObject({
      thermals: [],
      glides: [],
      wind: null,
      farthestFromLaunchM: null,
    });
    expect(open([...DAY, mark("groundTravel"), mark("auto")]).analysis).toEqual(replay.analysis);
  });

  it.skipIf(!hasSamples)("takes no distance from g12's wild positions", async () => {
    const { fixes } = await readIgc(readSample("igc/g12-syride-bad-lines.igc"));
    expect(open(fixes).analysis.farthestFromLaunchM ?? 0).toBeLessThan(15_000);
  });
});

describe("seeking", () => {
  it("shows what playing up to there would, in any order of seeks", () => {
    const qnh = { kind: "qnh", t: at(500), hpa: 1025, origin: "manual" };
    const samples = [...DAY.slice(0, 501), qnh, ...DAY.slice(501)];
    const { momentAt } = open(samples);
    const { states } = runTracker(samples);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1160 }), (sec) => {
        const played = states.filter((_, index) => samples[index].t <= at(sec));
        const { tracker, trail } = momentAt(at(sec));
        expect(tracker).toEqual(played.at(-1));
        expect(trail).toEqual(played.reduce(extendTrail, EMPTY_TRAIL));
      }),
      { numRuns: 40 },
    );
  });

  it("reads climb and pressure altitude from the recording", () => {
    const { tracker } = replay.momentAt(at(500));
    expect(readVario(tracker).climbMs).toBeCloseTo(2, 1);
    expect(readPressureAltitude(tracker)).toBeCloseTo(1300);
  });
});

describe("playback", () => {
  const playingAt = (sec) => togglePlaying(openPlayback(track.whole, at(sec)), track);

  it("runs at its rate, skips a gap, stops at the end and starts over", () => {
    expect(advance(playingAt(0), track, 500).t).toBe(at(8));
    expect(advance(playingAt(899), track, 500).t).toBe(at(961));
    const ended = advance(playingAt(1155), track, 500);
    expect(ended).toMatchObject({ t: track.whole.end, playing: false });
    expect(togglePlaying(ended, track)).toMatchObject({ t: at(0), playing: true });
  });

  it("keeps the cursor in the window and the window in the recording", () => {
    const time = fc.integer({ min: -100, max: 1300 }).map(at);
    const move = fc.oneof(
      time.map((t) => (now) => seek(now, track, t)),
      fc.constantFrom(0.1, 0.5, 2, 10).map((factor) => (now) => zoom(now, track, factor)),
      time.map((start) => (now) => frame(now, track, { start, end: start + 90_000 })),
    );
    fc.assert(
      fc.property(fc.array(move), (moves) => {
        const { t, window } = moves.reduce((now, change) => change(now), playingAt(0));
        const times = [track.whole.start, window.start, t, window.end, track.whole.end].map(
          Math.round,
        );
        expect(times).toEqual([...times].sort((a, b) => a - b));
      }),
    );
  });
});

describe("drawing", () => {
  it("tells walking, flying and gaps apart, and thins the track", () => {
    const strands = strandsOf(track, track.whole, 200);
    expect(strands.map(({ kind }) => kind)).toEqual(["walk", "flight", "gap", "flight", "walk"]);
    expect(strands.flatMap(({ knots }) => knots).length).toBeLessThan(60);
    expect(strands[1].knots[3].climbMs).toBeCloseTo(-1);
    expect(strands[1].knots[3].speedMs).toBeCloseTo(10, 1);
  });

  it("breaks the altitude line at a gap, and keeps its extremes however narrow the chart", () => {
    const pieces = altitudeLine(DAY, (fix) => fix.gnssAlt, track.whole, 10, track.gapMs);
    const heights = pieces.flat().map(({ metres }) => metres);
    expect(pieces).toHaveLength(2);
    expect(heights.length).toBeLessThan(30);
    expect([Math.min(...heights), Math.max(...heights)]).toEqual([1140, 1600]);
  });

  it("draws what is higher above, and what is farther smaller", () => {
    const focus = { east: 0, north: 0, up: 0 };
    const project = projection({ headingDeg: 0, tiltDeg: 0, zoom: 1, focus }, { x: 0, y: 0 }, 100);
    expect(project(1, 0, 0.5)).toEqual({ x: 100, y: -50 });
    expect(project(1, 1, 0.5)).toEqual({ x: 80, y: -40 });
  });
});
