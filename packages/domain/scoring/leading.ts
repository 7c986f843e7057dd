import { followWay, remainingM, type WayOn } from "../course/wayOn";
import type { Point } from "../task/earth";
import type { Task } from "../task/task";
import { planOf, speedSectionOf } from "../task/taskPlan";
import { SECOND_MS } from "../time/durations";
import type { Wing } from "./rules";

/** The leading coefficient is `flown + unflown ×` the seconds until the field's last finish. */
export type LeadingArea = { flown: number; unflown: number };

const WEIGHT_STEPS = 1000;
const weight = (done: number) => (1 - 10 ** (-9 * done)) ** 5 * (1 - 10 ** (-3 * (1 - done))) ** 2;

const WEIGHT_SUMS = [0];
for (let step = 0; step < WEIGHT_STEPS; step++) {
  WEIGHT_SUMS.push((WEIGHT_SUMS[step] ?? 0) + weight((step + 0.5) / WEIGHT_STEPS) / WEIGHT_STEPS);
}

/** The paragliding weight, integrated from the start to a share of the speed section. */
export function weightUpTo(done: number): number {
  const step = Math.floor(done * WEIGHT_STEPS);
  const below = WEIGHT_SUMS[step] ?? 0;
  return below + ((WEIGHT_SUMS[step + 1] ?? below) - below) * (done * WEIGHT_STEPS - step);
}

/** From one share of the speed section still to fly down to another. */
function strip(wing: Wing, from: number, to: number, height: number): number {
  const area =
    wing === "hangGlider"
      ? from ** 2 - to ** 2
      : height * (weightUpTo(1 - to) - weightUpTo(1 - from));
  return area / 1800;
}

/** `trace` holds the fixes that count, and `reachedT` the attempt that is scored. */
export function leadingArea(
  task: Task,
  wing: Wing,
  trace: (Point & { t: number })[],
  reachedT: number[],
): LeadingArea | null {
  const { start, ess, gates } = planOf(task);
  const startedT = reachedT[start ?? 0];
  const { chart, lengthM } = speedSectionOf(task);
  if (startedT === undefined || lengthM <= 0) return null;
  const openT = gates[0] ?? startedT;
  let way: WayOn | null = null;
  let index = 0;
  let left = 1;
  let flown = 0;
  for (const point of trace) {
    if (point.t < Math.max(startedT, openT)) continue;
    while ((reachedT[index] ?? Infinity) <= point.t) index++;
    way = followWay(way, chart, index, point);
    const least = Math.min(left, remainingM(way, point) / lengthM);
    flown += (strip(wing, left, least, least) * (point.t - openT)) / SECOND_MS;
    left = least;
    if (index > ess) break;
  }
  return { flown, unflown: strip(wing, left, 0, left) };
}
