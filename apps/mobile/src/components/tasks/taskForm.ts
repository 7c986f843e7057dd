import { type Board, boardNamed } from "@packages/domain/task/boards";
import { DEFAULT_RADIUS_M } from "@packages/domain/task/readTask";
import { type Task, type TaskId, type Turnpoint, taskSchema } from "@packages/domain/task/task";
import {
  datedTimes,
  deadlineOf,
  gatesOf,
  taskOnDayOf,
  timeOfDayMs,
} from "@packages/domain/task/taskDay";
import { taskError } from "@packages/domain/task/taskError";
import { MINUTE_MS } from "@packages/domain/time/durations";
import type { Unit } from "@packages/domain/units/units";
import dayjs from "dayjs";

import type { Format } from "@/format/format";

/** A longer list is a region's waypoints and not one race's boards. */
const MOST_BOARDS_ADDED = 30;

/** 1,500 or 1.500 metres: a thousands mark to the pilot, but a decimal mark to the parser. */
export const hasThousandsMark = (typed: string) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed.trim());

/** The form has the task's own field names, so that the schema's issues find their fields. */
export type TurnpointValues = Pick<Turnpoint, "kind" | "role"> &
  Record<"name" | "lat" | "lon" | "radius" | "altitude" | "boardCode", string> & { key: number };
export type TaskValues = Pick<Task, "type" | "goal"> &
  Record<"name" | "startTime" | "deadline" | "goalAlt", string> & { turnpoints: TurnpointValues[] };

let lastKey = 0;

export function blankTurnpoint(role: Turnpoint["role"] = "turn"): TurnpointValues {
  const empty = { name: "", lat: "", lon: "", altitude: "", boardCode: "" };
  return { ...empty, key: ++lastKey, radius: String(DEFAULT_RADIUS_M), kind: "cylinder", role };
}

const altitudeText = (metres: number | null, format: Format) =>
  metres === null ? "" : format.altitude(metres).value;
const degreesText = (degrees: number) => degrees.toFixed(7).replace(/\.?0+$/, "");

function placeValues({ name, lat, lon, altitude, boardCode }: Board, format: Format) {
  return {
    name,
    lat: degreesText(lat),
    lon: degreesText(lon),
    altitude: altitudeText(altitude, format),
    boardCode: boardCode ?? "",
  };
}

export function valuesOf(saved: Task | null, format: Format): TaskValues {
  const task = saved && taskOnDayOf(saved, Date.now());
  const deadline = task && deadlineOf(task);
  const timeText = (t: number) => format.time(t, { seconds: t % MINUTE_MS !== 0 });
  return {
    name: task?.name ?? "",
    type: task?.type ?? "race",
    startTime: task ? gatesOf(task).map(timeText).join(", ") : "",
    deadline: deadline === null ? "" : timeText(deadline),
    goal: task?.goal ?? "cylinder",
    goalAlt: altitudeText(task?.goalAlt ?? null, format),
    turnpoints: task?.turnpoints.map((turnpoint) => ({
      ...blankTurnpoint(turnpoint.role),
      ...placeValues(turnpoint, format),
      radius: String(Number(turnpoint.radius.toFixed(2))),
      kind: turnpoint.kind,
    })) ?? [blankTurnpoint("launch"), blankTurnpoint()],
  };
}

/** Text that is no time is passed on as it is, for the schema to refuse. */
function timesOf(values: TaskValues, saved: Task | null) {
  const gates = values.startTime
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(timeOfDayMs);
  const deadline = timeOfDayMs(values.deadline);
  const day = saved && !saved.anyDay ? (saved.startTime ?? saved.deadline) : null;
  // Counted back from noon, which keeps daytime right on the days when the clocks change.
  const midnight =
    dayjs(day ?? undefined)
      .hour(12)
      .startOf("hour")
      .valueOf() -
    720 * MINUTE_MS;
  const times = datedTimes(
    midnight,
    gates.flatMap((gate) => gate ?? []),
    deadline,
  );
  return {
    ...times,
    ...(gates.includes(null) && { startTime: values.startTime }),
    ...(deadline === null && values.deadline.trim() !== "" && { deadline: values.deadline }),
  };
}

export function parseValues(values: TaskValues, id: TaskId, saved: Task | null, format: Format) {
  const number = (typed: string) => format.parse(typed) ?? typed;
  const length = (typed: string, unit?: Unit) =>
    hasThousandsMark(typed) ? typed : (format.parse(typed, unit) ?? typed);
  const altitude = (typed: string) =>
    typed.trim() === "" ? null : length(typed, format.units.altitude);
  const task = {
    ...(saved ?? { version: 1, id, source: "local", anyDay: true, earthModel: "WGS84" }),
    ...timesOf(values, saved),
    name: values.name,
    type: values.type,
    goal: values.goal,
    goalAlt: values.goal === "cylinder" ? null : altitude(values.goalAlt),
    turnpoints: values.turnpoints.map((turnpoint) => ({
      name: turnpoint.name,
      lat: number(turnpoint.lat),
      lon: number(turnpoint.lon),
      radius: length(turnpoint.radius),
      altitude: altitude(turnpoint.altitude),
      kind: values.type === "hikefly" ? turnpoint.kind : "cylinder",
      role: turnpoint.role,
      boardCode: turnpoint.boardCode.trim() || null,
    })),
  };
  return taskSchema.safeParse(task, { reportInput: true });
}

/** Turnpoints named like a board move to it. When none is, the boards are added in their order. */
export function withBoards(turnpoints: TurnpointValues[], boards: Board[], format: Format) {
  const start = turnpoints.findIndex(({ role }) => role === "start");
  const signed = (turnpoint: TurnpointValues, board: Board): TurnpointValues => ({
    ...turnpoint,
    ...placeValues(board, format),
    kind: "landSign",
  });
  const matched = turnpoints.map((turnpoint, at) => {
    const canSign = turnpoint.role !== "launch" && at > start;
    const board = canSign ? boardNamed(boards, turnpoint.name) : undefined;
    return board ? signed(turnpoint, board) : turnpoint;
  });
  const found = matched.filter((turnpoint, at) => turnpoint !== turnpoints[at]).length;
  if (found > 0) return { turnpoints: matched, found };
  if (boards.length > MOST_BOARDS_ADDED)
    throw taskError("noBoardMatches", { found: boards.length });
  const typed = turnpoints.filter(({ name, lat, lon }) => name || lat || lon);
  const added = boards.map((board) => signed(blankTurnpoint(), board));
  return { turnpoints: [...typed, ...added], found: added.length };
}
