import type { CourseEvents } from "../course/courseEvent";
import {
  beginProgress,
  confirmBoard,
  isInGoal,
  type Progress,
  stepProgress,
} from "../course/progress";
import type { Point } from "../task/earth";
import type { Task } from "../task/task";
import { isoTime, taskOnDayOf } from "../task/taskDay";
import { planOf } from "../task/taskPlan";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { FlightState } from "../tracker/flightState";
import { trackRecording } from "../tracker/summary";
import { type LeadingArea, leadingArea } from "./leading";
import type { Wing } from "./rules";

/** A hang glider may start this early, at a cost. */
const JUMP_THE_GUN_MS = 300 * SECOND_MS;
const UNHEARD: CourseEvents = { push() {} };

export type BoardConfirmation = { t: number; index: number };

/** What one pilot did on one task. It is plain JSON, and depends on no other pilot. */
export type Performance = {
  distanceM: number;
  startT: number | null;
  essT: number | null;
  goalT: number | null;
  /** When each turnpoint was reached, the launch included. */
  reachedT: number[];
  /** Still on course at the deadline. */
  late: boolean;
  earlySec: number;
  /** From the first gate to the end of the speed section, the landing or the deadline. */
  onCourseSec: number;
  leading: LeadingArea | null;
};

/** For a pilot who took part and has no usable track. */
export const NO_PERFORMANCE: Performance = {
  distanceM: 0,
  startT: null,
  essT: null,
  goalT: null,
  reachedT: [],
  late: false,
  earlySec: 0,
  onCourseSec: 0,
  leading: null,
};

type Run = { progress: Progress; trace: (Point & { t: number })[] };

/** Runs the tracker over the track. A race ends at a landing, so each flight is a run of its own. */
function runsOf(task: Task, fixes: readonly Fix[], boards: readonly BoardConfirmation[]): Run[] {
  const onFoot = task.type === "hikefly";
  const pending = [...boards].sort((a, b) => b.t - a.t);
  const runs: Run[] = [];
  let before: FlightState | null = null;

  function confirmUntil(t: number): void {
    const run = runs.at(-1);
    for (let board = pending.at(-1); board && board.t < t; board = pending.at(-1)) {
      pending.pop();
      if (run && before) run.progress = confirmBoard(run.progress, before, board.index, UNHEARD);
    }
  }

  trackRecording(fixes, onFoot ? "hikefly" : "flight", {
    observe(flight) {
      const { fix, phase } = flight;
      if (!fix || fix === before?.fix) return;
      confirmUntil(fix.t);
      if (onFoot ? !before : phase.mode === "fly" && before?.phase.mode !== "fly") {
        const progress = beginProgress(task, fix.t);
        // A takeoff is recognised some seconds late, when a small start may lie behind already.
        const launch = { ...fix, ...phase.launch };
        runs.push({ progress: stepProgress(progress, flight, launch, UNHEARD), trace: [] });
      }
      before = flight;
      const run = runs.at(-1);
      if (!run || !(onFoot || phase.mode === "fly")) return;
      run.progress = stepProgress(run.progress, flight, fix, UNHEARD);
      const { spot, late } = run.progress;
      if (spot && !late) run.trace.push({ t: fix.t, x: spot.x, y: spot.y });
    },
  });
  confirmUntil(Infinity);
  return runs;
}

function furthest(runs: Run[]): Run | null {
  return runs.reduce<Run | null>(
    (best, run) => (best && best.progress.flownM > run.progress.flownM ? best : run),
    null,
  );
}

function performanceOf(task: Task, wing: Wing, { progress, trace }: Run): Performance {
  const { ess, gates } = planOf(task);
  const { reachedT, startT } = progress.attempts[0];
  const essT = reachedT[ess] ?? null;
  const endT = essT ?? trace.at(-1)?.t ?? 0;
  return {
    distanceM: progress.flownM,
    startT,
    essT,
    goalT: isInGoal(progress) ? (reachedT.at(-1) ?? null) : null,
    reachedT,
    late: progress.late,
    earlySec: 0,
    onCourseSec: Math.max(0, endT - (gates[0] ?? startT ?? endT)) / SECOND_MS,
    leading: task.type === "hikefly" ? null : leadingArea(task, wing, trace, reachedT),
  };
}

/** Measures again with one more gate, before the first, and keeps that if it goes further. */
function withEarlyStart(task: Task, fixes: readonly Fix[], best: Run): Performance {
  const plain = performanceOf(task, "hangGlider", best);
  const { gates, start } = planOf(task);
  const [openT] = gates;
  const { earlyStartT } = best.progress;
  if (earlyStartT === null || openT === undefined || plain.goalT !== null) return plain;
  if (openT - earlyStartT > JUMP_THE_GUN_MS) return plain.startT === null ? NO_PERFORMANCE : plain;

  const eased = { ...task, startTime: isoTime(earlyStartT), laterGates: gates.map(isoTime) };
  const early = furthest(runsOf({ ...eased, anyDay: false }, fixes, []));
  const crossedT = early?.progress.attempts[0].reachedT[start ?? 0] ?? openT;
  if (!early || early.progress.flownM <= plain.distanceM || crossedT >= openT) return plain;
  const earlySec = (openT - crossedT) / SECOND_MS;
  return { ...performanceOf(task, "hangGlider", early), startT: openT, earlySec };
}

/**
 * Judges a track against a task. For a day that was resumed, pass the fixes of all its recordings
 * in order. For a reopened task, pass it with the new deadline.
 */
export function measurePerformance(
  task: Task,
  fixes: readonly Fix[],
  { wing = "paraglider", boards = [] }: { wing?: Wing; boards?: readonly BoardConfirmation[] } = {},
): Performance {
  // The middle fix, since a receiver's first can carry a wrong date.
  const middle = fixes[fixes.length >> 1];
  if (!middle) return NO_PERFORMANCE;
  const dated = taskOnDayOf(task, middle.t);
  const best = furthest(runsOf(dated.anyDay ? { ...dated, anyDay: false } : dated, fixes, boards));
  if (!best) return NO_PERFORMANCE;
  return wing === "hangGlider" && task.type !== "hikefly"
    ? withEarlyStart(best.progress.task, fixes, best)
    : performanceOf(best.progress.task, wing, best);
}
