import { randomUUID } from "node:crypto";

import { users } from "@infra/drizzle/schema/account";
import { livePoints, liveSessions } from "@infra/drizzle/schema/live";
import { flightIdSchema } from "@packages/domain/track/ids";
import { METRIC_UNITS } from "@packages/domain/units/units";

import { randomToken } from "../infra/randomToken";
import { createAuth } from "../middleware/auth";
import type { Services } from "../services";
import { createTestServices } from "./testServices";

export type LoadRig = Awaited<ReturnType<typeof createLoadRig>>;

/** Written directly, to skip hashing passwords. */
export async function addAccounts(services: Services, count: number) {
  const auth = await createAuth(services);
  const accounts = await services.database.db
    .insert(users)
    .values(
      Array.from({ length: count }, (_, index) => ({
        email: `pilot${index}@example.org`,
        displayName: `Pilot ${index}`,
        passwordHash: "",
        units: METRIC_UNITS,
        privateToken: randomToken(),
      })),
    )
    .returning();
  return Promise.all(
    accounts.map(async (user) => ({ userId: user.id, token: await auth.issueToken(user) })),
  );
}

/** A database of pilots who are all live. */
export async function createLoadRig(count: number) {
  const services = await createTestServices();
  const { db } = services.database;
  const pilots = (await addAccounts(services, count)).map((account) => ({
    ...account,
    flightId: flightIdSchema.parse(randomUUID()),
    publicToken: randomToken(),
    seq: 0,
  }));
  const opened = { visibility: "public", startedAt: new Date(), openedAt: new Date() } as const;
  await db.insert(liveSessions).values(pilots.map((pilot) => ({ ...pilot, ...opened })));

  return {
    pilots,
    databaseUrl: services.config.DATABASE_URL ?? "",
    storedPoints: () => db.$count(livePoints),
    close: services.close,
  };
}
