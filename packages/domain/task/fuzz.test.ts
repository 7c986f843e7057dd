import fc from "fast-check";
import { zlibSync } from "fflate";
import { expect, test } from "vitest";

import { InputError } from "../errors/inputError";
import { textOf } from "../text/textOf";
import { DAY_MS } from "../time/durations";
import { readBoards } from "./boards";
import { readTask } from "./readTask";
import { taskSchema } from "./task";
import { timeOfDayMs } from "./taskDay";
import { resolveTaskLink } from "./taskLink";
import { planOf } from "./taskPlan";
import { makeTask, NOON } from "./testing/tasks";

const point = (lon) => ({ radius: 400, waypoint: { name: "A", lat: 46, lon, altSmoothed: 500 } });
const FILE = JSON.stringify({
  turnpoints: [point(8), point(8.1)],
  sss: { timeGates: ["10:00:00Z"] },
  goal: { deadline: "16:00:00Z" },
});
const PACKED =
  '{"t":[{"z":"}jloAmzlyGyfA_X","n":"A"},{"z":"}jamAgxoxG}I_X","t":3}],"g":{"fa":300}}';
const compressed = (json) =>
  `XCTSKZ:${Buffer.from(zlibSync(Buffer.from(json))).toString("base64")}`;
const TASKS = [FILE, `XCTSK:${PACKED}`, compressed(PACKED)];
const CUP = 'name,code,lat,lon,elev\n"A",B,4618.530N,01306.750E,225m';

/** Any bytes, any JSON, or one of the valid inputs with a piece replaced. */
const around = (...valid) =>
  fc.oneof(fc.uint8Array().map(textOf), fc.json(), {
    weight: 6,
    arbitrary: fc
      .tuple(fc.constantFrom(...valid), fc.nat(200), fc.nat(9), fc.string({ maxLength: 4 }))
      .map(([text, place, cut, insert]) => {
        const at = place % text.length;
        return text.slice(0, at) + insert + text.slice(at + cut);
      }),
  });

function fuzz(inputs, check) {
  const property = fc.property(inputs, (input) => {
    try {
      check(input);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
  });
  fc.assert(property, { numRuns: 500 });
}

test("a task in any form is refused, or is valid and has a route", () => {
  fuzz(fc.oneof(around(...TASKS), around(PACKED).map(compressed)), (text) => {
    const task = readTask(text, { id: makeTask().id, source: "file" }, NOON);
    expect(taskSchema.safeParse(task).success).toBe(true);
    expect(planOf(task).distanceM).toBeGreaterThanOrEqual(0);
  });
});

test("a list of boards is refused, or each board has a place", () => {
  fuzz(around(CUP, CUP, ...TASKS), (text) => {
    const boards = readBoards(text);
    expect(boards.length).toBeGreaterThan(0);
    for (const { lat, lon } of boards) expect(lat + lon).not.toBeNaN();
  });
});

test("a link gives text or a web address, and a time of day lies in the day", () => {
  const own = `glider://app/task-import?text=${encodeURIComponent(TASKS[1])}`;
  fuzz(around(own, "https://tools.xcontest.org/xctsk/load?taskCode=bevo", "bevo"), (text) => {
    expect(resolveTaskLink(text).url ?? "http://").toMatch(/^https?:\/\//i);
  });
  fuzz(around("13:05:30Z"), (text) => expect(timeOfDayMs(text) ?? 0).toBeLessThan(DAY_MS));
});

test("a task with too many of anything is refused without a throw", () => {
  for (const field of ["turnpoints", "laterGates"]) {
    expect(taskSchema.safeParse({ ...makeTask(), [field]: Array(61).fill(null) }).success).toBe(
      false,
    );
  }
  expect(taskSchema.safeParse(makeTask({ turnpoints: [makeTask().turnpoints[0]] })).success).toBe(
    false,
  );
});
