import { expect, test } from "vitest";

import { createAirspace } from "../airspace/airspace";
import { readNotices } from "../airspace/readNotices";
import { readOpenAir } from "../airspace/readOpenAir";
import { destination, distanceM } from "../geo/sphere";
import { indexObstacles } from "../obstacle/obstacle";
import { runTracker, SCRIPT_START_T, scriptedTrack } from "../testing/scriptedTrack";

const START = { lat: 46.5, lon: 7.9 };
const AROUND = "V X=46:30:00 N 007:54:00 E\nDC 4";
const zones = (head, shape = AROUND) => readOpenAir(`${head}\nAN Test\n${shape}`).zones;
const LEVEL = [{ sec: 40, kmh: 36 }];

function fly(loaded, legs = LEVEL, { script = {}, briefings = [], ...env } = {}) {
  const airspace = createAirspace([loaded], briefings);
  const { state, events } = runTracker(scriptedTrack(legs, script), "flight", { airspace, ...env });
  const warnings = events
    .filter(({ type }) => type === "airspaceWarning")
    .map(({ encounter }) => encounter);
  return { ...state.hazards, events, warnings };
}

test.each([1, 4])(
  "climbing at %d m/s warns 60, 30 and 15 s below the floor, then inside",
  (climbMs) => {
    const legs = [...LEVEL, { sec: 120, kmh: 36, climbMs, turnDegS: 15 }];
    const { warnings } = fly(zones(`AC D\nAL ${1500 + 100 * climbMs}m AMSL\nAH UNL`), legs, {
      script: { baro: false },
    });
    expect(warnings.map(({ level }) => level)).toEqual([1, 2, 3, 4]);
    expect(warnings[0].verticalM / climbMs).toBeCloseTo(59, -0.7);
  },
);

test("sinking onto a ceiling warns, and level flight above it does not", () => {
  const below = zones("AC D\nAL GND\nAH 1400m AMSL");
  expect(fly(below).warnings).toEqual([]);
  expect(fly(below, [{ sec: 40, kmh: 36, climbMs: -1.5 }]).warnings[0].lies).toBe("below");
});

test("each limit is measured in its own reference", () => {
  const gap = (floor, options) => fly(zones(`AC D\nAL ${floor}\nAH UNL`), LEVEL, options).next;
  expect(gap("FL100")).toMatchObject({
    verticalM: expect.closeTo(3048 - 1400),
    approximate: false,
  });
  expect(gap("3048m AMSL").verticalM).toBeCloseTo(3048 - 1500, -1);
  expect(gap("600m AGL", { groundAltM: () => 1200 }).verticalM).toBeCloseTo(300, -1);
  expect(gap("FL100", { script: { baro: false } }).approximate).toBe(true);
});

test("a missing reference errs towards warning", () => {
  expect(fly(zones("AC P\nAL GND\nAH 300m AGL")).warnings).toMatchObject([
    { level: 3, approximate: true },
  ]);
  expect(
    fly(zones("AC P\nAL GND\nAH 300m AGL"), LEVEL, { groundAltM: () => 500 }).warnings,
  ).toEqual([]);
  expect(
    fly(zones("AC D\nAL FL52\nAH UNL"), LEVEL, { script: { baro: false } }).warnings,
  ).toHaveLength(1);
});

test("terrain that is still being read gives no false warning, and holds none back for long", () => {
  const low = zones("AC P\nAL GND\nAH 300m AGL");
  const warningsIfLate = (lateFromM, lateToM) => {
    const isGroundDue = (place) => {
      const flownM = distanceM(START, place);
      return flownM > lateFromM && flownM < lateToM;
    };
    const groundAltM = (lat, lon) => (isGroundDue({ lat, lon }) ? null : 500);
    return fly(low, [{ sec: 90, kmh: 36 }], { isGroundDue, groundAltM }).warnings.length;
  };
  expect([warningsIfLate(200, 500), warningsIfLate(200, Infinity)]).toEqual([0, 1]);
});

test("an edge ahead warns once for each level, and passes after turning away", () => {
  const ahead = zones("AC CTR\nAL GND\nAH UNL", "V X=46:30:00 N 007:56:14 E\nDC 1");
  const { warnings, events } = fly(ahead, [
    { sec: 75, kmh: 36 },
    { sec: 50, kmh: 36, headingDeg: 270 },
  ]);
  expect(warnings.map(({ lies, level }) => [lies, level])).toEqual([
    ["beside", 1],
    ["beside", 2],
  ]);
  expect(events.filter(({ type }) => type === "hazardPassed")).toHaveLength(1);
});

test.each([
  ["AC E", false, 0],
  ["AC E", true, 1],
  ["AC G\nAY R", false, 1],
  ["AC UNC\nAY FIS", true, 0],
  ["AC R\nAA 2020-01-01T00:00Z/2020-01-02T00:00Z", false, 0],
])("%j with warnings in E and G %s warns %d times", (head, warnInOpenAir, count) => {
  expect(fly(zones(`${head}\nAL GND\nAH UNL`), LEVEL, { warnInOpenAir }).warnings).toHaveLength(
    count,
  );
});

test("a silenced zone is quiet until its time is up", () => {
  const loaded = zones("AC D\nAL GND\nAH UNL");
  const until = (t) => fly(loaded, LEVEL, { silenced: { [loaded[0].id]: t } }).warnings.length;
  expect([until(Infinity), until(SCRIPT_START_T)]).toEqual([0, 1]);
});

test("activation is unknown without notices from the last 24 hours", () => {
  const { notices } = readNotices(
    "W0001/26 NOTAMN\nQ) LSAS/QOBCE/V/M/E/000/100/4624N00702E004\nB) 2601010000 C) PERM\nE) CRANE",
  );
  const unknown = (hoursOld) => {
    const briefings = [{ notices, datedAt: SCRIPT_START_T - hoursOld * 3_600_000 }];
    return fly(zones("AC R\nAA NONE\nAL GND\nAH UNL"), LEVEL, { briefings }).activationUnknown;
  };
  expect([unknown(23), unknown(25)]).toEqual([false, true]);
});

test("another country's file does not make a place clear", () => {
  const far = zones("AC D\nAL GND\nAH UNL", "V X=40:00:00 N 003:00:00 W\nDC 5");
  expect(fly(far)).toMatchObject({ covered: false, next: null });
});

test("a cable warns between its distant supports, unless the pilot is well above", () => {
  const middle = destination(START, 90, 600);
  const points = [destination(middle, 0, 900), destination(middle, 180, 900)];
  const warnings = (topM) =>
    fly([], LEVEL, {
      obstacles: indexObstacles([{ name: "cable", points, topM, heightM: null }]),
    }).events.filter(({ type }) => type === "obstacleWarning");
  expect(warnings(1490)[0].obstacle.distanceM).toBeCloseTo(300, -1.5);
  expect(warnings(1300)).toEqual([]);
  expect(warnings(null)[0].obstacle.approximate).toBe(true);
});
