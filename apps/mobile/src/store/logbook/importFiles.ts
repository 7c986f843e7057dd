import { type ArchiveItem, listArchive } from "@packages/domain/logbook/archive";
import { isZip } from "@packages/domain/logbook/zipReader";
import type { SeekableFile } from "@packages/platform/files";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";
import { FLIGHTS } from "@/repositories/flightRepository";
import { LOGBOOK } from "@/repositories/logbookRepository";
import { batchAnnouncer } from "./batchAnnouncer";
import type { ImportReport, OnProgress } from "./logbookSlice";
import { pickedIgcBytes } from "./pickedIgc";
import { refusalCause } from "./refusal";
import {
  type ImportOutcome,
  type ReadyImport,
  readyArchived,
  readyIgc,
  storeImport,
} from "./storeImport";

async function itemsIn(file: SeekableFile): Promise<ArchiveItem[]> {
  const source = { size: file.sizeBytes, read: file.readPart };
  if (await isZip(source)) return listArchive(source);
  return [{ name: file.name, readIgcBytes: () => pickedIgcBytes(file) }];
}

async function readyItem(item: ArchiveItem): Promise<ReadyImport> {
  if ("readFlight" in item) return readyArchived(await item.readFlight());
  return readyIgc(await item.readIgcBytes(), item.name);
}

type Batch = { name: string; ready: ReadyImport }[];
type Refuse = (name: string, error: unknown) => void;

/** A commit costs as much as a short flight does. A recording in progress waits for each batch. */
const BATCH = { flights: 20, fixes: 30_000 };

function isFull(batch: Batch): boolean {
  const fixes = batch.reduce((sum, { ready }) => sum + ready.summary.fixCount, 0);
  return batch.length >= BATCH.flights || fixes >= BATCH.fixes;
}

/** All in one transaction or, if that fails, each in its own. */
async function storeBatch(batch: Batch, refuse: Refuse): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  try {
    return await database.transaction(async (sql) => {
      for (const { ready } of batch) outcomes.push(await storeImport(sql, ready));
      return outcomes;
    });
  } catch (error) {
    outcomes.length = 0;
    for (const one of batch) {
      if (batch.length === 1) refuse(one.name, error);
      else outcomes.push(...(await storeBatch([one], refuse)));
    }
    return outcomes;
  }
}

/** Imports IGC files and archives. A refusal stops no other flight. */
export async function importFiles(
  picked: SeekableFile[],
  onProgress: OnProgress,
): Promise<ImportReport> {
  const report: ImportReport = { imported: 0, duplicates: 0, refused: [] };
  const refuse: Refuse = (name, error) =>
    void report.refused.push({ name, cause: refusalCause(error) });

  onProgress(0, picked.length);
  const lists: ArchiveItem[][] = [];
  for (const file of picked) {
    lists.push((await itemsIn(file).catch((error) => refuse(file.name, error))) ?? []);
  }

  const announcer = batchAnnouncer(LOGBOOK);
  async function store(batch: Batch): Promise<void> {
    for (const outcome of await storeBatch(batch, refuse)) report[outcome]++;
    announcer.changed();
  }

  const items = lists.flat();
  const batch: Batch = [];
  // SQLite has a thread of its own, so one batch is written while the next is read and tracked.
  let writing = Promise.resolve();
  for (const [done, item] of items.entries()) {
    if (!onProgress(done, items.length)) break;
    const ready = await readyItem(item).catch((error) => refuse(item.name, error));
    if (ready) batch.push({ name: item.name, ready });
    if (!isFull(batch)) continue;
    await writing;
    writing = store(batch.splice(0));
  }
  await writing;
  await store(batch);
  // Only now, since it starts work on each new flight that would compete with the import.
  announceChange(FLIGHTS);
  return report;
}
