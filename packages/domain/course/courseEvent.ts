import type { LatLon } from "../geo/sphere";

export type CourseEvent =
  /** `index` is into the task's turnpoints. A later start is announced again. */
  | { type: "turnpointReached"; t: number; index: number }
  /** The pilot is on the ground at a board that is still to be confirmed. */
  | { type: "boardNear"; t: number; index: number }
  | { type: "goalTooLow" | "deadlinePassed" | "taskReopened"; t: number }
  | { type: "midAirWarning" | "checkInDue"; t: number }
  /** `movingAgain` and `okGiven` end a `noMovement`. */
  | {
      type: "noMovement" | "movingAgain" | "okGiven" | "checkedIn";
      t: number;
      place: LatLon;
    }
  | { type: "touch" | "promptDue" | "counterPaused"; t: number };

export type CourseEvents = { push(event: CourseEvent): void };
