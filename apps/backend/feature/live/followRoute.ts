import { followQuerySchema, publicListQuerySchema } from "@packages/types/live";
import { Hono } from "hono";
import { compress } from "hono/compress";

import { UNCACHED } from "../../middleware/guards";
import { validate } from "../../middleware/validate";
import type { FollowRepository } from "./followRepository";
import { LINK_TOKEN, noSuchLink } from "./link";

export function createFollowRoute(follow: FollowRepository): Hono {
  return new Hono()
    .get("/live", validate("query", publicListQuerySchema), async (c) =>
      c.json(await follow.listPublic(c.req.valid("query")), 200, UNCACHED),
    )
    .get(`/live/${LINK_TOKEN}`, validate("query", followQuerySchema), compress(), async (c) => {
      const view = await follow.view(c.req.param("token"), c.req.valid("query"));
      if (!view) throw noSuchLink();
      return c.json(view, 200, UNCACHED);
    });
}
