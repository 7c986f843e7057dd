import { flatten } from "../task/earth";
import type { Task } from "../task/task";
import { deadlineOf, taskOnDayOf } from "../task/taskDay";
import { planOf } from "../task/taskPlan";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { FlightState } from "../tracker/flightState";
import { type Attempts, firstAttempt, isOpenAt, stepAttempts } from "./attempts";
import type { CourseEvents } from "./courseEvent";
import type { Attempt } from "./courseInput";
import { readGoalAltitude } from "./goalAltitude";
import { followWay, remainingM, type WayOn } from "./wayOn";
import { crosses, isInside, type Spot } from "./zones";

/** One pass through an edge crosses both of its tolerance circles, and is announced once. */
const SAME_CROSSING_MS = 30 * SECOND_MS;

export type Progress = {
  /** Dated by the first fix. */
  readonly task: Task;
  /** The task's deadline, or the one it was reopened with. */
  readonly deadlineT: number | null;
  readonly attempts: Attempts;
  readonly spot: Spot | null;
  readonly way: WayOn | null;
  readonly remainingM: number;
  readonly flownM: number;
  /** The deadline passed before goal, so nothing counts any more. */
  readonly late: boolean;
  /** Within the radius of the next turnpoint, if it is land-and-sign. */
  readonly board: "far" | "inside" | "landed";
  readonly boardConfirmed: boolean;
  /** The last crossing of the start before it opened. */
  readonly earlyStartT: number | null;
  readonly lowGoalT: number | null;
};

export function beginProgress(task: Task, t: number, resumed: Attempt | null = null): Progress {
  return {
    task,
    deadlineT: deadlineOf(task),
    attempts: [resumed ?? firstAttempt(task, t)],
    spot: null,
    way: null,
    remainingM: planOf(task).distanceM,
    flownM: 0,
    late: false,
    board: "far",
    boardConfirmed: false,
    earlyStartT: null,
    lowGoalT: null,
  };
}

export const nextIndex = ({ attempts }: Progress) => attempts[0].reachedT.length;
export const isInGoal = (progress: Progress) =>
  nextIndex(progress) >= progress.task.turnpoints.length;

/** A task is chosen by the phone's clock, but flown by the receiver's. */
function datedBy(progress: Progress, t: number): Progress {
  const task = taskOnDayOf(progress.task, t);
  if (task === progress.task) return progress;
  const [lead] = progress.attempts;
  return beginProgress(task, t, lead.reachedT.length > planOf(task).first ? lead : null);
}

function counts(task: Task, { kind, phase }: FlightState): boolean {
  const walkingCounts = task.type === "hikefly" || kind === "hikefly";
  return phase.mode === "fly" || (walkingCounts && phase.open === null);
}

function boardState(task: Task, index: number, spot: Spot, flight: FlightState): Progress["board"] {
  if (task.turnpoints[index]?.kind !== "landSign" || !isInside(task, index, spot)) return "far";
  return flight.phase.open ? "inside" : "landed";
}

function announce(
  before: Attempt,
  after: Attempt,
  start: number | null,
  t: number,
  events: CourseEvents,
) {
  const restartedMs = (after.startT ?? 0) - (before.startT ?? Infinity);
  if (start !== null && restartedMs > SAME_CROSSING_MS) {
    events.push({ type: "turnpointReached", t, index: start });
  }
  for (let index = before.reachedT.length; index < after.reachedT.length; index++) {
    events.push({ type: "turnpointReached", t, index });
  }
}

function moveTo(
  progress: Progress,
  flight: FlightState,
  spot: Spot,
  t: number,
  events: CourseEvents,
): Progress {
  const { task, deadlineT, spot: from } = progress;
  const { chart, start, distanceM, cumulativeM } = planOf(task);
  const signing = nextIndex(progress);
  const closed = deadlineT !== null && t > deadlineT;
  const live = !closed && counts(task, flight);
  let { attempts, earlyStartT, lowGoalT } = progress;

  function reaches(index: number): boolean {
    if (task.turnpoints[index]?.kind === "landSign") {
      const confirmed = index === signing && progress.boardConfirmed;
      return confirmed && boardState(task, index, spot, flight) === "landed";
    }
    if (!from || !crosses(task, index, from, spot)) return false;
    if (task.goalAlt === null || index < task.turnpoints.length - 1) return true;
    if ((readGoalAltitude(flight)?.altM ?? -Infinity) >= task.goalAlt) return true;
    if (t - (lowGoalT ?? -Infinity) > SAME_CROSSING_MS) events.push({ type: "goalTooLow", t });
    lowGoalT = t;
    return false;
  }

  if (live) {
    if (signing === start && !isOpenAt(task, start, t) && reaches(start)) earlyStartT = t;
    attempts = stepAttempts(task, attempts, t, reaches);
    announce(progress.attempts[0], attempts[0], start, t, events);
  }
  const index = attempts[0].reachedT.length;
  const way = followWay(progress.way, chart, index, spot);
  const leftM = remainingM(way, spot);
  const scores = live && (start !== null || isOpenAt(task, index, t));
  const capM = (task.turnpoints[index]?.kind === "landSign" && cumulativeM[index]) || distanceM;
  const late = closed && index < task.turnpoints.length;
  const board = boardState(task, index, spot, flight);
  const boardConfirmed = progress.boardConfirmed && index === signing && board !== "far";
  if (late && !progress.late) events.push({ type: "deadlinePassed", t });
  if (board === "landed" && !late && (progress.board !== "landed" || index !== signing)) {
    if (!boardConfirmed) events.push({ type: "boardNear", t, index });
  }
  return {
    task,
    deadlineT,
    attempts,
    spot,
    way,
    remainingM: leftM,
    flownM: scores ? Math.max(progress.flownM, Math.min(capM, distanceM - leftM)) : progress.flownM,
    late,
    board,
    boardConfirmed,
    earlyStartT,
    lowGoalT,
  };
}

export function stepProgress(
  progress: Progress,
  flight: FlightState,
  { t, lat, lon }: Fix,
  events: CourseEvents,
): Progress {
  const dated = progress.spot ? progress : datedBy(progress, t);
  const { x, y } = flatten(planOf(dated.task).map, { lat, lon });
  return moveTo(dated, flight, { lat, lon, x, y }, t, events);
}

/** A board can be confirmed only in its turn and within its radius. */
export function confirmBoard(
  progress: Progress,
  flight: FlightState,
  index: number,
  events: CourseEvents,
): Progress {
  const { spot, board, late } = progress;
  if (!spot || !flight.fix || late || board === "far" || index !== nextIndex(progress)) {
    return progress;
  }
  return moveTo({ ...progress, boardConfirmed: true }, flight, spot, flight.fix.t, events);
}
