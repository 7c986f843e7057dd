import { type Point, unflatten } from "../earth";
import { type Task, type Turnpoint, taskIdSchema } from "../task";

export const ORIGIN = { lat: 46.5, lon: 8 };
export const NOON = Date.UTC(2026, 5, 1, 12);

export const placeAt = (point: Point) => unflatten({ model: "WGS84", centre: ORIGIN }, point);

/** A cylinder so many metres east and north of the origin. */
export function turnpointAt(x: number, y: number, changes: Partial<Turnpoint> = {}): Turnpoint {
  return {
    ...placeAt({ x, y }),
    name: `E${x} N${y}`,
    radius: 400,
    altitude: 500,
    kind: "cylinder",
    role: "turn",
    boardCode: null,
    ...changes,
  };
}

/** By default a race to the east that opens at noon: out of the start at 1 km, goal at 6 km. */
export function makeTask(changes: Partial<Task> = {}): Task {
  return {
    version: 1,
    id: taskIdSchema.parse("7b0e3f0c-52a1-4c0e-9d55-3f6f1d1c2a01"),
    name: "East",
    source: "local",
    type: "race",
    startTime: new Date(NOON).toISOString(),
    laterGates: [],
    deadline: null,
    anyDay: true,
    goal: "cylinder",
    goalAlt: null,
    earthModel: "WGS84",
    turnpoints: [
      turnpointAt(0, 0, { role: "launch" }),
      turnpointAt(0, 0, { role: "start", radius: 1000 }),
      turnpointAt(3000, 0),
      turnpointAt(6000, 0, { role: "ess", radius: 1000 }),
      turnpointAt(6000, 0),
    ],
    ...changes,
  };
}
