import { altitudeOfPressure } from "../altitude/atmosphere";
import {
  type ClimbFilter,
  isSurprising,
  startClimbFilter,
  stepClimbFilter,
} from "../altitude/climbFilter";
import { continuesPressure, type PressureSample } from "../altitude/pressureSample";
import { READING_LIFE_MS } from "../altitude/sourceRules";

/** The live barometer, between fixes. Nothing that is stored or counted may depend on it. */
export type LiveBarometer = {
  readonly sample: PressureSample;
  readonly filter: ClimbFilter;
  /** Whether the last reading was set aside as a spike. */
  readonly doubted: boolean;
};

/** In m²: 0.02 hPa. */
const NOISE_VARIANCE = 0.034;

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
  if (isSurprising(filter, sample.t, alt)) {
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
