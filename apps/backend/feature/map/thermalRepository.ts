import { flightFiles, flights } from "@infra/drizzle/schema/flight";
import { flightThermals } from "@infra/drizzle/schema/thermal";
import type { LatLon } from "@packages/domain/geo/sphere";
import { type Cell, cellAt, cellName } from "@packages/domain/map/cell";
import type { FlightId } from "@packages/domain/track/ids";
import { and, arrayContains, desc, eq, isNull } from "drizzle-orm";

import type { Database } from "../../infra/database";

/** Enough to show every hotspot, however many flights a cell gathers. */
const NEWEST_FLIGHTS = 3000;

const isPublic = eq(flights.privacy, "public");
const cellOf = (position: LatLon) => cellName(cellAt(position));

export function createThermalRepository(db: Database["db"]) {
  return {
    unscanned: (limit: number) =>
      db
        .select({ id: flights.id, igcGzip: flightFiles.igcGzip })
        .from(flights)
        .innerJoin(flightFiles, eq(flightFiles.flightId, flights.id))
        .leftJoin(flightThermals, eq(flightThermals.flightId, flights.id))
        .where(and(isPublic, isNull(flightThermals.flightId)))
        .limit(limit),

    async save(flightId: FlightId, positions: LatLon[]): Promise<void> {
      const cells = [...new Set(positions.map(cellOf))];
      await db.insert(flightThermals).values({ flightId, cells, positions }).onConflictDoNothing();
    },

    /** Privacy is read now, so a flight that is made private stops counting at once. */
    async publicIn(cell: Cell): Promise<LatLon[]> {
      const name = cellName(cell);
      const rows = await db
        .select({ positions: flightThermals.positions })
        .from(flightThermals)
        .innerJoin(flights, eq(flights.id, flightThermals.flightId))
        .where(and(isPublic, arrayContains(flightThermals.cells, [name])))
        .orderBy(desc(flights.startedAt))
        .limit(NEWEST_FLIGHTS);
      return rows
        .flatMap(({ positions }) => positions)
        .filter((position) => cellOf(position) === name);
    },
  };
}
