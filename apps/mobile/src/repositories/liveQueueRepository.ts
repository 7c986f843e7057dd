import type { MediaId, UserId } from "@packages/domain/live/ids";
import type { Visibility } from "@packages/domain/live/visibility";
import type { FlightId } from "@packages/domain/track/ids";

import { announceChange } from "@/db/changes";
import { database, type Sql } from "@/db/database";
import { liveBacklog } from "./liveBacklog";

export const LIVE_SESSIONS = "live_sessions";

export type LiveSession = {
  flightId: FlightId;
  userId: UserId;
  startedAt: number;
  visibility: Visibility;
  state: "open" | "closed" | "finished" | "refused";
  openedAs: Visibility | null;
  token: string | null;
  sentSeq: number;
  liftedHold: string | null;
};

export type Position = { t: number; lat: number; lon: number; alt: number | null };
export type QueuedMedia = Position & { id: MediaId; flightId: FlightId };
type QueuedPoint = Position & { seq: number; mediaUrl: string | null };

const SESSIONS = `SELECT flight_id AS flightId, user_id AS userId, started_at AS startedAt, visibility,
  state, opened_as AS openedAs, token, sent_seq AS sentSeq, lifted_hold AS liftedHold
  FROM live_sessions`;

/** Of flight ?1. Sent points are deleted, so the session remembers where they ended. */
const LAST_SEQ = `max(sent_seq, coalesce((SELECT max(seq) FROM live_points WHERE flight_id = ?1), 0))`;

function append(sql: Sql, id: FlightId, at: Position, held: boolean, mediaUrl: string | null) {
  return sql.run(
    `INSERT INTO live_points (flight_id, seq, t, lat, lon, alt, media_url)
     SELECT ?1, ${held ? "NULL" : `${LAST_SEQ} + 1`}, ?2, ?3, ?4, ?5, ?6
     FROM live_sessions WHERE flight_id = ?1 AND state <> 'refused'`,
    [id, at.t, at.lat, at.lon, at.alt, mediaUrl],
  );
}

async function change(work: (sql: Sql) => Promise<unknown>): Promise<void> {
  await liveBacklog.flush();
  await database.transaction(work);
  announceChange(LIVE_SESSIONS);
}

function update(id: FlightId, set: string, values: (string | null)[] = [], where = "1") {
  const statement = `UPDATE live_sessions SET ${set} WHERE flight_id = ? AND ${where}`;
  return change((sql) => sql.run(statement, [...values, id]));
}

