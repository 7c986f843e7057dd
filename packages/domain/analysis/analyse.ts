import type { AltitudeSource } from "../altitude/sourceRules";
import { distanceM } from "../geo/sphere";
import type { TimeSpan } from "../replay/timeline";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { isGroundTravel, type Segment } from "../tracker/segments";
import { altitudeRange } from "../tracker/summarise";
import type { AltitudeRange } from "../tracker/summarySchema";
import type { Totals } from "../tracker/totals";
import type { LoggedRecording } from "./eventLog";
import { flightFixes, flightSpans, heightSource } from "./flights";
import { type Glide, glidesOf } from "./glides";
import { circlingSpans, type Thermal, thermalsOf } from "./thermals";
import { type MeanWind, meanWind, type WindLayer, windProfile } from "./windProfile";

/** One takeoff to its landing, whether flown or driven. */
export type SegmentFigures = TimeSpan &
  Pick<Segment, "launch" | "landing" | "mark"> & {
    readonly groundTravel: boolean;
    readonly totals: Totals;
    readonly thermals: number;
  };

export type Analysis = {
  readonly source: AltitudeSource | null;
  readonly segments: SegmentFigures[];
  readonly thermals: Thermal[];
  readonly glides: Glide[];
  /** In flight, or over the whole recording if it has no flight. */
  readonly altitudes: Record<AltitudeSource, AltitudeRange | null>;
  readonly circlingMs: number;
  /** In thermals: the height gained, and that over the time it took. */
  readonly thermalGainM: number | null;
  readonly thermalClimbMs: number | null;
  /** In a straight line, within one flight. */
  readonly farthestFromLaunchM: number | null;
  readonly launchToLandingM: number | null;
  readonly wind: MeanWind | null;
  readonly windProfile: WindLayer[];
};

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const most = (values: number[]) => (values.length > 0 ? Math.max(...values) : null);
const lengthMs = ({ start, end }: TimeSpan) => end - start;
const holds = ({ start, end }: TimeSpan, t: number) => t >= start && t <= end;

/** A gain never spans two flights, since the pilot may have walked up between them. */
function rangeOver(flights: readonly Fix[][], source: AltitudeSource): AltitudeRange | null {
  const ranges = flights.flatMap((fixes) => altitudeRange(fixes, source) ?? []);
  if (ranges.length === 0) return null;
  return {
    min: Math.min(...ranges.map(({ min }) => min)),
    max: Math.max(...ranges.map(({ max }) => max)),
    gain: Math.max(...ranges.map(({ gain }) => gain)),
  };
}

/** The distance barely changes around its peak, so a long flight needs only every tenth fix. */
function farthestM(fixes: readonly Fix[]): number {
  const [launch] = fixes;
  const stride = fixes.length > 2000 ? 10 : 1;
  let farthest = 0;
  for (let index = fixes.length - 1; launch && index > 0; index -= stride) {
    farthest = Math.max(farthest, distanceM(launch, fixes[index] ?? launch));
  }
  return farthest;
}

function segmentFigures({ state, fixes }: LoggedRecording, thermals: Thermal[]): SegmentFigures[] {
  return state.phase.segments.map((segment) => {
    const { launch, landing, mark } = segment;
    const span = { start: launch.t, end: (landing ?? fixes[fixes.length - 1] ?? launch).t };
    return {
      ...span,
      launch,
      landing,
      mark,
      groundTravel: isGroundTravel(segment),
      totals: landing ? segment.totals : state.tally,
      thermals: thermals.filter(({ start }) => holds(span, start)).length,
    };
  });
}

export function analyse(recording: LoggedRecording): Analysis {
  const source = heightSource(recording);
  const flights = flightFixes(recording);
  const spans = flightSpans(recording);
  const thermals = thermalsOf(recording);
  const measured = thermals.filter(({ gainM }) => gainM !== null);
  const thermalGainM = measured.length > 0 ? sum(measured.map(({ gainM }) => gainM ?? 0)) : null;
  const circles = recording.events
    .flatMap((event) => (event.type === "windMeasured" ? event.measurement : []))
    .filter(({ point }) => spans.some((span) => holds(span, point.t)));
  const ranged = flights.length > 0 ? flights : [recording.fixes];

  return {
    source,
    segments: segmentFigures(recording, thermals),
    thermals,
    glides: glidesOf(recording),
    altitudes: { baro: rangeOver(ranged, "baro"), gnss: rangeOver(ranged, "gnss") },
    circlingMs: sum(circlingSpans(recording).map(lengthMs)),
    thermalGainM,
    thermalClimbMs: thermalGainM && thermalGainM / (sum(measured.map(lengthMs)) / SECOND_MS),
    farthestFromLaunchM: most(flights.map(farthestM)),
    launchToLandingM: most(
      flights.flatMap((fixes) => fixes.slice(-1).map((end) => distanceM(fixes[0] ?? end, end))),
    ),
    wind: meanWind(circles),
    windProfile: windProfile(circles, source),
  };
}
