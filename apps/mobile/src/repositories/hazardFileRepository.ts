import { type Airspace, createAirspace } from "@packages/domain/airspace/airspace";
import type { Notice } from "@packages/domain/airspace/readNotices";
import type { Skipped } from "@packages/domain/airspace/zone";
import { InputError } from "@packages/domain/errors/inputError";
import {
  type HazardFile,
  type HazardKind,
  readHazardFile,
  readStoredHazardFile,
} from "@packages/domain/hazards/hazardFile";
import { noticedObstacles, withoutEffect } from "@packages/domain/hazards/noticeEffects";
import type { Hotspot } from "@packages/domain/hotspot/hotspot";
import type { BoxSearch } from "@packages/domain/map/boxIndex";
import { indexObstacles, type Span } from "@packages/domain/obstacle/obstacle";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";
import { keptUntilChange } from "@/db/keptUntilChange";

export const HAZARD_FILES = "hazard_files";

/** `datedAt` is when the pilot imported the file, or when the operator last changed it. */
export type HazardFileKey = {
  kind: HazardKind;
  origin: "phone" | "server";
  name: string;
  datedAt: number;
};
export type StoredHazardFile = HazardFileKey & { entries: number };
export type ImportResult = { entries: number; skipped: Skipped[]; withoutEffect: Notice[] };

export type Hazards = { airspace?: Airspace; obstacles?: BoxSearch<Span>; hotspots: Hotspot[] };

const BY_KEY = "WHERE kind = ? AND origin = ? AND name = ?";
const keyOf = ({ kind, origin, name }: HazardFileKey) => [kind, origin, name];

/** Files are stored as they came and read once in each run, so new notices cost no reread of zones. */
const readFiles = new Map<string, HazardFile>();

const reportOn = (kind: HazardKind, read: HazardFile): ImportResult => ({
  entries: read[kind].length,
  skipped: read.skipped,
  withoutEffect: withoutEffect(read.notices),
});

export const hazardFileRepository = {
  list: () =>
    database.all<StoredHazardFile>(
      "SELECT kind, origin, name, dated_at AS datedAt, entries FROM hazard_files ORDER BY name",
    ),

  /** Replaces a file of the same name, unless nothing in the new one can be used. */
  async save(file: HazardFileKey, bytes: Uint8Array): Promise<ImportResult> {
    const read = readHazardFile(file.kind, bytes);
    const entries = read[file.kind].length;
    if (entries === 0 && read.skipped.length === 0)
      throw new InputError("empty", "The file is empty.");
    if (entries > 0) {
      await database.run(
        `INSERT OR REPLACE INTO hazard_files (kind, origin, name, dated_at, entries, content)
          VALUES (?, ?, ?, ?, ?, ?)`,
        [...keyOf(file), file.datedAt, entries, bytes],
      );
      readFiles.set(keyOf(file).join(), read);
      announceChange(HAZARD_FILES);
    }
    return reportOn(file.kind, read);
  },

  /** What `save` said of a stored file. */
  async report(file: HazardFileKey): Promise<ImportResult | null> {
    const read = await contentOf(file);
    return read && reportOn(file.kind, read);
  },

  async remove(file: HazardFileKey): Promise<void> {
    await database.run(`DELETE FROM hazard_files ${BY_KEY}`, keyOf(file));
    readFiles.delete(keyOf(file).join());
    announceChange(HAZARD_FILES);
  },
};

async function contentOf(file: HazardFileKey): Promise<HazardFile | null> {
  const known = readFiles.get(keyOf(file).join());
  if (known) return known;
  const row = await database.first<{ content: Uint8Array }>(
    `SELECT content FROM hazard_files ${BY_KEY}`,
    keyOf(file),
  );
  if (!row) return null;
  const read = readStoredHazardFile(file.kind, row.content);
  readFiles.set(keyOf(file).join(), read);
  return read;
}

export const openHazards = keptUntilChange(HAZARD_FILES, async (): Promise<Hazards> => {
  const files: (HazardFile & { datedAt: number })[] = [];
  for (const file of await hazardFileRepository.list()) {
    const content = await contentOf(file);
    if (content) files.push({ ...content, datedAt: file.datedAt });
  }
  const hasAirspace = files.some(({ zones, notices }) => zones.length + notices.length > 0);
  const obstacles = files
    .flatMap((file) => file.obstacles)
    .concat(noticedObstacles(files.flatMap((file) => file.notices)));
  return {
    airspace: hasAirspace
      ? createAirspace(
          files.map(({ zones }) => zones),
          files,
        )
      : undefined,
    obstacles: obstacles.length > 0 ? indexObstacles(obstacles) : undefined,
    hotspots: files.flatMap(({ hotspots }) => hotspots),
  };
});
