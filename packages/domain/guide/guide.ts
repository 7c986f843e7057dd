import type { Task } from "../task/task";
import type { XcKind } from "../xc/xcScore";

/** A pilot's league score is the sum of this many best flights. */
export const LEAGUE_FLIGHTS = 6;
/** Every flight counts in the first league, and hike-and-fly days in the second too. */
export const LEAGUES = ["flight", "hikefly"] as const;

export const FLIGHT_CLASSES = ["free", "flat", "fai", "hikefly"] as const;
export type FlightClass = (typeof FLIGHT_CLASSES)[number];

/** A hike-and-fly day is in its own class as well as in that of its best flight. */
export const SHAPES_OF_CLASS: Record<Exclude<FlightClass, "hikefly">, XcKind[]> = {
  free: ["free"],
  flat: ["flat", "closedFlat"],
  fai: ["fai", "closedFai"],
};

/** Completed by one flight of at least this scored distance. A null class takes any flight. */
export type Challenge = { flightClass: FlightClass | null; distanceKm: number };

export const CHALLENGES: Challenge[] = [
  ...[5, 25, 50, 100, 200].map((distanceKm) => ({ flightClass: null, distanceKm })),
  { flightClass: "flat", distanceKm: 50 },
  { flightClass: "fai", distanceKm: 25 },
  { flightClass: "fai", distanceKm: 100 },
  { flightClass: "hikefly", distanceKm: 10 },
];

/** A season is a calendar year in UTC. */
export const seasonOf = (t: number) => new Date(t).getUTCFullYear();

/** A route is a task's course alone: its times and board codes belong to one day's race. */
export function routeOf(task: Task): Task {
  return {
    ...task,
    startTime: null,
    laterGates: [],
    deadline: null,
    anyDay: true,
    turnpoints: task.turnpoints.map((turnpoint) => ({ ...turnpoint, boardCode: null })),
  };
}
