import { distanceM } from "../geo/sphere";
import { flatten } from "../task/earth";
import { planOf } from "../task/taskPlan";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { TrackerState } from "../tracker/tracker";
import type { Progress } from "./progress";
import { pastEdgeM } from "./zones";

/** Under the gap at which the tracker begins to doubt a fix. */
const ON_FOOT_EVERY_MS = 8 * SECOND_MS;
/** No takeoff rule looks at anything slower. */
const WALKING_MS = 5 / 3.6;
const NEAR_EDGE_M = 50;

function isNearTurnpoint({ task }: Progress, fix: Fix): boolean {
  const spot = { lat: fix.lat, lon: fix.lon, ...flatten(planOf(task).map, fix) };
  return task.turnpoints.some(({ kind, role }, index) => {
    const pastM = pastEdgeM(task, index, spot);
    const isLine = task.goal === "line" && index === task.turnpoints.length - 1;
    const insideMatters = isLine || kind === "landSign";
    return role !== "launch" && (insideMatters ? pastM : Math.abs(pastM)) < NEAR_EDGE_M;
  });
}

/**
 * Whether a hike-and-fly day can do without this fix, which is then neither stored, tracked nor
 * sent. No takeoff, landing or turnpoint depends on such a fix.
 */
export function isSpareFix({ kind, phase, fix: last, motion, course }: TrackerState, fix: Fix) {
  if (kind !== "hikefly" || phase.open || !last) return false;
  const sinceMs = fix.t - last.t;
  if (sinceMs <= 0 || sinceMs >= ON_FOOT_EVERY_MS) return false;
  // A speed taken from positions needs every fix.
  if (fix.speed === null || motion.speedIsDerived) return false;
  const coveredMs = (distanceM(last, fix) * SECOND_MS) / sinceMs;
  if (Math.max(fix.speed, motion.speedMs ?? 0, coveredMs) > WALKING_MS) return false;
  return !course.progress || !isNearTurnpoint(course.progress, fix);
}
