import { describe, expect, test } from "vitest";

import { readIgc } from "../igc/readIgc";
import { readTask } from "../task/readTask";
import { isoTime } from "../task/taskDay";
import { planOf } from "../task/taskPlan";
import { makeTask, NOON, ORIGIN, turnpointAt } from "../task/testing/tasks";
import { hasSamples, readSample } from "../testing/samples";
import { scriptedTrack } from "../testing/scriptedTrack";
import { gapDay } from "./gap";
import { weightUpTo } from "./leading";
import { measurePerformance } from "./performance";
import { scoringRulesSchema } from "./rules";
import { scoreTask } from "./scoreTask";

const json = (name) => JSON.parse(readSample(name).toString());
const hoursOf = (time) => time.split(":").reduce((sum, part) => sum * 60 + Number(part), 0) / 3600;
const east = (sec, kmh = 36) => ({ sec, kmh, headingDeg: 90 });
const track = (legs, startT = NOON) => scriptedTrack(legs, { start: ORIGIN, startT });
const RULES = scoringRulesSchema.parse({
  wing: "paraglider",
  nominalDistanceKm: 4,
  minimumDistanceKm: 1,
  nominalTimeHours: 0.1,
});

describe.skipIf(!hasSamples)("real competitions", () => {
  test.each([
    ["hg-corryong-2021-t1", "hangGlider"],
    ["pg-unungra-2020-t2", "paraglider"],
  ])(
    "%s: starts and speed sections match to the second",
    { timeout: 60_000 },
    async (name, wing) => {
      const expected = json(`competitions/${name}/expected.json`);
      const text = readSample(`competitions/${name}/task.xctsk`).toString();
      const task = readTask(text, { id: makeTask().id, source: "file" }, NOON);
      const local = (t) => t && isoTime(t + expected.utcOffsetSeconds * 1000).slice(11, 19);
      expect(planOf(task).distanceM / 1000).toBeCloseTo(expected.taskKm_recomputed, 2);
      for (const { pilot, startLocal, essLocal_recomputed, distanceKm } of expected.pilots) {
        const igc = readSample(`competitions/${name}/${pilot}.igc`);
        const fixes = igc.includes("\nB") ? (await readIgc(igc)).fixes : [];
        const { startT, essT, goalT, distanceM } = measurePerformance(task, fixes, { wing });
        expect(local(essT), pilot).toBe(essLocal_recomputed ?? null);
        expect(goalT !== null, pilot).toBe(essT !== null);
        if (startLocal) expect(local(startT), pilot).toBe(startLocal);
        // The published distances come from an older method, and run about a kilometre longer.
        if (distanceKm > 5)
          expect(Math.abs(distanceM / 1000 - distanceKm), pilot).toBeLessThan(1.2);
      }
    },
  );

  function officialDay({ formula, statistics }, entries) {
    const rules = {
      wing: "hangGlider",
      nominalDistanceKm: Number(formula.nom_dist),
      minimumDistanceKm: Number(formula.min_dist),
      nominalTimeHours: Number(formula.nom_time),
    };
    const day = gapDay(entries, rules, { onFoot: false, stayedOnHill: 0 });
    expect(day.quality).toBeCloseTo(Number(statistics.day_quality), 2);
    return entries.map(day.pointsOf);
  }

  test.each([1, 3, 5, 8])("European championship task %i is within a point", (number) => {
    const official = json(`results-official/hg-europeans-2026-task${number}.json`);
    const taskKm = official.statistics.task_distance;
    const pilots = official.pilots.filter(({ distanceKm }) => distanceKm !== null);
    const entries = pilots.map(({ distanceKm, time, startLocal }) => ({
      distanceKm: Math.min(taskKm, distanceKm),
      hours: time && hoursOf(time),
      essT: time && Math.round((hoursOf(startLocal) + hoursOf(time)) * 3600),
      inGoal: time !== null && distanceKm > taskKm - 0.05,
      leadingCoefficient: null,
      earlySec: 0,
    }));
    officialDay(official, entries).forEach((points, at) => {
      const { pilot, distancePoints, timePoints, arrivalPoints } = pilots[at];
      expect(Math.abs(points.distance - distancePoints), pilot).toBeLessThanOrEqual(1);
      expect(Math.abs(points.time - timePoints), pilot).toBeLessThanOrEqual(1);
      // Arrivals in the same second share a place here; the official list orders them.
      if (entries.filter(({ essT }) => essT && essT === entries[at].essT).length > 1) return;
      expect(Math.abs(points.arrival - arrivalPoints), pilot).toBeLessThanOrEqual(1);
    });
  });

  test.each([1, 3])("Meduno task %i is within a point, leading included", (number) => {
    const official = json(`results-official/fs-meduno-2020-task${number}.json`);
    const pilots = official.pilots.filter(({ distance }) => distance > 0);
    const entries = pilots.map(({ distance, ss_time, finished_ss, reachedGoal, lc }) => ({
      distanceKm: distance,
      hours: finished_ss && hoursOf(ss_time),
      essT: finished_ss && Date.parse(finished_ss),
      inGoal: reachedGoal === "1",
      leadingCoefficient: lc || null,
      earlySec: 0,
    }));
    officialDay(official, entries).forEach((points, at) => {
      for (const part of ["distance", "time", "leading", "arrival"]) {
        expect(Math.abs(points[part] - pilots[at][`${part}_points`]), part).toBeLessThanOrEqual(1);
      }
    });
  });
});

