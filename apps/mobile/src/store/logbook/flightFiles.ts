import { igcFileName, writeIgc } from "@packages/domain/igc/writeIgc";
import { writeGpx, writeKml } from "@packages/domain/logbook/trackFormats";
import type { FlightId } from "@packages/domain/track/ids";
import { sharedFixes } from "@packages/domain/tracker/summary";
import type { SharedFile } from "@packages/platform/files";

import { flightRepository, type OriginalFile } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import { preferenceRepository } from "@/repositories/preferenceRepository";
import { trackedFlight } from "./trackedFlight";

export const TRACK_FORMATS = ["igc", "gpx", "kml"] as const;
export type TrackFormat = (typeof TRACK_FORMATS)[number];

const XML_FORMATS = {
  gpx: { write: writeGpx, mimeType: "application/gpx+xml" },
  kml: { write: writeKml, mimeType: "application/vnd.google-earth.kml+xml" },
};

async function exportable(id: FlightId) {
  const [found, entry] = await Promise.all([trackedFlight(id), logbookRepository.find(id)]);
  if (!found || !entry) throw new Error("The flight is not in the logbook.");
  const fixes = sharedFixes(found.tracked);
  const numberOfDay = await logbookRepository.numberOfDay(found.flight);
  const name = igcFileName(fixes[0]?.t ?? entry.startedAt, numberOfDay);
  return { entry, fixes, numberOfDay, name };
}

/** An imported flight is its original file, so that its signature holds. */
export async function flightAsIgc(id: FlightId): Promise<OriginalFile> {
  const original = await flightRepository.originalOf(id);
  if (original) return original;
  const { entry, fixes, numberOfDay, name } = await exportable(id);
  const { pilotName = "null" } = await preferenceRepository.readAll();
  const text = writeIgc(fixes, { ...entry, pilot: JSON.parse(pilotName), numberOfDay });
  return { name, bytes: new TextEncoder().encode(text) };
}

export async function flightAsFile(
  id: FlightId,
  format: TrackFormat,
  title: string,
): Promise<SharedFile> {
  if (format === "igc") {
    const { name, bytes } = await flightAsIgc(id);
    const fileName = /\.igc$/i.test(name) ? name : `${name}.igc`;
    return { name: fileName, mimeType: "application/octet-stream", content: bytes };
  }
  const { fixes, name } = await exportable(id);
  const { write, mimeType } = XML_FORMATS[format];
  return { name: name.replace(/IGC$/, format), mimeType, content: write(fixes, title) };
}
