import { distanceM, type LatLon } from "../geo/sphere";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { CourseEvents } from "./courseEvent";

const NO_MOVEMENT_MS = 20 * MINUTE_MS;
const CHECK_IN_EVERY_MS = HOUR_MS;
/** A receiver at rest wanders by tens of metres under trees. */
const MOVED_M = 50;

export type Safety = {
  readonly restPlace: LatLon;
  readonly restSinceT: number;
  readonly alerted: boolean;
  readonly checkedInT: number;
  readonly checkInDue: boolean;
};

/** `watched` is false once the race is over for the pilot: in goal, or past the deadline. */
export function stepSafety(
  before: Safety | null,
  { t, lat, lon }: Fix,
  { onFoot, watched }: { onFoot: boolean; watched: boolean },
  events: CourseEvents,
): Safety {
  const place = { lat, lon };
  if (!before) {
    return { restPlace: place, restSinceT: t, alerted: false, checkedInT: t, checkInDue: false };
  }
  let safety = before;
  if (distanceM(safety.restPlace, place) > MOVED_M) {
    if (safety.alerted) events.push({ type: "movingAgain", t, place });
    safety = { ...safety, restPlace: place, restSinceT: t, alerted: false };
  }
  if (!watched) return safety;
  if (!safety.alerted && t - safety.restSinceT >= NO_MOVEMENT_MS) {
    events.push({ type: "noMovement", t, place });
    safety = { ...safety, alerted: true };
  }
  if (onFoot && !safety.checkInDue && t - safety.checkedInT >= CHECK_IN_EVERY_MS) {
    events.push({ type: "checkInDue", t });
    safety = { ...safety, checkInDue: true };
  }
  return safety;
}

/** Either answer shows that the pilot is well, so each restarts both clocks. */
export function answerSafety(safety: Safety, { t, lat, lon }: Fix, events: CourseEvents): Safety {
  events.push({ type: safety.alerted ? "okGiven" : "checkedIn", t, place: { lat, lon } });
  return { ...safety, restSinceT: t, alerted: false, checkedInT: t, checkInDue: false };
}
