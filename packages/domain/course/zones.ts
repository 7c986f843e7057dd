import { type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import { gapM, geodesic, type Point } from "../task/earth";
import type { Task } from "../task/task";
import { planOf } from "../task/taskPlan";

const TOLERANCE_M = 5;
const EDGES_M = [-TOLERANCE_M, TOLERANCE_M];
/** Nearer to an edge than this, the flat map is not exact enough. */
const FLAT_MAP_DOUBT_M = 50;
const FLAT_MAP_DOUBT_SHARE = 0.002;

/** A position both on the earth and on the task's flat map. */
export type Spot = LatLon & Point;

/** Negative inside the turnpoint's cylinder. */
export function pastEdgeM(task: Task, index: number, spot: Spot): number {
  const turnpoint = task.turnpoints[index];
  const centre = planOf(task).chart.circles[index];
  if (!turnpoint || !centre) return Infinity;
  const roughM = gapM(centre, spot) - turnpoint.radius;
  if (Math.abs(roughM) > FLAT_MAP_DOUBT_M + turnpoint.radius * FLAT_MAP_DOUBT_SHARE) return roughM;
  return geodesic(task.earthModel, turnpoint, spot).lengthM - turnpoint.radius;
}

export function isInside(task: Task, index: number, spot: Spot): boolean {
  return pastEdgeM(task, index, spot) <= TOLERANCE_M;
}

function crossesGoalLine(task: Task, from: Spot, to: Spot): boolean {
  const { chart, arrivalDeg } = planOf(task);
  const centre = chart.circles.at(-1) ?? to;
  const sin = Math.sin(arrivalDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(arrivalDeg * RADIANS_PER_DEGREE);
  const beyondM = ({ x, y }: Point) => (x - centre.x) * sin + (y - centre.y) * cos;
  const asideM = ({ x, y }: Point) => (x - centre.x) * cos - (y - centre.y) * sin;
  const halfWidthM = (task.turnpoints.at(-1)?.radius ?? 0) + TOLERANCE_M;

  return EDGES_M.some((edgeM) => {
    if (beyondM(from) >= edgeM || beyondM(to) < edgeM) return false;
    const share = (edgeM - beyondM(from)) / (beyondM(to) - beyondM(from));
    return Math.abs(asideM(from) + share * (asideM(to) - asideM(from))) <= halfWidthM;
  });
}

/** A cylinder counts in either direction; a goal line only in the task's. */
export function crosses(task: Task, index: number, from: Spot, to: Spot): boolean {
  if (task.goal === "line" && index === task.turnpoints.length - 1) {
    return crossesGoalLine(task, from, to);
  }
  const beforeM = pastEdgeM(task, index, from);
  const afterM = pastEdgeM(task, index, to);
  return EDGES_M.some((edgeM) => beforeM < edgeM !== afterM < edgeM);
}
