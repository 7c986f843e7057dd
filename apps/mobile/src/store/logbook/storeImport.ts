import { type IgcFile, readIgc } from "@packages/domain/igc/readIgc";
import type { ArchivedFlight } from "@packages/domain/logbook/archive";
import { trackFacts } from "@packages/domain/logbook/figures";
import { flightIdSchema } from "@packages/domain/track/ids";
import { randomUUID } from "expo-crypto";

import type { Sql } from "@/db/database";
import { flightRepository } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import { trackWith } from "./trackedFlight";

export type ImportOutcome = "imported" | "duplicates";

export type ReadyImport = Awaited<ReturnType<typeof ready>>;

async function ready(archived: ArchivedFlight, igc: IgcFile | null) {
  const tracked = await trackWith(igc, archived.samples, archived.flight);
  const facts = trackFacts(archived.flight, tracked, igc);
  return { ...archived, facts, summary: tracked.summary };
}

/** Adds a flight unless the logbook has it already. The caller announces the change. */
export async function storeImport(sql: Sql, imported: ReadyImport): Promise<ImportOutcome> {
  const { flight, samples, original, glider, notes, facts, summary } = imported;
  // Two recordings are never one flight, however alike, as two practices of one file are.
  const twin = await logbookRepository.findTwin(sql, flight.id, original && facts.fingerprint);
  if (twin) {
    await logbookRepository.fillDetails(sql, twin, { title: flight.title, glider, notes });
    return "duplicates";
  }
  await flightRepository.insert(
    sql,
    { ...flight, summary },
    { samples, original: original ?? undefined },
  );
  await logbookRepository.saveFacts(sql, flight.id, facts, { glider, notes });
  return "imported";
}

export async function readyArchived(archived: ArchivedFlight): Promise<ReadyImport> {
  return ready(archived, archived.original && (await readIgc(archived.original.bytes)));
}

export async function readyIgc(bytes: Uint8Array, name: string): Promise<ReadyImport> {
  const id = flightIdSchema.parse(randomUUID());
  const igc = await readIgc(bytes);
  const startedAt = igc.fixes[0]?.t ?? Date.parse(igc.date);
  return ready(
    {
      flight: {
        id,
        kind: igc.kind,
        origin: "imported",
        state: "ended",
        startedAt,
        endedAt: startedAt,
        taskId: null,
        title: "",
      },
      glider: igc.glider?.slice(0, 80) ?? "",
      notes: "",
      samples: [],
      original: { name, bytes },
    },
    igc,
  );
}
