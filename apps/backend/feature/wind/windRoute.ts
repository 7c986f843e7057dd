import { HOUR_MS } from "@packages/domain/time/durations";
import { stationIdSchema } from "@packages/domain/wind/station";
import { windHistoryQuerySchema, windQuerySchema } from "@packages/types/wind";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { etag } from "hono/etag";
import { HTTPException } from "hono/http-exception";

import { validate } from "../../middleware/validate";
import { feedHealth } from "./feedHealth";
import type { FeedRepository } from "./feedRepository";
import { FEEDS } from "./feeds";
import type { StationIndex } from "./stationIndex";
import type { StationRepository } from "./stationRepository";

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

type Parts = {
  index: StationIndex;
  stations: StationRepository;
  feeds: FeedRepository;
  now: () => number;
};

export function createWindRoute({ index, stations, feeds, now }: Parts): Hono {
  return new Hono()
    .get("/wind", validate("query", windQuerySchema), (c) => {
      // Not the etag and compress middleware, which would hash and pack the body on every call.
      const { tag, body } = index.select(c.req.valid("query").bbox);
      const headers = { ETag: `W/"${tag}"`, "Cache-Control": "no-cache", Vary: "Accept-Encoding" };
      if (c.req.header("If-None-Match")?.includes(`"${tag}"`)) return c.body(null, 304, headers);
      const gzip = ACCEPTS_GZIP.test(c.req.header("Accept-Encoding") ?? "");
      return c.body(body(gzip), 200, {
        ...headers,
        "Content-Type": "application/json",
        ...(gzip && { "Content-Encoding": "gzip" }),
      });
    })
    .get("/wind/feeds", async (c) => {
      const rows = await feeds.all();
      const health = FEEDS.flatMap((feed) =>
        rows.filter(({ id }) => id === feed.id).map((row) => feedHealth(feed, row, now())),
      );
      return c.json(health, 200, { "Cache-Control": "no-cache" });
    })
    .get(
      "/wind/:id/history",
      validate("query", windHistoryQuerySchema),
      compress(),
      etag(),
      async (c) => {
        const id = stationIdSchema.safeParse(c.req.param("id"));
        if (!id.success || !index.has(id.data)) {
          throw new HTTPException(404, { message: "There is no such station." });
        }
        const since = new Date(now() - c.req.valid("query").hours * HOUR_MS);
        return c.json(await stations.history(id.data, since), 200, { "Cache-Control": "no-cache" });
      },
    );
}
