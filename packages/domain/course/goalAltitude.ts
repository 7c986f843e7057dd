import { altitudeOnQnh } from "../altitude/atmosphere";
import type { FlightState } from "../tracker/flightState";

export type GoalAltitude = { altM: number; source: "gnss" | "qnh" };

/** Goals and final glide use the fix's GNSS altitude, else the altimeter once it is calibrated. */
export function readGoalAltitude({ fix, qnh }: FlightState): GoalAltitude | null {
  if (!fix) return null;
  if (fix.gnssAlt !== null) return { altM: fix.gnssAlt, source: "gnss" };
  const altM = qnh && fix.baroAlt !== null ? altitudeOnQnh(fix.baroAlt, qnh.hpa) : null;
  return altM === null ? null : { altM, source: "qnh" };
}
