import {
  competitions,
  competitionTasks,
  members,
  tracklessPilots,
} from "@infra/drizzle/schema/competition";
import type { CompetitionId } from "@packages/domain/competition/ids";
import { InputError } from "@packages/domain/errors/inputError";
import type { UserId } from "@packages/domain/live/ids";
import { type Task, type TaskId, taskSchema } from "@packages/domain/task/task";
import { and, eq, getTableColumns } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";

import type { Db } from "../../infra/database";
import { announceTask } from "./changes";
import { isMember, notFound, revise } from "./membership";

export const MAX_TASKS = 100;

export type Published = Awaited<ReturnType<typeof requireTask>>;
export type TaskRepository = ReturnType<typeof createTaskRepository>;

const tasksOf = (id: CompetitionId) => eq(competitionTasks.competitionId, id);
const isTask = (id: CompetitionId, taskId: TaskId) =>
  and(tasksOf(id), eq(competitionTasks.id, taskId));

async function findTask(db: Db, taskId: TaskId) {
  const [found] = await db
    .select({ ...getTableColumns(competitionTasks), rules: competitions.rules })
    .from(competitionTasks)
    .innerJoin(competitions, eq(competitions.id, competitionTasks.competitionId))
    .where(eq(competitionTasks.id, taskId));
  return found;
}

async function requireTask(db: Db, id: CompetitionId, taskId: TaskId) {
  const found = await findTask(db, taskId);
  if (found?.competitionId !== id) throw notFound("task");
  return found;
}

/** For a pilot who flew without a track. Does nothing unless they are in the task's competition. */
export async function enterTrackless(db: Db, taskId: TaskId, userId: UserId): Promise<void> {
  const found = await findTask(db, taskId);
  if (!found || (await db.$count(members, isMember(found.competitionId, userId))) === 0) return;
  await db.insert(tracklessPilots).values({ taskId, userId }).onConflictDoNothing();
}

export async function reopenTask(tx: Db, id: CompetitionId, taskId: TaskId, deadline: string) {
  await revise(tx, id);
  const task = { ...(await requireTask(tx, id, taskId)).task, deadline };
  if (!taskSchema.safeParse(task).success) {
    throw new InputError("deadlineAfterStart", "The deadline must be after the start.");
  }
  await tx.update(competitionTasks).set({ task }).where(isTask(id, taskId));
  await announceTask(tx, taskId);
}

export function createTaskRepository(db: Db) {
  return {
    find: (taskId: TaskId) => findTask(db, taskId),
    require: (id: CompetitionId, taskId: TaskId) => requireTask(db, id, taskId),

    /** Publishing an id again corrects that task. */
    publish: (id: CompetitionId, task: Task) =>
      db.transaction(async (tx) => {
        await revise(tx, id);
        const stored = await tx
          .insert(competitionTasks)
          .values({ id: task.id, competitionId: id, task })
          .onConflictDoUpdate({ target: competitionTasks.id, set: { task }, setWhere: tasksOf(id) })
          .returning();
        if (stored.length === 0) throw new HTTPException(409, { message: "This id is taken." });
        if ((await tx.$count(competitionTasks, tasksOf(id))) > MAX_TASKS) {
          throw new HTTPException(409, {
            message: `A competition has at most ${MAX_TASKS} tasks.`,
          });
        }
        await announceTask(tx, task.id);
      }),

    withdraw: (id: CompetitionId, taskId: TaskId) =>
      db.transaction(async (tx) => {
        await revise(tx, id);
        await tx.delete(competitionTasks).where(isTask(id, taskId));
      }),

    markTrackless: (taskId: TaskId, userId: UserId) => enterTrackless(db, taskId, userId),
  };
}
