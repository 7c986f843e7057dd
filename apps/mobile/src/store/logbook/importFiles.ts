import { type ArchiveItem, listArchive } from "@packages/domain/logbook/archive";
import { isZip } from "@packages/domain/logbook/zipReader";
import type { SeekableFile } from "@packages/platform/files";

import { FLIGHTS } from "@/repositories/flightRepository";
import { batchAnnouncer } from "./batchAnnouncer";
import type { ImportReport, OnProgress } from "./logbookSlice";
import { pickedIgcBytes } from "./pickedIgc";
import { refusalCause } from "./refusal";
import { type ImportOutcome, storeArchived, storeIgc } from "./storeImport";

async function itemsIn(file: SeekableFile): Promise<ArchiveItem[]> {
  const source = { size: file.sizeBytes, read: file.readPart };
  if (await isZip(source)) return listArchive(source);
  return [{ name: file.name, readIgcBytes: () => pickedIgcBytes(file) }];
}

async function storeItem(item: ArchiveItem): Promise<ImportOutcome> {
  if ("readFlight" in item) return storeArchived(await item.readFlight());
  return storeIgc(await item.readIgcBytes(), item.name);
}

/** Imports IGC files and archives, one flight at a time. A refusal stops no other flight. */
export async function importFiles(
  picked: SeekableFile[],
  onProgress: OnProgress,
): Promise<ImportReport> {
  const report: ImportReport = { imported: 0, duplicates: 0, refused: [] };
  const refuse = (name: string, error: unknown) =>
    void report.refused.push({ name, cause: refusalCause(error) });

  onProgress(0, picked.length);
  const lists: ArchiveItem[][] = [];
  for (const file of picked) {
    lists.push((await itemsIn(file).catch((error) => refuse(file.name, error))) ?? []);
  }

  const items = lists.flat();
  const announcer = batchAnnouncer(FLIGHTS);
  for (const [done, item] of items.entries()) {
    if (!onProgress(done, items.length)) break;
    const outcome = await storeItem(item).catch((error) => refuse(item.name, error));
    if (!outcome) continue;
    report[outcome]++;
    announcer.changed();
  }
  announcer.flush();
  return report;
}
