import type { FlightDetails, LogbookEntry } from "@packages/domain/logbook/entry";
import type { TrackFacts } from "@packages/domain/logbook/figures";
import { DAY_MS } from "@packages/domain/time/durations";
import type { Flight } from "@packages/domain/track/flight";
import type { FlightId } from "@packages/domain/track/ids";
import { type XcScore, xcScoreSchema } from "@packages/domain/xc/xcScore";

import { announceChange } from "@/db/changes";
import { database, type Sql } from "@/db/database";
import { FLIGHTS } from "./flightRepository";

/** Announced for figures and scores, which concern fewer screens than FLIGHTS does. */
export const LOGBOOK = "logbook";

const JOINED = "flights JOIN logbook ON flight_id = id";
const ENDED = "state IN ('ended', 'uploaded')";
const flag = (condition: string) => `json(iif(${condition}, 'true', 'false'))`;
const ENTRY = `json_object(
  'id', id, 'kind', kind, 'startedAt', started_at, 'title', title, 'glider', glider,
  'notes', notes, 'site', site, 'figures', json(figures), 'signed', ${flag("signed")},
  'recording', ${flag("state = 'recording'")},
  'practice', ${flag("practice OR origin = 'practice'")},
  'score', json(iif(score != 'null',
    json_object('distanceM', (score ->> 'distanceKm') * 1000, 'points', score ->> 'points'), NULL)))`;

/** Entries cross from SQLite as one JSON text, which is quicker than a row at a time. */
async function entries(where: string, params: string[] = []): Promise<LogbookEntry[]> {
  const row = await database.first<{ json: string }>(
    `SELECT json_group_array(${ENTRY}) AS json FROM ${JOINED} WHERE state != 'armed' AND ${where}`,
    params,
  );
  return JSON.parse(row?.json ?? "[]");
}

async function ids(where: string): Promise<FlightId[]> {
  const sql = `SELECT id FROM ${JOINED} WHERE ${where} ORDER BY started_at DESC`;
  return (await database.all<{ id: FlightId }>(sql)).map(({ id }) => id);
}

export const logbookRepository = {
  /** Newest first. */
  list: async () => (await entries("true")).sort((a, b) => b.startedAt - a.startedAt),

  find: async (id: FlightId) => (await entries("id = ?", [id]))[0] ?? null,

  endedIds: () => ids(ENDED),
  unscoredIds: () => ids(`${ENDED} AND summary IS NOT NULL AND score IS NULL`),

  /** The flight's number among those of its UTC day, from 1. */
  async numberOfDay({ startedAt, origin }: Flight): Promise<number> {
    const row = await database.first<{ earlier: number }>(
      "SELECT count(*) AS earlier FROM flights WHERE started_at >= ? AND started_at < ? AND origin = ?",
      [startedAt - (startedAt % DAY_MS), startedAt, origin],
    );
    return (row?.earlier ?? 0) + 1;
  },

  async saveDetails(id: FlightId, { title, glider, notes }: FlightDetails): Promise<void> {
    await database.transaction(async (sql) => {
      await sql.run("UPDATE flights SET title = ? WHERE id = ?", [title, id]);
      await sql.run("UPDATE logbook SET glider = ?, notes = ? WHERE flight_id = ?", [
        glider,
        notes,
        id,
      ]);
    });
    announceChange(FLIGHTS);
  },

  /** Writes only where the pilot has written nothing. */
  async fillDetails(sql: Sql, id: FlightId, details: Partial<FlightDetails>): Promise<void> {
    const { title, glider = "", notes = "" } = details;
    if (title)
      await sql.run("UPDATE flights SET title = ? WHERE id = ? AND title = ''", [title, id]);
    await sql.run(
      `UPDATE logbook SET glider = iif(glider = '', ?, glider), notes = iif(notes = '', ?, notes)
       WHERE flight_id = ?`,
      [glider, notes, id],
    );
  },

  async findTwin(sql: Sql, id: FlightId, fingerprint: string | null): Promise<FlightId | null> {
    const row = await sql.first<{ id: FlightId }>(
      "SELECT flight_id AS id FROM logbook WHERE flight_id = ? OR fingerprint = ?",
      [id, fingerprint],
    );
    return row?.id ?? null;
  },

  async saveFacts(
    sql: Sql,
    id: FlightId,
    facts: TrackFacts,
    details?: Omit<FlightDetails, "title">,
  ): Promise<void> {
    const { site, practice, signed, fingerprint, figures } = facts;
    await sql.run(
      `UPDATE logbook SET site = ?, practice = ?, signed = ?, fingerprint = ?, figures = ?,
         glider = coalesce(?, glider), notes = coalesce(?, notes)
       WHERE flight_id = ?`,
      [
        site,
        Number(practice),
        Number(signed),
        fingerprint,
        JSON.stringify(figures),
        details?.glider ?? null,
        details?.notes ?? null,
        id,
      ],
    );
  },

  /** `score` is undefined until it is worked out for this `revision` of the flight. */
  async scoring(id: FlightId): Promise<{ score?: XcScore | null; revision: number } | null> {
    const row = await database.first<{ score: string | null; revision: number }>(
      "SELECT score, revision FROM logbook WHERE flight_id = ?",
      [id],
    );
    if (!row) return null;
    const score =
      row.score === null
        ? undefined
        : xcScoreSchema.nullable().safeParse(JSON.parse(row.score)).data;
    return { score, revision: row.revision };
  },

  /** Does nothing if the flight has changed since `revision`. */
  saveScore: (id: FlightId, revision: number, score: XcScore | null, facts: TrackFacts) =>
    database.transaction(async (sql) => {
      const update = "UPDATE logbook SET score = ? WHERE flight_id = ? AND revision = ?";
      const saved = await sql.run(update, [JSON.stringify(score), id, revision]);
      if (saved > 0) await logbookRepository.saveFacts(sql, id, facts);
    }),
};
