import { taskOnDayOf } from "@packages/domain/task/taskDay";
import { makeTask, NOON } from "@packages/domain/task/testing/tasks";
import { METRIC_UNITS } from "@packages/domain/units/units";
import { expect, test } from "vitest";

import { formatFor } from "@/format/format";
import { parseValues, valuesOf, withBoards } from "./taskForm";

const format = formatFor(METRIC_UNITS, "en");
const task = makeTask({
  laterGates: ["2026-06-01T12:15:00.000Z"],
  deadline: "2026-06-01T17:00:00.000Z",
});
const parse = (changes, saved = task) =>
  parseValues({ ...valuesOf(saved, format), ...changes }, task.id, saved, format);

test.each([true, false])("an untouched form keeps the task (any day: %s)", (anyDay) => {
  const saved = { ...task, anyDay };
  expect(taskOnDayOf(parse({}, saved).data, NOON)).toEqual({
    ...saved,
    turnpoints: saved.turnpoints.map((turnpoint) => ({
      ...turnpoint,
      lat: expect.closeTo(turnpoint.lat, 6),
      lon: expect.closeTo(turnpoint.lon, 6),
    })),
  });
});

test.each([
  [{ startTime: "13:00, soon" }, "startTime"],
  [{ deadline: "25:00" }, "deadline"],
  [{ goal: "elevated" }, "goalAlt"],
  [{ goal: "elevated", goalAlt: "1.200" }, "goalAlt"],
  [{ name: " " }, "name"],
])("%j is refused at its field", (changes, field) => {
  expect(parse(changes).error?.issues[0].path).toEqual([field]);
});

test.each([
  ["1,000", undefined],
  ["12.500", undefined],
  ["400,5", 400.5],
  ["1000", 1000],
])("a radius of %s is not read as a thousandth of itself", (radius, metres) => {
  const turnpoints = valuesOf(task, format).turnpoints.map((each) => ({ ...each, radius }));
  expect(parse({ turnpoints }).data?.turnpoints[0].radius).toBe(metres);
});

test("a board takes the place of the turnpoint with its name", () => {
  const { turnpoints } = valuesOf(task, format);
  const board = { name: turnpoints[2].name, lat: 46.6, lon: 8, altitude: 900, boardCode: "B" };
  const placed = withBoards(turnpoints, [board], format).turnpoints;
  expect(placed).toHaveLength(5);
  expect(placed[2]).toMatchObject({ kind: "landSign", lat: "46.6", lon: "8", boardCode: "B" });
});
