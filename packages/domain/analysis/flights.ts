import type { AltitudeSource } from "../altitude/sourceRules";
import { itemsWithin, type TimeSpan } from "../replay/timeline";
import type { Fix } from "../track/fix";
import type { TrackedRecording } from "../tracker/summary";

/** Each flight from takeoff to landing, without ground travel. */
export function flightSpans({ summary }: TrackedRecording): TimeSpan[] {
  return summary.segments
    .filter((segment) => !segment.groundTravel)
    .map(({ takeoffT, landingT }) => ({ start: takeoffT, end: landingT }));
}

export function flightFixes(recording: TrackedRecording): Fix[][] {
  return flightSpans(recording).map((span) => itemsWithin(recording.fixes, span));
}

/** Below this share of GNSS's readings, the barometer covers too little of the recording. */
const BARO_COVERAGE = 0.9;

/** The one source of every climb and gain: the barometer, unless it is missing for long. */
export function heightSource({ fixes }: TrackedRecording): AltitudeSource | null {
  let baro = 0;
  let gnss = 0;
  for (const fix of fixes) {
    if (fix.baroAlt !== null) baro++;
    if (fix.gnssAlt !== null) gnss++;
  }
  if (baro + gnss === 0) return null;
  return baro >= gnss * BARO_COVERAGE ? "baro" : "gnss";
}

/** From the first to the last of `fixes` that has a height. */
export function heightChange(fixes: readonly Fix[], source: AltitudeSource | null) {
  const column = source === "baro" ? "baroAlt" : "gnssAlt";
  const known = fixes.filter((fix) => fix[column] !== null);
  const first = known[0];
  const last = known[known.length - 1];
  if (!first || !last || first === last) return null;
  return { metres: Number(last[column]) - Number(first[column]), ms: last.t - first.t };
}
