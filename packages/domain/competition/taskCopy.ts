import { distanceM } from "../geo/sphere";
import type { Task } from "../task/task";
import { isOnDayOf } from "./taskWindow";

/** A QR code rounds positions, and a turnpoint moves to its sign board. */
const SAME_PLACE_M = 100;

/** The same places in the same order. Radii and times may differ, since the published ones judge. */
export function isCopyOf(published: Task, flown: Task): boolean {
  return (
    flown.turnpoints.length === published.turnpoints.length &&
    flown.turnpoints.every((turnpoint, at) => {
      const original = published.turnpoints[at];
      return original !== undefined && distanceM(original, turnpoint) <= SAME_PLACE_M;
    })
  );
}

/** Of `published`, the one that a pilot is flying at `t`: itself, or a copy from a QR code or a file. */
export function publishedAs(published: Task[], flown: Task, t: number): Task | undefined {
  return (
    published.find(({ id }) => id === flown.id) ??
    published.find((task) => isOnDayOf(task, t) && isCopyOf(task, flown))
  );
}
