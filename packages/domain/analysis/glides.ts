import { distanceM } from "../geo/sphere";
import { itemsWithin, type TimeSpan } from "../replay/timeline";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { LoggedRecording } from "./eventLog";
import { flightSpans, heightChange, heightSource } from "./flights";
import { circlingSpans } from "./thermals";

export type Glide = TimeSpan & {
  /** Along the track, so that beats along a ridge count. */
  readonly distanceM: number;
  readonly speedMs: number;
  readonly heightChangeM: number | null;
  /** Null unless height was lost. */
  readonly ratio: number | null;
};

const SHORTEST_GLIDE_MS = MINUTE_MS;
/** Summing every second's step would add the receiver's jitter to the distance. */
const STEP_MS = 3 * SECOND_MS;

function straightSpans(flight: TimeSpan, circling: readonly TimeSpan[]): TimeSpan[] {
  const inside = circling.filter(({ start }) => start >= flight.start && start < flight.end);
  return [flight.start, ...inside.map(({ end }) => end)].map((start, index) => ({
    start,
    end: inside[index]?.start ?? flight.end,
  }));
}

/** Each minute or more of flight without circling. */
export function glidesOf(recording: LoggedRecording): Glide[] {
  const source = heightSource(recording);
  const circling = circlingSpans(recording);
  return flightSpans(recording)
    .flatMap((flight) => straightSpans(flight, circling))
    .filter(({ start, end }) => end - start >= SHORTEST_GLIDE_MS)
    .map((span) => {
      const fixes = itemsWithin(recording.fixes, span);
      let [from] = fixes;
      let lengthM = 0;
      for (const fix of fixes) {
        if (!from || (fix.t - from.t < STEP_MS && fix.t < span.end)) continue;
        lengthM += distanceM(from, fix);
        from = fix;
      }
      const heightChangeM = heightChange(fixes, source)?.metres ?? null;
      return {
        ...span,
        distanceM: lengthM,
        speedMs: (lengthM * SECOND_MS) / (span.end - span.start),
        heightChangeM,
        ratio: heightChangeM !== null && heightChangeM < 0 ? lengthM / -heightChangeM : null,
      };
    });
}
