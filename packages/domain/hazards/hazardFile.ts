import * as z from "zod";

import { type Notice, readNotices } from "../airspace/readNotices";
import { readOpenAir } from "../airspace/readOpenAir";
import type { Skipped, Zone } from "../airspace/zone";
import { InputError } from "../errors/inputError";
import { type Hotspot, readHotspots } from "../hotspot/hotspot";
import { placesFormat } from "../map/readPlaces";
import type { Obstacle } from "../obstacle/obstacle";
import { readObstacles } from "../obstacle/readObstacles";
import { textOf } from "../text/textOf";
import { checkHazardText } from "./fileLimits";

export const hazardKindSchema = z.enum(["zones", "notices", "obstacles", "hotspots"]);
export type HazardKind = z.infer<typeof hazardKindSchema>;

export const MAX_HAZARD_FILE_BYTES = 30_000_000;

export type HazardFile = {
  zones: Zone[];
  notices: Notice[];
  obstacles: Obstacle[];
  hotspots: Hotspot[];
  skipped: Skipped[];
};

const READERS: Record<HazardKind, (text: string) => Partial<HazardFile>> = {
  zones: readOpenAir,
  notices: readNotices,
  obstacles: readObstacles,
  hotspots: readHotspots,
};

export function checkHazardFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_HAZARD_FILE_BYTES) return;
  const megabytes = MAX_HAZARD_FILE_BYTES / 1e6;
  throw new InputError("tooLarge", `The file is over ${megabytes} MB.`, { megabytes });
}

function readText(kind: HazardKind, text: string): HazardFile {
  const empty = { zones: [], notices: [], obstacles: [], hotspots: [], skipped: [] };
  return { ...empty, ...READERS[kind](text) };
}

export function readHazardFile(kind: HazardKind, bytes: Uint8Array): HazardFile {
  checkHazardFileSize(bytes.length);
  const text = textOf(bytes);
  if (text.includes("\0")) {
    throw new InputError("notText", "This is not UTF-8 text. Unpack it, or save it as UTF-8.");
  }
  if (text.trim() === "") throw new InputError("empty", "The file is empty.");
  checkHazardText(kind === "zones" || kind === "notices" ? kind : placesFormat(text), text);
  return readText(kind, text);
}

/** A file that was once accepted opens, whatever the limits are now. */
export function readStoredHazardFile(kind: HazardKind, bytes: Uint8Array): HazardFile {
  return readText(kind, textOf(bytes));
}
