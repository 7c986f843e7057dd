import type { LatLon } from "@packages/domain/geo/sphere";
import { flownThermals } from "@packages/domain/hotspot/flownThermals";
import { type Hotspot, hotspotsOf } from "@packages/domain/hotspot/hotspot";
import { type Cell, cellName } from "@packages/domain/map/cell";
import { DAY_MS } from "@packages/domain/time/durations";
import { runInSlices } from "@packages/domain/time/slices";
import type { Flight } from "@packages/domain/track/flight";

import { mapApi } from "@/api/mapApi";
import { announceChange } from "@/db/changes";
import { database } from "@/db/database";
import { pauseForScreen } from "@/platform/pauseForScreen";
import { flightRepository } from "./flightRepository";

export const THERMALS = "thermals";

async function fetchCell(cell: Cell): Promise<void> {
  const fresh = await database.first(
    "SELECT 1 FROM public_thermals WHERE cell = ? AND fetched_at > ?",
    [cellName(cell), Date.now() - DAY_MS],
  );
  if (fresh) return;
  const json = JSON.stringify(await mapApi.thermals(cell));
  await database.run(
    "INSERT OR REPLACE INTO public_thermals (cell, fetched_at, json) VALUES (?, ?, ?)",
    [cellName(cell), Date.now(), json],
  );
  announceChange(THERMALS);
}

export const thermalRepository = {
  /** The pilot's own and the public ones. */
  async list(): Promise<Hotspot[]> {
    const own = await database.all<{ json: string }>("SELECT json FROM own_thermals");
    const shared = await database.all<{ json: string }>("SELECT json FROM public_thermals");
    return [
      ...hotspotsOf(own.flatMap(({ json }): LatLon[] => JSON.parse(json))),
      ...shared.flatMap(({ json }): Hotspot[] => JSON.parse(json)),
    ];
  },

  /** Offline, what was fetched before stays. */
  refreshPublic: (cells: Cell[]) => Promise.allSettled(cells.map(fetchCell)),

  /** Finds the thermals of one flight that has not been looked at. False if there is none. */
  async scanNextFlight(): Promise<boolean> {
    const flight = await database.first<Pick<Flight, "id" | "kind">>(
      `SELECT id, kind FROM flights WHERE state IN ('ended', 'uploaded') AND origin <> 'practice'
        AND id NOT IN (SELECT flight_id FROM own_thermals) ORDER BY started_at DESC LIMIT 1`,
    );
    if (!flight) return false;
    const samples = await flightRepository.samplesOf(flight.id);
    const thermals = await runInSlices(flownThermals(samples, flight.kind), pauseForScreen);
    await database.run(
      "INSERT OR REPLACE INTO own_thermals (flight_id, json) SELECT id, ? FROM flights WHERE id = ?",
      [JSON.stringify(thermals), flight.id],
    );
    return true;
  },

  /** For a flight that went on after it had ended. */
  forget: (flightId: string) =>
    database.run("DELETE FROM own_thermals WHERE flight_id = ?", [flightId]),
};
