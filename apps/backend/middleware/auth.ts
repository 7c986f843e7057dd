import { randomBytes } from "node:crypto";

import { users } from "@infra/drizzle/schema/account";
import { serverValues } from "@infra/drizzle/schema/serverValue";
import { type UserId, userIdSchema } from "@packages/domain/live/ids";
import { DAY_MS, SECOND_MS } from "@packages/domain/time/durations";
import { and, eq } from "drizzle-orm";
import type { Context } from "hono";
import { createMiddleware } from "hono/factory";
import { HTTPException } from "hono/http-exception";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import * as z from "zod";

import type { Db } from "../infra/database";
import type { Services } from "../services";

/** The app renews its token at every launch, so only a year's absence signs a pilot out. */
const TOKEN_LIFE_MS = 365 * DAY_MS;
const REMEMBERED_TOKENS = 50_000;

const claimsSchema = z.object({ sub: userIdSchema, version: z.int(), exp: z.number() });

export type Claims = z.infer<typeof claimsSchema>;
export type UserRow = typeof users.$inferSelect;
export type Auth = Awaited<ReturnType<typeof createAuth>>;

export function notSignedIn(): HTTPException {
  return new HTTPException(401, { message: "Sign in first." });
}

export function bearerToken(c: Context): string | undefined {
  return c.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
}

async function sharedSecret(db: Db): Promise<Uint8Array> {
  const name = "tokenSecret";
  const [row] = await db
    .insert(serverValues)
    .values({ name, value: randomBytes(32).toString("hex") })
    .onConflictDoUpdate({ target: serverValues.name, set: { name } })
    .returning();
  if (!row) throw new Error("The token secret was not stored.");
  return Buffer.from(row.value, "hex");
}

export async function createAuth({ database: { db }, now }: Pick<Services, "database" | "now">) {
  const secret = await sharedSecret(db);
  // A signature never changes, and checking one costs more than storing five points.
  const verified = new LRUCache<string, Claims>({ max: REMEMBERED_TOKENS });

  async function verify(token: string): Promise<Claims | undefined> {
    const options = { algorithms: ["HS256"], currentDate: new Date(now()) };
    const result = await jwtVerify(token, secret, options).catch(() => null);
    const claims = claimsSchema.safeParse(result?.payload).data;
    verified.set(token, claims);
    return claims;
  }

  /** Checks the signature alone. The caller must still compare `version` with the user's. */
  async function claimsOf(token: string | undefined): Promise<Claims> {
    const claims = token && (verified.get(token) ?? (await verify(token)));
    if (!claims || claims.exp * SECOND_MS <= now()) throw notSignedIn();
    return claims;
  }

  /** Throws a 401 unless the token is valid and has not been revoked. */
  async function userOf(token: string | undefined): Promise<UserRow> {
    const { sub, version } = await claimsOf(token);
    const [user] = await db
      .select()
      .from(users)
      .where(and(eq(users.id, sub), eq(users.tokenVersion, version)));
    if (!user) throw notSignedIn();
    return user;
  }

  return {
    claimsOf,
    userOf,

    /** For a route that strangers may call too. */
    async viewerOf(c: Context): Promise<UserId | undefined> {
      const token = bearerToken(c);
      return token ? (await userOf(token)).id : undefined;
    },

    issueToken: (user: { id: UserId; tokenVersion: number }) =>
      new SignJWT({ version: user.tokenVersion })
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(user.id)
        .setExpirationTime(new Date(now() + TOKEN_LIFE_MS))
        .sign(secret),

    /** Puts the caller in `c.var.user`. */
    requireUser: createMiddleware<{ Variables: { user: UserRow } }>(async (c, next) => {
      c.set("user", await userOf(bearerToken(c)));
      await next();
    }),
  };
}