describe("a race", () => {
  const task = makeTask();
  const score = (tracks, rules = RULES, flown = task) =>
    scoreTask(
      flown,
      Object.entries(tracks).map(([name, fixes]) => ({
        name,
        performance: measurePerformance(flown, fixes, rules),
      })),
      rules,
    ).results;

  test("ranks by points, and a pilot without fixes gets the minimum distance", () => {
    const results = score({
      none: [],
      short: track([east(300)]),
      slow: track([east(800, 30)]),
      fast: track([east(600)]),
      twin: track([east(600)]),
    });
    expect(results.map(({ name, rank }) => `${rank} ${name}`)).toEqual([
      "1 fast",
      "1 twin",
      "3 slow",
      "4 short",
      "5 none",
    ]);
    expect(results[0].points.total).toBeCloseTo(1000, 0);
    expect(results[2].points.leading).toBeLessThan(results[0].points.leading);
    expect(results[4]).toMatchObject({ distanceKm: 1, timeSec: null });
    expect(scoreTask(task, [], RULES)).toEqual({ quality: 0, results: [] });
  });

  test("what follows a landing does not continue the flight", () => {
    const { goalT, distanceM } = measurePerformance(
      task,
      track([east(300), east(60, 0), east(300)]),
    );
    expect(goalT).toBeNull();
    expect(distanceM).toBeCloseTo(3000, -2);
  });

  test("an early start costs a hang glider points, and a paraglider the task", () => {
    const early = { early: track([east(600)], NOON - 160_000) };
    expect(score(early)[0].performance.distanceM).toBeCloseTo(1000, -1);
    const hangGliders = { ...RULES, wing: "hangGlider" };
    expect(score(early, hangGliders)[0].points.penalty).toBe(29.5);
    const tooEarly = { early: track([east(600)], NOON - 500_000) };
    expect(score(tooEarly, hangGliders)[0].distanceKm).toBe(1);
  });

  test("the leading coefficient of a steady flight follows from its formula", () => {
    expect(weightUpTo(1)).toBeCloseTo(0.67336, 4);
    // From 100 s to 500 s, the mean time weighted by the distance left is 100 + 400 / 3.
    const { leading } = measurePerformance(task, track([east(600)]), { wing: "hangGlider" });
    expect(leading).toEqual({ flown: expect.closeTo(233.3 / 1800, 2), unflown: 0 });
  });
});

test("hike-and-fly scores the walk, and stops at a board that was not confirmed", () => {
  const turnpoints = [
    turnpointAt(0, 0, { role: "launch" }),
    turnpointAt(2000, 0, { kind: "landSign", radius: 200 }),
    turnpointAt(3000, 0),
  ];
  const task = makeTask({ type: "hikefly", turnpoints, deadline: isoTime(NOON + 1_200_000) });
  const day = (kmh) => track([east(10, 0), east(200), east(60, 0), east(1500, kmh)]);
  const boards = [{ t: NOON + 260_000, index: 1 }];
  const { results } = scoreTask(
    task,
    [
      { performance: measurePerformance(task, day(4), { boards }) },
      { performance: measurePerformance(task, day(1), { boards }) },
      { performance: measurePerformance(task, day(4)) },
    ],
    { ...RULES, nominalDistanceKm: 2 },
  );
  expect(results.map(({ performance }) => performance.late)).toEqual([false, true, true]);
  expect(results.map(({ distanceKm }) => distanceKm.toFixed(1))).toEqual(["2.6", "2.3", "1.8"]);
  expect(results[0].points).toMatchObject({ leading: 0, total: expect.closeTo(1000, 0) });
});

test("on a day worth nothing, the faster pilot is still listed first", () => {
  const task = makeTask();
  const pilots = [36, 45].map((kmh) => ({
    kmh,
    performance: measurePerformance(task, track([east(650, kmh)]), { wing: "paraglider" }),
  }));
  const { quality, results } = scoreTask(task, pilots, { ...RULES, nominalTimeHours: 2 });
  expect(quality).toBe(0);
  expect(results.map(({ kmh }) => kmh)).toEqual([45, 36]);
});
