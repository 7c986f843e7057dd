import { competitions, members } from "@infra/drizzle/schema/competition";
import type { CompetitionId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import { and, eq, sql } from "drizzle-orm";
import { HTTPException } from "hono/http-exception";

import type { Db } from "../../infra/database";
import { announce } from "./changes";

export type Membership = Omit<typeof members.$inferSelect, "joinedAt">;

export const isMember = (competitionId: CompetitionId, userId: UserId) =>
  and(eq(members.competitionId, competitionId), eq(members.userId, userId));

/** Also for an outsider, who is not told what exists. */
export function notFound(what: string): HTTPException {
  return new HTTPException(404, { message: `There is no such ${what}.` });
}

export async function requireMembership(db: Db, competitionId: CompetitionId, userId: UserId) {
  const [membership] = await db.select().from(members).where(isMember(competitionId, userId));
  if (!membership) throw notFound("competition");
  return membership;
}

export function requireOrganiser({ organiser }: Membership): void {
  if (!organiser) throw new HTTPException(403, { message: "Only an organiser may do this." });
}

/** Also locks the competition until the transaction ends, so its changes happen in turn. */
export async function revise(tx: Db, id: CompetitionId): Promise<void> {
  await tx
    .update(competitions)
    .set({ revision: sql`${competitions.revision} + 1` })
    .where(eq(competitions.id, id));
  await announce(tx, id);
}
