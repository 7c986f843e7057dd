import { type LatLon, turnDeg } from "../geo/sphere";
import { along, type FlatMap, flatBearingDeg, flatten, geodesic, unflatten } from "./earth";
import { bestTouch, type Circle, refine, survey, type Touch, touchesOf } from "./shortestRoute";
import type { Task } from "./task";
import { gatesOf } from "./taskDay";

/** A circle for each turnpoint up to the end of a route, and the ways on from each. */
export type Chart = { circles: Circle[]; surveyed: Touch[][] };

/** What follows from a task's turnpoints. Indexes are into `task.turnpoints`. */
export type TaskPlan = {
  map: FlatMap;
  chart: Chart;
  /** The first turnpoint that must be reached: the launch need not be. */
  first: number;
  start: number | null;
  ess: number;
  gates: number[];
  /** The optimised route, a point for each turnpoint, and the way to each from the first's centre. */
  route: LatLon[];
  cumulativeM: number[];
  distanceM: number;
  /** The direction in which a goal line is crossed, on the flat map. */
  arrivalDeg: number;
};

function mapFor({ turnpoints, earthModel }: Task): FlatMap {
  const lats = turnpoints.map(({ lat }) => lat);
  const firstLon = turnpoints[0]?.lon ?? 0;
  // Counted from the first turnpoint, so that a task can span the date line.
  const lons = turnpoints.map(({ lon }) => turnDeg(firstLon, lon));
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return { model: earthModel, centre: { lat: middle(lats), lon: firstLon + middle(lons) } };
}

/** The launch and a goal line are touched at their centres. */
function chartFor(task: Task, map: FlatMap, last: number): Chart {
  const circles = task.turnpoints.slice(0, last + 1).map((turnpoint, at) => {
    const isLine = task.goal === "line" && at === task.turnpoints.length - 1;
    const radius = isLine || turnpoint.role === "launch" ? 0 : turnpoint.radius;
    return { ...flatten(map, turnpoint), radius };
  });
  return { circles, surveyed: survey(circles) };
}

function optimise(task: Task, map: FlatMap, { circles, surveyed }: Chart) {
  const origin = task.turnpoints[0] ?? map.centre;
  const from = flatten(map, origin);
  const touches = touchesOf(refine(from, circles, bestTouch(from, surveyed[0] ?? [])));
  const route = touches.map((touch, at) => {
    const centre = task.turnpoints[at] ?? map.centre;
    const { azimuthDeg } = geodesic(map.model, centre, unflatten(map, touch));
    return along(map.model, centre, azimuthDeg, circles[at]?.radius ?? 0);
  });
  let totalM = 0;
  const cumulativeM = route.map((point, at) => {
    totalM += geodesic(map.model, route[at - 1] ?? origin, point).lengthM;
    return totalM;
  });
  return { touches, route, cumulativeM, distanceM: totalM };
}

function makePlan(task: Task): TaskPlan {
  const roles = task.turnpoints.map(({ role }) => role);
  const goal = roles.length - 1;
  const map = mapFor(task);
  const chart = chartFor(task, map, goal);
  const { touches, ...optimised } = optimise(task, map, chart);
  const [before, end] = touches.slice(-2);
  return {
    ...optimised,
    map,
    chart,
    first: roles[0] === "launch" ? 1 : 0,
    start: roles.includes("start") ? roles.indexOf("start") : null,
    ess: roles.includes("ess") ? roles.indexOf("ess") : goal,
    gates: gatesOf(task),
    arrivalDeg: before && end ? flatBearingDeg(before, end) : 0,
  };
}

function remembered<Value>(make: (task: Task) => Value): (task: Task) => Value {
  const known = new WeakMap<Task, Value>();
  return (task) => {
    const value = known.get(task) ?? make(task);
    known.set(task, value);
    return value;
  };
}

/** Worked out once for each task object, which keeps it out of the tracker's state. */
export const planOf = remembered(makePlan);

/** The route that ends with the speed section, which is optimised on its own. */
export const speedSectionOf = remembered((task) => {
  const { map, start, ess } = planOf(task);
  const chart = chartFor(task, map, ess);
  const { cumulativeM, distanceM } = optimise(task, map, chart);
  return { chart, lengthM: distanceM - (cumulativeM[start ?? 0] ?? 0) };
});
