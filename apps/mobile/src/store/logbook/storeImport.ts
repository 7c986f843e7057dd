import { type IgcFile, readIgc } from "@packages/domain/igc/readIgc";
import type { ArchivedFlight } from "@packages/domain/logbook/archive";
import { trackFacts } from "@packages/domain/logbook/figures";
import { flightIdSchema } from "@packages/domain/track/ids";
import { randomUUID } from "expo-crypto";

import { database } from "@/db/database";
import { flightRepository } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import { trackWith } from "./trackedFlight";

export type ImportOutcome = "imported" | "duplicates";

/** Adds a flight unless the logbook has it already. The caller announces the change. */
async function store(archived: ArchivedFlight, igc: IgcFile | null): Promise<ImportOutcome> {
  const { flight, samples, original, glider, notes } = archived;
  const tracked = await trackWith(igc, samples, flight);
  const facts = trackFacts(flight, tracked, igc);

  return database.transaction(async (sql) => {
    // Two recordings are never one flight, however alike, as two practices of one file are.
    const twin = await logbookRepository.findTwin(sql, flight.id, igc && facts.fingerprint);
    if (twin) {
      await logbookRepository.fillDetails(sql, twin, { title: flight.title, glider, notes });
      return "duplicates";
    }
    const stored = { ...flight, summary: tracked.summary };
    await flightRepository.insert(sql, stored, { samples, original: original ?? undefined });
    await logbookRepository.saveFacts(sql, flight.id, facts);
    await logbookRepository.fillDetails(sql, flight.id, { glider, notes });
    return "imported";
  });
}

export async function storeArchived(archived: ArchivedFlight): Promise<ImportOutcome> {
  return store(archived, archived.original && (await readIgc(archived.original.bytes)));
}

export async function storeIgc(bytes: Uint8Array, name: string): Promise<ImportOutcome> {
  const id = flightIdSchema.parse(randomUUID());
  const igc = await readIgc(bytes);
  const startedAt = igc.fixes[0]?.t ?? Date.parse(igc.date);
  return store(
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
