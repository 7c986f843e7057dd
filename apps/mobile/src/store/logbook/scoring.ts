import { trackFacts } from "@packages/domain/logbook/figures";
import { runInSlices } from "@packages/domain/time/slices";
import type { FlightId } from "@packages/domain/track/ids";
import { scoreRecording } from "@packages/domain/xc/scoreRecording";
import type { XcScore } from "@packages/domain/xc/xcScore";

import { logbookRepository } from "@/repositories/logbookRepository";
import { framePause, trackedFlight } from "./trackedFlight";

const running = new Map<string, Promise<XcScore | null>>();

async function workOut(id: FlightId, revision: number): Promise<XcScore | null> {
  const found = await trackedFlight(id);
  if (!found) return null;
  const { flight, tracked, file } = found;
  const score = await runInSlices(scoreRecording(tracked), framePause());
  await logbookRepository.saveScore(id, revision, score, trackFacts(flight, tracked, file));
  return score;
}

/** The stored score of the best flight. If there is none yet, it is worked out with the figures. */
export async function scoreOf(id: FlightId): Promise<XcScore | null> {
  const stored = await logbookRepository.scoring(id);
  if (!stored || stored.score !== undefined) return stored?.score ?? null;
  const key = `${id} ${stored.revision}`;
  const job = running.get(key) ?? workOut(id, stored.revision).finally(() => running.delete(key));
  running.set(key, job);
  return job;
}
