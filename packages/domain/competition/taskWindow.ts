import type { Task } from "../task/task";
import { deadlineOf, gatesOf, timeOfDayMs } from "../task/taskDay";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import type { Flight } from "../track/flight";

/** Pilots launch well before the first gate, and may land before it opens. */
const LAUNCH_LEAD_MS = 8 * HOUR_MS;
/** Pilots are still out, and answer alarms, for hours after the deadline. */
const RETRIEVE_MS = 6 * HOUR_MS;
const SHORTEST_FLIGHT_MS = 10 * MINUTE_MS;

/** A recording that overlaps this span is on the task's day. Null for a task without times. */
export function attemptWindow(task: Task): { opensT: number; closesT: number } | null {
  const [gateT] = gatesOf(task);
  const deadlineT = deadlineOf(task);
  if (gateT !== undefined) {
    return { opensT: gateT - LAUNCH_LEAD_MS, closesT: deadlineT ?? gateT + DAY_MS / 2 };
  }
  return deadlineT === null ? null : { opensT: deadlineT - DAY_MS, closesT: deadlineT };
}

export function isOnDayOf(task: Task, t: number): boolean {
  const window = attemptWindow(task);
  return !window || (t >= window.opensT && t <= window.closesT + RETRIEVE_MS);
}

/**
 * Whether a recording that never got a fix stands for a launch. One that the pilot did not start by
 * hand must have run for a while after the start opened, or it was a check of the phone.
 */
export function isLaunchWithoutFix(
  task: Task,
  { state, startedAt }: Pick<Flight, "state" | "startedAt">,
  endT: number,
): boolean {
  const onCourseMs = endT - Math.max(startedAt, gatesOf(task)[0] ?? startedAt);
  return isOnDayOf(task, startedAt) && (state !== "armed" || onCourseMs >= SHORTEST_FLIGHT_MS);
}

/** The first moment after `fromT` at which a local clock shows the typed time. Null if it is none. */
export function nextTimeOfDay(typed: string, fromT: number, utcOffsetMin: number): number | null {
  const localMs = timeOfDayMs(typed);
  if (localMs === null) return null;
  const utcMs = localMs - utcOffsetMin * MINUTE_MS;
  return utcMs + (Math.floor((fromT - utcMs) / DAY_MS) + 1) * DAY_MS;
}
