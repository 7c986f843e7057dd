import { windFeeds } from "@infra/drizzle/schema/wind";
import { and, eq, inArray, isNull, lt, or, sql } from "drizzle-orm";

import type { Db } from "../../infra/database";
import type { FeedError } from "./feedError";

export type FeedRow = typeof windFeeds.$inferSelect;
export type FeedRepository = ReturnType<typeof createFeedRepository>;

export function createFeedRepository(db: Db) {
  return {
    async register(ids: string[]): Promise<void> {
      await db
        .insert(windFeeds)
        .values(ids.map((id) => ({ id })))
        .onConflictDoNothing();
    },

    async all(): Promise<FeedRow[]> {
      return db.select().from(windFeeds);
    },

    /** Takes or renews the right to poll these feeds, and gives the ones that `poller` holds. */
    async lease(ids: string[], poller: string, now: Date, leaseUntil: Date): Promise<FeedRow[]> {
      const available = or(
        eq(windFeeds.poller, poller),
        isNull(windFeeds.poller),
        lt(windFeeds.leaseUntil, now),
      );
      return db
        .update(windFeeds)
        .set({ poller, leaseUntil })
        .where(and(inArray(windFeeds.id, ids), available))
        .returning();
    },

    async release(poller: string): Promise<void> {
      await db.update(windFeeds).set({ poller: null }).where(eq(windFeeds.poller, poller));
    },

    async recordSuccess(id: string, at: Date, newest: Date, changed: boolean): Promise<void> {
      await db
        .update(windFeeds)
        .set({
          fault: null,
          lastSuccessAt: at,
          newestObservedAt: sql`greatest(${windFeeds.newestObservedAt}, ${newest.toISOString()})`,
          revision: sql`${windFeeds.revision} + ${changed ? 1 : 0}`,
        })
        .where(eq(windFeeds.id, id));
    },

    async recordFailure(
      id: string,
      at: Date,
      { fault, message, holdMs }: FeedError,
    ): Promise<void> {
      const heldUntil = holdMs ? new Date(at.getTime() + holdMs) : null;
      await db
        .update(windFeeds)
        .set({ fault, lastErrorAt: at, lastError: message, heldUntil })
        .where(eq(windFeeds.id, id));
    },
  };
}
