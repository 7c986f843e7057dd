import { users } from "@infra/drizzle/schema/account";
import { livePoints, liveSessions } from "@infra/drizzle/schema/live";
import { DAY_MS } from "@packages/domain/time/durations";
import type { FlightId } from "@packages/domain/track/ids";
import type { FollowQuery, LiveView, PublicFlight, PublicListQuery } from "@packages/types/live";
import { and, desc, eq, gt, isNull, sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

export type FollowRepository = ReturnType<typeof createFollowRepository>;

type Followed = { pilot: string; flightId: FlightId | null; ended: boolean | null };
type PointRow = [number, number, number, number, number | null, string | null];

const isoTime = (ms: number) => new Date(ms).toISOString();

/** What followers may see. Nothing here is reached without a link's token or a public flight. */
export function createFollowRepository(db: Db, now: () => number) {
  const token = sql.placeholder("token");
  const followed = {
    pilot: users.displayName,
    flightId: liveSessions.flightId,
    ended: liveSessions.ended,
  };

  const byPublicToken = db
    .select(followed)
    .from(liveSessions)
    .innerJoin(users, eq(users.id, liveSessions.userId))
    .where(and(eq(liveSessions.publicToken, token), eq(liveSessions.visibility, "public")))
    .prepare("live_by_public_token");

  const byPersonalToken = db
    .select(followed)
    .from(users)
    .leftJoin(
      liveSessions,
      and(eq(liveSessions.userId, users.id), eq(liveSessions.visibility, "private")),
    )
    .where(eq(users.privateToken, token))
    .orderBy(desc(liveSessions.startedAt), desc(liveSessions.openedAt))
    .limit(1)
    .prepare("live_by_personal_token");

  // One JSON value crosses from the database far faster than a row for each point.
  const pointsAfter = db
    .select({
      rows: sql<PointRow[] | null>`
        json_agg(json_build_array(seq, t_ms, lat, lon, alt, media_url) order by seq)`,
    })
    .from(
      sql`(select * from live_points
        where flight_id = ${sql.placeholder("flightId")} and seq > ${sql.placeholder("after")}
        order by seq limit ${sql.placeholder("limit")}) page`,
    )
    .prepare("live_points_after");

  async function find(token: string): Promise<Followed | undefined> {
    const [listed] = await byPublicToken.execute({ token });
    return listed ?? (await byPersonalToken.execute({ token }))[0];
  }

  return {
    find,

    async view(token: string, query: FollowQuery): Promise<LiveView | undefined> {
      const found = await find(token);
      if (!found) return undefined;
      const { pilot, flightId } = found;
      if (!flightId) return { pilot, flightId, ended: false, more: false, points: [] };

      const after = (query.flight ?? flightId) === flightId ? query.after : 0;
      const [page] = await pointsAfter.execute({ flightId, after, limit: query.limit });
      const points = (page?.rows ?? []).map(([seq, tMs, lat, lon, alt, mediaUrl]) => ({
        flightId,
        seq,
        t: isoTime(tMs),
        lat,
        lon,
        alt,
        // Under the link, so that whatever ends the link ends access to the file.
        mediaUrl: mediaUrl && `/live/${token}${mediaUrl}`,
      }));
      const more = points.length === query.limit;
      return { pilot, flightId, ended: found.ended === true, more, points };
    },

    /** Public flights of the last day that have a position, those still open first. */
    async listPublic({ offset, limit }: PublicListQuery): Promise<PublicFlight[]> {
      const last = db
        .select()
        .from(livePoints)
        .where(and(eq(livePoints.flightId, liveSessions.flightId), isNull(livePoints.mediaUrl)))
        .orderBy(desc(livePoints.seq))
        .limit(1)
        .as("last");
      const rows = await db
        .select({
          token: liveSessions.publicToken,
          pilot: users.displayName,
          startedAt: liveSessions.startedAt,
          ended: liveSessions.ended,
          last: { tMs: last.tMs, lat: last.lat, lon: last.lon, alt: last.alt },
        })
        .from(liveSessions)
        .innerJoin(users, eq(users.id, liveSessions.userId))
        .crossJoinLateral(last)
        .where(
          and(
            eq(liveSessions.visibility, "public"),
            gt(liveSessions.startedAt, new Date(now() - DAY_MS)),
          ),
        )
        .orderBy(liveSessions.ended, desc(liveSessions.startedAt), liveSessions.flightId)
        .offset(offset)
        .limit(limit);
      return rows.map(({ startedAt, last: { tMs, ...place }, ...flight }) => ({
        ...flight,
        startedAt: startedAt.toISOString(),
        last: { t: isoTime(tMs), ...place },
      }));
    },
  };
}
