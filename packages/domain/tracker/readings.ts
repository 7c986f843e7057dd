import { altitudeOnQnh, STANDARD_HPA } from "../altitude/atmosphere";
import {
  type GnssAltitude,
  type PressureAltitude,
  pressureAltitude,
  type QnhAltitude,
} from "../altitude/references";
import { type AltitudeSource, READING_LIFE_MS } from "../altitude/sourceRules";
import type { LatLon } from "../geo/sphere";
import { toUnit } from "../units/units";
import type { FlightState } from "./flightState";
import { isGroundTravel } from "./segments";

// What to show. Each reading expires: pass the clock as `nowT` so that it does when samples stop.

export function latestT({ fix, barometer }: FlightState): number {
  return Math.max(fix?.t ?? 0, barometer?.sample.t ?? 0);
}

/** Sparse recordings keep a reading until the next is due. */
export function isFresh(flight: FlightState, t: number, nowT: number): boolean {
  return nowT - t <= READING_LIFE_MS + Math.min(flight.gate.intervalMs, 6 * READING_LIFE_MS);
}

function liveFilter({ barometer, sources }: FlightState, nowT: number) {
  const believed = sources.baro.status === "ok" || sources.baro.status === "absent";
  return believed && barometer && nowT - barometer.filter.t <= READING_LIFE_MS
    ? barometer.filter
    : null;
}

export function readPressureAltitude(
  flight: FlightState,
  nowT = latestT(flight),
): PressureAltitude | null {
  const live = liveFilter(flight, nowT);
  if (live) return pressureAltitude(live.altM);
  const { status, alt, t } = flight.sources.baro;
  return status === "ok" && isFresh(flight, t, nowT) ? alt : null;
}

export function readGnssAltitude(flight: FlightState, nowT = latestT(flight)): GnssAltitude | null {
  const { status, alt, t } = flight.sources.gnss;
  return status === "ok" && isFresh(flight, t, nowT) ? alt : null;
}

/** The altimeter's reading. While `flight.qnh` is null it is uncalibrated, on 1013.25 hPa. */
export function readAltimeter(flight: FlightState, nowT = latestT(flight)): QnhAltitude | null {
  const baroAlt = readPressureAltitude(flight, nowT);
  return baroAlt === null ? null : altitudeOnQnh(baroAlt, flight.qnh?.hpa ?? STANDARD_HPA);
}

/** In hundreds of feet of pressure altitude, whatever the QNH. */
export function readFlightLevel(flight: FlightState, nowT = latestT(flight)): number | null {
  const baroAlt = readPressureAltitude(flight, nowT);
  return baroAlt === null ? null : toUnit(baroAlt, "ft") / 100;
}

/** How much higher GNSS reads than the altimeter. */
export function readAltitudeDifference(flight: FlightState, nowT = latestT(flight)): number | null {
  const gnssAlt = readGnssAltitude(flight, nowT);
  const altimeter = readAltimeter(flight, nowT);
  return gnssAlt === null || altimeter === null ? null : gnssAlt - altimeter;
}

/** Measured on one source at both ends. */
export function readHeightAboveLaunch(
  flight: FlightState,
  nowT = latestT(flight),
): { heightM: number; source: AltitudeSource } | null {
  const { launch } = flight.phase;
  if (!launch) return null;
  const baroAlt = readPressureAltitude(flight, nowT);
  if (baroAlt !== null && launch.baroAlt !== null) {
    return { heightM: baroAlt - launch.baroAlt, source: "baro" };
  }
  const gnssAlt = readGnssAltitude(flight, nowT);
  if (gnssAlt === null || launch.gnssAlt === null) return null;
  return { heightM: gnssAlt - launch.gnssAlt, source: "gnss" };
}

export function readVario(
  flight: FlightState,
  nowT = latestT(flight),
): { climbMs: number; averageMs: number | null; source: AltitudeSource } | null {
  const { source, filter, averageMs } = flight.vario;
  const fresh = filter !== null && isFresh(flight, filter.t, nowT);
  const live = liveFilter(flight, nowT);
  if (live) {
    const comparable = fresh && source === "baro";
    return { climbMs: live.climbMs, averageMs: comparable ? averageMs : null, source: "baro" };
  }
  return fresh && source ? { climbMs: filter.climbMs, averageMs, source } : null;
}

/** The landing place at which a live track should wait, lest it follow the pilot home. */
export function liveHoldPoint({ kind, phase }: FlightState): LatLon | null {
  let held: LatLon | null = null;
  for (const segment of phase.segments) {
    const drove = isGroundTravel(segment);
    const flew = !drove && (segment.shown === "flight" || segment.mark === "flight");
    // A hike goes on live after any landing that did not end a drive.
    if (kind === "hikefly" && !drove && segment.landing && (flew || !held)) held = null;
    else held = flew ? segment.landing : (held ?? segment.launch);
  }
  return held;
}
