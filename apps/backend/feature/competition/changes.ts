import { sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

export const CHANGES_CHANNEL = "competition_changes";

/**
 * Wakes the sockets of a competition or a user on every instance, once the transaction commits.
 * It carries only the id: each socket reads for itself what its user may see.
 */
export async function announce(tx: Db, competitionOrUserId: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${CHANGES_CHANNEL}, ${competitionOrUserId})`);
}
