import { createHash } from "node:crypto";

import { NO_PERFORMANCE, type Performance } from "@packages/domain/scoring/performance";
import { HTTPException } from "hono/http-exception";
import pLimit from "p-limit";

import type { WorkerPool } from "../../infra/workerPool";
import type { scoringJobs } from "./measureTracks";
import type { Entrant, PerformanceRepository } from "./performanceRepository";
import type { Published } from "./taskRepository";

/** Raise it when a change to the rules should have stored performances judged again. */
const RULES_VERSION = 1;
/** A field's files are read a few at a time, so that they fill neither memory nor the database's queue. */
const PILOTS_AT_ONCE = 4;

export type Judge = ReturnType<typeof createJudge>;

/** One track that cannot be worked out in time must not cost the others their result list. */
function unlessTooSlow(error: unknown): Performance {
  if (error instanceof HTTPException && error.status === 422) return NO_PERFORMANCE;
  throw error;
}

/** A performance depends on no other pilot, so each is judged once and stored. */
export function createJudge(
  performances: PerformanceRepository,
  workers: WorkerPool<typeof scoringJobs>,
) {
  const inTurn = pLimit(PILOTS_AT_ONCE);
  /** By task and pilot. A newer basis takes the place of one that is still waiting. */
  const underWay = new Map<string, { basis: string; done: Promise<void> }>();

  let stopped = false;

  return {
    /** Undefined when the stored performance is up to date. Otherwise it resolves once it is. */
    update({ task, rules }: Published, { pilotId, recordings, judged }: Entrant) {
      if (!recordings || stopped) return undefined;
      const basis = createHash("sha256")
        .update(JSON.stringify([RULES_VERSION, task, rules.wing, recordings]))
        .digest("base64");
      if (judged?.basis === basis) return undefined;
      const key = `${task.id} ${pilotId}`;
      const known = underWay.get(key);
      if (known?.basis === basis) return known.done;

      const isWanted = () => underWay.get(key)?.basis === basis;
      const done = inTurn(async () => {
        if (!isWanted()) return;
        const files = await performances.filesOf(recordings.map(({ id }) => id));
        const performance = await workers
          .run("measureTracks", task, rules.wing, files)
          .catch(unlessTooSlow);
        if (isWanted()) await performances.keep(task.id, pilotId, basis, performance);
      }).finally(() => isWanted() && underWay.delete(key));
      underWay.set(key, { basis, done });
      return done;
    },

    async stop(): Promise<void> {
      stopped = true;
      const ending = Promise.allSettled([...underWay.values()].map(({ done }) => done));
      underWay.clear();
      await workers.stop();
      await ending;
    },
  };
}
