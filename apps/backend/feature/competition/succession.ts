import { users } from "@infra/drizzle/schema/account";
import { competitions, members } from "@infra/drizzle/schema/competition";
import type { UserId } from "@packages/domain/live/ids";
import { and, desc, eq, notExists } from "drizzle-orm";

import type { Db } from "../../infra/database";
import { isMember, revise } from "./membership";

/**
 * A competition whose organisers have deleted their accounts passes to its longest-standing member.
 * One without members is removed.
 */
export async function succeedOrganisers(db: Db): Promise<void> {
  const organisers = db
    .select()
    .from(members)
    .where(and(eq(members.competitionId, competitions.id), eq(members.organiser, true)));
  for (const { id } of await db.select().from(competitions).where(notExists(organisers))) {
    await db.transaction(async (tx) => {
      await revise(tx, id);
      const [first] = await tx
        .select()
        .from(members)
        .where(eq(members.competitionId, id))
        .orderBy(desc(members.organiser), members.joinedAt, members.userId)
        .limit(1);
      if (first)
        await tx.update(members).set({ organiser: true }).where(isMember(id, first.userId));
      else await tx.delete(competitions).where(eq(competitions.id, id));
    });
  }
}

export async function succeedIfDeleted(db: Db, userId: UserId): Promise<void> {
  if ((await db.$count(users, eq(users.id, userId))) === 0) await succeedOrganisers(db);
}
