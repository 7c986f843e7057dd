import { gunzipSync } from "node:zlib";

import { readIgc } from "@packages/domain/igc/readIgc";
import { measurePerformance, type Performance } from "@packages/domain/scoring/performance";
import type { Wing } from "@packages/domain/scoring/rules";
import type { Task } from "@packages/domain/task/task";
import type { PilotInput } from "@packages/domain/tracker/samples";

type StoredFile = { igcGzip: Uint8Array; inputs: PilotInput[] };

/** All of one pilot's recordings count as one day, since a course can be resumed. */
async function measureTracks(task: Task, wing: Wing, files: StoredFile[]): Promise<Performance> {
  const read = await Promise.all(files.map(({ igcGzip }) => readIgc(gunzipSync(igcGzip))));
  const tracks = read.map(({ fixes }) => fixes).sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0));
  const boards = files.flatMap(({ inputs }) => inputs.filter((input) => input.kind === "board"));
  return measurePerformance(task, tracks.flat(), { wing, boards });
}

export const scoringJobs = { measureTracks };
