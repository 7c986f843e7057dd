import { readIgc } from "@packages/domain/igc/readIgc";
import { igcFileName, writeIgc } from "@packages/domain/igc/writeIgc";
import { runInSlices } from "@packages/domain/time/slices";
import type { Flight } from "@packages/domain/track/flight";
import type { PilotInput } from "@packages/domain/tracker/samples";
import { sharedFixes, trackInSlices } from "@packages/domain/tracker/summary";
import type { ServerFlight } from "@packages/types/flight";

import { database } from "@/db/database";
import { pauseForScreen } from "@/platform/pauseForScreen";
import { flightRepository } from "@/repositories/flightRepository";

export async function flightAsIgc({ id, kind }: Flight): Promise<Uint8Array> {
  const original = await flightRepository.originalOf(id);
  if (original) return original.bytes;
  const samples = await flightRepository.samplesOf(id);
  const fixes = sharedFixes(await runInSlices(trackInSlices(samples, kind), pauseForScreen));
  const details = { pilot: null, glider: null, kind, practice: false };
  return new TextEncoder().encode(writeIgc(fixes, details));
}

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
