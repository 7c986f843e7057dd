import { DAY_MS, HOUR_MS } from "../time/durations";
import type { Task } from "./task";

/** A deadline can lie just past midnight, and then still belongs to the day before. */
const DEADLINE_LEAD_MS = 6 * HOUR_MS;

export const isoTime = (t: number) => new Date(t).toISOString();

/** By the sun, so that the phone, the command and the server agree without a time zone. */
function solarDay(t: number, lon: number): number {
  return Math.floor(t / DAY_MS + lon / 360);
}

export function gatesOf(task: Task): number[] {
  return task.startTime === null ? [] : [task.startTime, ...task.laterGates].map(Date.parse);
}

export function deadlineOf(task: Task): number | null {
  return task.deadline === null ? null : Date.parse(task.deadline);
}

/** The task as it is flown at `t`: its times move by whole days, unless they belong to one day. */
export function taskOnDayOf(task: Task, t: number): Task {
  const deadline = deadlineOf(task);
  const anchor = gatesOf(task)[0] ?? (deadline === null ? null : deadline - DEADLINE_LEAD_MS);
  if (!task.anyDay || anchor === null) return task;
  const lon = task.turnpoints[0]?.lon ?? 0;
  const shiftMs = (solarDay(t, lon) - solarDay(anchor, lon)) * DAY_MS;
  if (shiftMs === 0) return task;
  const shifted = (time: string) => isoTime(Date.parse(time) + shiftMs);
  return {
    ...task,
    startTime: task.startTime && shifted(task.startTime),
    laterGates: task.laterGates.map(shifted),
    deadline: task.deadline && shifted(task.deadline),
  };
}

/** Whether the task's times, if it has any, are those of the day of `t`. */
export function isDatedFor(task: Task, t: number): boolean {
  const movable = { ...task, anyDay: true };
  return taskOnDayOf(movable, t) === movable;
}

/** Dates times of day, counted from `midnight`. One before the first gate is on the next day. */
export function datedTimes(
  midnight: number,
  gatesMs: number[],
  deadlineMs: number | null,
): Pick<Task, "startTime" | "laterGates" | "deadline"> {
  const [written = 0] = gatesMs;
  // Gates may be listed in any order, and may lie on both sides of midnight.
  const nearWritten = (ms: number) => ms - Math.round((ms - written) / DAY_MS) * DAY_MS;
  const [first, ...later] = [...new Set(gatesMs.map(nearWritten))].sort((a, b) => a - b);
  const afterFirst = (ms: number) =>
    first === undefined ? ms : ms + (Math.floor((first - ms) / DAY_MS) + 1) * DAY_MS;
  return {
    startTime: first === undefined ? null : isoTime(midnight + first),
    laterGates: later.map((ms) => isoTime(midnight + ms)),
    deadline: deadlineMs === null ? null : isoTime(midnight + afterFirst(deadlineMs)),
  };
}

/** 13:05, 9:05:30 or 13:05:00Z as milliseconds after midnight; null for anything else. */
export function timeOfDayMs(text: string): number | null {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?Z?$/.exec(text.trim());
  if (!match) return null;
  return ((Number(match[1]) * 60 + Number(match[2])) * 60 + Number(match[3] ?? 0)) * 1000;
}
