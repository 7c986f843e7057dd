import { type ArchivedFlight, createArchiveWriter } from "@packages/domain/logbook/archive";
import type { FlightId } from "@packages/domain/track/ids";
import dayjs from "dayjs";

import { files } from "@/platform/files";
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

export function exportArchive(onProgress: OnProgress): Promise<void> {
  const name = `glider-logbook-${dayjs().format("YYYY-MM-DD")}.zip`;
  return files.shareInParts({ name, mimeType: "application/zip" }, async (append) => {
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
  });
}
