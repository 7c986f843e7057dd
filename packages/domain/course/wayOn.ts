import { gapM, type Point } from "../task/earth";
import { bestTouch, lengthViaM, refine, type Touch } from "../task/shortestRoute";
import type { Chart } from "../task/taskPlan";

/** The route hardly shifts while the pilot moves this share of the way to its next point. */
const RESOLVE_AFTER_SHARE = 0.03;
const RESOLVE_AFTER_LEAST_M = 30;
/** A point this far along the edge from the best one hardly lengthens the way. */
const FINEST_STEP_M = 10;

/** The shortest way through the turnpoints from `index` on, as last worked out. */
export type WayOn = { index: number; solvedAt: Point; touch: Touch | null };

/** Works the way out again only when the pilot has moved enough to change it. */
export function followWay(way: WayOn | null, chart: Chart, index: number, pilot: Point): WayOn {
  if (way?.index === index) {
    const aheadM = way.touch ? gapM(way.solvedAt, way.touch) : Infinity;
    const slackM = Math.max(RESOLVE_AFTER_LEAST_M, aheadM * RESOLVE_AFTER_SHARE);
    if (gapM(way.solvedAt, pilot) < slackM) return way;
  }
  const rough = bestTouch(pilot, chart.surveyed[index] ?? []);
  return {
    index,
    solvedAt: pilot,
    touch: refine(pilot, chart.circles.slice(index), rough, FINEST_STEP_M),
  };
}

export function remainingM(way: WayOn, pilot: Point): number {
  return lengthViaM(pilot, way.touch);
}
