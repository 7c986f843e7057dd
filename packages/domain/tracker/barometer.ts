import { altitudeOfPressure } from "../altitude/atmosphere";
import { type ClimbFilter, startClimbFilter, stepClimbFilter } from "../altitude/climbFilter";
import { continuesPressure, type PressureSample } from "../altitude/pressureSample";
import { READING_LIFE_MS } from "../altitude/sourceRules";
import { SECOND_MS } from "../time/durations";

/** The live barometer, between fixes. Nothing that is stored or counted may depend on it. */
export type LiveBarometer = {
  readonly sample: PressureSample;
  readonly filter: ClimbFilter;
  /** Whether the last reading was set aside as a spike. */
  readonly doubted: boolean;
};

/** In m²: 0.02 hPa. */
const NOISE_VARIANCE = 0.034;
/** More than the filter lags on entering a spiral dive. */
const SPIKE_M = 6;
const SPIKE_GROWTH_MS = 6;

export function stepBarometer(
  live: LiveBarometer | null,
  sample: PressureSample,
  climbFromFixesMs: number | null,
): LiveBarometer | null {
  const alt = altitudeOfPressure(sample.hpa);
  if (alt === null || !continuesPressure(live?.sample ?? null, sample)) return live;
  const elapsedMs = sample.t - (live?.filter.t ?? 0);
  if (!live || elapsedMs <= 0 || elapsedMs > READING_LIFE_MS) {
    return restarted(sample, alt, climbFromFixesMs ?? 0);
  }
  const { filter } = live;
  if (sample.source !== live.sample.source) return restarted(sample, alt, filter.climbMs);
  const dt = elapsedMs / SECOND_MS;
  if (Math.abs(alt - filter.altM - filter.climbMs * dt) > SPIKE_M + SPIKE_GROWTH_MS * dt) {
    return live.doubted
      ? restarted(sample, alt, filter.climbMs)
      : { sample, filter, doubted: true };
  }
  return { sample, filter: stepClimbFilter(filter, sample.t, alt, NOISE_VARIANCE), doubted: false };
}

function restarted(sample: PressureSample, altM: number, climbMs: number): LiveBarometer {
  const filter = startClimbFilter(sample.t, altM, climbMs, NOISE_VARIANCE);
  return { sample, filter, doubted: false };
}
