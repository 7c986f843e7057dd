import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import { InputError } from "@packages/domain/errors/inputError";
import { HOUR_MS } from "@packages/domain/time/durations";
import {
  flightListQuerySchema,
  MAX_UPLOAD_BYTES,
  sharingChangeSchema,
} from "@packages/types/flight";
import { type Context, Hono } from "hono";
import { HTTPException } from "hono/http-exception";

import type { WorkerPool } from "../../infra/workerPool";
import { type Guards, UNCACHED } from "../../middleware/guards";
import { limitBody, validate } from "../../middleware/validate";
import { flightIdParam } from "./flightIdParam";
import { type FlightRepository, serverFlightOf } from "./flightRepository";
import type { flightJobs } from "./readUpload";

const UPLOADS = { name: "uploadFlight", max: 1000, windowMs: HOUR_MS };

type Parts = Guards & { flights: FlightRepository; readers: WorkerPool<typeof flightJobs> };

/** Also for another pilot's private flight, whose existence is not told. */
function noSuchFlight(): HTTPException {
  return new HTTPException(404, { message: "There is no such flight." });
}

export function createFlightRoute({ auth, limiter, largeBody, flights, readers }: Parts): Hono {
  const { requireUser } = auth;
  const smallBody = limitBody(4096);

  async function visibleFlight(c: Context) {
    const viewerId = await auth.viewerOf(c);
    const found = await flights.findVisible(viewerId, flightIdParam(c));
    if (!found) throw noSuchFlight();
    return { ...found, isOwn: found.row.userId === viewerId };
  }

  return new Hono()
    .post("/flights", requireUser, largeBody(MAX_UPLOAD_BYTES), async (c) => {
      const { user } = c.var;
      await limiter.spend(UPLOADS, user.id, c);
      const upload = await readers.run("readUpload", await c.req.arrayBuffer());
      if ("refusal" in upload) {
        await flights.enterTrackless(upload.taskId, user.id);
        throw new InputError("noFixes", upload.refusal);
      }
      const stored = await flights.add(user.id, upload);
      if (!stored) throw new HTTPException(403, { message: "This flight is another pilot's." });
      return c.json(serverFlightOf(stored.row, user.displayName), stored.isNew ? 201 : 200);
    })
    .get("/flights", requireUser, validate("query", flightListQuerySchema), async (c) => {
      const { user } = c.var;
      const rows = await flights.listOwn(user.id, c.req.valid("query"));
      const list = rows.map((row) => serverFlightOf(row, user.displayName));
      return c.json(list, 200, UNCACHED);
    })
    .get("/flights/:flightId", async (c) => {
      const { row, pilot } = await visibleFlight(c);
      return c.json(serverFlightOf(row, pilot), 200, UNCACHED);
    })
    .get("/flights/:flightId/igc", async (c) => {
      const { row } = await visibleFlight(c);
      const file = await flights.fileOf(row.id);
      if (!file) throw noSuchFlight();
      return c.body(await promisify(gunzip)(file.igcGzip), 200, {
        ...UNCACHED,
        "Content-Type": "application/octet-stream",
        "Content-Disposition": `attachment; filename="${row.id}.igc"`,
        "X-Content-Type-Options": "nosniff",
      });
    })
    .get("/flights/:flightId/inputs", requireUser, async (c) => {
      const { row, isOwn } = await visibleFlight(c);
      const file = isOwn && (await flights.fileOf(row.id));
      if (!file) throw noSuchFlight();
      return c.json(file.inputs, 200, UNCACHED);
    })
    .patch(
      "/flights/:flightId",
      requireUser,
      smallBody,
      validate("json", sharingChangeSchema),
      async (c) => {
        const { user } = c.var;
        const row = await flights.change(user.id, flightIdParam(c), c.req.valid("json"));
        if (!row) throw noSuchFlight();
        return c.json(serverFlightOf(row, user.displayName));
      },
    )
    .delete("/flights/:flightId", requireUser, smallBody, async (c) => {
      if (!(await flights.remove(c.var.user.id, flightIdParam(c)))) throw noSuchFlight();
      return c.body(null, 204);
    });
}
