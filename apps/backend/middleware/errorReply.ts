import { InputError } from "@packages/domain/errors/inputError";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";

import type { Logger } from "../services";

/** The one place where a thrown error becomes a reply. */
export function errorReply(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof HTTPException) return c.json({ message: error.message }, error.status);
    if (error instanceof InputError) {
      return c.json({ message: error.message, code: error.code }, 400);
    }
    // A failed query's own message holds its parameters; the cause names the fault without them.
    const fault = error.cause instanceof Error ? error.cause : error;
    logger.error(`${c.req.method} ${c.req.routePath} failed: ${fault.stack}`);
    return c.json({ message: "The server failed to handle the request." }, 500);
  };
}
