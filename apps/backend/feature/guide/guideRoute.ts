import { routeOf, seasonOf } from "@packages/domain/guide/guide";
import { taskIdSchema, taskSchema } from "@packages/domain/task/task";
import { HOUR_MS } from "@packages/domain/time/durations";
import { leagueQuerySchema, pageQuerySchema, recordQuerySchema } from "@packages/types/guide";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import * as z from "zod";

import type { Db } from "../../infra/database";
import type { Auth } from "../../middleware/auth";
import type { RateLimiter } from "../../middleware/rateLimit";
import { limitBody, validate } from "../../middleware/validate";
import { createRankingRepository } from "./rankingRepository";
import { createRouteRepository } from "./routeRepository";

const PUBLICATIONS = { name: "publishRoute", max: 30, windowMs: HOUR_MS };
const MAX_BODY_BYTES = 64 * 1024;

const pageQuery = validate("query", pageQuerySchema);
const routeParam = validate("param", z.object({ id: taskIdSchema }));

type Parts = { auth: Auth; limiter: RateLimiter; db: Db; now: () => number };

export function createGuideRoute({ auth, limiter, db, now }: Parts): Hono {
  const { requireUser, viewerOf } = auth;
  const routes = createRouteRepository(db);
  const rankings = createRankingRepository(db);

  return new Hono()
    .use("/guide/*", limitBody(MAX_BODY_BYTES), (c, next) => {
      // A flight made private must vanish at once.
      c.header("Cache-Control", "no-store");
      return next();
    })
    .get("/guide/routes", pageQuery, async (c) =>
      c.json(await routes.list(await viewerOf(c), c.req.valid("query"))),
    )
    .post("/guide/routes", requireUser, validate("json", taskSchema), async (c) => {
      await limiter.spend(PUBLICATIONS, c.var.user.id, c);
      const route = routeOf(c.req.valid("json"));
      if (await routes.publish(c.var.user.id, route)) return c.json(route, 201);
      throw new HTTPException(403, { message: "This route is another pilot's." });
    })
    .delete("/guide/routes/:id", requireUser, routeParam, async (c) => {
      if (await routes.remove(c.var.user.id, c.req.valid("param").id)) return c.body(null, 204);
      throw new HTTPException(404, { message: "You have no such route." });
    })
    .get("/guide/challenges", pageQuery, async (c) =>
      c.json(await rankings.challenges(await viewerOf(c), c.req.valid("query"))),
    )
    .get("/guide/league", validate("query", leagueQuerySchema), async (c) => {
      const { league, season = seasonOf(now()), ...page } = c.req.valid("query");
      return c.json(await rankings.league(league, season, page));
    })
    .get("/guide/records", validate("query", recordQuerySchema), async (c) => {
      const query = c.req.valid("query");
      return c.json(await rankings.records(query.class, query));
    })
    .get("/guide/feed", pageQuery, async (c) => c.json(await rankings.feed(c.req.valid("query"))));
}
