import { circleRing, type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import { unflatten } from "./earth";
import type { Task } from "./task";
import { planOf } from "./taskPlan";

/** What to draw for each turnpoint: a ring, or the two ends of a goal line. */
export function outlinesOf(task: Task): LatLon[][] {
  const { map, chart, arrivalDeg } = planOf(task);
  return task.turnpoints.map((turnpoint, index) => {
    const centre = chart.circles[index];
    if (!centre || task.goal !== "line" || index < task.turnpoints.length - 1) {
      return circleRing(turnpoint, turnpoint.radius, 120);
    }
    const arrival = arrivalDeg * RADIANS_PER_DEGREE;
    return [-turnpoint.radius, turnpoint.radius].map((asideM) =>
      unflatten(map, {
        x: centre.x + asideM * Math.cos(arrival),
        y: centre.y - asideM * Math.sin(arrival),
      }),
    );
  });
}
