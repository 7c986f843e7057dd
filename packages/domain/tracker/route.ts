import { altitudeOn } from "../altitude/sourceHealth";
import type { AltitudeSource } from "../altitude/sourceRules";
import { distanceM, RADIANS_PER_DEGREE } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type { FlightState } from "./flightState";
import { STEADY_RANGE_M, type TrackPoint } from "./recent";

/** The shape of a journey, which tells a slow drive from a flight when speed cannot. */
export type Route = {
  readonly origin: TrackPoint;
  readonly followsDrive: boolean;
  /** Covered faster than anyone walks, in all and since it last came down as a glider does. */
  readonly lengthM: number;
  readonly sinceDescentM: number | null;
  readonly seconds: number;
  /** Spent rising or falling more steeply than a road does. */
  readonly steepSec: number;
  readonly upAndDownM: number;
  /** The sum of its steps with their angles doubled, so that there and back lie on one axis. */
  readonly axisX: number;
  readonly axisY: number;
  /** Slowings on the level, as for a hairpin or a junction. A slowed glider sinks on. */
  readonly brakings: number;
  /** The top speed since the last of them. */
  readonly peakMs: number;
};

const DRIVING_MS = 15 / 3.6;
const STEEPEST_ROAD = 0.15;
const BRAKED = { belowMs: 20 / 3.6, shareOfPeak: 0.6, climbMs: 0.6 };
const APPROACH = { sinkMs: 0.5, withinM: 200 };
/** What a road must show. Less will do once the pilot is known to be in a car. */
const FIRST_DRIVE = { lengthM: 2000, awayM: 1000, brakings: 2 };
const NEXT_DRIVE = { lengthM: 200, awayM: 200, brakings: 1 };
const MOST_STEEP_SHARE = 0.05;
/** Soaring a dune runs along one line at one height, but never without rising and falling. */
const COAST = { straightness: 0.8, heightM: 100, restlessMs: 0.15 };

export function beginRoute(origin: TrackPoint, followsDrive: boolean): Route {
  return {
    origin,
    followsDrive,
    lengthM: 0,
    sinceDescentM: null,
    seconds: 0,
    steepSec: 0,
    upAndDownM: 0,
    axisX: 0,
    axisY: 0,
    brakings: 0,
    peakMs: 0,
  };
}

function isSteep({ recent, vario }: FlightState, point: TrackPoint): boolean {
  const from = recent[0] ?? point;
  if (vario.source === null || vario.averageMs === null) return false;
  const changeM = (Math.abs(vario.averageMs) * (point.t - from.t)) / SECOND_MS;
  const roadM = (point.odometerM - from.odometerM) * STEEPEST_ROAD;
  return changeM > roadM + STEADY_RANGE_M[vario.source];
}

export function stepRoute(
  route: Route,
  flight: FlightState,
  point: TrackPoint,
  stepSec: number,
): Route {
  const { motion, vario, runs } = flight;
  const speedMs = motion.speedMs ?? 0;
  const stepM = speedMs > DRIVING_MS ? speedMs * stepSec : 0;
  const doubledRad = 2 * (motion.trackDeg ?? 0) * RADIANS_PER_DEGREE;
  const verticalMs = Math.abs(vario.climbMs ?? 0);
  const braked =
    route.peakMs > BRAKED.belowMs &&
    speedMs < Math.min(BRAKED.belowMs, route.peakMs * BRAKED.shareOfPeak) &&
    verticalMs < BRAKED.climbMs;
  // GNSS altitude wanders while a car stands.
  const descends = runs.still === null && (vario.averageMs ?? 0) <= -APPROACH.sinkMs;
  const sinceDescentM = route.sinceDescentM === null ? null : route.sinceDescentM + stepM;
  return {
    origin: route.origin,
    followsDrive: route.followsDrive,
    lengthM: route.lengthM + stepM,
    sinceDescentM: descends ? 0 : sinceDescentM,
    seconds: route.seconds + stepSec,
    steepSec: route.steepSec + (isSteep(flight, point) ? stepSec : 0),
    upAndDownM: route.upAndDownM + verticalMs * stepSec,
    axisX: route.axisX + stepM * Math.cos(doubledRad),
    axisY: route.axisY + stepM * Math.sin(doubledRad),
    brakings: route.brakings + Number(braked),
    peakMs: braked ? 0 : Math.max(route.peakMs, speedMs),
  };
}

export function endsInApproach({ sinceDescentM }: Route): boolean {
  return sinceDescentM !== null && sinceDescentM < APPROACH.withinM;
}

/**
 * Ask only where a journey stops: in between, a good glide or a ridge can look just like a road.
 * Without heights, nothing tells the two apart.
 */
export function wasDriven(route: Route, end: TrackPoint, source: AltitudeSource | null): boolean {
  const { origin, lengthM, seconds } = route;
  const least = route.followsDrive ? NEXT_DRIVE : FIRST_DRIVE;
  const [fromM, toM] = [altitudeOn(origin, source), altitudeOn(end, source)];
  if (fromM === null || toM === null || endsInApproach(route)) return false;
  const likeCoast =
    Math.hypot(route.axisX, route.axisY) > lengthM * COAST.straightness &&
    Math.abs(fromM - toM) < COAST.heightM &&
    route.upAndDownM > seconds * COAST.restlessMs;
  return (
    !likeCoast &&
    lengthM >= least.lengthM &&
    distanceM(origin, end) >= least.awayM &&
    route.brakings >= least.brakings &&
    route.steepSec <= seconds * MOST_STEEP_SHARE
  );
}
