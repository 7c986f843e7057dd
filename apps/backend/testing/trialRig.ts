import { randomUUID } from "node:crypto";

import { flightIdSchema } from "@packages/domain/track/ids";
import { type SQL, sql } from "drizzle-orm";

import { PASSWORD, startTestApi } from "./testApi";

export type TrialRig = Awaited<ReturnType<typeof startTrialRig>>;

/** A server with one pilot who is live, and quick ways to fill its database. */
export async function startTrialRig() {
  const api = await startTestApi();
  const pilot = await api.register();
  const run = (statement: SQL) => api.services.database.db.execute(statement);
  const flightId = flightIdSchema.parse(randomUUID());
  const { json } = await pilot.call("PUT", `/live/${flightId}`, { visibility: "public" });

  return {
    ...api,
    ...pilot,
    password: PASSWORD,
    flightId,
    link: `/live/${json.token}`,

    /** Sets every rate that has been counted so far. */
    setAttempts: (count: number) => run(sql`update rate_limits set count = ${count}`),

    addPoints: (count: number) =>
      run(sql`insert into live_points (flight_id, seq, t_ms, lat, lon, alt)
        select ${flightId}, n, 1748772000000 + n * 1000, 46 + random(), 8 + random(), 3000 * random()
        from generate_series(1, ${count}::int) n`),

    addPilots: (count: number) =>
      run(sql`insert into users (email, password_hash, display_name, units, private_token)
        select n || '@example.org', '', 'Pilot ' || n, '{}', n::text
        from generate_series(1, ${count}::int) n`),

    /** Gives each pilot so many flights in the guide, in the season of 2025. */
    async addFlights(count: number) {
      await run(sql`insert into flights (id, user_id, title, privacy, guide, origin, kind, started_at,
          ended_at, stats, xc_kind, xc_distance_km, xc_points, igc_sha256)
        select gen_random_uuid(), users.id, '', 'public', true, 'recorded', 'flight', '2025-06-01',
          '2025-06-01', '{}', 'free', 1 + 200 * random(), 1 + 200 * random(), n::text
        from users, generate_series(1, ${count}::int) n`);
      await run(sql`analyze`);
    },
  };
}
