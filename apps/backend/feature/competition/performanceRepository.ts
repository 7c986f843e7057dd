import { users } from "@infra/drizzle/schema/account";
import {
  competitionTasks,
  members,
  performances,
  tracklessPilots,
} from "@infra/drizzle/schema/competition";
import { flightFiles, flights } from "@infra/drizzle/schema/flight";
import { attemptWindow } from "@packages/domain/competition/taskWindow";
import type { UserId } from "@packages/domain/live/ids";
import type { Performance } from "@packages/domain/scoring/performance";
import type { TaskId } from "@packages/domain/task/task";
import { DAY_MS } from "@packages/domain/time/durations";
import type { FlightId } from "@packages/domain/track/ids";
import { and, between, desc, eq, gte, inArray, lte, ne, notExists, or, sql } from "drizzle-orm";

import type { Db } from "../../infra/database";
import type { Published } from "./taskRepository";

/** Far above a day with a few restarts, and it bounds what one pilot can make the server read. */
export const MAX_RECORDINGS = 10;
/** An upload for an older task is judged when its results are read. */
const RECENT_TASKS = 10;

export type PerformanceRepository = ReturnType<typeof createPerformanceRepository>;
export type Entrant = Awaited<ReturnType<PerformanceRepository["entrants"]>>[number];

/** A task without times has no day, so a copy of it counts around its publication. */
function onDayOf({ task, publishedAt }: Published) {
  const window = attemptWindow(task);
  if (window) {
    return and(
      gte(flights.endedAt, new Date(window.opensT)),
      lte(flights.startedAt, new Date(window.closesT)),
    );
  }
  const daysOn = (days: number) => new Date(+publishedAt + days * DAY_MS);
  return or(eq(flights.taskId, task.id), between(flights.startedAt, daysOn(-1), daysOn(2)));
}

export function createPerformanceRepository(db: Db) {
  /** The recordings of the member in the outer query that may be attempts at the task. */
  function candidates(published: Published) {
    const { id, competitionId } = published;
    const otherTask = db
      .select()
      .from(competitionTasks)
      .where(
        and(
          eq(competitionTasks.id, flights.taskId),
          eq(competitionTasks.competitionId, competitionId),
          ne(competitionTasks.id, id),
        ),
      );
    return db
      .select({ id: flights.id, startedAt: flights.startedAt, sha256: flights.igcSha256 })
      .from(flights)
      .where(
        and(
          eq(flights.userId, members.userId),
          eq(flights.origin, "recorded"),
          onDayOf(published),
          notExists(otherTask),
        ),
      )
      .orderBy(sql`${flights.taskId} is distinct from ${id}`, flights.startedAt, flights.id)
      .limit(MAX_RECORDINGS);
  }

  return {
    /** Each member, or just one, with their recordings of the day and how they were last judged. */
    entrants(published: Published, only?: UserId) {
      const ofPilot = (table: typeof performances | typeof tracklessPilots) =>
        and(eq(table.userId, users.id), eq(table.taskId, published.id));
      return db
        .select({
          pilotId: users.id,
          pilot: users.displayName,
          trackless: tracklessPilots.userId,
          judged: { basis: performances.basis, performance: performances.performance },
          recordings: sql<{ id: FlightId }[] | null>`
            (select json_agg(day order by day.id) from ${candidates(published)} day)`,
        })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .leftJoin(tracklessPilots, ofPilot(tracklessPilots))
        .leftJoin(performances, ofPilot(performances))
        .where(and(eq(members.competitionId, published.competitionId), only && eq(users.id, only)))
        .orderBy(users.displayName, users.id);
    },

    recentTasksOf: (userId: UserId) =>
      db
        .select({ id: competitionTasks.id })
        .from(competitionTasks)
        .innerJoin(members, eq(members.competitionId, competitionTasks.competitionId))
        .where(eq(members.userId, userId))
        .orderBy(desc(competitionTasks.publishedAt))
        .limit(RECENT_TASKS),

    /** Oldest first. */
    filesOf: (ids: FlightId[]) =>
      db
        .select({
          taskId: flights.taskId,
          igcGzip: flightFiles.igcGzip,
          inputs: flightFiles.inputs,
        })
        .from(flights)
        .innerJoin(flightFiles, eq(flightFiles.flightId, flights.id))
        .where(inArray(flights.id, ids))
        .orderBy(flights.startedAt),

    /** Keeps nothing if the task or the account has gone meanwhile. */
    keep: (taskId: TaskId, userId: UserId, basis: string, performance: Performance | null) =>
      db.transaction(async (tx) => {
        const present = await tx
          .select({ id: users.id })
          .from(users)
          .innerJoin(competitionTasks, eq(competitionTasks.id, taskId))
          .where(eq(users.id, userId))
          .for("key share");
        if (present.length === 0) return;
        await tx
          .insert(performances)
          .values({ taskId, userId, basis, performance })
          .onConflictDoUpdate({
            target: [performances.taskId, performances.userId],
            set: { basis, performance },
          });
      }),
  };
}
