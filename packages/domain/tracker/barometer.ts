import { altitudeOfPressure } from "../altitude/atmosphere";
import {
  type ClimbFilter,
  isSurprising,
  startClimbFilter,
  stepClimbFilter,
} from "../altitude/climbFilter";
import {
  continuesPressure,
  PHONE_BAROMETER,
  type PressureSample,
} from "../altitude/pressureSample";
import { READING_LIFE_MS } from "../altitude/sourceRules";

/** The live barometer, between fixes. Nothing that is stored or counted may depend on it. */
export type LiveBarometer = {
  readonly sample: PressureSample;
  readonly filter: ClimbFilter;
  /** Whether the last reading was set aside as a spike. */
  readonly doubted: boolean;
  readonly pace: Pace;
};

type Pace = {
  /** Between recent readings. */
  readonly longestGapMs: number | null;
  /** Until one has come after this, readings set only the height and leave the climb alone. */
  readonly caughtUpT: number;
};

/** In m²: 0.02 hPa. */
const NOISE_VARIANCE = 0.034;
const NO_PACE: Pace = { longestGapMs: null, caughtUpT: -Infinity };
const LATE_MS = 250;
/** A gap of a second is forgotten in ten. */
const FORGETTING = 0.1;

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
  const pace = stepPace(live, sample);
  const surprising = isSurprising(filter, sample.t, alt);
  if (live.sample.t < pace.caughtUpT || (surprising && live.doubted)) {
    return restarted(sample, alt, filter.climbMs, pace);
  }
  const stepped = surprising ? filter : stepClimbFilter(filter, sample.t, alt, NOISE_VARIANCE);
  return { sample, filter: stepped, doubted: surprising, pace };
}

/** An instrument's readings are timed on arrival, so those that waited would show as false climb. */
function stepPace({ pace, sample: last }: LiveBarometer, sample: PressureSample): Pace {
  if (sample.source === PHONE_BAROMETER) return pace;
  const gapMs = sample.t - last.t;
  const longestMs = pace.longestGapMs ?? gapMs;
  return {
    longestGapMs: Math.max(gapMs, longestMs - gapMs * FORGETTING),
    caughtUpT: gapMs > longestMs + LATE_MS ? sample.t + LATE_MS : pace.caughtUpT,
  };
}

function restarted(
  sample: PressureSample,
  altM: number,
  climbMs: number,
  pace = NO_PACE,
): LiveBarometer {
  const filter = startClimbFilter(sample.t, altM, climbMs, NOISE_VARIANCE);
  return { sample, filter, doubted: false, pace };
}
