import { HOUR_MS } from "@packages/domain/time/durations";
import type { FlightId } from "@packages/domain/track/ids";
import {
  followQuerySchema,
  liveOpeningSchema,
  pointBatchSchema,
  publicListQuerySchema,
} from "@packages/types/live";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { HTTPException } from "hono/http-exception";

import { type Auth, bearerToken } from "../../middleware/auth";
import type { RateLimiter } from "../../middleware/rateLimit";
import { limitBody, validate } from "../../middleware/validate";
import { flightIdParam } from "../flight/flightIdParam";
import type { FollowRepository } from "./followRepository";
import { type Ingest, sessionRefused } from "./ingest";
import { LINK_TOKEN, noSuchLink } from "./link";
import type { SessionRepository } from "./sessionRepository";

const OPENINGS = { name: "openLive", max: 600, windowMs: HOUR_MS };
const UNCACHED = { "Cache-Control": "no-store" };

type Parts = {
  auth: Auth;
  limiter: RateLimiter;
  sessions: SessionRepository;
  follow: FollowRepository;
  ingest: Ingest;
  onPublic: (flightId: FlightId) => Promise<unknown>;
};

export function createLiveRoute(parts: Parts): Hono {
  const { auth, limiter, sessions, follow, ingest, onPublic } = parts;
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
      limitBody(2_000_000),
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
    })
    .get("/live", validate("query", publicListQuerySchema), async (c) =>
      c.json(await follow.listPublic(c.req.valid("query")), 200, UNCACHED),
    )
    .get(`/live/${LINK_TOKEN}`, validate("query", followQuerySchema), compress(), async (c) => {
      const view = await follow.view(c.req.param("token"), c.req.valid("query"));
      if (!view) throw noSuchLink();
      return c.json(view, 200, UNCACHED);
    });
}
