import { randomUUID } from "node:crypto";

import type { Feature, Services } from "../../services";
import { createCollector } from "./collector";
import { createFeedRepository } from "./feedRepository";
import { FEEDS } from "./feeds";
import { createStationIndex } from "./stationIndex";
import { createStationRepository } from "./stationRepository";
import { createWindRoute } from "./windRoute";

type Options = { instanceId?: string; timeoutMs?: number };

export async function createWind(services: Services, options: Options = {}) {
  const stations = createStationRepository(services.database.db);
  const feeds = createFeedRepository(services.database.db);
  const index = createStationIndex(stations, feeds);
  await feeds.register(FEEDS.map(({ id }) => id));
  await index.refresh();

  const collector = createCollector({
    ...services,
    stations,
    feeds,
    publish: index.refresh,
    // Only one process can open the embedded database, so it may resume a killed one's lease.
    instanceId: services.config.DATABASE_URL ? randomUUID() : "embedded",
    ...options,
  });
  return { routes: createWindRoute({ index, stations, feeds, now: services.now }), ...collector };
}

export async function createWindFeatures(services: Services): Promise<Feature[]> {
  return [await createWind(services)];
}
