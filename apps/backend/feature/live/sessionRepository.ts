import { flights } from "@infra/drizzle/schema/flight";
import { liveSessions } from "@infra/drizzle/schema/live";
import type { UserId } from "@packages/domain/live/ids";
import type { FlightId } from "@packages/domain/track/ids";
import type { LiveOpening } from "@packages/types/live";
import { and, eq, lt } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { randomToken } from "../../infra/randomToken";
import { lockFlight } from "../flight/lockFlight";

export type SessionRepository = ReturnType<typeof createSessionRepository>;

const ownSession = (userId: UserId, flightId: FlightId) =>
  and(eq(liveSessions.flightId, flightId), eq(liveSessions.userId, userId));

export function createSessionRepository(db: Db, now: () => number) {
  return {
    /** Opens or reopens a session. Undefined when the flight is another pilot's. */
    open: (userId: UserId, flightId: FlightId, opening: LiveOpening) =>
      db.transaction(async (tx) => {
        await lockFlight(tx, flightId);
        const [upload] = await tx
          .select({ userId: flights.userId, privacy: flights.privacy })
          .from(flights)
          .where(eq(flights.id, flightId));
        if (upload && upload.userId !== userId) return undefined;

        // A queue that drains after a private upload must not list the flight again.
        const visibility = upload?.privacy === "private" ? "private" : opening.visibility;
        // A phone whose clock runs ahead must not pin its flight to the top of every list.
        const startedAt = Math.min(now(), Date.parse(opening.startedAt ?? "") || now());
        const [session] = await tx
          .insert(liveSessions)
          .values({
            flightId,
            userId,
            visibility,
            publicToken: randomToken(),
            startedAt: new Date(startedAt),
            openedAt: new Date(now()),
          })
          .onConflictDoUpdate({
            target: liveSessions.flightId,
            set: { visibility, ended: false },
            setWhere: eq(liveSessions.userId, userId),
          })
          .returning();
        return session;
      }),

    isOwn: async (userId: UserId, flightId: FlightId) =>
      (await db.$count(liveSessions, ownSession(userId, flightId))) > 0,

    /** False when the caller has no such session. */
    async end(userId: UserId, flightId: FlightId): Promise<boolean> {
      const changed = await db
        .update(liveSessions)
        .set({ ended: true })
        .where(ownSession(userId, flightId))
        .returning({ flightId: liveSessions.flightId });
      return changed.length > 0;
    },

    /** One flight at a time, with its points and media, so that no delete runs long. */
    async expire(openedBefore: Date): Promise<void> {
      const expired = await db
        .select({ flightId: liveSessions.flightId })
        .from(liveSessions)
        .where(lt(liveSessions.openedAt, openedBefore))
        .limit(500);
      for (const { flightId } of expired) {
        await db.delete(liveSessions).where(eq(liveSessions.flightId, flightId));
      }
    },
  };
}
