import type { UserId } from "@packages/domain/live/ids";
import type { Visibility } from "@packages/domain/live/visibility";
import type { FlightId } from "@packages/domain/track/ids";
import type { ServerFlight } from "@packages/types/flight";

import { announceChange } from "@/db/changes";
import { database } from "@/db/database";

export const UPLOADS = "uploads";

export type UploadChoice = { privacy: Visibility; guide: boolean };

export type StoredUpload = {
  flightId: FlightId;
  userId: UserId | null;
  /** `undecided` lasts from takeoff until the sheet is answered. */
  state: "undecided" | "waiting" | "uploaded" | "skipped" | "refused";
  privacy: Visibility;
  guide: number;
  /** Differs from `flightId` when the server already had the same file. */
  serverId: FlightId | null;
};

const COLUMNS = `flight_id AS flightId, user_id AS userId, uploads.state, privacy, guide,
  server_id AS serverId`;
const ENDED = "flight_id IN (SELECT id FROM flights WHERE state IN ('ended', 'uploaded'))";

async function change(sql: string, params: (string | number | null)[]): Promise<void> {
  if ((await database.run(sql, params)) > 0) announceChange(UPLOADS);
}

export const uploadRepository = {
  find: (id: FlightId) =>
    database.first<StoredUpload>(`SELECT ${COLUMNS} FROM uploads WHERE flight_id = ?`, [id]),

  /** Ties a new flight to whoever is signed in at takeoff. */
  expect: (id: FlightId, userId: UserId | null) =>
    change("INSERT OR IGNORE INTO uploads (flight_id, user_id, state) VALUES (?, ?, 'undecided')", [
      id,
      userId,
    ]),

  request: (id: FlightId, userId: UserId | null, { privacy, guide }: UploadChoice) =>
    change(
      `INSERT INTO uploads (flight_id, user_id, state, privacy, guide) VALUES (?, ?, 'waiting', ?, ?)
       ON CONFLICT DO UPDATE SET state = 'waiting', privacy = excluded.privacy,
         guide = excluded.guide, user_id = coalesce(user_id, excluded.user_id)`,
      [id, userId, privacy, Number(guide)],
    ),

  /** The flight is not, or no longer, on the server. */
  skip: (id: FlightId) =>
    change("UPDATE uploads SET state = 'skipped', server_id = NULL WHERE flight_id = ?", [id]),

  /** A sheet that was never answered counts as its default: a private upload. */
  settleUnanswered: (exceptId: FlightId | null) =>
    change(
      `UPDATE uploads SET state = 'waiting'
       WHERE state = 'undecided' AND flight_id IS NOT ? AND ${ENDED}`,
      [exceptId],
    ),

  /** Before any is sent, so that a lost reply cannot put one flight in two accounts. */
  claimOwnerless: (userId: UserId) =>
    change(
      "UPDATE uploads SET user_id = ? WHERE user_id IS NULL AND state IN ('undecided', 'waiting')",
      [userId],
    ),

  waiting: (userId: UserId) =>
    database.all<StoredUpload>(
      `SELECT ${COLUMNS} FROM uploads WHERE user_id = ? AND state = 'waiting' AND ${ENDED}
       ORDER BY rowid DESC`,
      [userId],
    ),

  /** It keeps waiting if the pilot changed its privacy while it was on its way. */
  markUploaded: ({ flightId, privacy, guide }: StoredUpload, serverId: FlightId) =>
    change(
      `UPDATE uploads SET server_id = ?, state = iif(privacy = ? AND guide = ?, 'uploaded', state)
       WHERE flight_id = ?`,
      [serverId, privacy, guide, flightId],
    ),

  markTitleSent: (id: FlightId, title: string) =>
    change("UPDATE uploads SET sent_title = ? WHERE flight_id = ?", [title, id]),

  renamed: (userId: UserId) =>
    database.all<{ flightId: FlightId; serverId: FlightId; title: string }>(
      `SELECT flight_id AS flightId, server_id AS serverId, title
       FROM uploads JOIN flights ON flights.id = flight_id
       WHERE user_id = ? AND uploads.state = 'uploaded' AND title IS NOT sent_title`,
      [userId],
    ),

  markRefused: (id: FlightId) =>
    change("UPDATE uploads SET state = 'refused' WHERE flight_id = ?", [id]),

  markDownloaded: ({ id, privacy, guide, title }: ServerFlight, userId: UserId) =>
    change("INSERT OR REPLACE INTO uploads VALUES (?1, ?2, 'uploaded', ?3, ?4, ?1, ?5)", [
      id,
      userId,
      privacy,
      Number(guide),
      title,
    ]),

  /** Whether this phone has the server's flight. */
  async has(serverId: FlightId): Promise<boolean> {
    const found = await database.first(
      "SELECT 1 FROM flights WHERE id = ?1 UNION SELECT 1 FROM uploads WHERE server_id = ?1",
      [serverId],
    );
    return found !== null;
  },

  /** A deleted account's flights stay on the phone, and upload again only on request. */
  disown: (userId: UserId) =>
    change(
      "UPDATE uploads SET user_id = NULL, state = 'skipped', server_id = NULL WHERE user_id = ?",
      [userId],
    ),
};
