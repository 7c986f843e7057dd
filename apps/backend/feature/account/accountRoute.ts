import { HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";
import {
  deletionSchema,
  loginSchema,
  passwordChangeSchema,
  profileChangeSchema,
  registerSchema,
  userSchema,
} from "@packages/types/account";
import { type Context, Hono } from "hono";
import { HTTPException } from "hono/http-exception";

import { type Guards, UNCACHED } from "../../middleware/guards";
import type { RateRule } from "../../middleware/rateLimit";
import { limitBody, validate } from "../../middleware/validate";
import type { AccountUsecase } from "./accountUsecase";
import type { UserRepository } from "./userRepository";

const windowMs = 15 * MINUTE_MS;
// A whole competition may share one address, and a stranger must not lock a pilot out with ease.
const GUESSES_FOR_PAIR = { name: "guessPair", max: 10, windowMs };
const GUESSES_FOR_EMAIL = { name: "guessEmail", max: 100, windowMs };
const GUESSES_FROM_ADDRESS = { name: "guessAddress", max: 300, windowMs };
const REGISTRATIONS = { name: "register", max: 500, windowMs: HOUR_MS };

type Parts = Guards & { account: AccountUsecase; users: UserRepository };

export function createAccountRoute({ auth, limiter, account, users }: Parts): Hono {
  const { requireUser } = auth;
  const smallBody = limitBody(16 * 1024);

  /** Runs a call that checks a password, and counts it if it fails. */
  async function guarded<Result>(c: Context, email: string, attempt: () => Promise<Result>) {
    const address = limiter.addressOf(c);
    const limits: [RateRule, string][] = [
      [GUESSES_FOR_PAIR, `${email} ${address}`],
      [GUESSES_FROM_ADDRESS, address],
      [GUESSES_FOR_EMAIL, email],
    ];
    for (const [rule, subject] of limits) await limiter.spend(rule, subject, c);
    let wrong = false;
    try {
      return await attempt();
    } catch (error) {
      // A busy server has checked nothing, and the app repeats such a call.
      wrong = error instanceof HTTPException && error.status < 500;
      throw error;
    } finally {
      if (!wrong) for (const [rule, subject] of limits) await limiter.refund(rule, subject);
    }
  }

  return new Hono()
    .post("/auth/register", smallBody, validate("json", registerSchema), async (c) => {
      await limiter.spend(REGISTRATIONS, limiter.addressOf(c), c);
      return c.json(await account.register(c.req.valid("json")), 201);
    })
    .post("/auth/login", smallBody, validate("json", loginSchema), async (c) => {
      const login = c.req.valid("json");
      return c.json(await guarded(c, login.email, () => account.login(login)));
    })
    .post("/auth/refresh", requireUser, smallBody, async (c) =>
      c.json(await account.signIn(c.var.user)),
    )
    .get("/account", requireUser, (c) => c.json(userSchema.parse(c.var.user), 200, UNCACHED))
    .patch("/account", requireUser, smallBody, validate("json", profileChangeSchema), async (c) =>
      c.json(userSchema.parse(await users.changeProfile(c.var.user.id, c.req.valid("json")))),
    )
    .post(
      "/account/password",
      requireUser,
      smallBody,
      validate("json", passwordChangeSchema),
      async (c) => {
        const { user } = c.var;
        const change = () => account.changePassword(user, c.req.valid("json"));
        return c.json(await guarded(c, user.email, change));
      },
    )
    .post("/account/link", requireUser, smallBody, async (c) =>
      c.json(userSchema.parse(await users.renewLink(c.var.user.id))),
    )
    .delete("/account", requireUser, smallBody, validate("json", deletionSchema), async (c) => {
      const { user } = c.var;
      await guarded(c, user.email, () => account.remove(user, c.req.valid("json").password));
      return c.body(null, 204);
    });
}
