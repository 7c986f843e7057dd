import type { Task } from "../task/task";
import { deadlineOf, gatesOf, timeOfDayMs } from "../task/taskDay";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";

/** Pilots launch well before the first gate, and may land before it opens. */
const LAUNCH_LEAD_MS = 8 * HOUR_MS;

/** Whether a recording falls on the task's day, and so is an attempt at it. */
export function isAttemptAt(task: Task, startT: number, endT: number): boolean {
  const [gateT] = gatesOf(task);
  const deadlineT = deadlineOf(task);
  const opensT = gateT === undefined ? (deadlineT ?? -Infinity) - DAY_MS : gateT - LAUNCH_LEAD_MS;
  return endT >= opensT && startT <= (deadlineT ?? (gateT ?? Infinity) + DAY_MS / 2);
}

/** The first moment after `fromT` at which a local clock shows the typed time. Null if it is none. */
export function nextTimeOfDay(typed: string, fromT: number, utcOffsetMin: number): number | null {
  const localMs = timeOfDayMs(typed);
  if (localMs === null) return null;
  const utcMs = localMs - utcOffsetMin * MINUTE_MS;
  return utcMs + (Math.floor((fromT - utcMs) / DAY_MS) + 1) * DAY_MS;
}
