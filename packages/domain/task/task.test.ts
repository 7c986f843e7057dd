import fc from "fast-check";
import { zlibSync } from "fflate";
import { describe, expect, test } from "vitest";

import { InputError } from "../errors/inputError";
import { destination } from "../geo/sphere";
import { hasSamples, readSample } from "../testing/samples";
import { HOUR_MS } from "../time/durations";
import { boardNamed, readBoards } from "./boards";
import { geodesic } from "./earth";
import { readTask } from "./readTask";
import { datedTimes, taskOnDayOf } from "./taskDay";
import { resolveTaskLink } from "./taskLink";
import { planOf } from "./taskPlan";
import { makeTask, NOON, ORIGIN, turnpointAt } from "./testing/tasks";

const read = (text, now = NOON) => readTask(text, { id: makeTask().id, source: "file" }, now);
const sample = (name) => read(readSample(`tasks/${name}`).toString());
const point = (lon, more = {}) => ({
  radius: 400,
  waypoint: { name: "A", lat: 46, lon, altSmoothed: 500 },
  ...more,
});
const file = (more = {}) => JSON.stringify({ turnpoints: [point(8), point(8.1)], ...more });
const refusal = (job) => {
  try {
    job();
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
};

describe.skipIf(!hasSamples)("real tasks", () => {
  const expected = hasSamples ? JSON.parse(readSample("tasks/expected.json").toString()).tasks : {};

  test.each(Object.entries(expected))("%s has its published distance", (name, figures) => {
    const files = name.includes(".") ? [name] : [`${name}.xctsk`, `${name}.qr.txt`];
    const tasks = files.map(sample);
    for (const task of tasks) {
      expect(task.turnpoints).toHaveLength(figures.turnpoints);
      expect(task.goal === "line").toBe(figures.goalLine);
      if (!figures.optimisedKm_recomputed) continue;
      const errorM = planOf(task).distanceM - figures.optimisedKm_recomputed * 1000;
      expect(Math.abs(errorM)).toBeLessThan(10);
    }
    const [fromFile, fromCode = fromFile] = tasks;
    expect(fromCode).toEqual({
      ...fromFile,
      turnpoints: fromFile.turnpoints.map((turnpoint) => ({
        ...turnpoint,
        lat: expect.closeTo(turnpoint.lat, 4),
        lon: expect.closeTo(turnpoint.lon, 4),
      })),
    });
  });

  test("the compressed code is the same task", () => {
    expect(sample("bevo.made-xctskz.txt")).toEqual(sample("bevo.qr.txt"));
  });

  test("an elevated goal is stored above sea level", () => {
    expect(sample("elevated-goal_xcontest-conformant.xctsk")).toMatchObject({
      goal: "elevated",
      goalAlt: 728,
    });
    expect(sample("elevated-goal_seeyou-finish-1220.qr.txt").goalAlt).toBe(1220);
  });

  test("a CUP file gives boards, found by name or code", () => {
    const boards = readBoards(readSample("waypoints/friuli-2026.cup").toString());
    expect(boardNamed(boards, "a01")).toMatchObject({
      name: "BORDANO LANDING",
      lat: expect.closeTo(46.30883, 4),
      lon: 13.1125,
      altitude: 225,
    });
  });
});

describe("reading", () => {
  test.each([
    ["hello", "notTask"],
    ['{"a":1}', "notTask"],
    ['XCTSK:{"t":[', "damaged"],
    ["XCTSKZ:AAAA", "damaged"],
    ['XCTSK:{"t":[{"z":"}jlo"}]}', "badValue"],
    ['XCTSK:{"t":[{"z":"}jloAmzlyGyfA_X","o":{"a1":45}}]}', "sector"],
    [file({ turnpoints: [point(8)] }), "turnpointCount"],
    [file({ turnpoints: [point(8), point(181)] }), "badValue"],
    [file({ sss: { timeGates: ["25:00:00Z"] } }), "badValue"],
    [`XCTSKZ:${Buffer.from(zlibSync(new Uint8Array(3e7))).toString("base64")}`, "tooLarge"],
  ])("refusal %#", (text, code) => expect(refusal(() => read(text))?.code).toBe(code));

  test("a byte order mark, nulls and short times are accepted", () => {
    const task = read(`\uFEFF ${file({ goal: null, sss: { timeGates: ["9:30Z"] } })}\r\n`);
    expect(task.startTime).toBe("2026-06-01T09:30:00.000Z");
  });

  test("CUP columns come in any order, and a bad line is named", () => {
    const cup = 'lon,lat,Name,elev\r\n00730.000W,4630.000S,"Hut, upper",1000ft\r\n\r\n';
    expect(readBoards(`${cup}-----Related Tasks-----\r\n"x","y"`)).toEqual([
      { name: "Hut, upper", lat: -46.5, lon: -7.5, altitude: 304.8, boardCode: null },
    ]);
    expect(refusal(() => readBoards(`${cup}7.5,46.5,B,0`))?.details).toEqual({ line: 4 });
  });

  test("a CUP file saved with semicolons gives the same boards", () => {
    const cup = "name,code,lat,lon\nHut,H7,4630.540N,00800.000E";
    expect(readBoards(cup.replaceAll(",", ";"))).toEqual(readBoards(cup));
  });

  test("a code or a link is found among the words of a message", () => {
    const code = `XCTSK:${file({ site: "https://example.org/" })}`;
    const { text } = resolveTaskLink(`Task 3 🪂\n${code}\nFly safely!`);
    expect(read(text)).toEqual(read(code));
    expect(refusal(() => read(`Task 3 ${code.slice(0, -5)}`))?.code).toBe("damaged");
    expect(resolveTaskLink("Task 3 (https://example.org/day3.xctsk). Fly safely!")).toEqual({
      url: "https://example.org/day3.xctsk",
    });
  });

  test("links", () => {
    const url = "https://tools.xcontest.org/api/xctsk/load/bevo";
    const text = 'XCTSK:{"t":[]}';
    expect(resolveTaskLink(" BEVO ")).toEqual({ url });
    expect(resolveTaskLink("https://tools.xcontest.org/xctsk/load?taskCode=bevo")).toEqual({ url });
    expect(resolveTaskLink(encodeURI(text))).toEqual({ text });
    const own = `glider://app/task-import?text=${encodeURIComponent(text)}`;
    expect(resolveTaskLink(own)).toEqual({ text });
  });
});

describe("times", () => {
  test("gates and a deadline past midnight UTC stay in order", () => {
    expect(datedTimes(0, [23.5 * HOUR_MS, 0.25 * HOUR_MS], 6 * HOUR_MS)).toEqual({
      startTime: "1970-01-01T23:30:00.000Z",
      laterGates: ["1970-01-02T00:15:00.000Z"],
      deadline: "1970-01-02T06:00:00.000Z",
    });
  });

  test("anywhere on earth, a midday gate goes on the day of the flight", () => {
    const lons = fc.integer({ min: -179, max: 179 });
    const hours = fc.integer({ min: -9, max: 9 });
    fc.assert(
      fc.property(lons, hours, fc.nat(400), (lon, hoursOff, days) => {
        const solarNoon = NOON - lon * 240_000;
        const task = makeTask({
          startTime: new Date(solarNoon).toISOString(),
          turnpoints: [{ ...turnpointAt(0, 0), lon }, turnpointAt(1000, 0)],
        });
        const gate = solarNoon + days * 24 * HOUR_MS;
        expect(Date.parse(taskOnDayOf(task, gate + hoursOff * HOUR_MS).startTime)).toBe(gate);
        expect(taskOnDayOf({ ...task, anyDay: false }, gate).startTime).toBe(task.startTime);
      }),
    );
  });
});

describe("the optimised route", () => {
  test("touches the edge of a cylinder that it is already inside", () => {
    const turnpoints = [
      turnpointAt(0, 0, { role: "launch" }),
      turnpointAt(0, 0, { radius: 5000 }),
      turnpointAt(0, 0, { radius: 1000 }),
    ];
    expect(planOf(makeTask({ turnpoints })).distanceM).toBeCloseTo(9000, 0);
  });

  test("spans the date line", () => {
    const west = { ...turnpointAt(0, 0, { role: "launch" }), lat: ORIGIN.lat, lon: 179.9 };
    const east = { ...turnpointAt(0, 0), ...destination(west, 90, 30_000) };
    const { distanceM } = planOf(makeTask({ turnpoints: [west, east] }));
    expect(distanceM).toBeCloseTo(geodesic("WGS84", west, east).lengthM - 400, 0);
  });
});
