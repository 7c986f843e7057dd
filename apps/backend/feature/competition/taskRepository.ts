import { users } from "@infra/drizzle/schema/account";
import {
  competitions,
  competitionTasks,
  members,
  tracklessPilots,
} from "@infra/drizzle/schema/competition";
import { flightFiles, flights } from "@infra/drizzle/schema/flight";
import type { CompetitionId } from "@packages/domain/competition/ids";
import { InputError } from "@packages/domain/errors/inputError";
import type { UserId } from "@packages/domain/live/ids";
import { type Task, type TaskId, taskSchema } from "@packages/domain/task/task";
import type { FlightId } from "@packages/domain/track/ids";
import { and, eq, inArray } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";

import type { Db } from "../../infra/database";
import { notFound, revise } from "./membership";

const MAX_TASKS = 100;

export type TaskRepository = ReturnType<typeof createTaskRepository>;

const tasksOf = (id: CompetitionId) => eq(competitionTasks.competitionId, id);
const isTask = (id: CompetitionId, taskId: TaskId) =>
  and(tasksOf(id), eq(competitionTasks.id, taskId));

async function requireTask(db: Db, id: CompetitionId, taskId: TaskId) {
  const [found] = await db
    .select({ task: competitionTasks.task, rules: competitions.rules })
    .from(competitionTasks)
    .innerJoin(competitions, eq(competitions.id, competitionTasks.competitionId))
    .where(isTask(id, taskId));
  if (!found) throw notFound("task");
  return found;
}

export async function reopenTask(tx: Db, id: CompetitionId, taskId: TaskId, deadline: string) {
  await revise(tx, id);
  const task = { ...(await requireTask(tx, id, taskId)).task, deadline };
  if (!taskSchema.safeParse(task).success) {
    throw new InputError("deadlineAfterStart", "The deadline must be after the start.");
  }
  await tx.update(competitionTasks).set({ task }).where(isTask(id, taskId));
}

export function createTaskRepository(db: Db) {
  return {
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
      }),

    withdraw: (id: CompetitionId, taskId: TaskId) =>
      db.transaction(async (tx) => {
        await revise(tx, id);
        await tx.delete(competitionTasks).where(isTask(id, taskId));
      }),

    markTrackless: (taskId: TaskId, userId: UserId) =>
      db.insert(tracklessPilots).values({ taskId, userId }).onConflictDoNothing(),

    /** Every member, once for each recording that they uploaded for the task, oldest first. */
    entrants: (id: CompetitionId, taskId: TaskId) =>
      db
        .select({
          pilotId: users.id,
          pilot: users.displayName,
          trackless: tracklessPilots.userId,
          flight: {
            id: flights.id,
            startedAt: flights.startedAt,
            endedAt: flights.endedAt,
            uploadedAt: flights.uploadedAt,
          },
        })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .leftJoin(
          tracklessPilots,
          and(eq(tracklessPilots.userId, users.id), eq(tracklessPilots.taskId, taskId)),
        )
        .leftJoin(
          flights,
          and(
            eq(flights.userId, users.id),
            eq(flights.taskId, taskId),
            eq(flights.origin, "recorded"),
          ),
        )
        .where(eq(members.competitionId, id))
        .orderBy(users.displayName, users.id, flights.startedAt),

    filesOf: (ids: FlightId[]) =>
      db.select().from(flightFiles).where(inArray(flightFiles.flightId, ids)),
  };
}
