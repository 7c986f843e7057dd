import type { Pilot } from "../airspace/encounter";
import { altitudeOnQnh } from "../altitude/atmosphere";
import type { FlightState } from "../tracker/flightState";

export function pilotOf(flight: FlightState, groundM: number | null): Pilot | null {
  const { fix, qnh, vario, motion } = flight;
  if (!fix) return null;
  const onQnh = qnh && fix.baroAlt !== null ? altitudeOnQnh(fix.baroAlt, qnh.hpa) : null;
  return {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    pressureAltM: fix.baroAlt,
    seaAltM: onQnh ?? fix.gnssAlt,
    groundM,
    climbMs: vario.climbMs ?? 0,
    speedMs: motion.speedMs ?? 0,
    trackDeg: motion.trackDeg,
  };
}
