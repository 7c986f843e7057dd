import type { UserId } from "@packages/domain/live/ids";
import type { TaskId } from "@packages/domain/task/task";
import { sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

export const CHANGES_CHANNEL = "competition_changes";
export const ACCOUNTS_CHANNEL = "competition_accounts";
export const TASKS_CHANNEL = "competition_tasks";

/** Every instance hears it once the transaction commits. */
async function notify(tx: Db, channel: string, id: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${channel}, ${id})`);
}

/** Wakes the sockets of a competition or a user. Each reads for itself what its user may see. */
export const announce = (tx: Db, competitionOrUserId: string) =>
  notify(tx, CHANGES_CHANNEL, competitionOrUserId);

/** A user has uploaded a flight, joined a competition or deleted their account. */
export const announceAccount = (tx: Db, userId: UserId) => notify(tx, ACCOUNTS_CHANNEL, userId);

/** A task was published, corrected or reopened, so its tracks are to be judged. */
export const announceTask = (tx: Db, taskId: TaskId) => notify(tx, TASKS_CHANNEL, taskId);
