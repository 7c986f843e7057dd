import { MINUTE_MS } from "@packages/domain/time/durations";
import { Hono } from "hono";

import { repeat } from "../../infra/repeat";
import { createWorkerPool } from "../../infra/workerPool";
import { createAuth } from "../../middleware/auth";
import { createBodyBudget } from "../../middleware/bodyBudget";
import { createRateLimiter } from "../../middleware/rateLimit";
import type { Feature, Services } from "../../services";
import { createFlightRepository } from "../flight/flightRepository";
import { createFlightRoute } from "../flight/flightRoute";
import type { flightJobs } from "../flight/readUpload";
import { createLive } from "../live";
import { createMirror } from "../mirror";
import { createAccountRoute } from "./accountRoute";
import { createAccountUsecase } from "./accountUsecase";
import type { passwordJobs } from "./passwords";
import { createUserRepository } from "./userRepository";

/** Accounts and all that hangs on them: uploads, live tracking and its mirror. */
export async function createAccountFeatures(services: Services): Promise<Feature[]> {
  const { db } = services.database;
  const auth = await createAuth(services);
  const limiter = createRateLimiter(services);
  const guards = { auth, limiter, largeBody: createBodyBudget() };
  const mirror = createMirror(services);

  // Two pools, so that a long flight never keeps a pilot from signing in.
  const passwords = createWorkerPool<typeof passwordJobs>("password", {
    maxWaiting: 500,
    timeoutMs: MINUTE_MS,
  });
  const readers = createWorkerPool<typeof flightJobs>("flight", {
    maxWaiting: 32,
    timeoutMs: 2 * MINUTE_MS,
  });

  const users = createUserRepository(db);
  const account = createAccountUsecase({ auth, users, passwords });
  const flights = createFlightRepository(db);

  return [
    { routes: createAccountRoute({ ...guards, account, users }), stop: passwords.stop },
    { routes: createFlightRoute({ ...guards, flights, readers }), stop: readers.stop },
    createLive(services, { ...guards, onPublic: async (id) => mirror?.enlist(id) }),
    ...(mirror ? [mirror] : []),
    {
      routes: new Hono(),
      ...repeat("Clearing rate limits", 10 * MINUTE_MS, services.logger, limiter.forgetLapsed),
    },
  ];
}
