import { InputError } from "@packages/domain/errors/inputError";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";

import { faultOf, isOutage } from "../infra/databaseFault";
import type { Logger } from "../services";

const OUTAGE_LOG_EVERY_MS = 10_000;

/** The one place where a thrown error becomes a reply. */
export function errorReply(logger: Logger): ErrorHandler {
  let outageLoggedAt = 0;
  return (error, c) => {
    if (error instanceof HTTPException) return c.json({ message: error.message }, error.status);
    if (error instanceof InputError) {
      return c.json({ message: error.message, code: error.code }, 400);
    }
    const fault = faultOf(error);
    if (isOutage(fault)) {
      // Every pilot's every call fails alike, and would fill the log.
      if (Date.now() - outageLoggedAt >= OUTAGE_LOG_EVERY_MS) {
        outageLoggedAt = Date.now();
        logger.error(`The database is unavailable: ${fault.message}`);
      }
      return c.json({ message: "The server's database is unavailable. Try again shortly." }, 503);
    }
    logger.error(`${c.req.method} ${c.req.routePath} failed: ${fault.stack}`);
    return c.json({ message: "The server failed to handle the request." }, 500);
  };
}
