import { HTTPException } from "hono/http-exception";

/** A link's token as a route parameter. */
export const LINK_TOKEN = ":token{[A-Za-z0-9_-]+}";

export function noSuchLink(): HTTPException {
  return new HTTPException(404, { message: "This link leads nowhere, or no longer does." });
}