/** `add`, `release` and `markSent` take effect with the next `flush`. */
export const liveQueueRepository = {
  flush: liveBacklog.flush,

  session: (id: FlightId) => database.first<LiveSession>(`${SESSIONS} WHERE flight_id = ?`, [id]),

  /** Starts a session, resumes it or changes its visibility. The server hears of it before any point. */
  open: (id: FlightId, userId: UserId, startedAt: number, visibility: Visibility) =>
    change((sql) =>
      sql.run(
        `INSERT INTO live_sessions (flight_id, user_id, started_at, visibility, state)
         VALUES (?, ?, ?, ?, 'open')
         ON CONFLICT DO UPDATE SET visibility = excluded.visibility, state = 'open', opened_as = NULL
         WHERE state <> 'refused'`,
        [id, userId, startedAt, visibility],
      ),
    ),

  /** What is still held is never published. */
  closeAllBut: (id: FlightId | null) =>
    change(async (sql) => {
      await sql.run("DELETE FROM live_points WHERE seq IS NULL AND flight_id IS NOT ?", [id]);
      await sql.run(
        "UPDATE live_sessions SET state = 'closed' WHERE state = 'open' AND flight_id IS NOT ?",
        [id],
      );
    }),

  add: (id: FlightId, position: Position, held: boolean) =>
    liveBacklog.add((sql) => append(sql, id, position, held, null)),

  /** Numbers the held points from `fromT` on, and drops the earlier ones. */
  release: (id: FlightId, fromT: number) =>
    liveBacklog.add(async (sql) => {
      await sql.run(
        `INSERT INTO live_points (flight_id, seq, t, lat, lon, alt)
         SELECT ?1, (SELECT ${LAST_SEQ} FROM live_sessions WHERE flight_id = ?1)
           + row_number() OVER (ORDER BY rowid), t, lat, lon, alt
         FROM live_points WHERE flight_id = ?1 AND seq IS NULL AND t >= ?2`,
        [id, fromT],
      );
      await sql.run("DELETE FROM live_points WHERE flight_id = ? AND seq IS NULL", [id]);
    }),

  liftHold: (id: FlightId, hold: string) => update(id, "lifted_hold = ?", [hold]),

  /** Newest first: where the pilot is now matters more than yesterday's backlog. */
  unfinished: (userId: UserId) =>
    database.all<LiveSession>(
      `${SESSIONS} WHERE user_id = ? AND (state IN ('open', 'closed') OR EXISTS (
         SELECT 1 FROM live_points WHERE flight_id = live_sessions.flight_id AND seq > sent_seq))
       ORDER BY started_at DESC`,
      [userId],
    ),

  unsent: ({ flightId, sentSeq }: LiveSession, limit: number) =>
    database.all<QueuedPoint>(
      `SELECT seq, t, lat, lon, alt, media_url AS mediaUrl FROM live_points
       WHERE flight_id = ? AND seq > ? ORDER BY seq LIMIT ?`,
      [flightId, sentSeq, limit],
    ),

  markOpened: (id: FlightId, visibility: Visibility, token: string) =>
    update(id, "opened_as = ?, token = ?", [visibility, token]),

  /** If a kill loses this, the points are only sent again, under the same numbers. */
  markSent: (id: FlightId, seq: number) =>
    liveBacklog.add(async (sql) => {
      await sql.run("UPDATE live_sessions SET sent_seq = ? WHERE flight_id = ?", [seq, id]);
      await sql.run("DELETE FROM live_points WHERE flight_id = ? AND seq <= ?", [id, seq]);
    }),

  markFinished: (id: FlightId) => update(id, "state = 'finished'", [], "state = 'closed'"),

  /** For a session that the server refused, or all those of a deleted account. */
  refuse: (flightOrUserId: FlightId | UserId) =>
    change(async (sql) => {
      const these = "?1 IN (flight_id, user_id)";
      await sql.run(`UPDATE live_sessions SET state = 'refused' WHERE ${these}`, [flightOrUserId]);
      await sql.run(
        `DELETE FROM live_points WHERE flight_id IN (SELECT flight_id FROM live_sessions WHERE ${these})`,
        [flightOrUserId],
      );
    }),

  addMedia: ({ id, flightId, t, lat, lon, alt }: QueuedMedia) =>
    database.run("INSERT INTO live_media VALUES (?, ?, ?, ?, ?, ?)", [
      id,
      flightId,
      t,
      lat,
      lon,
      alt,
    ]),

  /** The oldest file that the server is ready for, or that will never be sent. */
  nextMedia: (userId: UserId) =>
    database.first<QueuedMedia & { abandoned: number }>(
      `SELECT id, flight_id AS flightId, t, lat, lon, alt, state = 'refused' AS abandoned
       FROM live_media JOIN live_sessions USING (flight_id)
       WHERE state = 'refused' OR (user_id = ? AND opened_as = visibility) ORDER BY t LIMIT 1`,
      [userId],
    ),

  /** With an address, the file becomes a pin: a new point with the capture's time and place. */
  settleMedia: (media: QueuedMedia, mediaUrl: string | null) =>
    database.transaction(async (sql) => {
      if (mediaUrl) await append(sql, media.flightId, media, false, mediaUrl);
      await sql.run("DELETE FROM live_media WHERE id = ?", [media.id]);
    }),
};
