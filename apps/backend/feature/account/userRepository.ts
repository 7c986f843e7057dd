import { users } from "@infra/drizzle/schema/account";
import type { UserId } from "@packages/domain/live/ids";
import { METRIC_UNITS } from "@packages/domain/units/units";
import type { ProfileChange } from "@packages/types/account";
import { eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";

import type { Db } from "../../infra/database";
import { randomToken } from "../../infra/randomToken";
import { notSignedIn, type UserRow } from "../../middleware/auth";
import { announceAccount } from "../competition/changes";

export type UserRepository = ReturnType<typeof createUserRepository>;

export function createUserRepository(db: Db) {
  async function update(id: UserId, change: PgUpdateSetSource<typeof users>): Promise<UserRow> {
    const [user] = await db.update(users).set(change).where(eq(users.id, id)).returning();
    if (!user) throw notSignedIn();
    return user;
  }

  return {
    /** Undefined when the email is taken. */
    async add(details: Pick<UserRow, "email" | "displayName" | "passwordHash">) {
      const [user] = await db
        .insert(users)
        .values({ ...details, units: METRIC_UNITS, privateToken: randomToken() })
        .onConflictDoNothing()
        .returning();
      return user;
    },

    async withEmail(email: string) {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      return user;
    },

    // Setting the id too makes an empty change a valid update.
    changeProfile: (id: UserId, change: ProfileChange) => update(id, { ...change, id }),

    /** Also revokes every token issued so far. */
    setPassword: (id: UserId, passwordHash: string) =>
      update(id, { passwordHash, tokenVersion: sql`${users.tokenVersion} + 1` }),

    renewLink: (id: UserId) => update(id, { privateToken: randomToken() }),

    /** Everything that the user owns goes by cascade. */
    remove: (id: UserId) =>
      db.transaction(async (tx) => {
        await tx.delete(users).where(eq(users.id, id));
        await announceAccount(tx, id);
      }),
  };
}
