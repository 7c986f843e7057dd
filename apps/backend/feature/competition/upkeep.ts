import type { UserId } from "@packages/domain/live/ids";
import { userIdSchema } from "@packages/domain/live/ids";
import { type TaskId, taskIdSchema } from "@packages/domain/task/task";

import type { Feature, Services } from "../../services";
import { ACCOUNTS_CHANNEL, TASKS_CHANNEL } from "./changes";
import type { Judge } from "./judge";
import type { PerformanceRepository } from "./performanceRepository";
import type { Results } from "./results";
import { succeedIfDeleted } from "./succession";
import type { TaskRepository } from "./taskRepository";

type Parts = {
  tasks: TaskRepository;
  performances: PerformanceRepository;
  judge: Judge;
  results: Results;
};

/** Follows uploads, deleted accounts and changed tasks behind the requests that made them. */
export function createUpkeep(
  { database, logger }: Services,
  { tasks, performances, judge, results }: Parts,
): Pick<Feature, "start" | "stop"> {
  const running = new Set<Promise<unknown>>();
  let stopListening: (() => Promise<void>)[] = [];
  let stopped = false;

  async function judgeTask(id: TaskId, only?: UserId): Promise<void> {
    const published = await tasks.find(id);
    if (published) await results.judge(published, only);
  }

  async function followAccount(userId: UserId): Promise<void> {
    await succeedIfDeleted(database.db, userId);
    for (const { id } of await performances.recentTasksOf(userId)) await judgeTask(id, userId);
  }

  const listen = (channel: string, follow: (id: string) => Promise<void>) =>
    database.listen(channel, (id) => {
      const work = follow(id)
        .catch((error: Error) => stopped || logger.error(`Judging failed: ${error.cause ?? error}`))
        .finally(() => running.delete(work));
      running.add(work);
    });

  return {
    async start() {
      stopListening = [
        await listen(ACCOUNTS_CHANNEL, async (id) => followAccount(userIdSchema.parse(id))),
        await listen(TASKS_CHANNEL, async (id) => judgeTask(taskIdSchema.parse(id))),
      ];
    },
    async stop() {
      stopped = true;
      for (const stop of stopListening) await stop();
      await judge.stop();
      await Promise.all(running);
    },
  };
}
