import type { Fix } from "../track/fix";
import { altitudeOn } from "./sourceHealth";
import {
  type AltitudeSource,
  FAR_OFF_M,
  FROZEN_AGAINST_M,
  isAltitudeJump,
  isPossibleAltitude,
  type SourceStatus,
} from "./sourceRules";

type Column = {
  readings: number;
  /** The indexes of the fixes whose reading is a spike. */
  spikes: number[];
  /** Jumps that the following readings stayed with. */
  shifts: number;
  /** Readings that repeat the one before while the other column has long moved on. */
  stuck: number;
};

/** The longest run of wild readings that still counts as a spike. */
const SPIKE_LENGTH = 3;
const JUMPS_TOLERATED = 3;
const BROKEN_SHARE = 0.02;
const FROZEN_SHARE = 0.2;
const FAR_OFF_SHARE = 0.1;
const SHIFTS_TOLERATED = 20;
const IDENTICAL_SHARE = 0.99;

/** Judges each altitude column of a whole recording, and blanks whatever is not believed. */
export function cleanAltitudes(fixes: readonly Fix[]): {
  fixes: Fix[];
  sources: Record<AltitudeSource, SourceStatus>;
} {
  const columns = { baro: surveyColumn(fixes, "baro"), gnss: surveyColumn(fixes, "gnss") };
  let gnss = judgeColumn(columns.gnss);
  let baro = judgeColumn(columns.baro);
  if (baro === "ok" && gnss === "ok") {
    const together = compareColumns(fixes);
    // GNSS is believed over a barometer far from it, unless it was GNSS that jumped away.
    if (together === "farOff" && columns.gnss.shifts > columns.baro.shifts) gnss = together;
    else baro = together;
  }

  const cleaned = fixes.map((fix) => {
    const baroAlt = baro === "ok" ? fix.baroAlt : null;
    const gnssAlt = gnss === "ok" ? fix.gnssAlt : null;
    return baroAlt === fix.baroAlt && gnssAlt === fix.gnssAlt ? fix : { ...fix, baroAlt, gnssAlt };
  });
  const blank = (indexes: number[], blanked: Partial<Fix>) => {
    for (const index of indexes) {
      const fix = cleaned[index];
      if (fix) cleaned[index] = { ...fix, ...blanked };
    }
  };
  blank(columns.baro.spikes, { baroAlt: null });
  blank(columns.gnss.spikes, { gnssAlt: null });
  return { fixes: cleaned, sources: { baro, gnss } };
}

function surveyColumn(fixes: readonly Fix[], source: AltitudeSource): Column {
  const otherSource = source === "baro" ? "gnss" : "baro";
  const column: Column = { readings: 0, spikes: [], shifts: 0, stuck: 0 };
  let last: Fix | null = null;
  let otherAtChange: number | null = null;
  for (let index = 0; index < fixes.length; index++) {
    const fix = fixes[index];
    const alt = fix ? altitudeOn(fix, source) : null;
    if (!fix || alt === null) continue;
    column.readings++;
    const jumped = last !== null && jumpsBetween(last, fix, source);
    const wild = (jumped || last === null) && isSpike(fixes, index, last, source);
    if (wild || !isPossibleAltitude(alt)) {
      column.spikes.push(index);
      continue;
    }
    if (jumped) column.shifts++;
    const other = altitudeOn(fix, otherSource);
    if (last === null || altitudeOn(last, source) !== alt || otherAtChange === null) {
      otherAtChange = other;
    } else if (other !== null && Math.abs(other - otherAtChange) > FROZEN_AGAINST_M) {
      column.stuck++;
    }
    last = fix;
  }
  return column;
}

function jumpsBetween(from: Fix, to: Fix, source: AltitudeSource): boolean {
  const fromAlt = altitudeOn(from, source);
  const toAlt = altitudeOn(to, source);
  return fromAlt !== null && toAlt !== null && isAltitudeJump(toAlt - fromAlt, to.t - from.t);
}

/** A reading that the next ones do not bear out. */
function isSpike(
  fixes: readonly Fix[],
  index: number,
  last: Fix | null,
  source: AltitudeSource,
): boolean {
  const [fix, ...following] = fixes.slice(index, index + 1 + SPIKE_LENGTH);
  const witnesses = following.filter((next) => altitudeOn(next, source) !== null);
  if (!fix || witnesses.length === 0) return last !== null;
  const against = witnesses.filter((next) => jumpsBetween(fix, next, source)).length;
  return last === null ? against * 2 > witnesses.length : against > 0;
}

function judgeColumn({ readings, spikes, shifts, stuck }: Column): SourceStatus {
  if (readings === 0) return "absent";
  const jumps = spikes.length + shifts;
  if (spikes.length === readings || shifts > SHIFTS_TOLERATED) return "spiking";
  if (jumps > JUMPS_TOLERATED && jumps > readings * BROKEN_SHARE) return "spiking";
  return stuck > readings * FROZEN_SHARE ? "frozen" : "ok";
}

function compareColumns(fixes: readonly Fix[]): SourceStatus {
  let pairs = 0;
  let equal = 0;
  let far = 0;
  for (const { baroAlt, gnssAlt } of fixes) {
    if (baroAlt === null || gnssAlt === null) continue;
    const apartM = Math.abs(baroAlt - gnssAlt);
    pairs++;
    if (apartM === 0) equal++;
    else if (apartM > FAR_OFF_M) far++;
  }
  if (equal > pairs * IDENTICAL_SHARE) return "duplicated";
  return far > pairs * FAR_OFF_SHARE ? "farOff" : "ok";
}
