import { createMiddleware } from "hono/factory";

import { serverBusy } from "../infra/serverBusy";
import type { UserRow } from "./auth";
import { limitBody } from "./validate";

export const MAX_HELD_BYTES = 240_000_000;
/** So that one account cannot take it all. */
export const MAX_HELD_BYTES_OF_ACCOUNT = 60_000_000;

export type BodyBudget = ReturnType<typeof createBodyBudget>;

/** Bounds the memory that uploads and clips take together, by refusing one before it is read. */
export function createBodyBudget() {
  const heldBy = new Map<string, number>();
  let held = 0;

  function hold(userId: string, bytes: number): void {
    const own = (heldBy.get(userId) ?? 0) + bytes;
    if (own > 0) heldBy.set(userId, own);
    else heldBy.delete(userId);
    held += bytes;
  }

  return function largeBody(maxBytes: number) {
    const limit = limitBody(maxBytes);
    return createMiddleware<{ Variables: { user: UserRow } }>(async (c, next) => {
      const { id } = c.var.user;
      const bytes = Number(c.req.header("Content-Length") ?? maxBytes);
      if (bytes > maxBytes) return limit(c, next);
      const own = heldBy.get(id) ?? 0;
      if (held + bytes > MAX_HELD_BYTES || own + bytes > MAX_HELD_BYTES_OF_ACCOUNT) {
        throw serverBusy();
      }
      hold(id, bytes);
      try {
        return await limit(c, next);
      } finally {
        hold(id, -bytes);
      }
    });
  };
}
