import type { LatLon } from "@packages/domain/geo/sphere";
import type { FlightId } from "@packages/domain/track/ids";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { flights } from "./flight";

/** One row for each public flight that has been looked at, even if it found no thermal. */
export const flightThermals = pgTable(
  "flight_thermals",
  {
    flightId: uuid("flight_id")
      .$type<FlightId>()
      .primaryKey()
      .references(() => flights.id, { onDelete: "cascade" }),
    cells: text().array().notNull(),
    positions: jsonb().$type<LatLon[]>().notNull(),
  },
  (table) => [index("flight_thermals_cells").using("gin", table.cells)],
);
