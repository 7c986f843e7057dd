import { readIgc } from "@packages/domain/igc/readIgc";
import { igcFileName } from "@packages/domain/igc/writeIgc";
import type { PilotInput } from "@packages/domain/tracker/samples";
import type { ServerFlight } from "@packages/types/flight";

import { database } from "@/db/database";
import { flightRepository } from "@/repositories/flightRepository";

/** Puts a flight from the server on this phone, under the id and title that it has there. */
export async function keepDownload(from: ServerFlight, bytes: Uint8Array, inputs: PilotInput[]) {
  const { id, kind, origin, taskId, title } = from;
  const startedAt = Date.parse(from.startedAt);
  const endedAt = Date.parse(from.endedAt);
  await readIgc(bytes);
  await database.transaction((sql) =>
    flightRepository.insert(
      sql,
      { id, kind, origin, taskId, title, startedAt, endedAt, state: "uploaded", summary: null },
      { samples: inputs, original: { name: igcFileName(startedAt), bytes } },
    ),
  );
  await flightRepository.summarise(from);
}
