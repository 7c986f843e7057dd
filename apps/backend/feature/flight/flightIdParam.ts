import { type FlightId, flightIdSchema } from "@packages/domain/track/ids";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

/** The path's `:flightId`, in lower case as the database writes it. */
export function flightIdParam(c: Context): FlightId {
  const id = flightIdSchema.safeParse(c.req.param("flightId")?.toLowerCase());
  if (!id.success) throw new HTTPException(400, { message: "flightId: must be a UUID." });
  return id.data;
}
