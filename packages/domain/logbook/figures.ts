import type { IgcFile } from "../igc/readIgc";
import { fineMinutes, wholeSecond } from "../igc/writeFixLines";
import type { Fix } from "../track/fix";
import type { Flight } from "../track/flight";
import { sharedFixes, type TrackedRecording } from "../tracker/summary";
import { thumbnailPath } from "./thumbnail";

/** Worked out from the track and stored, so that the logbook reads no fixes. */
export type Figures = {
  flights: number;
  airtimeMs: number;
  longestFlightMs: number;
  /** In flight. */
  maxBaroAltM: number | null;
  maxGnssAltM: number | null;
  thumbnail: string;
};

export function figuresOf(tracked: TrackedRecording): Figures {
  const airtimesMs = tracked.summary.segments
    .filter((segment) => !segment.groundTravel)
    .map(({ takeoffT, landingT }) => landingT - takeoffT);
  return {
    flights: airtimesMs.length,
    airtimeMs: airtimesMs.reduce((sum, ms) => sum + ms, 0),
    longestFlightMs: Math.max(0, ...airtimesMs),
    maxBaroAltM: tracked.state.totals.maxBaroAlt,
    maxGnssAltM: tracked.state.totals.maxGnssAlt,
    thumbnail: thumbnailPath(sharedFixes(tracked)),
  };
}

/**
 * Names a track by where and when it starts and when it ends, at IGC's precision. It is the same
 * for a file saved again with other line endings, and for a recording and its own export.
 */
function fingerprintOf(fixes: readonly Fix[], practice: boolean): string | null {
  const [first] = fixes;
  if (!first) return null;
  const times = [first, fixes.at(-1) ?? first].map((fix) => wholeSecond(fix.t));
  return [...times, fineMinutes(first.lat), fineMinutes(first.lon), Number(practice)].join();
}

export type TrackFacts = ReturnType<typeof trackFacts>;

/** What the logbook keeps of a track. `file` is the flight's original, if it has one. */
export function trackFacts(flight: Flight, tracked: TrackedRecording, file: IgcFile | null) {
  const practice = file?.practice ?? flight.origin === "practice";
  return {
    site: file?.site ?? "",
    signed: file?.signed ?? false,
    practice,
    fingerprint: fingerprintOf(file?.fixes ?? sharedFixes(tracked), practice),
    figures: figuresOf(tracked),
  };
}
