import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import type { GnssAltitude, PressureAltitude } from "./references";
import {
  type AltitudeSource,
  FAR_OFF_M,
  FROZEN_AGAINST_M,
  isAltitudeJump,
  isPossibleAltitude,
  READING_LIFE_MS,
  type SourceStatus,
} from "./sourceRules";

type SourceHealth<Altitude extends number> = {
  readonly status: SourceStatus;
  /** The last believable reading and its time. */
  readonly alt: Altitude | null;
  readonly t: number;
  /** When the reading last changed, and what the other source read then. */
  readonly changedT: number;
  readonly otherAtChange: number | null;
  readonly spikes: Spikes;
};

type Spikes = {
  readonly count: number;
  readonly lastT: number;
  /** The reading that was just refused; a second one like it means that the level has shifted. */
  readonly refused: number | null;
};

/** The live verdict on both altitude sources, from the fixes so far. */
export type Sources = {
  readonly baro: SourceHealth<PressureAltitude>;
  readonly gnss: SourceHealth<GnssAltitude>;
  /** The source that climb and steadiness are measured on. */
  readonly leading: AltitudeSource | null;
  /** Changes of altitude in a row that both sources reported identically. */
  readonly equalRun: number;
  readonly farRun: number;
};

const SPIKES_TOLERATED = 3;
const SPIKE_MEMORY_MS = 2 * MINUTE_MS;
const FROZEN_AFTER_MS = 30 * SECOND_MS;
const DUPLICATED_AFTER_CHANGES = 20;
const FAR_OFF_AFTER_FIXES = 30;
const TRUSTED_ACCURACY_M = 30;

const SILENT = {
  status: "absent",
  alt: null,
  t: 0,
  changedT: 0,
  otherAtChange: null,
  spikes: { count: 0, lastT: 0, refused: null },
} as const;

export const NO_SOURCES: Sources = {
  baro: SILENT,
  gnss: SILENT,
  leading: null,
  equalRun: 0,
  farRun: 0,
};

export function stepSources(sources: Sources, fix: Fix, airborne: boolean): Sources {
  const { t, baroAlt, gnssAlt } = fix;
  let { equalRun, farRun } = sources;
  if (baroAlt !== null && gnssAlt !== null) {
    const apartM = Math.abs(baroAlt - gnssAlt);
    if (apartM > 0) equalRun = 0;
    else if (baroAlt !== sources.baro.alt) equalRun++;
    if (apartM <= FAR_OFF_M) farRun = 0;
    else if ((fix.altAccuracyM ?? 0) <= TRUSTED_ACCURACY_M) farRun++;
  }
  const gnss = stepHealth(sources.gnss, gnssAlt, baroAlt, t, airborne, "ok");
  let beside: SourceStatus = "ok";
  if (equalRun >= DUPLICATED_AFTER_CHANGES) beside = "duplicated";
  else if (farRun >= FAR_OFF_AFTER_FIXES && gnss.status === "ok") beside = "farOff";
  const baro = stepHealth(sources.baro, baroAlt, gnssAlt, t, airborne, beside);
  const leading = baro.status === "ok" ? "baro" : gnss.status === "ok" ? "gnss" : null;
  return { baro, gnss, leading, equalRun, farRun };
}

function stepHealth<Altitude extends number>(
  health: SourceHealth<Altitude>,
  alt: Altitude | null,
  other: number | null,
  t: number,
  airborne: boolean,
  besideOther: SourceStatus,
): SourceHealth<Altitude> {
  if (alt === null) {
    const expired = health.status !== "absent" && t - health.t > READING_LIFE_MS;
    return expired ? { ...health, status: "absent" } : health;
  }
  let { spikes } = health;
  if (!isPossibleAltitude(alt)) return refuse(health, alt, t);
  if (health.alt !== null && isAltitudeJump(alt - health.alt, t - health.t)) {
    const confirmed =
      spikes.refused !== null && !isAltitudeJump(alt - spikes.refused, t - spikes.lastT);
    if (!confirmed) return refuse(health, alt, t);
  }
  if (spikes.refused !== null) spikes = { ...spikes, refused: null };

  const stuck = alt === health.alt && (airborne || health.status === "frozen");
  const changedT = stuck ? health.changedT : t;
  const otherAtChange = stuck ? (health.otherAtChange ?? other) : other;
  let status = besideOther;
  if (spikes.count > SPIKES_TOLERATED && t - spikes.lastT < SPIKE_MEMORY_MS) status = "spiking";
  else if (t - changedT >= FROZEN_AFTER_MS) {
    const otherMovedM = other === null ? 0 : Math.abs(other - (otherAtChange ?? other));
    if (health.status === "frozen" || otherMovedM > FROZEN_AGAINST_M) status = "frozen";
  }
  return { status, alt, t, changedT, otherAtChange, spikes };
}

function refuse<Altitude extends number>(
  health: SourceHealth<Altitude>,
  refused: number,
  t: number,
): SourceHealth<Altitude> {
  const count = t - health.spikes.lastT < SPIKE_MEMORY_MS ? health.spikes.count + 1 : 1;
  return {
    ...health,
    status: count > SPIKES_TOLERATED ? "spiking" : health.status,
    spikes: { ...health.spikes, count, lastT: t, refused },
  };
}

/** The fix without the altitudes that `sources`, already stepped to it, does not believe. */
export function believedFix(fix: Fix, { baro, gnss }: Sources): Fix {
  const baroAlt = baro.status === "ok" && baro.t === fix.t ? fix.baroAlt : null;
  const gnssAlt = gnss.status === "ok" && gnss.t === fix.t ? fix.gnssAlt : null;
  return baroAlt === fix.baroAlt && gnssAlt === fix.gnssAlt ? fix : { ...fix, baroAlt, gnssAlt };
}

type Altitudes = Pick<Fix, "baroAlt" | "gnssAlt">;

export function altitudeOn(point: Altitudes, source: AltitudeSource | null): number | null {
  if (source === null) return null;
  return source === "baro" ? point.baroAlt : point.gnssAlt;
}
