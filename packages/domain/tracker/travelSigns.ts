import { SECOND_MS } from "../time/durations";
import { isAltitudeSteady } from "./recent";
import type { RunEvidence } from "./runs";

/** What tells a drive from a flight, gathered over one segment. */
export type TravelSigns = {
  /** The present unbroken spell on the level at town speed, and at highway speed. */
  readonly roadSec: number;
  readonly highwaySec: number;
  readonly drove: boolean;
  /** It stood still and then went on. */
  readonly stopped: boolean;
  readonly standing: boolean;
  /** The present unbroken spell well above known terrain. */
  readonly aloftSec: number;
};

export const NO_SIGNS: TravelSigns = {
  roadSec: 0,
  highwaySec: 0,
  drove: false,
  stopped: false,
  standing: false,
  aloftSec: 0,
};

const ROAD_MS = 45 / 3.6;
const HIGHWAY_MS = 75 / 3.6;
/** A glider that flies straight at road speed sinks faster than this. */
const LEVEL_MS = 0.5;
const ROAD_SPELL_SEC = 20;
const HIGHWAY_SPELL_SEC = 120;
const STOP_MS = 5 * SECOND_MS;
/** Clear of the errors of GNSS and of a terrain model in a gorge. */
const ALOFT_M = 150;
const ALOFT_SPELL_SEC = 15;
/** A gap in the fixes is no evidence. */
const LONGEST_STEP_SEC = 10;

export function stepTravelSigns(
  signs: TravelSigns,
  flight: RunEvidence,
  averageClimbMs: number | null,
  aboveGroundM: number | null,
): TravelSigns {
  const { motion, runs, recent, sources, point } = flight;
  const stepSec = Math.min(motion.stepSec, LONGEST_STEP_SEC);
  const level = sources.leading === null || Math.abs(averageClimbMs ?? LEVEL_MS) < LEVEL_MS;
  const levelSpeedMs = level ? (motion.speedMs ?? 0) : 0;
  const roadSec = levelSpeedMs >= ROAD_MS ? signs.roadSec + stepSec : 0;
  const stoodMs = runs.still && point ? point.t - runs.still.t : 0;
  const stands =
    runs.still !== null &&
    stoodMs >= STOP_MS &&
    isAltitudeSteady(recent, sources.leading, runs.still.t);
  return {
    roadSec,
    highwaySec: levelSpeedMs >= HIGHWAY_MS ? signs.highwaySec + stepSec : 0,
    drove: signs.drove || roadSec >= ROAD_SPELL_SEC,
    stopped: signs.stopped || (signs.standing && roadSec > 0),
    standing: signs.standing || stands,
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
