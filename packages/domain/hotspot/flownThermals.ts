import { eventLog } from "../analysis/eventLog";
import { thermalsOf } from "../analysis/thermals";
import type { LatLon } from "../geo/sphere";
import type { Sliced } from "../time/slices";
import type { RecordingKind } from "../track/recordingKind";
import type { StoredSample } from "../tracker/samples";
import { trackInSlices } from "../tracker/summary";

/** Where a recording found its thermals. */
export function* flownThermals(
  samples: readonly StoredSample[],
  kind: RecordingKind,
): Sliced<LatLon[]> {
  const { events, observe } = eventLog();
  const tracked = yield* trackInSlices(samples, kind, { observe });
  return thermalsOf({ ...tracked, events }).map(({ position }) => position);
}
