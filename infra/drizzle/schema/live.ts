import type { MediaId } from "@packages/domain/live/ids";
import { VISIBILITIES } from "@packages/domain/live/visibility";
import type { FlightId } from "@packages/domain/track/ids";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { ownerColumn } from "./account";
import { bytes, instant } from "./columns";

export const liveSessions = pgTable(
  "live_sessions",
  {
    flightId: uuid("flight_id").$type<FlightId>().primaryKey(),
    userId: ownerColumn(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    /** Opens the flight only while it is public. */
    publicToken: text("public_token").notNull().unique(),
    startedAt: instant("started_at").notNull(),
    /** By the server's clock, for expiry. */
    openedAt: instant("opened_at").notNull(),
    ended: boolean().notNull().default(false),
  },
  (table) => [
    index("live_sessions_user").on(table.userId, table.startedAt),
    index("live_sessions_started_at").on(table.startedAt),
  ],
);

const sessionColumn = () =>
  uuid("flight_id")
    .$type<FlightId>()
    .notNull()
    .references(() => liveSessions.flightId, { onDelete: "cascade" });

export const livePoints = pgTable(
  "live_points",
  {
    flightId: sessionColumn(),
    tMs: bigint("t_ms", { mode: "number" }).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    alt: doublePrecision(),
    seq: integer().notNull(),
    mediaUrl: text("media_url"),
  },
  (table) => [primaryKey({ columns: [table.flightId, table.seq] })],
);

export const liveMedia = pgTable(
  "live_media",
  {
    id: uuid().$type<MediaId>().primaryKey(),
    flightId: sessionColumn(),
    contentType: text("content_type").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    /** False until every chunk is stored. */
    complete: boolean().notNull().default(false),
    /** Names the content, so that a retry can only fill in the same file. */
    sha256: text().notNull(),
  },
  (table) => [index("live_media_flight").on(table.flightId)],
);

/** In pieces, so that no single query holds up live traffic. */
export const liveMediaChunks = pgTable(
  "live_media_chunks",
  {
    mediaId: uuid("media_id")
      .$type<MediaId>()
      .notNull()
      .references(() => liveMedia.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.mediaId, table.position] })],
);

/** How far each public flight has been forwarded. Its queue is the points past `sentSeq`. */
export const mirrorTracks = pgTable("mirror_tracks", {
  flightId: sessionColumn().primaryKey(),
  state: text({ enum: ["new", "open", "ended", "refused"] })
    .notNull()
    .default("new"),
  sid: bigint({ mode: "number" }),
  nextPid: integer("next_pid").notNull().default(1),
  sentSeq: integer("sent_seq").notNull().default(0),
  failures: integer().notNull().default(0),
  /** An instance's lease on the track, or the wait after a failure. */
  busyUntil: instant("busy_until"),
});
