import { createHash } from "node:crypto";

import type { CompetitionId } from "@packages/domain/competition/ids";
import { isAttemptAt } from "@packages/domain/competition/taskWindow";
import type { UserId } from "@packages/domain/live/ids";
import { NO_PERFORMANCE, type Performance } from "@packages/domain/scoring/performance";
import type { Wing } from "@packages/domain/scoring/rules";
import { scoreTask } from "@packages/domain/scoring/scoreTask";
import type { Task, TaskId } from "@packages/domain/task/task";
import type { FlightId } from "@packages/domain/track/ids";
import type { ResultList } from "@packages/types/competition";
import { LRUCache } from "lru-cache";

import type { WorkerPool } from "../../infra/workerPool";
import type { scoringJobs } from "./measureTracks";
import type { TaskRepository } from "./taskRepository";

/** Far above a day with a few restarts, and it bounds what one pilot can make the server read. */
const MAX_RECORDINGS = 10;

type Attempt = { task: Task; wing: Wing; flights: { id: FlightId; uploadedAt: Date }[] };
type Entrant = { pilotId: UserId; pilot: string; flights: Attempt["flights"] };

export function createResults(tasks: TaskRepository, workers: WorkerPool<typeof scoringJobs>) {
  // A performance depends on no other pilot, so a new upload measures one track, not the field.
  const measured = new LRUCache<string, Performance, Attempt>({
    max: 20_000,
    async fetchMethod(_key, _stale, { context: { task, wing, flights } }) {
      const files = await tasks.filesOf(flights.map(({ id }) => id));
      return workers.run("measureTracks", task, wing, files);
    },
  });

  function performanceOf(attempt: Attempt): Promise<Performance> | Performance {
    if (attempt.flights.length === 0) return NO_PERFORMANCE;
    const key = createHash("sha256").update(JSON.stringify(attempt)).digest("base64");
    return measured.forceFetch(key, { context: attempt });
  }

  async function entrantsOf(id: CompetitionId, task: Task): Promise<Entrant[]> {
    const entrants = new Map<UserId, Entrant>();
    for (const { pilotId, pilot, trackless, flight } of await tasks.entrants(id, task.id)) {
      const counts = flight && isAttemptAt(task, +flight.startedAt, +flight.endedAt);
      if (!counts && !trackless) continue;
      const entrant = entrants.get(pilotId) ?? { pilotId, pilot, flights: [] };
      if (counts && entrant.flights.length < MAX_RECORDINGS) entrant.flights.push(flight);
      entrants.set(pilotId, entrant);
    }
    return [...entrants.values()];
  }

  return async (id: CompetitionId, taskId: TaskId): Promise<ResultList> => {
    const { task, rules } = await tasks.require(id, taskId);
    const pilots = await Promise.all(
      (await entrantsOf(id, task)).map(async ({ flights, ...pilot }) => ({
        ...pilot,
        performance: await performanceOf({ task, wing: rules.wing, flights }),
      })),
    );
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
  };
}
