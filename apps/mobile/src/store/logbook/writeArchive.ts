import { type ArchivedFlight, createArchiveWriter } from "@packages/domain/logbook/archive";
import type { FlightId } from "@packages/domain/track/ids";

import { pauseForScreen } from "@/platform/pauseForScreen";
import { flightRepository } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import type { OnProgress } from "./logbookSlice";

/** Null if the flight was deleted or resumed since the export began. */
async function archived(id: FlightId): Promise<ArchivedFlight | null> {
  const [stored, entry, samples, original] = await Promise.all([
    flightRepository.find(id),
    logbookRepository.find(id),
    flightRepository.storedSamplesOf(id),
    flightRepository.originalOf(id),
  ]);
  if (!stored || !entry) return null;
  const { summary: _, state, ...flight } = stored;
  if (state !== "ended" && state !== "uploaded") return null;
  return {
    flight: { ...flight, state },
    glider: entry.glider,
    notes: entry.notes,
    samples,
    original,
  };
}

/** Writes every ended flight, one at a time. False if it was cancelled. */
export async function writeArchive(
  append: (part: Uint8Array) => void,
  onProgress: OnProgress,
): Promise<boolean> {
  const ids = await logbookRepository.endedIds();
  const archive = createArchiveWriter(append);
  for (const [done, id] of ids.entries()) {
    if (!onProgress(done, ids.length)) return false;
    await pauseForScreen();
    const flight = await archived(id);
    if (flight) archive.add(flight);
  }
  archive.end();
  return true;
}
