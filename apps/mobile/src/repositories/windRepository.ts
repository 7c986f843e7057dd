import type { WindStation } from "@packages/domain/wind/station";
import { windReplySchema } from "@packages/types/wind";

import { database } from "@/db/database";

const ROWS_PER_INSERT = 400;

/** Each station's last record, as the server sent it. */
export const windRepository = {
  async readAll(): Promise<WindStation[]> {
    const rows = await database.all<{ json: string }>("SELECT json FROM wind_stations");
    return windReplySchema.parse(rows.map(({ json }) => JSON.parse(json)));
  },

  /** In short statements and no transaction, so that a recording's fixes never wait long. */
  async write(stations: WindStation[]): Promise<void> {
    for (let start = 0; start < stations.length; start += ROWS_PER_INSERT) {
      const batch = stations.slice(start, start + ROWS_PER_INSERT);
      await database.run(
        `INSERT OR REPLACE INTO wind_stations (id, json) VALUES ${batch.map(() => "(?, ?)")}`,
        batch.flatMap((station) => [station.id, JSON.stringify(station)]),
      );
    }
  },
};
