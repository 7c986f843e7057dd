import type { ProviderId, StationId } from "@packages/domain/wind/station";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const windStations = pgTable("wind_stations", {
  id: text().$type<StationId>().primaryKey(),
  provider: text().$type<ProviderId>().notNull(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  heightM: integer("height_m"),
  tower: boolean().notNull(),
});

export const windReadings = pgTable(
  "wind_readings",
  {
    stationId: text("station_id")
      .$type<StationId>()
      .notNull()
      .references(() => windStations.id, { onDelete: "cascade" }),
    observedAt: instant("observed_at").notNull(),
    speedKmh: doublePrecision("speed_kmh").notNull(),
    gustKmh: doublePrecision("gust_kmh"),
    dirDeg: smallint("dir_deg"),
    intervalMin: smallint("interval_min").notNull(),
    gustWindowMin: smallint("gust_window_min").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stationId, table.observedAt] }),
    index("wind_readings_observed_at").on(table.observedAt),
  ],
);

/** Each feed's health, and which server instance polls it. */
export const windFeeds = pgTable("wind_feeds", {
  id: text().primaryKey(),
  poller: text(),
  leaseUntil: instant("lease_until"),
  /** The provider's request to stay away, which outlasts a restart. */
  heldUntil: instant("held_until"),
  /** Rises with every stored change, so that other instances know to reload. */
  revision: integer().notNull().default(0),
  lastSuccessAt: instant("last_success_at"),
  newestObservedAt: instant("newest_observed_at"),
  /** Why the latest poll failed; null after a good one. */
  fault: text({ enum: ["failing", "keyMissing", "keyExpired"] }),
  lastErrorAt: instant("last_error_at"),
  lastError: text("last_error"),
});
