import type { Auth } from "./auth";
import type { BodyBudget } from "./bodyBudget";
import type { RateLimiter } from "./rateLimit";

/** What stands before a route: who calls, how often, and with how large a body. */
export type Guards = { auth: Auth; limiter: RateLimiter; largeBody: BodyBudget };

/** For a reply that a change of privacy must end at once. */
export const UNCACHED = { "Cache-Control": "no-store" };
