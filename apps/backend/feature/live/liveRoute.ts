import { HOUR_MS } from "@packages/domain/time/durations";
import type { FlightId } from "@packages/domain/track/ids";
import { liveOpeningSchema, MAX_POINTS_BYTES, pointBatchSchema } from "@packages/types/live";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";

import { bearerToken } from "../../middleware/auth";
import type { Guards } from "../../middleware/guards";
import { limitBody, validate } from "../../middleware/validate";
import { flightIdParam } from "../flight/flightIdParam";
import { type Ingest, sessionRefused } from "./ingest";
import type { SessionRepository } from "./sessionRepository";

const OPENINGS = { name: "openLive", max: 600, windowMs: HOUR_MS };

type Parts = Guards & {
  sessions: SessionRepository;
  ingest: Ingest;
  onPublic: (flightId: FlightId) => Promise<unknown>;
};

export function createLiveRoute(parts: Parts): Hono {
  const { auth, limiter, sessions, ingest, onPublic } = parts;
  const smallBody = limitBody(1024);

  return new Hono()
    .put(
      "/live/:flightId",
      auth.requireUser,
      smallBody,
      validate("json", liveOpeningSchema),
      async (c) => {
        const { user } = c.var;
        await limiter.spend(OPENINGS, user.id, c);
        const session = await sessions.open(user.id, flightIdParam(c), c.req.valid("json"));
        if (!session) throw sessionRefused();
        if (session.visibility === "private") return c.json({ token: user.privateToken });
        await onPublic(session.flightId);
        return c.json({ token: session.publicToken });
      },
    )
    .post(
      "/live/:flightId/points",
      // Not `requireUser`: the statement that stores the points checks the user too.
      async (c, next) => {
        await auth.claimsOf(bearerToken(c));
        await next();
      },
      limitBody(MAX_POINTS_BYTES),
      validate("json", pointBatchSchema),
      async (c) => {
        const flightId = flightIdParam(c);
        const { points } = c.req.valid("json");
        if (points.some((point) => point.flightId.toLowerCase() !== flightId)) {
          throw new HTTPException(400, { message: "points: flightId must match the address." });
        }
        return c.json(
          await ingest({ claims: await auth.claimsOf(bearerToken(c)), flightId, points }),
        );
      },
    )
    .post("/live/:flightId/end", auth.requireUser, smallBody, async (c) => {
      if (!(await sessions.end(c.var.user.id, flightIdParam(c)))) throw sessionRefused();
      return c.body(null, 204);
    });
}
