import type { TrackedRecording, TrackOptions } from "../tracker/summary";
import type { TrackerEvent } from "../tracker/tracker";

export type LoggedRecording = TrackedRecording & { readonly events: readonly TrackerEvent[] };

/** Pass `observe` to `trackRecording`; `events` then holds what the tracker reported. */
export function eventLog(): {
  events: TrackerEvent[];
  observe: NonNullable<TrackOptions["observe"]>;
} {
  const events: TrackerEvent[] = [];
  return {
    events,
    observe(_state, _sample, _index, reported) {
      if (reported.length > 0) events.push(...reported);
    },
  };
}
