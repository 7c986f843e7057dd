import { users } from "@infra/drizzle/schema/account";
import { guideRoutes } from "@infra/drizzle/schema/guide";
import type { UserId } from "@packages/domain/live/ids";
import type { Task, TaskId } from "@packages/domain/task/task";
import type { PageQuery } from "@packages/types/guide";
import { and, desc, eq } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { paged } from "./paging";

export function createRouteRepository(db: Db) {
  return {
    /** Publishing an id again replaces that route. False when it is another pilot's. */
    async publish(userId: UserId, task: Task): Promise<boolean> {
      const setWhere = eq(guideRoutes.userId, userId);
      const stored = await db
        .insert(guideRoutes)
        .values({ id: task.id, userId, task })
        .onConflictDoUpdate({ target: guideRoutes.id, set: { task }, setWhere })
        .returning();
      return stored.length > 0;
    },

    async remove(userId: UserId, id: TaskId): Promise<boolean> {
      const own = and(eq(guideRoutes.id, id), eq(guideRoutes.userId, userId));
      return (await db.delete(guideRoutes).where(own).returning()).length > 0;
    },

    async list(viewerId: UserId | undefined, page: PageQuery) {
      const query = db
        .select({ task: guideRoutes.task, author: users.displayName, authorId: users.id })
        .from(guideRoutes)
        .innerJoin(users, eq(users.id, guideRoutes.userId))
        .orderBy(desc(guideRoutes.publishedAt), guideRoutes.id);
      const { items, more } = await paged(query, page);
      return {
        items: items.map(({ authorId, ...route }) => ({ ...route, own: authorId === viewerId })),
        more,
      };
    },
  };
}
