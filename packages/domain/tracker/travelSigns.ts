import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { FlightState } from "./flightState";
import { isAltitudeSteady, type TrackPoint } from "./recent";
import { beginRoute, endsInApproach, type Route, stepRoute } from "./route";
import { isGroundTravel, type Segment } from "./segments";

/** What tells a drive from a flight, gathered over one journey. */
export type TravelSigns = {
  /** The present unbroken spell on the level at town speed, and at highway speed. */
  readonly roadSec: number;
  readonly highwaySec: number;
  readonly drove: boolean;
  /** It stood still and then went on. */
  readonly stopped: boolean;
  readonly standing: boolean;
  readonly route: Route | null;
  /** The present unbroken spell well above known terrain. No verdict may depend on it. */
  readonly aloftSec: number;
};

export const NO_SIGNS: TravelSigns = {
  roadSec: 0,
  highwaySec: 0,
  drove: false,
  stopped: false,
  standing: false,
  route: null,
  aloftSec: 0,
};

const ROAD_MS = 45 / 3.6;
const HIGHWAY_MS = 75 / 3.6;
/** A glider that flies straight at road speed sinks faster than this. */
const LEVEL_MS = 0.5;
const ROAD_SPELL_SEC = 20;
const HIGHWAY_SPELL_SEC = 120;
const STOP_MS = 5 * SECOND_MS;
/** Longer than a red light, and too short to unpack a glider. */
const LONGEST_HALT_MS = 4 * MINUTE_MS;
/** Clear of the errors of GNSS and of a terrain model in a gorge. */
const ALOFT_M = 150;
const ALOFT_SPELL_SEC = 15;
/** A gap in the fixes is no evidence. */
const LONGEST_STEP_SEC = 10;

/** Whether a segment from `launch` only goes on after a halt, which passed for a landing. */
export function followsHalt(previous: Segment, launch: TrackPoint): boolean {
  return launch.t - (previous.landing?.t ?? launch.t) <= LONGEST_HALT_MS;
}

/** The signs that a new segment starts with. */
export function signsAfter(signs: TravelSigns, previous: Segment, launch: TrackPoint): TravelSigns {
  const { route } = signs;
  const followsDrive = isGroundTravel(previous);
  const undecided = previous.shown === "nothing" && previous.mark === "auto";
  const goesOn = route && undecided && !endsInApproach(route) && followsHalt(previous, launch);
  return {
    ...NO_SIGNS,
    stopped: followsDrive,
    route: goesOn ? route : beginRoute(launch, followsDrive),
  };
}

export function stepTravelSigns(
  flight: FlightState,
  point: TrackPoint,
  aboveGroundM: number | null,
): TravelSigns {
  const { travelSigns: signs, motion, runs, recent, sources, vario } = flight;
  const stepSec = Math.min(motion.stepSec, LONGEST_STEP_SEC);
  const level = sources.leading === null || Math.abs(vario.averageMs ?? LEVEL_MS) < LEVEL_MS;
  const levelSpeedMs = level ? (motion.speedMs ?? 0) : 0;
  const roadSec = levelSpeedMs >= ROAD_MS ? signs.roadSec + stepSec : 0;
  // A receiver that freezes in the air stands still too, but on the way down.
  const stands =
    level &&
    runs.still !== null &&
    point.t - runs.still.t >= STOP_MS &&
    isAltitudeSteady(recent, sources.leading, runs.still.t);
  return {
    roadSec,
    highwaySec: levelSpeedMs >= HIGHWAY_MS ? signs.highwaySec + stepSec : 0,
    drove: signs.drove || roadSec >= ROAD_SPELL_SEC,
    stopped: signs.stopped || (signs.standing && roadSec > 0),
    standing: signs.standing || stands,
    route: signs.route && stepRoute(signs.route, flight, point, stepSec),
    aloftSec: (aboveGroundM ?? 0) >= ALOFT_M ? signs.aloftSec + stepSec : 0,
  };
}

export function showsHeight(signs: TravelSigns): boolean {
  return signs.aloftSec >= ALOFT_SPELL_SEC;
}

/** `stopsCount` is false in a touch-and-go session, where stopping is the point. */
export function showsVehicle(signs: TravelSigns, stopsCount: boolean): boolean {
  return signs.highwaySec >= HIGHWAY_SPELL_SEC || (stopsCount && signs.drove && signs.stopped);
}
