import { VISIBILITIES } from "@packages/domain/live/visibility";
import type { TaskId } from "@packages/domain/task/task";
import type { FlightId } from "@packages/domain/track/ids";
import { RECORDING_KINDS } from "@packages/domain/track/recordingKind";
import type { PilotInput } from "@packages/domain/tracker/samples";
import type { XcKind } from "@packages/domain/xc/xcScore";
import { type ServerFlight, UPLOAD_ORIGINS } from "@packages/types/flight";
import {
  boolean,
  doublePrecision,
  index,
  json,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { ownerColumn } from "./account";
import { bytes, instant } from "./columns";

export const flights = pgTable(
  "flights",
  {
    id: uuid().$type<FlightId>().primaryKey(),
    userId: ownerColumn(),
    title: text().notNull(),
    privacy: text({ enum: VISIBILITIES }).notNull(),
    /** True only for a public flight that the app recorded, so the guide needs no other test. */
    guide: boolean().notNull(),
    origin: text({ enum: UPLOAD_ORIGINS }).notNull(),
    kind: text({ enum: RECORDING_KINDS }).notNull(),
    taskId: uuid("task_id").$type<TaskId>(),
    startedAt: instant("started_at").notNull(),
    endedAt: instant("ended_at").notNull(),
    stats: jsonb().$type<ServerFlight["stats"]>().notNull(),
    xcKind: text("xc_kind").$type<XcKind>(),
    xcDistanceKm: doublePrecision("xc_distance_km"),
    xcPoints: doublePrecision("xc_points"),
    igcSha256: text("igc_sha256").notNull(),
    uploadedAt: instant("uploaded_at").notNull().defaultNow(),
  },
  (table) => [
    unique("flights_file_once").on(table.userId, table.igcSha256),
    index("flights_user").on(table.userId, table.startedAt),
  ],
);

export const flightFiles = pgTable("flight_files", {
  flightId: uuid("flight_id")
    .$type<FlightId>()
    .primaryKey()
    .references(() => flights.id, { onDelete: "cascade" }),
  igcGzip: bytes("igc_gzip").notNull(),
  /** What an IGC file cannot hold, such as board confirmations. */
  inputs: json().$type<PilotInput[]>().notNull(),
});
