import { flatBearingDeg, gapM } from "../task/earth";
import { planOf } from "../task/taskPlan";
import { nextIndex, type Progress } from "./progress";

/** Where to go: the best point on the next cylinder, or the board itself. Null in goal. */
export function nextTarget(progress: Progress): { distanceM: number; bearingDeg: number } | null {
  const { task, spot, way } = progress;
  const index = nextIndex(progress);
  const isBoard = task.turnpoints[index]?.kind === "landSign";
  const target = isBoard ? planOf(task).chart.circles[index] : way?.touch;
  if (!spot || !target) return null;
  return { distanceM: gapM(spot, target), bearingDeg: flatBearingDeg(spot, target) };
}

/** The wait for the start, the time since it opened, and then the pilot's own time. */
export function raceClock(
  { task, attempts: [{ startT, reachedT }] }: Progress,
  nowT: number,
): { stage: "countdown" | "open" | "racing"; ms: number } | null {
  const { gates, ess } = planOf(task);
  if (startT !== null && startT <= nowT) {
    return { stage: "racing", ms: (reachedT[ess] ?? nowT) - startT };
  }
  const coming = gates.find((gate) => gate > nowT);
  if (coming !== undefined) return { stage: "countdown", ms: coming - nowT };
  const last = gates.at(-1);
  return last === undefined ? null : { stage: "open", ms: nowT - last };
}
