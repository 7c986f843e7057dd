import { join } from "node:path";

import type { Feature, Services } from "../../services";
import { createAirspaceRoute } from "../airspace/airspaceRoute";
import { createStyleRoute } from "./styleRoute";
import { createThermals } from "./thermals";

export async function createMapFeatures(services: Services): Promise<Feature[]> {
  const { MAPBOX_TOKEN: token, MAP_TILE_ORIGIN: origin, AIRSPACE_DIR, DATA_DIR } = services.config;
  return [
    { routes: createStyleRoute(token ? { origin, token } : null) },
    { routes: createAirspaceRoute(AIRSPACE_DIR ?? join(DATA_DIR, "airspace"), services.logger) },
    createThermals(services),
  ];
}
