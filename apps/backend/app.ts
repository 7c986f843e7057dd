import { Hono } from "hono";
import { cors } from "hono/cors";

import { createAccountFeatures } from "./feature/account";
import { createCompetitionFeatures } from "./feature/competition";
import { createMapFeatures } from "./feature/map";
import { createWindFeatures } from "./feature/wind";
import { errorReply } from "./middleware/errorReply";
import { webApp } from "./middleware/webApp";
import type { Feature, Services } from "./services";

export async function createApp(services: Services, webRoot?: string): Promise<Required<Feature>> {
  const features = [
    ...(await createWindFeatures(services)),
    ...(await createAccountFeatures(services)),
    ...(await createMapFeatures(services)),
    ...(await createCompetitionFeatures(services)),
  ];

  const routes = new Hono();
  routes.onError(errorReply(services.logger));
  routes.notFound((c) => c.json({ message: "There is nothing at this address." }, 404));
  // Any origin may call: sign-in is a bearer token, never a cookie.
  const allowOrigins = cors({ exposeHeaders: ["ETag", "Retry-After"], maxAge: 86_400 });
  routes.use((c, next) => (c.req.header("Origin") ? allowOrigins(c, next) : next()));
  routes.get("/health", (c) => c.json({ status: "ok" }));
  for (const feature of features) routes.route("/", feature.routes);
  if (webRoot) routes.route("/", webApp(webRoot));

  return {
    routes,
    start: async () => {
      for (const feature of features) await feature.start?.();
    },
    stop: async () => {
      for (const feature of [...features].reverse()) await feature.stop?.();
    },
  };
}
