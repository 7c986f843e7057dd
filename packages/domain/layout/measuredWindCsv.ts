import type { Sliced } from "../time/slices";
import type { RecordingKind } from "../track/recordingKind";
import type { StoredSample } from "../tracker/samples";
import { trackInSlices } from "../tracker/summary";
import type { WindMeasurement } from "../tracker/wind";

/** Every circle's raw estimate, found again by running the tracker over the stored samples. */
export function* measuredWinds(
  samples: readonly StoredSample[],
  kind: RecordingKind,
): Sliced<WindMeasurement[]> {
  const measurements: WindMeasurement[] = [];
  yield* trackInSlices(samples, kind, {
    observe(_state, _sample, _index, events) {
      for (const event of events) {
        if (event.type === "windMeasured") measurements.push(event.measurement);
      }
    },
  });
  return measurements;
}

const COLUMNS: Record<string, (circle: WindMeasurement) => string | undefined> = {
  time_utc: ({ point }) => new Date(point.t).toISOString(),
  latitude: ({ point }) => point.lat.toFixed(5),
  longitude: ({ point }) => point.lon.toFixed(5),
  gnss_altitude_m: ({ point }) => point.gnssAlt?.toFixed(0),
  pressure_altitude_m: ({ point }) => point.baroAlt?.toFixed(0),
  wind_speed_ms: ({ speedMs }) => speedMs.toFixed(2),
  wind_from_deg: ({ fromDeg }) => String(Math.round(fromDeg) % 360),
  airspeed_ms: ({ airspeedMs }) => airspeedMs.toFixed(2),
  quality: ({ quality }) => quality.toFixed(2),
};

/** Only numbers and times, so nothing needs quoting. A missing altitude is an empty cell. */
export function measuredWindCsv(circles: readonly WindMeasurement[]): string {
  const rows = circles.map((circle) => Object.values(COLUMNS).map((cell) => cell(circle) ?? ""));
  return [Object.keys(COLUMNS), ...rows].map((row) => `${row.join(",")}\r\n`).join("");
}
