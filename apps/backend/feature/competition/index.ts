import { MINUTE_MS } from "@packages/domain/time/durations";

import { repeat } from "../../infra/repeat";
import { createWorkerPool } from "../../infra/workerPool";
import { createAuth } from "../../middleware/auth";
import { createRateLimiter } from "../../middleware/rateLimit";
import type { Feature, Services } from "../../services";
import { createGuideRoute } from "../guide/guideRoute";
import { createCompetitionRepository } from "./competitionRepository";
import { createCompetitionRoute } from "./competitionRoute";
import { createJudge } from "./judge";
import type { scoringJobs } from "./measureTracks";
import { createMessageRepository } from "./messageRepository";
import { createMessenger } from "./messenger";
import { createPerformanceRepository } from "./performanceRepository";
import { createResults } from "./results";
import { createSharedReads } from "./sharedReads";
import { succeedOrganisers } from "./succession";
import { createTaskRepository } from "./taskRepository";
import { createUpkeep } from "./upkeep";

/** Competitions with their messenger, and the cross-country guide. */
export async function createCompetitionFeatures(services: Services): Promise<Feature[]> {
  const { database, logger, now } = services;
  const { db } = database;
  const auth = await createAuth(services);
  const limiter = createRateLimiter(services);
  const competitions = createCompetitionRepository(db, now);
  const messages = createMessageRepository(db, now);
  const tasks = createTaskRepository(db);
  const scorers = createWorkerPool<typeof scoringJobs>("scoring", {
    maxWaiting: 2000,
    timeoutMs: 2 * MINUTE_MS,
  });
  const performances = createPerformanceRepository(db);
  const judge = createJudge(performances, scorers);
  const results = createResults(performances, judge);
  const parts = { auth, limiter, competitions, messages };

  return [
    {
      routes: createCompetitionRoute({ ...parts, tasks, results, now }),
      ...createUpkeep(services, { tasks, performances, judge, results }),
    },
    createMessenger(services, { ...parts, reads: createSharedReads(competitions, messages) }),
    {
      routes: createGuideRoute({ auth, limiter, db, now }),
      ...repeat("Clearing competitions", 10 * MINUTE_MS, logger, () => succeedOrganisers(db)),
    },
  ];
}
