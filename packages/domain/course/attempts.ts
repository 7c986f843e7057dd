import type { Task } from "../task/task";
import { planOf } from "../task/taskPlan";
import type { Attempt } from "./courseInput";

/** The furthest first. A restart runs beside the attempt before it until it catches up. */
export type Attempts = readonly [Attempt, ...Attempt[]];

export function firstAttempt(task: Task, t: number): Attempt {
  const { first, start, gates } = planOf(task);
  return { reachedT: first === 0 ? [] : [t], startT: start === null ? (gates[0] ?? null) : null };
}

export function isOpenAt(task: Task, index: number, t: number): boolean {
  const { start, gates } = planOf(task);
  return index < (start ?? 0) || t >= (gates[0] ?? -Infinity);
}

/** In a race, the last gate before the crossing; otherwise the crossing itself. */
function startTimeFor(task: Task, crossingT: number): number {
  if (task.type === "elapsed") return crossingT;
  return planOf(task).gates.reduce((last, gate) => (gate <= crossingT ? gate : last), crossingT);
}

function advance(task: Task, attempt: Attempt, t: number, reaches: (index: number) => boolean) {
  let { reachedT, startT } = attempt;
  for (let index = reachedT.length; index < task.turnpoints.length; index++) {
    if (!isOpenAt(task, index, t) || !reaches(index)) break;
    reachedT = [...reachedT, t];
    if (index === planOf(task).start) startT = startTimeFor(task, t);
  }
  return reachedT === attempt.reachedT ? attempt : { reachedT, startT };
}

function restartOf(task: Task, attempts: Attempts, t: number): Attempt | null {
  const { start } = planOf(task);
  if (start === null || attempts[0].reachedT.length <= start) return null;
  const startT = startTimeFor(task, t);
  if (attempts.some((attempt) => (attempt.startT ?? -Infinity) >= startT)) return null;
  return { reachedT: attempts[0].reachedT.slice(0, start), startT: null };
}

/** Of two attempts at the same turnpoint the later start stays, which bounds their number. */
export function stepAttempts(
  task: Task,
  attempts: Attempts,
  t: number,
  reaches: (index: number) => boolean,
): Attempts {
  const moved = attempts.map((attempt) => advance(task, attempt, t, reaches));
  const restart = restartOf(task, attempts, t);
  const restarted = restart && advance(task, restart, t, reaches);
  if (restarted && restarted !== restart) moved.push(restarted);
  if (moved.every((attempt, at) => attempt === attempts[at])) return attempts;

  const [lead = attempts[0], ...others] = moved
    .sort((a, b) => b.reachedT.length - a.reachedT.length || (b.startT ?? 0) - (a.startT ?? 0))
    .filter((attempt, at, all) => attempt.reachedT.length !== all[at - 1]?.reachedT.length);
  return [lead, ...others];
}

/** What an attempt at `before` is worth on `after`: the turnpoints up to the first that changed. */
export function carriedOver(attempt: Attempt, before: Task, after: Task): Attempt | undefined {
  const changed = before.turnpoints.findIndex((was, at) => {
    const now = after.turnpoints[at];
    return now?.lat !== was.lat || now.lon !== was.lon || now.radius !== was.radius;
  });
  const reachedT = changed < 0 ? attempt.reachedT : attempt.reachedT.slice(0, changed);
  const { first, start } = planOf(after);
  if (before.id !== after.id || reachedT.length <= first) return undefined;
  return { reachedT, startT: reachedT.length > (start ?? 0) ? attempt.startT : null };
}
