import { altitudeOn } from "../altitude/sourceHealth";
import type { AltitudeSource } from "../altitude/sourceRules";
import { courseOutcome } from "../course/course";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { LANDING_RUN_MS } from "./runs";
import { isGroundTravel } from "./segments";
import type { AltitudeRange, Summary } from "./summarySchema";
import type { TrackerState } from "./tracker";

export const BEFORE_TAKEOFF_MS = MINUTE_MS;
const FIXES_AFTER_LANDING = 20;

export function summarise(
  state: TrackerState,
  fixes: readonly Fix[],
  sources: Summary["sources"],
  startedT: number | undefined,
): Summary {
  const lastFixT = fixes.at(-1)?.t ?? 0;
  const segments = state.phase.segments.map((segment) => ({
    takeoffT: segment.launch.t,
    landingT: segment.landing?.t ?? lastFixT,
    landed: segment.landing !== null,
    groundTravel: isGroundTravel(segment),
    distanceM: (segment.landing ? segment.totals : state.tally).distanceM,
  }));
  const flights = segments.filter((segment) => !segment.groundTravel);
  const { touches, finished } = courseOutcome(state.course);
  const { totals } = state;
  const baroAlt = altitudeRange(fixes, "baro");
  const gnssAlt = altitudeRange(fixes, "gnss");
  const maxAltSource = gnssAlt ? "gnss" : baroAlt ? "baro" : null;
  const maxAlt = gnssAlt ? (totals.maxGnssAlt ?? gnssAlt.max) : (totals.maxBaroAlt ?? baroAlt?.max);
  const wholeDay = state.kind === "hikefly";
  const takeoffT = wholeDay ? undefined : flights[0]?.takeoffT;
  const leadInT = takeoffT === undefined ? undefined : takeoffT - BEFORE_TAKEOFF_MS;
  return {
    version: 1,
    fixCount: fixes.length,
    span: spanOf(
      fixes,
      leadInT === undefined ? undefined : Math.min(leadInT, startedT ?? leadInT),
      wholeDay && finished ? undefined : flights.at(-1)?.landingT,
    ),
    segments,
    sources,
    baroAlt,
    gnssAlt,
    maxClimbMs: totals.maxClimbMs,
    maxSinkMs: totals.maxSinkMs,
    maxSpeedMs: totals.maxSpeedMs,
    stats: {
      maxAlt: maxAlt ?? null,
      maxAltSource,
      distance: totals.distanceM / 1000,
      airtime: flights.reduce((sum, each) => sum + each.landingT - each.takeoffT, 0) / SECOND_MS,
      touches,
    },
  };
}

function spanOf(fixes: readonly Fix[], fromT: number | undefined, untilT: number | undefined) {
  const first = fixes[0];
  const last = fixes.at(-1);
  if (!first || !last) return null;
  const endT = untilT ?? last.t;
  let endIndex = fixes.length - 1;
  while ((fixes[endIndex]?.t ?? endT) > endT) endIndex--;
  // An export goes on until the landing is certain, or whoever reads it back would not find it.
  const certain = fixes
    .slice(endIndex + FIXES_AFTER_LANDING)
    .find(({ t }) => t >= endT + LANDING_RUN_MS);
  return {
    firstFixT: first.t,
    lastFixT: last.t,
    startT: fixes.find(({ t }) => t >= (fromT ?? first.t))?.t ?? first.t,
    endT,
    exportEndT: (certain ?? last).t,
  };
}

export function altitudeRange(fixes: readonly Fix[], source: AltitudeSource): AltitudeRange | null {
  let min = Number.POSITIVE_INFINITY;
  let max = Number.NEGATIVE_INFINITY;
  let gain = 0;
  for (const fix of fixes) {
    const alt = altitudeOn(fix, source);
    if (alt === null) continue;
    if (alt < min) min = alt;
    if (alt > max) max = alt;
    if (alt - min > gain) gain = alt - min;
  }
  return min <= max ? { min, max, gain } : null;
}
