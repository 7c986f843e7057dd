import type { FlightId } from "@packages/domain/track/ids";
import { sql } from "drizzle-orm";

import type { Db } from "../../infra/database";

/**
 * A flight's upload and its live session each decide by the other, and either may come first, so
 * there may be no row to lock. Held until the transaction ends.
 */
export async function lockFlight(tx: Db, id: FlightId): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(lower(${id}), 0))`);
}
