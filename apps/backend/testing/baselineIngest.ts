// The benchmark's baseline: one Hono route that makes one insert for each request, and checks nothing.
import { serve } from "@hono/node-server";
import { livePoints } from "@infra/drizzle/schema/live";
import type { FlightId } from "@packages/domain/track/ids";
import type { LivePoint } from "@packages/types/live";
import { Hono } from "hono";

import { openPostgres } from "../infra/database";

const { db } = await openPostgres(process.env.DATABASE_URL ?? "");

const app = new Hono().post("/live/:flightId/points", async (c) => {
  const { points } = await c.req.json<{ points: (LivePoint & { flightId: FlightId })[] }>();
  const rows = points.map((point) => ({ ...point, tMs: Date.parse(point.t) }));
  await db.insert(livePoints).values(rows).onConflictDoNothing();
  return c.json({ accepted: points.map(({ seq }) => seq), duplicates: [] });
});

serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 }, ({ port }) => process.send?.(port));
