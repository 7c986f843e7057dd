import { SECOND_MS } from "../time/durations";

/** A Kalman filter on height and its rate. */
export type ClimbFilter = {
  readonly t: number;
  readonly altM: number;
  readonly climbMs: number;
  readonly altVariance: number;
  readonly covariance: number;
  readonly climbVariance: number;
};

/** How hard gusts change the climb, in m²/s³. A faster sensor then responds sooner. */
const GUSTINESS = 0.03;
/** Small, so that a new source's first noisy readings do not swing the needle. */
const STARTING_CLIMB_VARIANCE = 0.05;
const SURPRISE_M = 6;
const SURPRISE_MS = 12;
/** Well under a surprise, or level flight would go on surprising a filter that restarted in a dive. */
const CARRIED_CLIMB_MS = 8;

/** Starts on a new level, carrying over the climb that was shown. */
export function startClimbFilter(
  t: number,
  altM: number,
  climbMs: number,
  noiseVariance: number,
): ClimbFilter {
  return {
    t,
    altM,
    climbMs: Math.max(-CARRIED_CLIMB_MS, Math.min(CARRIED_CLIMB_MS, climbMs)),
    altVariance: noiseVariance,
    covariance: 0,
    climbVariance: STARTING_CLIMB_VARIANCE,
  };
}

/** Further from the expected height than entering a spiral dive explains: a spike or a new level. */
export function isSurprising(filter: ClimbFilter, t: number, altM: number): boolean {
  const dt = (t - filter.t) / SECOND_MS;
  return Math.abs(altM - filter.altM - filter.climbMs * dt) > SURPRISE_M + SURPRISE_MS * dt;
}

export function stepClimbFilter(
  filter: ClimbFilter,
  t: number,
  altM: number,
  noiseVariance: number,
): ClimbFilter {
  const dt = (t - filter.t) / SECOND_MS;
  const gust = GUSTINESS * dt;
  const climbVariance = filter.climbVariance + gust;
  const covariance = filter.covariance + dt * (filter.climbVariance + gust / 2);
  const altVariance =
    filter.altVariance + dt * (2 * filter.covariance + dt * (filter.climbVariance + gust / 3));
  const expectedM = filter.altM + filter.climbMs * dt;
  const altGain = altVariance / (altVariance + noiseVariance);
  const climbGain = covariance / (altVariance + noiseVariance);
  return {
    t,
    altM: expectedM + altGain * (altM - expectedM),
    climbMs: filter.climbMs + climbGain * (altM - expectedM),
    altVariance: altVariance * (1 - altGain),
    covariance: covariance * (1 - altGain),
    climbVariance: climbVariance - climbGain * covariance,
  };
}
