import { type IgcFile, readIgc } from "@packages/domain/igc/readIgc";
import { runInSlices } from "@packages/domain/time/slices";
import type { Flight } from "@packages/domain/track/flight";
import type { FlightId } from "@packages/domain/track/ids";
import type { StoredSample } from "@packages/domain/tracker/samples";
import { trackInSlices } from "@packages/domain/tracker/summary";

import { pauseForScreen } from "@/platform/pauseForScreen";
import { flightRepository } from "@/repositories/flightRepository";

const FRAME_MS = 12;

/** A pause that lets the screen draw about once a frame. Most slices take less than a timer does. */
export function framePause(): () => Promise<void> | undefined {
  let resumedAt = Date.now();
  return () => {
    if (Date.now() - resumedAt < FRAME_MS) return;
    return pauseForScreen().then(() => {
      resumedAt = Date.now();
    });
  };
}

/** Tracks a flight's samples, which follow the fixes of its original file if it has one. */
export function trackWith(
  file: IgcFile | null,
  samples: readonly StoredSample[],
  { kind }: Flight,
) {
  const all = file ? [...file.fixes, ...samples] : samples;
  return runInSlices(trackInSlices(all, kind), framePause());
}

export async function trackedFlight(id: FlightId) {
  const [flight, original, samples] = await Promise.all([
    flightRepository.find(id),
    flightRepository.originalOf(id),
    flightRepository.storedSamplesOf(id),
  ]);
  if (!flight) return null;
  const file = original && (await readIgc(original.bytes));
  return { flight, file, tracked: await trackWith(file, samples, flight) };
}
