import { createHash } from "node:crypto";
import { isIPv6 } from "node:net";

import { getConnInfo } from "@hono/node-server/conninfo";
import { rateLimits } from "@infra/drizzle/schema/account";
import { SECOND_MS } from "@packages/domain/time/durations";
import { eq, lte, sql } from "drizzle-orm";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import ipaddr from "ipaddr.js";

import type { Services } from "../services";

export type RateRule = { name: string; max: number; windowMs: number };
export type RateLimiter = ReturnType<typeof createRateLimiter>;

function keyOf(rule: RateRule, subject: string): string {
  return createHash("sha256").update(`${rule.name} ${subject}`).digest("base64url");
}

/** One subscriber holds a whole IPv6 /64. */
function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.process(address.replace(/%.*/, ""));
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}

/** Counts in the database, so a limit holds across instances and restarts. */
export function createRateLimiter({ config, database: { db }, now }: Services) {
  return {
    /** Counts one attempt, and throws a 429 past the limit. With `c`, the reply says when to retry. */
    async spend(rule: RateRule, subject: string, c?: Context): Promise<void> {
      const lapsed = lte(rateLimits.resetAt, new Date(now()));
      const [row] = await db
        .insert(rateLimits)
        .values({ key: keyOf(rule, subject), count: 1, resetAt: new Date(now() + rule.windowMs) })
        .onConflictDoUpdate({
          target: rateLimits.key,
          set: {
            count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
            resetAt: sql`case when ${lapsed} then excluded.reset_at else ${rateLimits.resetAt} end`,
          },
        })
        .returning();
      if (!row || row.count <= rule.max) return;
      const waitSec = Math.ceil((row.resetAt.getTime() - now()) / SECOND_MS);
      c?.header("Retry-After", String(waitSec));
      throw new HTTPException(429, { message: `Too many attempts. Try again in ${waitSec} s.` });
    },

    /** For a limit on failures: count every attempt first, and give back those that succeed. */
    async refund(rule: RateRule, subject: string): Promise<void> {
      await db
        .update(rateLimits)
        .set({ count: sql`greatest(${rateLimits.count} - 1, 0)` })
        .where(eq(rateLimits.key, keyOf(rule, subject)));
    },

    forgetLapsed: () => db.delete(rateLimits).where(lte(rateLimits.resetAt, new Date(now()))),

    /** The caller's network address. Only the entries that trusted proxies added are believed. */
    addressOf(c: Context): string {
      const forwarded = c.req.header("X-Forwarded-For")?.split(",") ?? [];
      // A test that calls the routes directly has no socket.
      const hops = [...forwarded, (c.env && getConnInfo(c).remote.address) ?? ""];
      return networkOf(hops[Math.max(0, hops.length - 1 - config.TRUSTED_PROXIES)]?.trim() ?? "");
    },
  };
}
