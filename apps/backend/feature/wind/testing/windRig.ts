import { windFeeds, windStations } from "@infra/drizzle/schema/wind";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { feedHealthReplySchema, windReplySchema } from "@packages/types/wind";
import { afterAll, afterEach, beforeAll } from "vitest";

import { parseConfig } from "../../../config";
import { errorReply } from "../../../middleware/errorReply";
import { createTestServices } from "../../../testing/testServices";
import { createWind } from "..";
import { type Replies, startStandIn } from "./standIn";

export const START = "2027-01-05T12:05:00Z";

type Setup = { env?: Record<string, string>; timeoutMs?: number };

/** Gives each test the real collector, database and routes, a stand-in, and a clock to move. */
export function windRigs() {
  let shared: Awaited<ReturnType<typeof createTestServices>>;
  const closers: (() => unknown)[] = [];
  beforeAll(async () => {
    shared = await createTestServices();
  });
  afterAll(() => shared.close());
  afterEach(async () => {
    for (const close of closers.splice(0).reverse()) await close();
    await shared.database.db.delete(windStations);
    await shared.database.db.delete(windFeeds);
  });

  return async (feedNames: string, replies: Replies, { env, timeoutMs }: Setup = {}) => {
    const standIn = await startStandIn(replies);
    closers.push(standIn.close);
    let time = Date.parse(START);
    const log: string[] = [];
    const write = (line: string) => log.push(line);
    const logger = { info: write, warn: write, error: write };
    const config = parseConfig({
      WIND_FEEDS: feedNames,
      WIND_FEED_ORIGIN: standIn.origin,
      AEMET_API_KEY: "secret-key",
      ...env,
    });

    async function startInstance(instanceId: string) {
      const services = { database: shared.database, config, logger, now: () => time };
      const wind = await createWind(services, { instanceId, timeoutMs });
      closers.push(wind.stop);
      const { request } = wind.routes.onError(errorReply(logger));
      const get = async (path: string) => (await request(path)).json();
      const stations = async () => windReplySchema.parse(await get("/wind?bbox=-180,-90,180,90"));
      return {
        ...wind,
        request,
        get,
        stations,
        station: async (id: string) => (await stations()).find((each) => each.id === id),
        health: async (feed: string) =>
          feedHealthReplySchema.parse(await get("/wind/feeds")).find((each) => each.feed === feed),
        /** Moves the clock on, and polls what is then due. */
        after: (minutes: number, changed: Replies = {}) => {
          standIn.serve(changed);
          time += minutes * MINUTE_MS;
          return wind.tick();
        },
      };
    }

    const first = await startInstance("first");
    return { ...first, standIn, log, startInstance, db: shared.database.db };
  };
}
