import type { UserId } from "@packages/domain/live/ids";
import { sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

export const CHANGES_CHANNEL = "competition_changes";
export const ACCOUNTS_CHANNEL = "competition_accounts";

/**
 * Wakes the sockets of a competition or a user on every instance, once the transaction commits.
 * It carries only the id: each socket reads for itself what its user may see.
 */
export async function announce(tx: Db, competitionOrUserId: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${CHANGES_CHANNEL}, ${competitionOrUserId})`);
}

/** Tells every instance that a user has uploaded a flight or deleted their account. */
export async function announceAccount(tx: Db, userId: UserId): Promise<void> {
  await tx.execute(sql`select pg_notify(${ACCOUNTS_CHANNEL}, ${userId})`);
}
