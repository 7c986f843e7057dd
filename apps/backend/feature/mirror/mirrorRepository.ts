import { users } from "@infra/drizzle/schema/account";
import { livePoints, liveSessions, mirrorTracks } from "@infra/drizzle/schema/live";
import type { FlightId } from "@packages/domain/track/ids";
import { and, eq, exists, gt, gte, inArray, isNull, lte, ne, or, sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

export type MirrorTrack = typeof mirrorTracks.$inferSelect;
export type MirrorRepository = ReturnType<typeof createMirrorRepository>;

const POINTS_IN_TURN = 100;

export function createMirrorRepository(db: Db) {
  const isPublic = eq(liveSessions.visibility, "public");
  const hasPoint = (seq: typeof eq) =>
    exists(
      db
        .select({ seq: livePoints.seq })
        .from(livePoints)
        .where(
          and(
            eq(livePoints.flightId, mirrorTracks.flightId),
            seq(livePoints.seq, sql`${mirrorTracks.sentSeq} + 1`),
          ),
        ),
    );
  const hasWork = or(
    // A missing seq is waited for until the flight ends.
    and(isPublic, or(hasPoint(eq), and(liveSessions.ended, hasPoint(gte)))),
    and(
      eq(mirrorTracks.state, "open"),
      or(liveSessions.ended, ne(liveSessions.visibility, "public")),
    ),
  );

  return {
    /** A flight that is resumed goes on as a new track from where it stopped. */
    enlist: (flightId: FlightId) =>
      db
        .insert(mirrorTracks)
        .values({ flightId })
        .onConflictDoUpdate({
          target: mirrorTracks.flightId,
          set: { state: "new", sid: null, nextPid: 1 },
          setWhere: eq(mirrorTracks.state, "ended"),
        }),

    /** Leases the tracks that have waited longest, so that one instance forwards each. */
    claim(count: number, now: Date, until: Date): Promise<MirrorTrack[]> {
      const due = db
        .select({ flightId: mirrorTracks.flightId })
        .from(mirrorTracks)
        .innerJoin(liveSessions, eq(liveSessions.flightId, mirrorTracks.flightId))
        .where(
          and(
            inArray(mirrorTracks.state, ["new", "open"]),
            or(isNull(mirrorTracks.busyUntil), lte(mirrorTracks.busyUntil, now)),
            hasWork,
          ),
        )
        .orderBy(sql`${mirrorTracks.busyUntil} nulls first`)
        .limit(count)
        .for("update", { of: mirrorTracks, skipLocked: true });
      return db
        .update(mirrorTracks)
        .set({ busyUntil: until })
        .where(sql`${mirrorTracks.flightId} = any(array${due})`)
        .returning();
    },

    /** Stores progress and gives the flight as it is now; undefined once it is deleted. */
    async save(flightId: FlightId, change: Partial<MirrorTrack>) {
      const [flight] = await db
        .update(mirrorTracks)
        .set(change)
        .from(liveSessions)
        .innerJoin(users, eq(users.id, liveSessions.userId))
        .where(and(eq(mirrorTracks.flightId, flightId), eq(liveSessions.flightId, flightId)))
        .returning({
          pilot: users.displayName,
          visibility: liveSessions.visibility,
          ended: liveSessions.ended,
        });
      return flight;
    },

    /** Begins with the point last sent, from which speed and course are taken. */
    pointsFrom: ({ flightId, sentSeq }: MirrorTrack) =>
      db
        .select()
        .from(livePoints)
        .where(and(eq(livePoints.flightId, flightId), gte(livePoints.seq, sentSeq)))
        .orderBy(livePoints.seq)
        .limit(POINTS_IN_TURN),

    isDrained: async ({ flightId, sentSeq }: MirrorTrack) =>
      (await db.$count(
        livePoints,
        and(eq(livePoints.flightId, flightId), gt(livePoints.seq, sentSeq)),
      )) === 0,

    isSidInUse: async (sid: number) =>
      (await db.$count(
        mirrorTracks,
        and(eq(mirrorTracks.sid, sid), inArray(mirrorTracks.state, ["new", "open"])),
      )) > 0,
  };
}
