import { DAY_MS, MINUTE_MS } from "@packages/domain/time/durations";
import type { FlightId } from "@packages/domain/track/ids";
import { Hono } from "hono";

import { repeat } from "../../infra/repeat";
import type { Guards } from "../../middleware/guards";
import type { Feature, Services } from "../../services";
import { createFollowRepository } from "./followRepository";
import { createFollowRoute } from "./followRoute";
import { createIngest } from "./ingest";
import { createLiveRoute } from "./liveRoute";
import { createMediaRepository } from "./mediaRepository";
import { createMediaRoute } from "./mediaRoute";
import { createSessionRepository } from "./sessionRepository";

type Parts = Guards & { onPublic: (id: FlightId) => Promise<unknown> };

export function createLive({ config, database, logger, now }: Services, given: Parts): Feature {
  const { db } = database;
  const sessions = createSessionRepository(db, now);
  const parts = { ...given, sessions, follow: createFollowRepository(db, now) };

  return {
    routes: new Hono()
      .route("/", createLiveRoute({ ...parts, ingest: createIngest(db) }))
      .route("/", createFollowRoute(parts.follow))
      .route("/", createMediaRoute({ ...parts, media: createMediaRepository(db) })),
    ...repeat("Expiring live tracks", 5 * MINUTE_MS, logger, () =>
      sessions.expire(new Date(now() - config.LIVE_KEEP_DAYS * DAY_MS)),
    ),
  };
}
