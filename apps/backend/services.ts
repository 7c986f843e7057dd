import type { Hono } from "hono";

import type { Config } from "./config";
import type { Database } from "./infra/database";

export type Logger = Pick<Console, "info" | "warn" | "error">;

/** What every feature is built from. */
export type Services = {
  config: Config;
  database: Database;
  logger: Logger;
  /** Epoch milliseconds. */
  now: () => number;
};

/** A feature's routes, with their full paths, and its background work. */
export type Feature = {
  routes: Hono;
  start?: () => Promise<void>;
  stop?: () => Promise<void>;
};
