import {
  type ClimbFilter,
  isSurprising,
  startClimbFilter,
  stepClimbFilter,
} from "../altitude/climbFilter";
import { altitudeOn } from "../altitude/sourceHealth";
import type { AltitudeSource } from "../altitude/sourceRules";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import { climbBetween, type Recent, type TrackPoint } from "./recent";

/** Climb from stored fixes alone. `readVario` gives the quicker figure to show. */
export type Vario = {
  readonly source: AltitudeSource | null;
  readonly climbMs: number | null;
  /** Over the last 30 s. */
  readonly averageMs: number | null;
  /** Over the ground in the last 30 s; null unless gliding down. */
  readonly glideRatio: number | null;
  /** Since when the altitude has come from one source on one level. */
  readonly sinceT: number;
  readonly filter: ClimbFilter | null;
};

export const NO_VARIO: Vario = {
  source: null,
  climbMs: null,
  averageMs: null,
  glideRatio: null,
  sinceT: 0,
  filter: null,
};

/** In m². Stored pressure altitudes may be whole metres. */
const NOISE_VARIANCE = { baro: 0.12, gnss: 0.5 };
const RESTART_AFTER_MS = MINUTE_MS;
const SHORTEST_AVERAGE_MS = 5 * SECOND_MS;
const FLATTEST_GLIDE = 99;

export function stepVario(
  vario: Vario,
  source: AltitudeSource | null,
  recent: Recent,
  point: TrackPoint,
  leaped: boolean,
): Vario {
  if (source === null) return NO_VARIO;
  const alt = altitudeOn(point, source);
  if (alt === null) return vario;
  const { t } = point;
  const noise = NOISE_VARIANCE[source];
  const last = vario.filter && t - vario.filter.t <= RESTART_AFTER_MS ? vario.filter : null;
  if (!last || source !== vario.source || isSurprising(last, t, alt) || leaped) {
    const filter = startClimbFilter(t, alt, last?.climbMs ?? 0, noise);
    const { climbMs } = filter;
    return { source, climbMs, averageMs: null, glideRatio: null, sinceT: t, filter };
  }

  const filter = stepClimbFilter(last, t, alt, noise);
  const from = oldestComparable(recent, source, vario.sinceT);
  let averageMs: number | null = null;
  let glideRatio: number | null = null;
  if (from && t - from.t >= SHORTEST_AVERAGE_MS) {
    averageMs = climbBetween(from, point, source);
    const lostM = (-(averageMs ?? 0) * (t - from.t)) / SECOND_MS;
    const flownM = point.odometerM - from.odometerM;
    if (flownM > lostM / 2 && flownM < lostM * FLATTEST_GLIDE) glideRatio = flownM / lostM;
  }
  return { source, climbMs: filter.climbMs, averageMs, glideRatio, sinceT: vario.sinceT, filter };
}

function oldestComparable(recent: Recent, source: AltitudeSource, sinceT: number) {
  for (const point of recent) {
    if (point.t >= sinceT && altitudeOn(point, source) !== null) return point;
  }
  return null;
}
