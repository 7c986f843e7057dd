import { zValidator } from "@hono/zod-validator";
import type { MiddlewareHandler, ValidationTargets } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HTTPException } from "hono/http-exception";
import type { ZodType } from "zod";

/** Refuses a request that does not fit the schema with a 400 that names the first fault. */
export function validate<Target extends keyof ValidationTargets, Schema extends ZodType>(
  target: Target,
  schema: Schema,
) {
  return zValidator(target, schema, (result) => {
    if (result.success) return;
    const [issue] = result.error.issues;
    const field = issue?.path.join(".") || target;
    throw new HTTPException(400, { message: `${field}: ${issue?.message}` });
  });
}

export function limitBody(maxBytes: number): MiddlewareHandler {
  const counted = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new HTTPException(413, { message: `The body is over ${maxBytes} bytes.` });
    },
  });
  // Counting builds a stream for the body. Node holds a request to its declared length anyway.
  return (c, next) =>
    Number(c.req.header("Content-Length")) <= maxBytes ? next() : counted(c, next);
}
