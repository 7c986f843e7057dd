import { compassDeg, RADIANS_PER_DEGREE } from "../geo/sphere";
import { MINUTE_MS } from "../time/durations";
import { type CircleSums, fitCircle } from "./circleFit";
import type { TrackPoint } from "./recent";

type WindVector = {
  readonly speedMs: number;
  /** Where the wind comes from. */
  readonly fromDeg: number;
  /** How the air moves. */
  readonly eastMs: number;
  readonly northMs: number;
};

/** What one full circle measured. */
export type WindMeasurement = WindVector & {
  readonly point: TrackPoint;
  readonly airspeedMs: number;
  /** Above 0, up to 1. */
  readonly quality: number;
};

/** The circles so far, averaged by quality and age. */
export type Wind = WindVector & {
  /** The time of the latest circle. */
  readonly t: number;
  readonly weight: number;
  readonly latest: WindMeasurement;
};

const STRONGEST_MS = 30;
const AIRSPEED_MS = { min: 4, max: 50 };
const FEWEST_FIXES = 5;
const SLOWEST_CIRCLE_SEC = 60;
/** Scatter of this share of the airspeed means that it was no even circle. */
const WORST_SCATTER = 0.25;
const HALF_LIFE_MS = 3 * MINUTE_MS;

export function measureWind(circle: CircleSums, point: TrackPoint): WindMeasurement | null {
  if (circle.n < FEWEST_FIXES || circle.seconds > SLOWEST_CIRCLE_SEC) return null;
  const { eastMs, northMs, airspeedMs, scatterMs } = fitCircle(circle);
  const sampling = Math.min(1, (2 * circle.n) / circle.seconds);
  const quality = sampling * (1 - scatterMs / (WORST_SCATTER * airspeedMs));
  const { speedMs, fromDeg } = polar(eastMs, northMs);
  const flyable = airspeedMs >= AIRSPEED_MS.min && airspeedMs <= AIRSPEED_MS.max;
  if (!(quality > 0 && flyable && speedMs < STRONGEST_MS)) return null;
  return { speedMs, fromDeg, eastMs, northMs, point, airspeedMs, quality };
}

export function blendWind(wind: Wind | null, latest: WindMeasurement): Wind {
  const { t } = latest.point;
  const kept = wind ? wind.weight * 0.5 ** (Math.abs(t - wind.t) / HALF_LIFE_MS) : 0;
  const weight = kept + latest.quality;
  const eastMs = ((wind?.eastMs ?? 0) * kept + latest.eastMs * latest.quality) / weight;
  const northMs = ((wind?.northMs ?? 0) * kept + latest.northMs * latest.quality) / weight;
  const { speedMs, fromDeg } = polar(eastMs, northMs);
  return { speedMs, fromDeg, eastMs, northMs, t, weight, latest };
}

function polar(eastMs: number, northMs: number) {
  return {
    speedMs: Math.hypot(eastMs, northMs),
    fromDeg: compassDeg(Math.atan2(-eastMs, -northMs) / RADIANS_PER_DEGREE),
  };
}
