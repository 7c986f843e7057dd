import { gunzipSync } from "node:zlib";

import { isCopyOf } from "@packages/domain/competition/taskCopy";
import { readIgc } from "@packages/domain/igc/readIgc";
import { measurePerformance, type Performance } from "@packages/domain/scoring/performance";
import type { Wing } from "@packages/domain/scoring/rules";
import type { Task, TaskId } from "@packages/domain/task/task";
import type { Fix } from "@packages/domain/track/fix";
import type { PilotInput } from "@packages/domain/tracker/samples";

/** Over a day at a fix a second. */
export const MAX_JUDGED_FIXES = 100_000;

type StoredFile = { taskId: TaskId | null; igcGzip: Uint8Array; inputs: PilotInput[] };

function isMadeWith(task: Task, { taskId, inputs }: StoredFile): boolean {
  return (
    taskId === task.id ||
    inputs.some((input) => input.kind === "task" && input.task && isCopyOf(task, input.task))
  );
}

/**
 * A pilot's recordings, oldest first, count as one day, since a course can be resumed. Null when
 * none was made with the task.
 */
async function measureTracks(
  task: Task,
  wing: Wing,
  files: StoredFile[],
): Promise<Performance | null> {
  const attempts = files.filter((file) => isMadeWith(task, file));
  if (attempts.length === 0) return null;
  let fixes: Fix[] = [];
  for (const { igcGzip } of attempts) {
    if (fixes.length < MAX_JUDGED_FIXES) {
      fixes = fixes.concat((await readIgc(gunzipSync(igcGzip))).fixes);
    }
  }
  const boards = attempts.flatMap(({ inputs }) => inputs.filter((input) => input.kind === "board"));
  return measurePerformance(task, fixes.slice(0, MAX_JUDGED_FIXES), { wing, boards });
}

export const scoringJobs = { measureTracks };
