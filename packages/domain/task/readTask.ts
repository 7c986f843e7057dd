import { MAX_NAME_LENGTH, MAX_TURNPOINTS, type Task, type Turnpoint, taskSchema } from "./task";
import { datedTimes, taskOnDayOf } from "./taskDay";
import { taskError } from "./taskError";
import { checked, readXctrack, type XctrackPoint } from "./xctrackForms";

export const DEFAULT_RADIUS_M = 400;

function toTurnpoint(point: XctrackPoint, at: number): Turnpoint {
  const { name, lat, lon, radius, altitude, role } = point;
  return {
    name: name.slice(0, MAX_NAME_LENGTH) || String(at + 1),
    lat,
    lon,
    radius: radius ?? DEFAULT_RADIUS_M,
    altitude,
    kind: "cylinder",
    role: at === 0 && role === "turn" ? "launch" : role,
    boardCode: null,
  };
}

/** Reads any XCTrack form. The format has no name and no date: its times go on the day of `now`. */
export function readTask(text: string, origin: Pick<Task, "id" | "source">, now: number): Task {
  const { points, type, earthModel, gatesMs, deadlineMs, goalLine, goalAlt } = readXctrack(text);
  if (points.length < 2 || points.length > MAX_TURNPOINTS) {
    throw taskError("turnpointCount", { found: points.length, max: MAX_TURNPOINTS });
  }
  const turnpoints = points.map(toTurnpoint);
  const task: Task = {
    ...origin,
    ...datedTimes(0, gatesMs, deadlineMs),
    version: 1,
    name: `${turnpoints[0]?.name} – ${turnpoints.at(-1)?.name}`.slice(0, MAX_NAME_LENGTH),
    type,
    anyDay: true,
    goal: goalLine ? "line" : goalAlt === null ? "cylinder" : "elevated",
    goalAlt,
    earthModel,
    turnpoints,
  };
  return taskOnDayOf(checked(taskSchema, task), now);
}
