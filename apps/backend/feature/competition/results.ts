import { setTimeout as sleep } from "node:timers/promises";

import type { UserId } from "@packages/domain/live/ids";
import { NO_PERFORMANCE } from "@packages/domain/scoring/performance";
import { scoreTask } from "@packages/domain/scoring/scoreTask";
import type { ResultList } from "@packages/types/competition";

import type { Judge } from "./judge";
import type { Entrant, PerformanceRepository } from "./performanceRepository";
import type { Published } from "./taskRepository";

export type Results = ReturnType<typeof createResults>;

function ranked({ task, rules }: Published, entrants: Entrant[]) {
  const pilots = entrants.flatMap(({ pilotId, pilot, recordings, judged, trackless }) => {
    const performance = (recordings && judged?.performance) || (trackless && NO_PERFORMANCE);
    return performance ? { pilotId, pilot, performance } : [];
  });
  if (pilots.length === 0) return { quality: 0, results: [] };
  const { quality, results } = scoreTask(task, pilots, rules);
  return {
    quality,
    results: results.map(({ performance: { goalT, late }, ...result }) => ({
      ...result,
      inGoal: goalT !== null,
      late,
    })),
  };
}

export function createResults(performances: PerformanceRepository, judge: Judge) {
  /** Has the tracks judged that are not yet, of all members or of one. */
  async function bringUpToDate(published: Published, only?: UserId) {
    const entrants = await performances.entrants(published, only);
    const updates = entrants.flatMap((entrant) => judge.update(published, entrant) ?? []);
    return { entrants, judging: updates.length, done: Promise.all(updates) };
  }

  return {
    judge: async (published: Published, only?: UserId) =>
      (await bringUpToDate(published, only)).done,

    /** Waits for tracks that are still being judged, but no longer than `waitMs` if it is given. */
    async read(published: Published, waitMs?: number): Promise<ResultList> {
      let state = await bringUpToDate(published);
      if (state.judging > 0) {
        const patience = waitMs === undefined ? [] : [sleep(waitMs, null, { ref: false })];
        await Promise.race([state.done, ...patience]);
        state = await bringUpToDate(published);
        // What fails after this reply is tried again, and reported, by the next reading.
        state.done.catch(() => {});
      }
      return { ...ranked(published, state.entrants), judging: state.judging };
    },
  };
}
